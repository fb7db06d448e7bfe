import { createContext, use, useId, useMemo, useRef, useState } from 'react';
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

const SwipeContext = createContext(null);

function useReplyGesture({ offset, touchedRowId, onReply }) {
    const { haptics } = useAdapters();

    function playThresholdHaptic() {
        haptics.play('longPress');
    }

    return Gesture.Pan()
        .withTestId('swipe-to-reply')
        .hitSlop({ left: -BACK_GESTURE_WIDTH })
        .activeOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
            if (touchedRowId.get() === null) {
                return;
            }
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
}

/** Holds the one pan gesture of every SwipeToReply inside it. A gesture for each row is costly to mount and recycle. */
export function SwipeArea({ children }) {
    const offset = useSharedValue(0);
    const touchedRowId = useSharedValue(null);
    const onReplyRef = useRef(null);

    const context = useMemo(
        () => ({
            offset,
            touchedRowId,
            /** `row` is `{id, onReply}`, or null for a touch that cannot start a reply. */
            setTouchedRow(row) {
                offset.set(0);
                touchedRowId.set(row?.id ?? null);
                onReplyRef.current = row?.onReply;
            },
        }),
        [offset, touchedRowId],
    );

    /** Runs before the handler of a row, and never claims the touch. */
    function handleTouchCapture() {
        context.setTouchedRow(null);
        return false;
    }

    const panGesture = useReplyGesture({ offset, touchedRowId, onReply: () => onReplyRef.current?.() });

    return (
        <SwipeContext value={context}>
            <GestureDetector gesture={panGesture} touchAction="pan-y">
                <View collapsable={false} style={styles.area} onStartShouldSetResponderCapture={handleTouchCapture}>
                    {children}
                </View>
            </GestureDetector>
        </SwipeContext>
    );
}

function ReplyIcon({ rowId }) {
    const { offset, touchedRowId } = use(SwipeContext);
    const iconStyle = useAnimatedStyle(() => {
        const progress = touchedRowId.get() === rowId ? Math.min(1, offset.get() / REPLY_DISTANCE) : 0;
        return { opacity: progress, transform: [{ scale: 0.5 + progress / 2 }] };
    });
    return (
        <Animated.View aria-hidden style={[styles.icon, iconStyle]}>
            <AppIcon name="reply" size={22} color="accent" />
        </Animated.View>
    );
}

/** The content of a row inside a SwipeArea. The reply icon is positioned in the parent view. */
export default function SwipeToReply({ isEnabled, style, onReply, children }) {
    const { offset, touchedRowId, setTouchedRow } = use(SwipeContext);
    const rowId = useId();
    // The icon is transparent at rest, so a row mounts it only at its first touch.
    const [hasBeenTouched, setHasBeenTouched] = useState(false);

    function handleTouchCapture() {
        if (isEnabled) {
            setTouchedRow({ id: rowId, onReply });
            setHasBeenTouched(true);
        }
        return false;
    }

    const contentStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: touchedRowId.get() === rowId ? offset.get() : 0 }],
    }));

    return (
        <>
            {hasBeenTouched && <ReplyIcon rowId={rowId} />}
            <Animated.View style={[style, contentStyle]} onStartShouldSetResponderCapture={handleTouchCapture}>
                {children}
            </Animated.View>
        </>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1 },
    icon: { position: 'absolute', top: 0, bottom: 0, left: SPACING.lg, justifyContent: 'center' },
});
