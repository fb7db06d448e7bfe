import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import { useAppTheme } from './useAppTheme';

const VARIANTS = {
    primary: { foreground: 'onAccent', background: 'accent' },
    secondary: { foreground: 'accent', background: 'accentContainer' },
    neutral: { foreground: 'text', background: 'surfaceRaised' },
    danger: { foreground: 'error', background: 'errorContainer' },
    text: { foreground: 'accent' },
};

function getColorNames({ variant, disabled }) {
    const { foreground, background } = VARIANTS[variant];
    return disabled
        ? { foreground: 'onSurfaceDisabled', background: background && 'surfaceDisabled' }
        : { foreground, background };
}

/** The label wraps at large font scales. While `isLoading`, the button shows a spinner and ignores presses. */
export default function AppButton({
    label,
    variant = 'primary',
    icon,
    isLoading = false,
    isCompact = false,
    disabled = false,
    style,
    ...touchableProps
}) {
    const { colors } = useAppTheme();
    const { foreground, background } = getColorNames({ variant, disabled: disabled && !isLoading });

    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
            {icon && !isLoading && <AppIcon name={icon} size={20} color={foreground} />}
            <AppText variant={isCompact ? 'label' : 'headline'} color={foreground} align="center" style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        minHeight: 52,
        paddingHorizontal: SPACING.xl,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.pill,
    },
    compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
    label: { flexShrink: 1 },
});
