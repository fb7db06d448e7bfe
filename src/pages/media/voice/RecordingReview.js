import { StyleSheet } from 'react-native';

import AppText from '~/components/AppText';
import IconButton from '~/components/IconButton';
import { SPACING } from '~/global/theme';

import { DEFAULT_PALETTE } from '../common/palettes';
import ComposerPill from './ComposerPill';
import { formatPlaybackTime, getPlayButtonProps } from './playbackLabels';
import SeekBar from './SeekBar';
import { useVoicePlayer } from './useVoicePlayer';

export default function RecordingReview({ item }) {
    const player = useVoicePlayer(item);
    const isDisabled = !item.local.isStored;

    return (
        <ComposerPill>
            <IconButton {...getPlayButtonProps(player)} color="accent" disabled={isDisabled} />
            <SeekBar
                content={item.content}
                player={player}
                palette={DEFAULT_PALETTE}
                isDisabled={isDisabled}
                style={styles.seekBar}
            />
            <AppText variant="label" color="textSecondary" style={styles.time}>
                {formatPlaybackTime(item.content, player)}
            </AppText>
        </ComposerPill>
    );
}

const styles = StyleSheet.create({
    seekBar: { flex: 1 },
    time: { marginLeft: SPACING.md, fontVariant: ['tabular-nums'] },
});
