import { Pressable, StyleSheet, View } from 'react-native';

import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS } from '~/global/theme';
import AttachmentContent from '~/pages/media/AttachmentContent';

import { getMessageText, hasContent } from '../messageRules';
import BubbleHeader from './BubbleHeader';
import { BUBBLE_PADDING_X, BUBBLE_PADDING_Y, getBubbleColors, LONG_PRESS_DELAY_MS } from './bubbleStyle';
import LargeEmoji from './LargeEmoji';
import MessageFooter from './MessageFooter';
import MessageText from './MessageText';
import PlaceholderText from './PlaceholderText';
import { isShortEmojiText } from './textAnalysis';

const GROUPED_RADIUS = 4;
const MEDIA_WIDTH = 240;

function getCornerStyle({ isOutgoing, isFirstInGroup, isLastInGroup }) {
    const topRadius = isFirstInGroup ? RADIUS.bubble : GROUPED_RADIUS;
    const bottomRadius = isLastInGroup ? RADIUS.bubble : GROUPED_RADIUS;
    return isOutgoing
        ? { borderTopRightRadius: topRadius, borderBottomRightRadius: bottomRadius }
        : { borderTopLeftRadius: topRadius, borderBottomLeftRadius: bottomRadius };
}

export default function Bubble({ message, hasSenderName, isFirstInGroup, isLastInGroup, onOpenMenu }) {
    const { colors } = useAppTheme();
    const { type, content, isOutgoing } = message;
    const text = getMessageText(message);
    const hasReference = hasContent(message) && Boolean(content.reply_to || content.is_forwarded);
    const isLargeEmoji = type === 'text' && !hasReference && isShortEmojiText(text);
    const isVisualMedia = type === 'attachment' && (content.kind === 'image' || content.kind === 'video');
    const hasHeader = hasSenderName || hasReference;
    const BodyText = hasContent(message) ? MessageText : PlaceholderText;

    const parts = (
        <>
            {hasHeader && <BubbleHeader message={message} hasSenderName={hasSenderName} onOpenMenu={onOpenMenu} />}
            {type === 'attachment' && (
                <View style={hasHeader && isVisualMedia && styles.mediaUnderHeader}>
                    <AttachmentContent
                        message={message}
                        footer={
                            text ? null : (
                                <MessageFooter
                                    message={message}
                                    color={isVisualMedia ? 'onMedia' : undefined}
                                    onOpenMenu={onOpenMenu}
                                />
                            )
                        }
                        onLongPress={onOpenMenu}
                    />
                </View>
            )}
            {isLargeEmoji && <LargeEmoji message={message} onOpenMenu={onOpenMenu} />}
            {!isLargeEmoji && (text !== '' || !hasContent(message)) && (
                <BodyText
                    message={message}
                    style={[styles.body, hasHeader && type !== 'attachment' && styles.bodyUnderHeader]}
                    onOpenMenu={onOpenMenu}
                />
            )}
        </>
    );

    return (
        // Not one accessibility element, which would hide the links, the quote and the media controls inside it.
        <Pressable
            accessible={false}
            tabIndex={-1}
            testID="bubble"
            delayLongPress={LONG_PRESS_DELAY_MS}
            onLongPress={onOpenMenu}
            style={({ pressed }) => [
                styles.bubble,
                !isLargeEmoji && { backgroundColor: colors[getBubbleColors(isOutgoing).background] },
                !isLargeEmoji && getCornerStyle({ isOutgoing, isFirstInGroup, isLastInGroup }),
                pressed && styles.pressed,
            ]}
        >
            {isVisualMedia ? <View style={styles.mediaColumn}>{parts}</View> : parts}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    bubble: { maxWidth: '78%', borderRadius: RADIUS.bubble, overflow: 'hidden' },
    pressed: { opacity: 0.85 },
    mediaColumn: { maxWidth: MEDIA_WIDTH },
    mediaUnderHeader: { marginTop: BUBBLE_PADDING_Y },
    body: { marginHorizontal: BUBBLE_PADDING_X, marginVertical: BUBBLE_PADDING_Y },
    bodyUnderHeader: { marginTop: 2 },
});
