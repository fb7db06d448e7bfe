const SAMPLE_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -55;
const WAVEFORM_LENGTH = 48;
export const MAX_WAVEFORM_LEVEL = 100;
export const MIN_VOICE_DURATION_MS = 500;
export const MAX_VOICE_DURATION_MS = 60 * 60 * 1000;

function convertToLevel(decibels) {
    return Math.round(MAX_WAVEFORM_LEVEL * Math.max(0, Math.min(1, 1 - decibels / SILENCE_DECIBELS)));
}

/** Stretches or compresses `levels` to `length` values, each the mean of the levels that it covers. */
export function resampleWaveform(levels, length) {
    return Array.from({ length }, (_, index) => {
        const start = Math.floor((index * levels.length) / length);
        const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / length));
        return Math.round(levels.slice(start, end).reduce((sum, level) => sum + level, 0) / (end - start));
    });
}

/**
 * Records until `stopRequest` resolves or `MAX_VOICE_DURATION_MS` has passed.
 *
 * @param {({durationMs, levels}) => void} options.onProgress `levels` holds the most recent input levels.
 * @returns {Promise<{path: string, durationMs: number, waveform: number[]} | null>} Null for a recording that is too short.
 */
export async function recordVoice({ audio, clock }, { stopRequest, onProgress }) {
    const recorder = await audio.startRecording();
    const startTime = clock.getMonotonicTime();
    const getDurationMs = () => Math.round(clock.getMonotonicTime() - startTime);
    const levels = [];
    let timer;

    const durationLimit = new Promise(resolve => {
        function sampleLevel() {
            levels.push(convertToLevel(recorder.getLevelDecibels()));
            onProgress({ durationMs: getDurationMs(), levels: levels.slice(-WAVEFORM_LENGTH) });
            timer = clock.setTimeout(
                getDurationMs() < MAX_VOICE_DURATION_MS ? sampleLevel : resolve,
                SAMPLE_INTERVAL_MS,
            );
        }
        sampleLevel();
    });
    await Promise.race([stopRequest, durationLimit]);
    clock.clearTimeout(timer);

    const durationMs = getDurationMs();
    if (durationMs < MIN_VOICE_DURATION_MS) {
        // Android's recorder rejects `stop` when it has received no audio yet.
        await recorder.stop().catch(() => {});
        return null;
    }
    const { path } = await recorder.stop();
    return { path, durationMs, waveform: resampleWaveform(levels, WAVEFORM_LENGTH) };
}
