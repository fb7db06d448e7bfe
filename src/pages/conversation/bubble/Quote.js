import { Pressable, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '~/components/AppText';
import { useAppTheme } from '~/components/useAppTheme';
import { describeMessage } from '~/global/formatting';
import { getAvatarColors, MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';
import { revealMessage } from '~/store/actions/timeline';

import { useConversationContext } from '../ConversationContext';
import { useQuotedMessage } from '../hooks/useQuotedMessage';
import { getSenderName } from '../messageRules';
import MessageSummary from '../MessageSummary';
import { getBubbleColors, LONG_PRESS_DELAY_MS } from './bubbleStyle';

/** The original of a reply. Its height is the same while loading, so the timeline does not shift. */
export default function Quote({ messageKey, isOutgoing, onOpenMenu }) {
    const dispatch = useDispatch();
    const { colors, dark } = useAppTheme();
    const { timelineId, isRoom } = useConversationContext();
    const original = useQuotedMessage(messageKey);
    const bubbleColors = getBubbleColors(isOutgoing);
    const quoteStyle = [styles.quote, { backgroundColor: colors[bubbleColors.inset] }];
    const hasSenderColor = isRoom && !isOutgoing && original && !original.isOutgoing;
    const senderColor = hasSenderColor ? getAvatarColors(original.senderAccountId, dark).foreground : null;
    const bar = <View style={[styles.bar, { backgroundColor: senderColor ?? colors[bubbleColors.link] }]} />;

    if (!original) {
        return (
            <View style={quoteStyle}>
                {bar}
                <AppText variant="subhead" color={bubbleColors.secondary} numberOfLines={1}>
                    {original === null && 'Message unavailable'}
                </AppText>
            </View>
        );
    }
    return (
        <Pressable
            role="button"
            aria-label={`Replying to ${getSenderName(original)}: ${describeMessage(original)}`}
            delayLongPress={LONG_PRESS_DELAY_MS}
            style={({ pressed }) => [quoteStyle, pressed && styles.pressed]}
            onPress={() => dispatch(revealMessage(timelineId, messageKey))}
            onLongPress={onOpenMenu}
        >
            {bar}
            <AppText
                variant="captionMedium"
                numberOfLines={1}
                style={{ color: senderColor ?? colors[bubbleColors.text] }}
            >
                {getSenderName(original)}
            </AppText>
            <MessageSummary message={original} color={bubbleColors.secondary} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    quote: {
        justifyContent: 'center',
        minWidth: 120,
        minHeight: MIN_TOUCH_SIZE + SPACING.xs,
        marginHorizontal: -5,
        marginBottom: 2,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.sm,
        borderRadius: RADIUS.md,
        overflow: 'hidden',
    },
    bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
    pressed: { opacity: 0.7 },
});
