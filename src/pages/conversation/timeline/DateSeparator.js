import { StyleSheet } from 'react-native';

import AppText from '~/components/AppText';
import { useCurrentTime } from '~/components/useCurrentTime';
import { formatDay } from '~/global/formatting';
import { SPACING } from '~/global/theme';

export default function DateSeparator({ time }) {
    const now = useCurrentTime();
    return (
        <AppText role="heading" variant="captionMedium" color="textSecondary" align="center" style={styles.label}>
            {formatDay(time, now)}
        </AppText>
    );
}

const styles = StyleSheet.create({
    label: { paddingTop: SPACING.lg + SPACING.xs },
});
