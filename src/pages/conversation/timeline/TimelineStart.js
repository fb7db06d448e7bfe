import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import ConversationAvatar from '~/components/ConversationAvatar';
import { useAppTheme } from '~/components/useAppTheme';
import { getConversationName } from '~/global/formatting';
import { RADIUS, SPACING } from '~/global/theme';

import { useConversationContext } from '../ConversationContext';
import { useConversation } from '../hooks/useConversation';

/** The first row of every conversation. Centred by itself, it is the empty state. */
export default function TimelineStart() {
    const { colors } = useAppTheme();
    const { conversationId, isRoom } = useConversationContext();
    const conversation = useConversation(conversationId);

    if (!conversation) {
        return null;
    }
    return (
        <View style={styles.container}>
            <ConversationAvatar conversation={conversation} size={72} />
            <AppText variant="title" align="center" style={styles.name}>
                {getConversationName(conversation)}
            </AppText>
            <View style={[styles.note, { backgroundColor: colors.surface }]}>
                <AppIcon name="lock" size={16} color="accent" />
                <AppText variant="subhead" color="textSecondary" style={styles.noteText}>
                    {isRoom
                        ? 'Only members can read this room, from the moment they join.'
                        : 'Only the two of you can read what is said here. Not even the server can.'}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.xl,
        paddingTop: SPACING.xxl,
        paddingBottom: SPACING.sm,
    },
    name: { alignSelf: 'stretch' },
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        width: '100%',
        maxWidth: 320,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderRadius: RADIUS.lg,
    },
    noteText: { flexShrink: 1 },
});
