import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '~/global/theme';

import AppIcon from './AppIcon';
import AppText from './AppText';
import { TONES } from './tones';
import { useAppTheme } from './useAppTheme';

/** A small status label, such as "Admin" or "Verified". `tone` is a key of TONES. */
export default function Tag({ label, icon, tone = 'info', style }) {
    const { colors } = useAppTheme();
    const { foreground, background } = TONES[tone];
    return (
        <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
            {icon && <AppIcon name={icon} size={14} color={foreground} />}
            <AppText variant="captionMedium" color={foreground}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
        borderRadius: RADIUS.pill,
    },
});
