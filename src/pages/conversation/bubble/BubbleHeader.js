import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import { useAppTheme } from '~/components/useAppTheme';
import { getAvatarColors, SPACING } from '~/global/theme';

import { hasContent } from '../messageRules';
import { BUBBLE_PADDING_X, BUBBLE_PADDING_Y, getBubbleColors } from './bubbleStyle';
import Quote from './Quote';

/** The sender's name, the "Forwarded" label and the quote, whichever of them the message has. */
export default function BubbleHeader({ message, hasSenderName, onOpenMenu }) {
    const { dark } = useAppTheme();
    const { secondary } = getBubbleColors(message.isOutgoing);
    const { reply_to: quotedKey, is_forwarded: isForwarded } = hasContent(message) ? message.content : {};

    return (
        <View style={styles.header}>
            {hasSenderName && (
                <AppText
                    variant="label"
                    numberOfLines={1}
                    style={{ color: getAvatarColors(message.senderAccountId, dark).foreground }}
                >
                    {message.senderUsername}
                </AppText>
            )}
            {isForwarded && (
                <View style={styles.forwarded}>
                    <AppIcon name="share" size={14} color={secondary} />
                    <AppText variant="caption" color={secondary}>
                        Forwarded
                    </AppText>
                </View>
            )}
            {quotedKey && <Quote messageKey={quotedKey} isOutgoing={message.isOutgoing} onOpenMenu={onOpenMenu} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.xs, paddingHorizontal: BUBBLE_PADDING_X, paddingTop: BUBBLE_PADDING_Y },
    forwarded: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
