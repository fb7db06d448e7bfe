import { resampleWaveform } from '~/services/attachments/voiceRecording';

import SeekArea from '../common/SeekArea';
import Waveform, { BAR_PITCH } from './Waveform';

/** A voice message's waveform as a slider. */
export default function SeekBar({ content, palette, ...seekAreaProps }) {
    function renderTrack({ width, playedFraction }) {
        const waveform = content.waveform?.length ? content.waveform : [0];
        const levels = resampleWaveform(waveform, Math.floor(width / BAR_PITCH));
        return <Waveform levels={levels} playedFraction={playedFraction} palette={palette} />;
    }

    return <SeekArea durationMs={content.duration_ms ?? 0} renderTrack={renderTrack} {...seekAreaProps} />;
}
