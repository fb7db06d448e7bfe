import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import AppIcon from '~/components/AppIcon';
import { SPACING } from '~/global/theme';
import { useAdapters } from '~/store/hooks';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const OVERSHOOT_RESISTANCE = 0.2;
// The screen's left edge belongs to the system's back gesture.
const BACK_GESTURE_WIDTH = 24;

function ReplyIcon({ offset }) {
    const iconStyle = useAnimatedStyle(() => {
        const progress = Math.min(1, offset.get() / REPLY_DISTANCE);
        return { opacity: progress, transform: [{ scale: 0.5 + progress / 2 }] };
    });
    return (
        <Animated.View aria-hidden style={[styles.icon, iconStyle]}>
            <AppIcon name="reply" size={22} color="accent" />
        </Animated.View>
    );
}

/** Each row has its own gesture, so the UI thread knows the swiped row even while JavaScript is busy. */
export default function SwipeToReply({ isEnabled, style, onReply, children }) {
    const { haptics } = useAdapters();
    const offset = useSharedValue(0);
    // The icon is transparent at rest, so a row mounts it only at its first swipe.
    const [hasBeenSwiped, setHasBeenSwiped] = useState(false);

    function playThresholdHaptic() {
        haptics.play('longPress');
    }

    const panGesture = Gesture.Pan()
        .withTestId('swipe-to-reply')
        .enabled(isEnabled)
        .hitSlop({ left: -BACK_GESTURE_WIDTH })
        .activeOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => {
            scheduleOnRN(setHasBeenSwiped, true);
        })
        .onUpdate(({ translationX }) => {
            if (translationX >= REPLY_DISTANCE && offset.get() < REPLY_DISTANCE) {
                scheduleOnRN(playThresholdHaptic);
            }
            const overshoot = Math.max(0, translationX - REPLY_DISTANCE);
            offset.set(Math.max(0, translationX - overshoot * (1 - OVERSHOOT_RESISTANCE)));
        })
        .onEnd((_event, isCompleted) => {
            if (isCompleted && offset.get() >= REPLY_DISTANCE) {
                scheduleOnRN(onReply);
            }
            offset.set(withTiming(0, { duration: 180 }));
        });

    const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    return (
        <GestureDetector gesture={panGesture} touchAction="pan-y">
            <View collapsable={false}>
                {hasBeenSwiped && <ReplyIcon offset={offset} />}
                <Animated.View style={[style, contentStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    icon: { position: 'absolute', top: 0, bottom: 0, left: SPACING.lg, justifyContent: 'center' },
});
