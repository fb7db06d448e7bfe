import { Platform } from 'react-native';

import { useAppTheme } from './useAppTheme';

// iOS makes the selection translucent itself. Android draws it as given, which would hide the selected text.
const SELECTION_ALPHA_HEX = Platform.select({ android: '59', default: '' });

/** Returns the theme's colours as props of a TextInput. */
export function useInputAppearance() {
    const { colors, dark } = useAppTheme();
    return {
        cursorColor: colors.accent,
        selectionColor: colors.accent + SELECTION_ALPHA_HEX,
        selectionHandleColor: colors.accent,
        placeholderTextColor: colors.textSecondary,
        keyboardAppearance: dark ? 'dark' : 'light',
    };
}
