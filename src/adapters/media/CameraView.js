import { useImperativeHandle, useRef } from 'react';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';

import { convertUriToPath } from './fileUri';

const VIDEO_BITS_PER_SECOND = 3_000_000;

/**
 * `mode` is 'photo' or 'video' and `facing` is 'back' or 'front'. The ref has `takePhoto()` and
 * `recordVideo({maxBytes})`, which resolve to `{path, mimeType?}`, and `stopRecording()`, which ends `recordVideo`.
 */
export default function CameraView({ ref, mode, facing, isFlashOn, isMuted, onReady, onError, style }) {
    const cameraRef = useRef(null);
    // The screen timeout would lock the app and end a recording.
    useKeepAwake('camera', { suppressDeactivateWarnings: true });

    useImperativeHandle(
        ref,
        () => ({
            async takePhoto() {
                const { uri } = await cameraRef.current.takePictureAsync({ exif: false });
                return { path: convertUriToPath(uri) };
            },
            async recordVideo({ maxBytes }) {
                // iOS applies videoBitrate only when a codec is named.
                const { uri } = await cameraRef.current.recordAsync({ maxFileSize: maxBytes, codec: 'avc1' });
                return {
                    path: convertUriToPath(uri),
                    mimeType: uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4',
                };
            },
            stopRecording: () => cameraRef.current?.stopRecording(),
        }),
        [],
    );

    return (
        <ExpoCameraView
            ref={cameraRef}
            mode={mode === 'video' ? 'video' : 'picture'}
            facing={facing}
            flash={isFlashOn && mode === 'photo' ? 'on' : 'off'}
            enableTorch={isFlashOn && mode === 'video'}
            mute={isMuted}
            videoQuality="720p"
            videoBitrate={VIDEO_BITS_PER_SECOND}
            onCameraReady={onReady}
            onMountError={onError}
            style={style}
        />
    );
}
