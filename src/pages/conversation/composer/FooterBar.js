import { StyleSheet, View } from 'react-native';

import AppText from '~/components/AppText';
import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS, SPACING } from '~/global/theme';

/** A card in the composer's position. `children` are its buttons. */
export default function FooterBar({ title, text, children }) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
            <AppText variant="headline" align="center">
                {title}
            </AppText>
            <AppText variant="subhead" color="textSecondary" align="center">
                {text}
            </AppText>
            {children && <View style={styles.buttons}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: SPACING.xs,
        margin: SPACING.md,
        marginTop: SPACING.sm,
        padding: SPACING.lg,
        borderRadius: RADIUS.sheet,
    },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: SPACING.sm,
        marginTop: SPACING.sm,
    },
});
