import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADIUS, SPACING } from '~/global/theme';

import AppText from './AppText';
import SectionTitle from './SectionTitle';
import { useAppTheme } from './useAppTheme';

/** A card of rows with inset dividers between its children. It has its own side and bottom margins. */
export default function ListSection({ title, footer, style, children }) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.section, style]}>
            {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
            <View style={[styles.card, { backgroundColor: colors.surface }]}>
                {Children.toArray(children).map((child, index) => (
                    <Fragment key={child.key}>
                        {index > 0 && <Divider style={styles.divider} />}
                        {child}
                    </Fragment>
                ))}
            </View>
            {Boolean(footer) && (
                <AppText variant="caption" color="textSecondary" style={styles.footer}>
                    {footer}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
    card: { borderRadius: RADIUS.lg, overflow: 'hidden' },
    divider: { marginLeft: SPACING.lg },
    footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
