import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useAppTheme } from '~/components/useAppTheme';
import { createColors } from '~/global/theme';

/** The root view of the viewer, camera and preview: black, with the dark palette in both themes. */
export default function MediaScreen({ children }) {
    const appTheme = useAppTheme();
    const isFocused = useIsFocused();
    const accent = useSelector(state => state.settings.accent);
    const theme = useMemo(
        () => ({ ...appTheme, dark: true, colors: createColors({ isDark: true, accent }) }),
        [appTheme, accent],
    );

    return (
        <PaperThemeProvider theme={theme}>
            {isFocused && <StatusBar style="light" />}
            <View style={[styles.screen, { backgroundColor: theme.colors.mediaBackground }]}>{children}</View>
        </PaperThemeProvider>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
