import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '~/components/useAppTheme';
import { MAX_WAVEFORM_LEVEL } from '~/services/attachments/voiceRecording';

const HEIGHT = 24;
const BAR_WIDTH = 2.5;
export const BAR_PITCH = 4.5;

/** Draws one bar per level. The bars up to `playedFraction` have the palette's active colour. Decorative. */
export default function Waveform({ levels, playedFraction, palette }) {
    const { colors } = useAppTheme();
    const playedStyle = { backgroundColor: colors[palette.active] };
    const unplayedStyle = { backgroundColor: colors[palette.secondary], opacity: 0.55 };

    return (
        <View aria-hidden style={styles.waveform}>
            {levels.map((level, index) => (
                <View
                    key={index}
                    style={[
                        styles.bar,
                        { height: Math.max(BAR_WIDTH, (HEIGHT * level) / MAX_WAVEFORM_LEVEL) },
                        index < playedFraction * levels.length ? playedStyle : unplayedStyle,
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    waveform: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        height: HEIGHT,
        pointerEvents: 'none',
    },
    bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
