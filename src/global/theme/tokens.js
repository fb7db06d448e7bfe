export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { sm: 8, md: 12, lg: 16, bubble: 18, sheet: 24, pill: 999 };

export const MAX_FONT_SCALE = 2;

export const MIN_TOUCH_SIZE = 44;

/** Each weight is its own family, named like its file in assets/fonts. Styles therefore never set `fontWeight`. */
export const FONTS = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
    mono: 'JetBrainsMono-Regular',
};

export const TYPOGRAPHY = {
    largeTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
    title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
    headline: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
    bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
    label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
    subhead: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
    captionMedium: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
    mono: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 20 },
};
