import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import {
    configureFonts,
    MD3DarkTheme,
    MD3LightTheme,
    PaperProvider,
    ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import { createColors, FONTS } from '~/global/theme';

import OverlayBackground from './OverlayBackground';
import ToastHost from './ToastHost';

const PAPER_FONTS = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } });

const NAVIGATION_FONTS = {
    regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
    medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
    bold: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
};

function createTheme({ isDark, accent }) {
    const colors = createColors({ isDark, accent });
    return {
        ...(isDark ? MD3DarkTheme : MD3LightTheme),
        colors,
        fonts: PAPER_FONTS,
        navigation: {
            dark: isDark,
            fonts: NAVIGATION_FONTS,
            colors: {
                primary: colors.accent,
                background: colors.background,
                card: colors.background,
                text: colors.text,
                border: colors.divider,
                notification: colors.accent,
            },
        },
    };
}

/**
 * Provides the theme, the status bar style, the host of sheets and dialogs, and the toast host.
 * @param {{themeMode?: 'system' | 'light' | 'dark', accent?: string}} props `accent` is a key of ACCENTS.
 */
export default function ThemeProvider({ themeMode = 'system', accent, children }) {
    const systemScheme = useColorScheme();
    const isDark = (themeMode === 'system' ? systemScheme : themeMode) !== 'light';
    const theme = useMemo(() => createTheme({ isDark, accent }), [isDark, accent]);

    return (
        <>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <PaperProvider theme={theme}>
                <OverlayBackground>{children}</OverlayBackground>
            </PaperProvider>
            {/* Outside PaperProvider, so that a toast is drawn above its portals. */}
            <PaperThemeProvider theme={theme}>
                <ToastHost />
            </PaperThemeProvider>
        </>
    );
}
