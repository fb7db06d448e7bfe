import { StyleSheet } from 'react-native';

import { SPACING } from '~/global/theme';

import AppText from './AppText';

export default function SectionTitle({ style, children }) {
    return (
        <AppText role="heading" variant="label" color="textSecondary" style={[styles.title, style]}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
