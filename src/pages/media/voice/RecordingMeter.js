import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '~/components/AppText';
import { useAppTheme } from '~/components/useAppTheme';
import { formatDuration } from '~/global/formatting';
import { RADIUS, SPACING } from '~/global/theme';

import { DEFAULT_PALETTE } from '../common/palettes';
import ComposerPill from './ComposerPill';
import Waveform, { BAR_PITCH } from './Waveform';

/** The elapsed time, and the input level scrolling in from the right. */
export default function RecordingMeter({ progress: { durationMs, levels } }) {
    const { colors } = useAppTheme();
    const [barCount, setBarCount] = useState(0);
    const visibleLevels = Array.from({ length: barCount }, (_, index) => levels[levels.length - barCount + index] ?? 0);

    return (
        <ComposerPill>
            <View style={[styles.dot, { backgroundColor: colors.error }]} />
            <AppText role="timer" variant="label" style={styles.time}>
                {formatDuration(Math.floor(durationMs / 1000))}
            </AppText>
            <View
                onLayout={event => setBarCount(Math.floor(event.nativeEvent.layout.width / BAR_PITCH))}
                style={styles.waveform}
            >
                <Waveform levels={visibleLevels} playedFraction={1} palette={DEFAULT_PALETTE} />
            </View>
        </ComposerPill>
    );
}

const styles = StyleSheet.create({
    dot: { width: 10, height: 10, marginLeft: SPACING.lg, borderRadius: RADIUS.pill },
    time: { marginLeft: SPACING.sm, marginRight: SPACING.md, fontVariant: ['tabular-nums'] },
    waveform: { flex: 1 },
});
