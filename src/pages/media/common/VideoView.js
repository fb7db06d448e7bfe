import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '~/components/AppText';
import IconButton from '~/components/IconButton';
import { useAppTheme } from '~/components/useAppTheme';
import { formatDuration } from '~/global/formatting';
import { RADIUS, SPACING } from '~/global/theme';
import { useAdapters } from '~/store/hooks';

import SeekArea from './SeekArea';

const THUMB_SIZE = 14;

function ProgressTrack({ playedFraction }) {
    const { colors } = useAppTheme();
    return (
        <View style={styles.track}>
            <View style={[styles.line, { flex: playedFraction, backgroundColor: colors.accent }]} />
            <View style={[styles.thumb, { backgroundColor: colors.accent }]} />
            <View style={[styles.line, { flex: 1 - playedFraction, backgroundColor: colors.outline }]} />
        </View>
    );
}

/** A video with the app's own controls. Android's include a full-screen window, which allows screenshots. */
export default function VideoView({ uri, onError }) {
    const { VideoPlayer } = useAdapters();
    const playerRef = useRef(null);
    const [isPaused, setIsPaused] = useState(false);
    const [durationMs, setDurationMs] = useState(0);
    const [positionMs, setPositionMs] = useState(0);

    function seekTo(newPositionMs) {
        setPositionMs(newPositionMs);
        playerRef.current.seekTo(newPositionMs);
    }

    function handleEnd() {
        setIsPaused(true);
        seekTo(0);
    }

    return (
        <View style={styles.fill}>
            <VideoPlayer
                ref={playerRef}
                uri={uri}
                label="Video"
                isPaused={isPaused}
                onLoad={setDurationMs}
                onProgress={setPositionMs}
                onEnd={handleEnd}
                onError={onError}
                style={styles.fill}
            />
            <View style={styles.controls}>
                <IconButton
                    icon={isPaused ? 'play' : 'pause'}
                    label={isPaused ? 'Play video' : 'Pause video'}
                    color="onMedia"
                    size={28}
                    onPress={() => setIsPaused(!isPaused)}
                />
                <SeekArea
                    durationMs={durationMs}
                    player={{ positionMs, seekTo }}
                    renderTrack={({ playedFraction }) => <ProgressTrack playedFraction={playedFraction} />}
                    isDisabled={durationMs === 0}
                    style={styles.fill}
                />
                <AppText variant="caption" color="onMedia" style={styles.time}>
                    {`${formatDuration(Math.floor(positionMs / 1000))} / ${formatDuration(durationMs / 1000)}`}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    controls: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingLeft: SPACING.sm,
        paddingRight: SPACING.lg,
        paddingVertical: SPACING.xs,
    },
    track: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
    line: { height: 4, borderRadius: RADIUS.pill },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
    time: { marginLeft: SPACING.xs, fontVariant: ['tabular-nums'] },
});
