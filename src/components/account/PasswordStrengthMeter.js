import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ratePassword } from '~/global/passwordStrength';
import { RADIUS, SPACING } from '~/global/theme';

import AppText from '../AppText';
import { useAppTheme } from '../useAppTheme';
import { useDebouncedValue } from './useDebouncedValue';

const RATING_DELAY_MS = 150;
const SEGMENT_NUMBERS = [1, 2, 3, 4];
const RATINGS = {
    too_short: { label: 'Too short', color: 'textSecondary', segmentCount: 1 },
    weak: { label: 'Easy to guess', color: 'error', segmentCount: 1 },
    fair: { label: 'Fair', color: 'warning', segmentCount: 2 },
    good: { label: 'Good', color: 'accent', segmentCount: 3 },
    strong: { label: 'Strong', color: 'accent', segmentCount: 4 },
};

export default function PasswordStrengthMeter({ password, username }) {
    const { colors } = useAppTheme();
    const ratedPassword = useDebouncedValue(password, RATING_DELAY_MS);
    const rating = useMemo(() => RATINGS[ratePassword(ratedPassword, username)], [ratedPassword, username]);

    if (password === '') {
        return null;
    }
    const getSegmentColor = number => (number <= rating.segmentCount ? colors[rating.color] : colors.divider);
    return (
        <View style={styles.meter}>
            {SEGMENT_NUMBERS.map(number => (
                <View key={number} style={[styles.segment, { backgroundColor: getSegmentColor(number) }]} />
            ))}
            <AppText variant="captionMedium" color={rating.color} align="right" aria-live="polite" style={styles.label}>
                {rating.label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.sm },
    segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
    label: { minWidth: 92 },
});
