import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '~/global/theme';

import AppText from './AppText';
import Header from './Header';
import Screen from './Screen';
import { useAppTheme } from './useAppTheme';

/** Leaves the line of hint or error text visible between the focused field and the footer. */
const FIELD_CLEARANCE = 56;

/** A scrolling form whose `footer` stays above the keyboard, with the focused field above the footer. */
export default function FormScreen({ title, description, header = <Header />, footer, children }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);

    return (
        <Screen header={header}>
            <KeyboardAwareScrollView
                bottomOffset={footerHeight + FIELD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                {Boolean(title) && (
                    <View style={styles.introduction}>
                        <AppText role="heading" variant="largeTitle">
                            {title}
                        </AppText>
                        {Boolean(description) && <AppText color="textSecondary">{description}</AppText>}
                    </View>
                )}
                {children}
            </KeyboardAwareScrollView>
            {footer && (
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <View
                        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
                        style={[styles.footer, { backgroundColor: colors.background }]}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
    introduction: { gap: SPACING.sm, marginBottom: SPACING.sm },
    footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
