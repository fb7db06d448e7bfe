import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import IconButton from '~/components/IconButton';
import { useAppTheme } from '~/components/useAppTheme';
import { MIN_TOUCH_SIZE, SPACING } from '~/global/theme';

import MessageSummary from '../MessageSummary';

const ENTERING = FadeIn.duration(150);

/** The message that the composer is replying to or editing. */
export default function ComposerContextBar({ icon, title, message, cancelLabel, onCancel }) {
    const { colors } = useAppTheme();
    return (
        <Animated.View entering={ENTERING} style={[styles.bar, { borderTopColor: colors.divider }]}>
            <View style={styles.icon}>
                <AppIcon name={icon} size={22} color="accent" />
            </View>
            <View style={[styles.summary, { borderLeftColor: colors.accent }]}>
                <AppText variant="label" color="accent" numberOfLines={1}>
                    {title}
                </AppText>
                {message && <MessageSummary message={message} />}
            </View>
            <IconButton icon="close" label={cancelLabel} color="textSecondary" onPress={onCancel} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.sm,
        paddingTop: SPACING.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
    summary: { flex: 1, paddingLeft: SPACING.md, borderLeftWidth: 2 },
});
