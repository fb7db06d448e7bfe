import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { showErrorToast } from '~/components/toast';
import { useAdapters, useMessenger, useMessengerEvent } from '~/store/hooks';

/** Emitted on the messenger's events with the new owner of the audio, so that other players and the recorder stop. */
export const AUDIO_CLAIMED_EVENT = 'audioClaimed';

const IDLE_STATUS = { isPlaying: false, positionMs: 0 };

/** Decrypts the attachment and creates its player. Returns `{ready, close}`; `ready` resolves to the player. */
function openPlayback({ attachments, audio, attachment, onStatus }) {
    const file = attachments.acquireFile(attachment);
    const ready = file.ready.then(({ uri }) => audio.createPlayer({ uri, onStatus }));

    async function close() {
        const player = await ready.catch(() => null);
        player?.release();
        await file.release();
    }

    return { ready, close };
}

/** Plays a stored voice message, which is decrypted only from the first tap until it ends or leaves the screen. */
export function useVoicePlayer(attachment) {
    const { audio } = useAdapters();
    const { attachments, events } = useMessenger();
    const [status, setStatus] = useState(IDLE_STATUS);
    const playbackRef = useRef(null);
    const isFocused = useIsFocused();

    const closePlayback = useCallback(() => {
        playbackRef.current?.close();
        playbackRef.current = null;
        setStatus(IDLE_STATUS);
    }, []);

    function handleStatus({ isPlaying, positionMs, isFinished }) {
        if (isFinished) {
            closePlayback();
        } else if (playbackRef.current) {
            setStatus({ isPlaying, positionMs });
        }
    }

    async function controlPlayer(control) {
        playbackRef.current ??= openPlayback({ attachments, audio, attachment, onStatus: handleStatus });
        const playback = playbackRef.current;
        try {
            const player = await playback.ready;
            if (playbackRef.current === playback) {
                await control(player);
            }
        } catch (error) {
            closePlayback();
            showErrorToast(error);
        }
    }

    function play() {
        events.emit(AUDIO_CLAIMED_EVENT, playbackRef);
        controlPlayer(player => player.play());
    }

    const pause = () => controlPlayer(player => player.pause());

    function seekTo(positionMs) {
        setStatus(previous => ({ ...previous, positionMs }));
        controlPlayer(player => player.seekTo(positionMs));
    }

    useMessengerEvent(AUDIO_CLAIMED_EVENT, owner => owner !== playbackRef && playbackRef.current && pause());
    useEffect(() => closePlayback, [closePlayback, attachment.local.fileId, isFocused]);

    return { ...status, play, pause, seekTo };
}
