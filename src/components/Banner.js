import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';

import AppIcon from './AppIcon';
import AppText from './AppText';
import { TONES } from './tones';
import Touchable from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useAppTheme } from './useAppTheme';

const DEFAULT_ICONS = {
    info: 'information-outline',
    neutral: 'information-outline',
    warning: 'shield-alert-outline',
    error: 'alert-circle-outline',
};

/** An inline card with no outer margin. `actions` is a list of `{label, onPress}`. */
export default function Banner({ tone = 'info', icon, title, text, actions = [], style, children }) {
    const { colors } = useAppTheme();
    const { foreground, background } = TONES[tone];
    useAnnouncement(tone === 'error' && (title || text));

    return (
        <View
            role={tone === 'error' ? 'alert' : undefined}
            style={[styles.banner, { backgroundColor: colors[background] }, style]}
        >
            <AppIcon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
            <View style={styles.content}>
                {Boolean(title) && (
                    <AppText variant="label" color={foreground}>
                        {title}
                    </AppText>
                )}
                {Boolean(text) && <AppText variant="subhead">{text}</AppText>}
                {children}
                {actions.length > 0 && (
                    <View style={styles.actions}>
                        {actions.map(({ label, onPress }) => (
                            <Touchable key={label} onPress={onPress} style={styles.action}>
                                <AppText variant="label" color={foreground}>
                                    {label}
                                </AppText>
                            </Touchable>
                        ))}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADIUS.lg },
    content: { flex: 1, gap: SPACING.xs },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        marginLeft: -SPACING.md,
        marginBottom: -SPACING.md,
        marginTop: -SPACING.xs,
    },
    action: {
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: 'center',
        paddingHorizontal: SPACING.md,
        borderRadius: RADIUS.pill,
    },
});
