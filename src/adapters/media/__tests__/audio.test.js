import { Platform } from 'react-native';
import { AudioModule, createAudioPlayer, getRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createAudio } from '../audio';

jest.mock('expo-audio', () => ({
    AudioModule: {
        AudioRecorder: jest.fn(() => ({
            uri: 'file:///cache/Audio/recording.m4a',
            prepareToRecordAsync: jest.fn(),
            record: jest.fn(),
            stop: jest.fn(),
            release: jest.fn(),
        })),
    },
    AudioQuality: { HIGH: 0x60 },
    IOSOutputFormat: { MPEG4AAC: 'aac ' },
    createAudioPlayer: jest.fn(),
    getRecordingPermissionsAsync: jest.fn(),
    setAudioModeAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
}));

const audio = createAudio();

beforeEach(() => jest.clearAllMocks());

test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedStatus) => {
    getRecordingPermissionsAsync.mockResolvedValue(response);

    expect(await audio.getMicrophoneStatus()).toBe(expectedStatus);
});

test('a recording is metered mono AAC in MP4', async () => {
    await audio.startRecording();

    expect(AudioModule.AudioRecorder).toHaveBeenCalledWith({
        extension: '.m4a',
        sampleRate: 44100,
        numberOfChannels: 1,
        bitRate: 48000,
        isMeteringEnabled: true,
        ...Platform.select({
            ios: { outputFormat: 'aac ', audioQuality: 0x60 },
            android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
        }),
    });
});

test('stopping a recording returns its path and leaves recording mode', async () => {
    const recording = await audio.startRecording();

    expect(await recording.stop()).toEqual({ path: '/cache/Audio/recording.m4a' });
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
    );
});

test('a player converts between seconds and milliseconds', async () => {
    const nativePlayer = { addListener: jest.fn(), seekTo: jest.fn() };
    createAudioPlayer.mockReturnValue(nativePlayer);
    const onStatus = jest.fn();
    const player = await audio.createPlayer({ uri: 'file:///voice.m4a', onStatus });

    player.seekTo(2500);
    nativePlayer.addListener.mock.lastCall[1]({ currentTime: 1.5, playing: true, didJustFinish: false });

    expect(nativePlayer.seekTo).toHaveBeenCalledWith(2.5);
    expect(onStatus).toHaveBeenCalledWith({ positionMs: 1500, isPlaying: true, isFinished: false });
});

test('the screen stays on until a recording stops', async () => {
    const recording = await audio.startRecording();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await recording.stop();

    expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the screen stays on while a player plays', async () => {
    const nativePlayer = { addListener: jest.fn() };
    createAudioPlayer.mockReturnValue(nativePlayer);
    await audio.createPlayer({ uri: 'file:///voice.m4a', onStatus: jest.fn() });
    const [, reportStatus] = nativePlayer.addListener.mock.lastCall;

    reportStatus({ playing: true });
    reportStatus({ playing: false });

    expect(activateKeepAwakeAsync.mock.calls).toEqual([['file:///voice.m4a']]);
    expect(deactivateKeepAwake.mock.calls).toEqual([['file:///voice.m4a']]);
});
