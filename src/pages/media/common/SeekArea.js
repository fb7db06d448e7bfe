import { useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { formatDuration } from '~/global/formatting';
import { MIN_TOUCH_SIZE } from '~/global/theme';

const HEIGHT = 28;
const HIT_SLOP = { top: (MIN_TOUCH_SIZE - HEIGHT) / 2, bottom: (MIN_TOUCH_SIZE - HEIGHT) / 2 };
const SEEK_STEP_MS = 5000;
const SEEK_STEPS_MS = { increment: SEEK_STEP_MS, decrement: -SEEK_STEP_MS };
const ACCESSIBILITY_ACTIONS = Object.keys(SEEK_STEPS_MS).map(name => ({ name }));

/**
 * A slider over `renderTrack({width, playedFraction})`. A tap seeks to that position; a drag is left to swipes and
 * scrolling. `player` is `{positionMs, seekTo}`.
 */
export default function SeekArea({ durationMs, player, renderTrack, isDisabled, onLongPress, style }) {
    const [width, setWidth] = useState(0);
    const pressedX = useRef(0);
    const seekTo = positionMs => player.seekTo(Math.max(0, Math.min(durationMs, positionMs)));

    return (
        <Pressable
            role="slider"
            aria-label="Playback position"
            aria-valuemin={0}
            aria-valuemax={Math.round(durationMs / 1000)}
            aria-valuenow={Math.round(Math.min(player.positionMs, durationMs) / 1000)}
            aria-valuetext={`${formatDuration(player.positionMs / 1000)} of ${formatDuration(durationMs / 1000)}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={event => seekTo(player.positionMs + SEEK_STEPS_MS[event.nativeEvent.actionName])}
            disabled={isDisabled}
            hitSlop={HIT_SLOP}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            onPressIn={event => {
                pressedX.current = event.nativeEvent.locationX ?? 0;
            }}
            onPress={() => seekTo((durationMs * pressedX.current) / width)}
            onLongPress={onLongPress}
            style={[styles.seekArea, style]}
        >
            {renderTrack({ width, playedFraction: durationMs > 0 ? Math.min(1, player.positionMs / durationMs) : 0 })}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    seekArea: { justifyContent: 'center', height: HEIGHT },
});
