import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { RADIUS } from '~/global/theme';

import AppText from './AppText';
import { useAppTheme } from './useAppTheme';

/** The delay keeps the indicator invisible during the short connection attempt after each unlock. */
const ENTERING_ANIMATION = FadeIn.delay(600).duration(200);

export default function ConnectionIndicator() {
    const { colors } = useAppTheme();
    const connectionState = useSelector(state => state.session.connectionState);
    if (connectionState === 'online') {
        return null;
    }
    const isOffline = connectionState === 'offline';

    return (
        <Animated.View role="status" entering={ENTERING_ANIMATION} style={styles.indicator}>
            <View style={[styles.dot, { backgroundColor: isOffline ? colors.warning : colors.outline }]} />
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {isOffline ? 'Offline' : 'Connecting…'}
            </AppText>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    indicator: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
