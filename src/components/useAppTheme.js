import { useTheme } from 'react-native-paper';

/** Returns `{dark, colors, navigation}`; `colors` holds the tokens of src/global/theme/colors.js. */
export function useAppTheme() {
    return useTheme();
}
