import { StyleSheet, View } from 'react-native';

import { RADIUS } from '~/global/theme';

import AppIcon from './AppIcon';
import { TONES } from './tones';
import { useAppTheme } from './useAppTheme';

/** An icon on a tinted circle. `tone` is a key of TONES. */
export default function IconBadge({ icon, tone = 'info', size = 72 }) {
    const { colors } = useAppTheme();
    const { foreground, background } = TONES[tone];
    return (
        <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}>
            <AppIcon name={icon} size={Math.round(size / 2)} color={foreground} />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
