import { Text } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '~/global/theme';

import { useAppTheme } from './useAppTheme';

/** Titles grow less than body text, as in both platforms' own type scales. */
const MAX_TITLE_FONT_SCALE = 1.6;

/** `variant` is a key of TYPOGRAPHY, and `color` is the name of a colour token. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
    const { colors } = useAppTheme();
    const isTitle = variant === 'largeTitle' || variant === 'title';
    return (
        <Text
            maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
            style={[TYPOGRAPHY[variant], { color: colors[color] }, align && { textAlign: align }, style]}
            {...textProps}
        />
    );
}
