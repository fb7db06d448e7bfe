import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '~/global/theme';

import AppText from './AppText';
import { useAppTheme } from './useAppTheme';

export default function LoadingState({ label }) {
    const { colors } = useAppTheme();
    return (
        <View style={styles.container}>
            <ActivityIndicator aria-label={label ?? 'Loading'} size="large" color={colors.accent} />
            {Boolean(label) && (
                <AppText aria-hidden variant="subhead" color="textSecondary" align="center">
                    {label}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
