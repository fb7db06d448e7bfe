const FIXED_COLORS = {
    onOutgoingBubble: '#FFFFFF',
    outgoingInset: 'rgba(0, 0, 0, 0.2)',
    mediaBackground: '#000000',
    mediaScrim: 'rgba(0, 0, 0, 0.6)',
    onMedia: '#FFFFFF',
    qrBackground: '#FFFFFF',
    qrForeground: '#111417',
    qrSecondary: '#56616C',
    switchThumb: '#FFFFFF',
};

const DARK_COLORS = {
    background: '#111417',
    surface: '#1A1E23',
    surfaceRaised: '#252A30',
    surfaceSelected: '#343B43',
    sheet: '#1F242A',
    incomingBubble: '#252A30',
    incomingInset: 'rgba(255, 255, 255, 0.07)',
    text: '#EAEEF2',
    textSecondary: '#A3ADB8',
    outline: '#69747F',
    divider: 'rgba(234, 238, 242, 0.09)',
    pressed: 'rgba(234, 238, 242, 0.08)',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    warning: '#F2B84B',
    warningContainer: '#2E2716',
    error: '#FF8A80',
    onError: '#3A0A06',
    errorContainer: '#35201F',
};

const LIGHT_COLORS = {
    background: '#FFFFFF',
    surface: '#F4F6F8',
    surfaceRaised: '#ECEFF2',
    surfaceSelected: '#FFFFFF',
    sheet: '#FFFFFF',
    incomingBubble: '#ECEFF2',
    incomingInset: 'rgba(20, 24, 28, 0.06)',
    text: '#14181C',
    textSecondary: '#56616C',
    outline: '#838E99',
    divider: 'rgba(20, 24, 28, 0.09)',
    pressed: 'rgba(20, 24, 28, 0.06)',
    backdrop: 'rgba(17, 20, 23, 0.45)',
    warning: '#8A5A00',
    warningContainer: '#FDF3DC',
    error: '#B3261E',
    onError: '#FFFFFF',
    errorContainer: '#FCEBE9',
};

export const DEFAULT_ACCENT = 'teal';

export const ACCENTS = {
    teal: {
        label: 'Teal',
        dark: {
            accent: '#3CCFB8',
            onAccent: '#04211D',
            accentContainer: '#15302E',
            outgoingBubble: '#116B60',
            outgoingTimestamp: '#C6EBE5',
        },
        light: {
            accent: '#0A7468',
            onAccent: '#FFFFFF',
            accentContainer: '#E1F4F0',
            outgoingBubble: '#0A7468',
            outgoingTimestamp: '#DDF5F1',
        },
    },
    blue: {
        label: 'Blue',
        dark: {
            accent: '#7DB4FF',
            onAccent: '#061C3A',
            accentContainer: '#1A2A40',
            outgoingBubble: '#2159AB',
            outgoingTimestamp: '#D3E4FC',
        },
        light: {
            accent: '#1B5FC4',
            onAccent: '#FFFFFF',
            accentContainer: '#E5EFFD',
            outgoingBubble: '#1B5FC4',
            outgoingTimestamp: '#E3EEFF',
        },
    },
    violet: {
        label: 'Violet',
        dark: {
            accent: '#BBA4FF',
            onAccent: '#1F1147',
            accentContainer: '#292542',
            outgoingBubble: '#5E45B0',
            outgoingTimestamp: '#E2DAFB',
        },
        light: {
            accent: '#6544C9',
            onAccent: '#FFFFFF',
            accentContainer: '#EFEAFD',
            outgoingBubble: '#6544C9',
            outgoingTimestamp: '#ECE6FF',
        },
    },
    rose: {
        label: 'Rose',
        dark: {
            accent: '#FF94BB',
            onAccent: '#3B0A1E',
            accentContainer: '#38222D',
            outgoingBubble: '#9E2F5C',
            outgoingTimestamp: '#FBD9E6',
        },
        light: {
            accent: '#B4245F',
            onAccent: '#FFFFFF',
            accentContainer: '#FCE9F0',
            outgoingBubble: '#B4245F',
            outgoingTimestamp: '#FFE6EF',
        },
    },
    amber: {
        label: 'Amber',
        dark: {
            accent: '#FFA866',
            onAccent: '#331600',
            accentContainer: '#36271C',
            outgoingBubble: '#8F4710',
            outgoingTimestamp: '#FBE1CC',
        },
        light: {
            accent: '#A04806',
            onAccent: '#FFFFFF',
            accentContainer: '#FDEDDF',
            outgoingBubble: '#A04806',
            outgoingTimestamp: '#FFECDC',
        },
    },
    green: {
        label: 'Green',
        dark: {
            accent: '#7BD47F',
            onAccent: '#08240B',
            accentContainer: '#1C3021',
            outgoingBubble: '#2A6A31',
            outgoingTimestamp: '#D3EDD4',
        },
        light: {
            accent: '#24722D',
            onAccent: '#FFFFFF',
            accentContainer: '#E5F4E5',
            outgoingBubble: '#24722D',
            outgoingTimestamp: '#E3F6E4',
        },
    },
};

/** Maps Tacet's tokens to the Material 3 roles that React Native Paper reads and that have no token of the same name. */
function createPaperRoles(tokens) {
    return {
        primary: tokens.accent,
        onPrimary: tokens.onAccent,
        primaryContainer: tokens.accentContainer,
        onPrimaryContainer: tokens.accent,
        secondary: tokens.accent,
        onSecondary: tokens.onAccent,
        secondaryContainer: tokens.accentContainer,
        onSecondaryContainer: tokens.accent,
        tertiary: tokens.warning,
        onTertiary: tokens.background,
        tertiaryContainer: tokens.warningContainer,
        onTertiaryContainer: tokens.warning,
        onErrorContainer: tokens.error,
        onBackground: tokens.text,
        onSurface: tokens.text,
        surfaceVariant: tokens.surfaceRaised,
        onSurfaceVariant: tokens.textSecondary,
        surfaceDisabled: tokens.surfaceRaised,
        onSurfaceDisabled: tokens.outline,
        outlineVariant: tokens.divider,
        inverseSurface: tokens.text,
        inverseOnSurface: tokens.background,
        inversePrimary: tokens.accentContainer,
        shadow: tokens.mediaBackground,
        scrim: tokens.mediaBackground,
        elevation: {
            level0: 'transparent',
            level1: tokens.surface,
            level2: tokens.sheet,
            level3: tokens.sheet,
            level4: tokens.surfaceRaised,
            level5: tokens.surfaceRaised,
        },
    };
}

/** Returns every colour token and Paper role. An `accent` that is not a key of ACCENTS selects DEFAULT_ACCENT. */
export function createColors({ isDark, accent }) {
    const preset = ACCENTS[accent] ?? ACCENTS[DEFAULT_ACCENT];
    const schemeColors = isDark ? { ...DARK_COLORS, ...preset.dark } : { ...LIGHT_COLORS, ...preset.light };
    const tokens = { ...FIXED_COLORS, ...schemeColors };
    return { ...tokens, ...createPaperRoles(tokens) };
}
