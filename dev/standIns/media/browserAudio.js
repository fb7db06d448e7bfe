import { startStreamRecording, stopStream } from './browserRecording';

const PERMISSION_STATUSES = { granted: 'granted', prompt: 'undetermined', denied: 'denied' };

export function createBrowserAudio({ files }) {
    return {
        async getMicrophoneStatus() {
            return PERMISSION_STATUSES[(await navigator.permissions.query({ name: 'microphone' })).state];
        },

        async requestMicrophone() {
            try {
                stopStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
                return 'granted';
            } catch {
                return 'denied';
            }
        },

        async startRecording() {
            const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
            const audioContext = new AudioContext();
            const analyser = audioContext.createAnalyser();
            audioContext.createMediaStreamSource(stream).connect(analyser);
            const recording = startStreamRecording(stream, 'audio/mp4');
            return {
                getLevelDecibels() {
                    const samples = new Float32Array(analyser.fftSize);
                    analyser.getFloatTimeDomainData(samples);
                    return 20 * Math.log10(Math.max(1e-8, ...samples));
                },
                async stop() {
                    recording.stop();
                    const blob = await recording.finished;
                    stopStream(stream);
                    await audioContext.close();
                    return { path: files.addLibraryCopy(blob) };
                },
            };
        },

        async createPlayer({ uri, onStatus }) {
            const element = new Audio(uri);
            const subscription = new AbortController();
            const reportStatus = () =>
                onStatus({
                    positionMs: element.currentTime * 1000,
                    isPlaying: !element.paused,
                    isFinished: element.ended,
                });
            for (const eventName of ['timeupdate', 'play', 'pause', 'ended']) {
                element.addEventListener(eventName, reportStatus, { signal: subscription.signal });
            }
            return {
                play: () => element.play().catch(reportStatus),
                pause: () => element.pause(),
                async seekTo(positionMs) {
                    element.currentTime = positionMs / 1000;
                },
                release() {
                    subscription.abort();
                    element.pause();
                },
            };
        },
    };
}
