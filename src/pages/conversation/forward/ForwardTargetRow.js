import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import ConversationAvatar from '~/components/ConversationAvatar';
import Touchable from '~/components/Touchable';
import { formatCount, getConversationName } from '~/global/formatting';
import { SPACING } from '~/global/theme';

export default function ForwardTargetRow({ conversation, isSelected, onPress }) {
    const name = getConversationName(conversation);
    return (
        <Touchable role="checkbox" aria-label={name} aria-checked={isSelected} style={styles.row} onPress={onPress}>
            <ConversationAvatar conversation={conversation} size={44} />
            <View style={styles.text}>
                <AppText variant="bodyMedium" numberOfLines={1}>
                    {name}
                </AppText>
                {conversation.room && (
                    <AppText variant="subhead" color="textSecondary">
                        {formatCount(conversation.room.memberCount, 'member')}
                    </AppText>
                )}
            </View>
            <AppIcon
                name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
                size={24}
                color={isSelected ? 'accent' : 'outline'}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 64, paddingHorizontal: SPACING.lg },
    text: { flex: 1 },
});
