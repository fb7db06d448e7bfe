import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';

import AppText from './AppText';
import Touchable from './Touchable';
import { useAppTheme } from './useAppTheme';

/** `options` is a list of `{value, label}`. */
export default function SegmentedControl({ options, value, onChange, style }) {
    const { colors } = useAppTheme();
    return (
        <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceRaised }, style]}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            { borderColor: colors.surfaceRaised },
                            isSelected && { backgroundColor: colors.surfaceSelected },
                        ]}
                    >
                        <AppText
                            variant="label"
                            color={isSelected ? 'text' : 'textSecondary'}
                            align="center"
                            maxFontSizeMultiplier={1.5}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: RADIUS.pill },
    segment: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
        borderRadius: RADIUS.pill,
        borderWidth: 3,
    },
});
