import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';

import { formatMessageTime, hasContent } from '../messageRules';
import { getBubbleColors, getMenuAccessibilityProps } from './bubbleStyle';

const STATUSES = {
    sending: { icon: 'clock-outline', label: 'Sending', size: 13 },
    sent: { icon: 'check', label: 'Sent', size: 16 },
    delivered: { icon: 'check-all', label: 'Delivered', size: 16 },
    failed: { icon: 'alert-circle', label: 'Failed', size: 15 },
};
const ICON_WIDTH = 16;
const GAP = 3;
// An upper bound for the average glyph of a time in the caption font.
const CHARACTER_WIDTH = 6.9;

function getLabel(message) {
    const time = formatMessageTime(message);
    return message.isEdited && hasContent(message) ? `edited ${time}` : time;
}

function getStatus(message) {
    return message.type === 'deleted' ? undefined : STATUSES[message.status];
}

/** The footer's width, known before layout, so that the text can leave room for it on its last line. */
export function estimateFooterWidth(message, fontScale) {
    const iconCount = [getStatus(message), message.expiresAt].filter(Boolean).length;
    return Math.ceil(getLabel(message).length * CHARACTER_WIDTH * fontScale) + iconCount * (ICON_WIDTH + GAP);
}

export default function MessageFooter({ message, color, style, onOpenMenu }) {
    const footerColor = color ?? getBubbleColors(message.isOutgoing).secondary;
    const status = getStatus(message);

    return (
        <View style={[styles.footer, style]}>
            {Boolean(message.expiresAt) && (
                <View accessible role="img" aria-label="Disappearing message" style={styles.icon}>
                    <AppIcon name="timer-outline" size={13} color={footerColor} />
                </View>
            )}
            <AppText variant="caption" color={footerColor} numberOfLines={1} {...getMenuAccessibilityProps(onOpenMenu)}>
                {getLabel(message)}
            </AppText>
            {status && (
                <View accessible role="img" aria-label={status.label} style={styles.icon}>
                    <AppIcon name={status.icon} size={status.size} color={footerColor} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    icon: { width: ICON_WIDTH, alignItems: 'center' },
});
