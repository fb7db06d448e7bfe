import { Pressable, StyleSheet } from 'react-native';

import AppText from '~/components/AppText';
import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS, SPACING } from '~/global/theme';
import { useMessenger } from '~/store/hooks';

import { useConversationContext } from '../ConversationContext';

const MAX_EMOJI_COUNT = 4;

/** `[emoji, count]` pairs, most frequent first. */
function countEmoji(reactions) {
    const counts = new Map();
    for (const { emoji } of reactions) {
        counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
    }
    return [...counts].sort((first, second) => second[1] - first[1]);
}

export default function ReactionPill({ message }) {
    const { colors } = useAppTheme();
    const { identity } = useMessenger();
    const { openOverlay } = useConversationContext();
    const { reactions } = message;
    const emojiCounts = countEmoji(reactions).slice(0, MAX_EMOJI_COUNT);
    const hasOwnReaction = reactions.some(reaction => reaction.accountId === identity.accountId);

    return (
        <Pressable
            role="button"
            aria-label={`Reactions: ${emojiCounts.map(([emoji, count]) => `${emoji} ${count}`).join(', ')}`}
            hitSlop={SPACING.sm}
            style={({ pressed }) => [
                styles.pill,
                {
                    backgroundColor: hasOwnReaction ? colors.accentContainer : colors.incomingBubble,
                    borderColor: colors.background,
                },
                pressed && styles.pressed,
            ]}
            onPress={() => openOverlay({ type: 'reactions', messageKey: message.key })}
        >
            {emojiCounts.map(([emoji]) => (
                <AppText key={emoji} variant="subhead">
                    {emoji}
                </AppText>
            ))}
            {reactions.length > 1 && (
                <AppText
                    variant="captionMedium"
                    color={hasOwnReaction ? 'accent' : 'textSecondary'}
                    style={styles.count}
                >
                    {reactions.length}
                </AppText>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        minHeight: 30,
        marginTop: -6,
        marginBottom: 2,
        marginHorizontal: SPACING.sm,
        paddingHorizontal: 7,
        borderRadius: RADIUS.pill,
        borderWidth: 2,
    },
    count: { paddingHorizontal: 2 },
    pressed: { opacity: 0.7 },
});
