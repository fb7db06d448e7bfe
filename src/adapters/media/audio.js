import { Platform } from 'react-native';
import {
    AudioModule,
    AudioQuality,
    createAudioPlayer,
    getRecordingPermissionsAsync,
    IOSOutputFormat,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { getPermissionStatus } from '../permissionStatus';
import { convertUriToPath } from './fileUri';

const PLAYER_UPDATE_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -160;
const RECORDING_TAG = 'recording';

function getRecordingOptions() {
    return {
        extension: '.m4a',
        sampleRate: 44100,
        numberOfChannels: 1,
        bitRate: 48000,
        isMeteringEnabled: true,
        ...Platform.select({
            ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
            android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
        }),
    };
}

function setAudioMode({ allowsRecording }) {
    return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

/** The screen timeout would lock the app and end the audio. Android rejects the call once its activity is gone. */
function setKeepAwake(tag, isEnabled) {
    (isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)).catch(() => {});
}

export function createAudio() {
    return {
        getMicrophoneStatus: async () => getPermissionStatus(await getRecordingPermissionsAsync()),
        requestMicrophone: async () => getPermissionStatus(await requestRecordingPermissionsAsync()),

        /** Resolves to `{getLevelDecibels(), stop()}`; `stop` resolves to `{path}` of an AAC file in MP4. */
        async startRecording() {
            await setAudioMode({ allowsRecording: true });
            const recorder = new AudioModule.AudioRecorder(getRecordingOptions());
            await recorder.prepareToRecordAsync();
            recorder.record();
            setKeepAwake(RECORDING_TAG, true);
            return {
                getLevelDecibels: () => recorder.getStatus().metering ?? SILENCE_DECIBELS,
                async stop() {
                    try {
                        await recorder.stop();
                        return { path: convertUriToPath(recorder.uri) };
                    } finally {
                        setKeepAwake(RECORDING_TAG, false);
                        recorder.release();
                        // While recording is allowed, iOS routes playback to the earpiece.
                        await setAudioMode({ allowsRecording: false });
                    }
                },
            };
        },

        /** `onStatus` receives `{positionMs, isPlaying, isFinished}`. */
        async createPlayer({ uri, onStatus }) {
            await setAudioMode({ allowsRecording: false });
            const player = createAudioPlayer({ uri }, { updateInterval: PLAYER_UPDATE_INTERVAL_MS });
            const subscription = player.addListener('playbackStatusUpdate', status => {
                setKeepAwake(uri, status.playing);
                onStatus({
                    positionMs: status.currentTime * 1000,
                    isPlaying: status.playing,
                    isFinished: status.didJustFinish,
                });
            });
            return {
                play: () => player.play(),
                pause: () => player.pause(),
                seekTo: positionMs => player.seekTo(positionMs / 1000),
                release() {
                    subscription.remove();
                    setKeepAwake(uri, false);
                    player.pause();
                    player.remove();
                    player.release();
                },
            };
        },
    };
}
