import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '~/global/theme';

import AppIcon from './AppIcon';
import Touchable from './Touchable';
import { useAppTheme } from './useAppTheme';

const VARIANTS = {
    plain: { foreground: 'text' },
    filled: { foreground: 'onAccent', background: 'accent' },
    tonal: { foreground: 'accent', background: 'accentContainer' },
    overlay: { foreground: 'onMedia', background: 'mediaScrim' },
};

/** `label` is the accessible name, and `size` is the size of the icon inside the touch target. */
export default function IconButton({
    icon,
    label,
    variant = 'plain',
    color,
    size = 24,
    disabled,
    style,
    ...touchableProps
}) {
    const { colors } = useAppTheme();
    const { foreground, background } = VARIANTS[variant];

    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            style={[styles.button, { backgroundColor: colors[background] }, disabled && styles.disabled, style]}
            {...touchableProps}
        >
            <AppIcon name={icon} size={size} color={color ?? foreground} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
    },
    disabled: { opacity: 0.4 },
});
