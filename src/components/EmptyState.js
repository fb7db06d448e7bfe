import { StyleSheet, View } from 'react-native';

import { SPACING } from '~/global/theme';

import AppButton from './AppButton';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** Fills and centres itself in its parent. `illustration` is an element that replaces the icon. */
export default function EmptyState({ icon, illustration, tone, title, description, actionLabel, onAction, children }) {
    return (
        <View style={styles.container}>
            {illustration ?? <IconBadge icon={icon} tone={tone} />}
            <View style={styles.text}>
                <AppText role="heading" variant="title" align="center">
                    {title}
                </AppText>
                {Boolean(description) && (
                    <AppText color="textSecondary" align="center">
                        {description}
                    </AppText>
                )}
            </View>
            {Boolean(actionLabel) && <AppButton label={actionLabel} onPress={onAction} style={styles.action} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
    text: { gap: SPACING.sm, width: '100%', maxWidth: 280 },
    action: { marginTop: SPACING.sm, minWidth: 160 },
});
