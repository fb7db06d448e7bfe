import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import { useAppTheme } from '~/components/useAppTheme';
import { RADIUS, SPACING } from '~/global/theme';

/** A small pill that keeps `text` or `children` legible over any picture. */
export default function MediaBadge({ icon, text, style, children }) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.badge, { backgroundColor: colors.mediaScrim }, style]}>
            {icon && <AppIcon name={icon} size={14} color="onMedia" />}
            {Boolean(text) && (
                <AppText
                    variant="captionMedium"
                    color="onMedia"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    style={styles.text}
                >
                    {text}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
        borderRadius: RADIUS.pill,
        pointerEvents: 'box-none',
    },
    text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
