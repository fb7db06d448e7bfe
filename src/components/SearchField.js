import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '~/global/theme';

import AppIcon from './AppIcon';
import IconButton from './IconButton';
import { useAppTheme } from './useAppTheme';
import { useInputAppearance } from './useInputAppearance';

/** `label` is both the accessible name and the placeholder. */
export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
    const { colors } = useAppTheme();
    const appearanceProps = useInputAppearance();
    return (
        <View style={[styles.field, { backgroundColor: colors.surfaceRaised }, style]}>
            <AppIcon name="magnify" size={20} color="textSecondary" />
            <TextInput
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                {...appearanceProps}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.input, { color: colors.text }]}
                {...inputProps}
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear"
                    size={18}
                    color="textSecondary"
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, borderRadius: RADIUS.pill },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: SPACING.sm,
        fontFamily: TYPOGRAPHY.body.fontFamily,
        fontSize: TYPOGRAPHY.body.fontSize,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});
