import { StyleSheet, View } from 'react-native';

import { SPACING } from '~/global/theme';

import AppText from './AppText';

/** The centred avatar and name at the top of a profile, contact or room screen. `avatar` is an element. */
export default function ProfileHeader({ avatar, title, subtitle, children }) {
    return (
        <View style={styles.header}>
            {avatar}
            <AppText role="heading" variant="title" align="center" style={styles.title}>
                {title}
            </AppText>
            {Boolean(subtitle) && (
                <AppText variant="subhead" color="textSecondary" align="center">
                    {subtitle}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.xl,
    },
    title: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
