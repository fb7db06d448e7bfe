import { StyleSheet, View } from 'react-native';

import { SPACING } from '~/global/theme';

import RoundControl from '../common/RoundControl';
import StatusLine from '../common/StatusLine';
import TransferControl from '../common/TransferControl';
import { formatPlaybackTime, getPlayButtonProps } from './playbackLabels';
import SeekBar from './SeekBar';
import { useVoicePlayer } from './useVoicePlayer';

/** A voice message with its play button, waveform and time. */
export default function VoiceRow({ message, transfer, palette, detail, footer, style, pressableProps = {} }) {
    const player = useVoicePlayer(message);
    const { content } = message;
    const { onLongPress } = pressableProps;
    const isPlayable = transfer.phase === 'stored';

    return (
        <View style={[styles.row, style]}>
            {isPlayable ? (
                <RoundControl {...getPlayButtonProps(player)} tone={palette.control} onLongPress={onLongPress} />
            ) : (
                <TransferControl
                    transfer={transfer}
                    content={content}
                    tone={palette.quietControl}
                    onLongPress={onLongPress}
                />
            )}
            <View style={styles.track}>
                <SeekBar
                    content={content}
                    player={player}
                    palette={palette}
                    isDisabled={!isPlayable}
                    onLongPress={onLongPress}
                />
                <StatusLine
                    text={[formatPlaybackTime(content, player), detail].filter(Boolean).join(' · ')}
                    palette={palette}
                    footer={footer}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md - 2 },
    track: { flex: 1 },
});
