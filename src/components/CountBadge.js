import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS } from '~/global/theme';

import AppText from './AppText';
import { useAppTheme } from './useAppTheme';

const DIAMETER = 20;
const MAX_DISPLAYED_COUNT = 999;

export default function CountBadge({ count, isMuted = false, style }) {
    const { colors } = useAppTheme();
    // Keeps a single digit in a circle at every font scale.
    const minWidth = DIAMETER * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    return (
        <View
            style={[styles.badge, { minWidth, backgroundColor: isMuted ? colors.textSecondary : colors.accent }, style]}
        >
            <AppText variant="captionMedium" color={isMuted ? 'background' : 'onAccent'} align="center">
                {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.pill },
});
