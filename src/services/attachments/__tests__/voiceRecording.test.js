import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { MAX_VOICE_DURATION_MS, MIN_VOICE_DURATION_MS, recordVoice, resampleWaveform } from '../voiceRecording';

async function startRecording(getLevelDecibels = () => -20) {
    const clock = createFakeClock();
    const recorder = {
        getLevelDecibels: () => getLevelDecibels(clock.getMonotonicTime()),
        stop: async () => ({ path: '/voice' }),
    };
    let stop;
    const stopRequest = new Promise(resolve => (stop = resolve));
    const result = recordVoice(
        { clock, audio: { startRecording: async () => recorder } },
        { stopRequest, onProgress: () => {} },
    );
    await clock.advance(0);
    return { clock, stop, result };
}

test('a recording has its duration and a waveform that follows the input level', async () => {
    const { clock, stop, result } = await startRecording(timeMs => (timeMs < 5000 ? -160 : 0));

    await clock.advance(10_000);
    stop();

    const { durationMs, waveform } = await result;
    expect(durationMs).toBe(10_000);
    expect([waveform[0], waveform.at(-1)]).toEqual([0, 100]);
});

test('a recording that is too short is dropped', async () => {
    const { clock, stop, result } = await startRecording();

    await clock.advance(MIN_VOICE_DURATION_MS - 1);
    stop();

    expect(await result).toBeNull();
});

test('a recording stops by itself at the maximum duration', async () => {
    const { clock, result } = await startRecording();

    await clock.advance(MAX_VOICE_DURATION_MS + 100);

    expect((await result).durationMs).toBeLessThanOrEqual(MAX_VOICE_DURATION_MS + 100);
});

test.each([
    [[0, 100, 20, 40], 2, [50, 30]],
    [[10, 90], 4, [10, 10, 90, 90]],
])('levels %j resampled to %i bars are %j', (levels, length, expectedLevels) => {
    expect(resampleWaveform(levels, length)).toEqual(expectedLevels);
});
