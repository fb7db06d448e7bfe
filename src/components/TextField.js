import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '~/global/theme';

import AppText from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { useAppTheme } from './useAppTheme';
import { useInputAppearance } from './useInputAppearance';

/** A labelled input. `error` replaces `hint` beneath it, and `right` is an element inside its trailing edge. */
export default function TextField({
    label,
    hint,
    hintColor = 'textSecondary',
    error,
    right,
    onFocus,
    onBlur,
    style,
    ...inputProps
}) {
    const { colors } = useAppTheme();
    const appearanceProps = useInputAppearance();
    const [isFocused, setIsFocused] = useState(false);
    const focusBorderColor = isFocused ? colors.accent : colors.divider;
    useAnnouncement(error);

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={styles.field}>
            <AppText aria-hidden variant="label" color="textSecondary" style={styles.caption}>
                {label}
            </AppText>
            <View
                style={[
                    styles.box,
                    { backgroundColor: colors.surface, borderColor: error ? colors.error : focusBorderColor },
                    inputProps.editable === false && styles.disabled,
                ]}
            >
                <TextInput
                    aria-label={label}
                    aria-disabled={inputProps.editable === false}
                    {...appearanceProps}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[styles.input, { color: colors.text }, style]}
                    {...inputProps}
                />
                {right && <View style={styles.right}>{right}</View>}
            </View>
            {Boolean(error || hint) && (
                <AppText
                    role={error ? 'alert' : undefined}
                    aria-live="polite"
                    variant="subhead"
                    color={error ? 'error' : hintColor}
                    style={styles.caption}
                >
                    {error || hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    caption: { paddingHorizontal: SPACING.xs },
    box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.md, borderWidth: 1.5 },
    disabled: { opacity: 0.5 },
    // No lineHeight: on iOS it moves the text of a single-line input off centre.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 50,
        paddingHorizontal: 14,
        fontFamily: TYPOGRAPHY.body.fontFamily,
        fontSize: TYPOGRAPHY.body.fontSize,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    right: { minWidth: 48, alignItems: 'center' },
});
