import { useCallback, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { showErrorToast } from '~/components/toast';
import { useAdapters, useMessenger, useMessengerEvent } from '~/store/hooks';

import { AUDIO_CLAIMED_EVENT } from './useVoicePlayer';

/**
 * Records into the conversation's draft. `progress` is `{durationMs, levels}` while recording, and null otherwise.
 * Leaving the screen stops the recording and keeps it.
 */
export function useVoiceRecording(conversationId, { onMicrophoneDenied }) {
    const { haptics } = useAdapters();
    const { attachments, events } = useMessenger();
    const [progress, setProgress] = useState(null);
    const recordingRef = useRef(null);
    const isFocusedRef = useRef(false);

    useFocusEffect(
        useCallback(() => {
            isFocusedRef.current = true;
            return () => {
                isFocusedRef.current = false;
                recordingRef.current?.stop();
            };
        }, []),
    );

    useMessengerEvent(AUDIO_CLAIMED_EVENT, () => recordingRef.current?.stop());

    async function record() {
        events.emit(AUDIO_CLAIMED_EVENT, recordingRef);
        haptics.play('longPress');
        setProgress({ durationMs: 0, levels: [] });
        recordingRef.current = attachments.startVoiceRecording(conversationId, { onProgress: setProgress });
        try {
            await recordingRef.current.finished;
        } finally {
            recordingRef.current = null;
            setProgress(null);
        }
    }

    async function start() {
        try {
            const microphoneStatus = await attachments.requestMicrophone();
            if (microphoneStatus === 'denied') {
                onMicrophoneDenied();
            } else if (microphoneStatus === 'granted' && isFocusedRef.current && !recordingRef.current) {
                await record();
            }
        } catch (error) {
            showErrorToast(error);
        }
    }

    return {
        progress,
        start,
        stop: () => recordingRef.current?.stop(),
        discard: () => recordingRef.current?.discard(),
    };
}
