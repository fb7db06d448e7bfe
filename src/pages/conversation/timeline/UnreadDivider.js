import { StyleSheet, View } from 'react-native';

import AppText from '~/components/AppText';
import { useAppTheme } from '~/components/useAppTheme';
import { SPACING } from '~/global/theme';

export default function UnreadDivider() {
    const { colors } = useAppTheme();
    const line = <View style={[styles.line, { backgroundColor: colors.accent }]} />;
    return (
        <View style={styles.container}>
            {line}
            <AppText variant="captionMedium" color="accent">
                Unread messages
            </AppText>
            {line}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.lg,
        paddingBottom: SPACING.xs,
    },
    line: { flex: 1, height: 1, opacity: 0.35 },
});
