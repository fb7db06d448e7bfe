import { StyleSheet, View } from 'react-native';

import AppText from '~/components/AppText';
import { SPACING } from '~/global/theme';

import RoundControl from '../common/RoundControl';
import TransferControl from '../common/TransferControl';
import { formatPlaybackTime, getPlayButtonProps } from './playbackLabels';
import SeekBar from './SeekBar';
import { useVoicePlayer } from './useVoicePlayer';

/** A voice message with its play button, waveform and time. */
export default function VoiceRow({ message, transfer, palette, detail, style, pressableProps = {} }) {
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
            <SeekBar
                content={content}
                player={player}
                palette={palette}
                isDisabled={!isPlayable}
                onLongPress={onLongPress}
            >
                <AppText variant="caption" color={palette.secondary} numberOfLines={1} style={styles.time}>
                    {[formatPlaybackTime(content, player), detail].filter(Boolean).join(' · ')}
                </AppText>
            </SeekBar>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md - 2 },
    time: { marginTop: SPACING.xs, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
});
