import { StyleSheet } from 'react-native';

import AppText from '~/components/AppText';
import { SPACING } from '~/global/theme';

export default function LengthCounter({ limit: { isNearLimit, isOverLimit, remainingBytes } }) {
    if (!isNearLimit) {
        return null;
    }
    return (
        <AppText
            variant="captionMedium"
            color={isOverLimit ? 'error' : 'textSecondary'}
            align="right"
            style={styles.counter}
        >
            {isOverLimit ? `Too long by ${-remainingBytes}. Shorten it or send it in parts.` : `${remainingBytes} left`}
        </AppText>
    );
}

const styles = StyleSheet.create({
    counter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
