import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '~/global/theme';

import { useAppTheme } from './useAppTheme';

/**
 * The root view of a screen. `edges` lists the safe-area insets to apply; a Header applies the top inset itself.
 * With `isScrollable`, the content scrolls beneath the bottom inset and ends above it.
 */
export default function Screen({ header, isScrollable = false, edges = ['bottom', 'left', 'right'], style, children }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const getInset = edge => (edges.includes(edge) ? insets[edge] : 0);
    const rootStyle = {
        backgroundColor: colors.background,
        paddingTop: getInset('top'),
        paddingLeft: getInset('left'),
        paddingRight: getInset('right'),
        paddingBottom: isScrollable ? 0 : getInset('bottom'),
    };

    return (
        <View style={[styles.fill, rootStyle]}>
            {header}
            {isScrollable ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[
                        styles.scrollContent,
                        { paddingBottom: getInset('bottom') + SPACING.lg },
                        style,
                    ]}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={[styles.fill, style]}>{children}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrollContent: { flexGrow: 1 },
});
