import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import ConversationAvatar from '~/components/ConversationAvatar';
import { useAppTheme } from '~/components/ThemeProvider';
import { getConversationName } from '~/global/formatting';
import { RADIUS, SPACING } from '~/global/theme';

import { useConversationContext } from '../ConversationContext';
import { useConversation } from '../hooks/useConversation';

/** The first row of every conversation, which is also its empty state. */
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
            <AppText variant="title" align="center">
                {getConversationName(conversation)}
            </AppText>
            <View style={[styles.note, { backgroundColor: colors.surface }]}>
                <AppIcon name="lock" size={16} color="accent" />
                <AppText variant="subhead" color="textSecondary" style={styles.noteText}>
                    {isRoom
                        ? 'Only members can read what is said here. New members see no earlier messages.'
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
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        maxWidth: 320,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderRadius: RADIUS.lg,
    },
    noteText: { flexShrink: 1 },
});
