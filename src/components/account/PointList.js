import { StyleSheet, View } from 'react-native';

import { SPACING } from '~/global/theme';

import AppText from '../AppText';
import IconBadge from '../IconBadge';

/** @param {{points: {icon: string, tone?: string, title: string, text: string}[]}} props */
export default function PointList({ points }) {
    return (
        <View style={styles.list}>
            {points.map(({ icon, tone, title, text }) => (
                <View key={title} style={styles.point}>
                    <IconBadge icon={icon} tone={tone} size={40} />
                    <View style={styles.texts}>
                        <AppText variant="bodyMedium">{title}</AppText>
                        <AppText variant="subhead" color="textSecondary">
                            {text}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.lg + SPACING.xs },
    point: { flexDirection: 'row', gap: SPACING.lg },
    texts: { flex: 1 },
});
