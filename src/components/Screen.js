import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '~/global/theme';

import { useAppTheme } from './useAppTheme';

const SCROLL_EVENT_INTERVAL_MS = 16;

/**
 * The root view of a screen. `edges` lists the safe-area insets to apply; a Header applies the top inset itself.
 * With `isScrollable`, the content scrolls beneath the bottom inset and ends above it, and a divider marks where it
 * passes beneath the header.
 */
export default function Screen({ header, isScrollable = false, edges = ['bottom', 'left', 'right'], style, children }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const [isScrolled, setIsScrolled] = useState(false);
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
            {isScrollable && <View style={[styles.divider, isScrolled && { backgroundColor: colors.divider }]} />}
            {isScrollable ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
                    onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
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
    divider: { height: StyleSheet.hairlineWidth },
    scrollContent: { flexGrow: 1 },
});
