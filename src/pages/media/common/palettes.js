/** Colour token names for attachment controls, by what lies behind them. */

export const MEDIA_TONE = { background: 'mediaScrim', foreground: 'onMedia' };

export const OUTGOING_PALETTE = {
    text: 'onOutgoingBubble',
    secondary: 'outgoingTimestamp',
    error: 'onOutgoingBubble',
    active: 'onOutgoingBubble',
    control: { background: 'onOutgoingBubble', foreground: 'outgoingBubble' },
    quietControl: { background: 'outgoingInset', foreground: 'onOutgoingBubble' },
};

export const DEFAULT_PALETTE = {
    text: 'text',
    secondary: 'textSecondary',
    error: 'error',
    active: 'accent',
    control: { background: 'accent', foreground: 'onAccent' },
    quietControl: { background: 'incomingInset', foreground: 'accent' },
};
