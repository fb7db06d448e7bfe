export const BUBBLE_PADDING_X = 12;
export const BUBBLE_PADDING_Y = 7;
export const LONG_PRESS_DELAY_MS = 320;

const OUTGOING_COLORS = {
    background: 'outgoingBubble',
    inset: 'outgoingInset',
    text: 'onOutgoingBubble',
    secondary: 'outgoingTimestamp',
    link: 'onOutgoingBubble',
};

const INCOMING_COLORS = {
    background: 'incomingBubble',
    inset: 'incomingInset',
    text: 'text',
    secondary: 'textSecondary',
    link: 'accent',
};

/** The theme token for each part of a bubble. */
export function getBubbleColors(isOutgoing) {
    return isOutgoing ? OUTGOING_COLORS : INCOMING_COLORS;
}

/** Props that offer the long-press menu to screen readers as a named action. */
export function getMenuAccessibilityProps(onOpenMenu) {
    return {
        accessibilityActions: [{ name: 'longpress', label: 'Message options' }],
        onAccessibilityAction: onOpenMenu,
    };
}
