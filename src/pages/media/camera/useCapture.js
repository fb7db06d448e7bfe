import { useEffect, useRef, useState } from 'react';

import { showErrorToast } from '~/components/toast';
import { MAX_ATTACHMENT_BYTES } from '~/global/limits';
import { useAdapters, useMessenger } from '~/store/hooks';

// The recorder overshoots its limit by the index that it writes at the end.
const MAX_RECORDING_BYTES = MAX_ATTACHMENT_BYTES - 4 * 1024 * 1024;
const TIMER_INTERVAL_MS = 250;

/** Takes a photo or records a video into the draft. `elapsedMs` is null unless a video is being recorded. */
export function useCapture(conversationId, { onCaptured }) {
    const { clock, appState, haptics } = useAdapters();
    const { attachments } = useMessenger();
    const [isCapturing, setIsCapturing] = useState(false);
    const [elapsedMs, setElapsedMs] = useState(null);
    const cameraRef = useRef(null);
    const abandonCaptureRef = useRef(null);
    const isMountedRef = useRef(false);
    const isRecording = elapsedMs !== null;

    // A camera that is unmounted may never settle its promise, which would keep its plaintext file from being removed.
    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
            abandonCaptureRef.current?.(new Error('The camera was unmounted during a capture'));
        };
    }, []);

    useEffect(() => {
        return isRecording ? appState.subscribe(() => cameraRef.current?.stopRecording()) : undefined;
    }, [appState, isRecording]);

    async function recordVideo() {
        const startTime = clock.getMonotonicTime();
        const getElapsedMs = () => Math.round(clock.getMonotonicTime() - startTime);
        let timer;
        function updateElapsedTime() {
            setElapsedMs(getElapsedMs());
            timer = isMountedRef.current ? clock.setTimeout(updateElapsedTime, TIMER_INTERVAL_MS) : null;
        }

        updateElapsedTime();
        try {
            const video = await cameraRef.current.recordVideo({ maxBytes: MAX_RECORDING_BYTES });
            return { ...video, durationMs: getElapsedMs() };
        } finally {
            clock.clearTimeout(timer);
            setElapsedMs(null);
        }
    }

    function operateCamera(mode) {
        return new Promise((resolve, reject) => {
            abandonCaptureRef.current = reject;
            (mode === 'video' ? recordVideo() : cameraRef.current.takePhoto()).then(resolve, reject);
        });
    }

    async function capture(mode) {
        haptics.play('send');
        setIsCapturing(true);
        try {
            await attachments.captureMedia(conversationId, mode, () => operateCamera(mode));
            if (isMountedRef.current) {
                onCaptured();
            }
        } catch (error) {
            if (isMountedRef.current) {
                showErrorToast(error);
            }
        } finally {
            setIsCapturing(false);
        }
    }

    return { cameraRef, isCapturing, elapsedMs, capture, stopRecording: () => cameraRef.current.stopRecording() };
}
