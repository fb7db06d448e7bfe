import { StyleSheet, View } from 'react-native';

import AppButton from '~/components/AppButton';
import AppText from '~/components/AppText';
import Avatar from '~/components/Avatar';
import BottomSheet from '~/components/BottomSheet';
import { showErrorToast } from '~/components/toast';
import { formatCount } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import { useMessenger } from '~/store/hooks';

import { useConversationContext } from '../ConversationContext';

/** Who reacted, and with what. */
export default function ReactionsSheet({ message, isVisible, onDismiss }) {
    const { composer, identity } = useMessenger();
    const { canPost } = useConversationContext();

    function removeReaction() {
        onDismiss();
        composer.react(message.key, null).catch(showErrorToast);
    }

    return (
        <BottomSheet label="Reactions" isVisible={isVisible} onDismiss={onDismiss}>
            <AppText role="heading" variant="headline" style={styles.title}>
                {formatCount(message.reactions.length, 'reaction')}
            </AppText>
            {message.reactions.map(({ accountId, username, emoji }) => {
                const isOwn = accountId === identity.accountId;
                return (
                    <View key={accountId} testID="reaction" style={styles.row}>
                        <Avatar id={accountId} name={username} size={36} />
                        <AppText numberOfLines={1} style={styles.name}>
                            {isOwn ? 'You' : username}
                        </AppText>
                        {isOwn && canPost && (
                            <AppButton label="Remove" variant="text" isCompact onPress={removeReaction} />
                        )}
                        <AppText variant="title">{emoji}</AppText>
                    </View>
                );
            })}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56, paddingHorizontal: SPACING.lg },
    name: { flex: 1 },
});
