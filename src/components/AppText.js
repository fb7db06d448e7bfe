import { Text } from 'react-native';

import { TYPOGRAPHY } from '~/global/theme';

import { useAppTheme } from './useAppTheme';

/** `variant` is a key of TYPOGRAPHY, and `color` is the name of a colour token. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
    const { colors } = useAppTheme();
    return (
        <Text
            maxFontSizeMultiplier={2}
            style={[TYPOGRAPHY[variant], { color: colors[color] }, align && { textAlign: align }, style]}
            {...textProps}
        />
    );
}
