/** The colour token names of each tone of a banner, an icon badge or a tag. */
export const TONES = {
    info: { foreground: 'accent', background: 'accentContainer' },
    neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
    warning: { foreground: 'warning', background: 'warningContainer' },
    error: { foreground: 'error', background: 'errorContainer' },
};
