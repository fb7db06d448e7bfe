import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import AppIcon from '~/components/AppIcon';
import CountBadge from '~/components/CountBadge';
import Touchable from '~/components/Touchable';
import { useAppTheme } from '~/components/useAppTheme';
import { formatCount } from '~/global/formatting';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';
import { selectTimeline } from '~/store/reducers/timeline';

import { useConversationContext } from '../ConversationContext';
import { useMarkRead } from '../hooks/useMarkRead';

// The delay hides the button while the list is still scrolling to a new message by itself.
const ENTERING = FadeIn.delay(250).duration(150);

export default function ScrollToLatestButton({ onPress }) {
    const { colors } = useAppTheme();
    const { conversationId, timelineId } = useConversationContext();
    const isAtLatest = useSelector(state => selectTimeline(state, timelineId)?.isAtLatest ?? false);
    const unreadCount = useMarkRead(conversationId, isAtLatest);

    if (isAtLatest) {
        return null;
    }
    return (
        <Animated.View entering={ENTERING} style={styles.container}>
            <View style={[styles.surface, { backgroundColor: colors.surfaceRaised, borderColor: colors.divider }]}>
                <Touchable
                    aria-label={
                        unreadCount > 0
                            ? `Scroll to latest, ${formatCount(unreadCount, 'unread message')}`
                            : 'Scroll to latest'
                    }
                    style={styles.button}
                    onPress={onPress}
                >
                    <AppIcon name="chevron-down" size={26} color="text" />
                </Touchable>
            </View>
            {unreadCount > 0 && (
                <View aria-hidden style={styles.badge}>
                    <CountBadge count={unreadCount} />
                </View>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', right: SPACING.sm, bottom: SPACING.md, alignItems: 'center' },
    surface: { borderRadius: RADIUS.pill, borderWidth: 1 },
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        borderRadius: RADIUS.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    badge: { position: 'absolute', top: -SPACING.md, pointerEvents: 'none' },
});
