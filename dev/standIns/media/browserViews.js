import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { startStreamRecording, stopStream } from './browserRecording';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' };

export function BrowserVideoPlayer({ ref, uri, label, isPaused, onLoad, onProgress, onEnd, onError, style }) {
    const videoRef = useRef(null);
    useImperativeHandle(ref, () => ({ seekTo: positionMs => (videoRef.current.currentTime = positionMs / 1000) }));

    useEffect(() => {
        if (isPaused) {
            videoRef.current.pause();
        } else {
            // It rejects when a pause interrupts it, and when decoding fails, which `onError` reports.
            videoRef.current.play().catch(() => {});
        }
    }, [isPaused]);

    return (
        <View style={style}>
            <video
                ref={videoRef}
                src={uri}
                aria-label={label}
                onDurationChange={({ target }) => Number.isFinite(target.duration) && onLoad(target.duration * 1000)}
                onTimeUpdate={({ target }) => onProgress(target.currentTime * 1000)}
                onEnded={onEnd}
                onError={onError}
                style={FILL_STYLE}
            />
        </View>
    );
}

export function createBrowserCameraView({ files }) {
    return function BrowserCameraView({ ref, facing, onReady, onError, style }) {
        const videoRef = useRef(null);
        const recordingRef = useRef(null);
        const reportError = useEffectEvent(onError);

        useEffect(() => {
            const video = videoRef.current;
            const facingMode = facing === 'front' ? 'user' : 'environment';
            const streamPromise = navigator.mediaDevices.getUserMedia({ video: { facingMode } }).then(
                stream => {
                    video.srcObject = stream;
                    return stream;
                },
                error => reportError(error),
            );
            return () => streamPromise.then(stream => stream && stopStream(stream));
        }, [facing]);

        useImperativeHandle(ref, () => ({
            async takePhoto() {
                const canvas = new OffscreenCanvas(videoRef.current.videoWidth, videoRef.current.videoHeight);
                canvas.getContext('2d').drawImage(videoRef.current, 0, 0);
                return { path: files.addLibraryCopy(await canvas.convertToBlob({ type: 'image/jpeg' })) };
            },
            async recordVideo() {
                recordingRef.current = startStreamRecording(videoRef.current.srcObject, 'video/mp4');
                return { path: files.addLibraryCopy(await recordingRef.current.finished) };
            },
            stopRecording: () => recordingRef.current.stop(),
        }));

        return (
            <View style={style}>
                <video
                    ref={videoRef}
                    autoPlay
                    muted
                    onPlaying={onReady}
                    style={{ ...FILL_STYLE, objectFit: 'cover' }}
                />
            </View>
        );
    };
}
