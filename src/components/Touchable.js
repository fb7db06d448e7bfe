import { Pressable, StyleSheet } from 'react-native';

import { useAppTheme } from './useAppTheme';

/** A button that shows a press: it dims when `style` has a background colour, and gains a highlight otherwise. */
export default function Touchable({ style, ...pressableProps }) {
    const { colors } = useAppTheme();
    const hasBackground = Boolean(StyleSheet.flatten(style)?.backgroundColor);
    const pressedStyle = hasBackground ? styles.dimmed : { backgroundColor: colors.pressed };

    return <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...pressableProps} />;
}

const styles = StyleSheet.create({
    dimmed: { opacity: 0.75 },
});
