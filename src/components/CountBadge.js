import { StyleSheet, View } from 'react-native';

import { RADIUS } from '~/global/theme';

import AppText from './AppText';
import { useAppTheme } from './useAppTheme';

const MAX_DISPLAYED_COUNT = 999;

export default function CountBadge({ count, isMuted = false, style }) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.badge, { backgroundColor: isMuted ? colors.textSecondary : colors.accent }, style]}>
            <AppText variant="captionMedium" color={isMuted ? 'background' : 'onAccent'} align="center">
                {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.pill },
});
