import { useImperativeHandle, useRef } from 'react';
import Video from 'react-native-video';

/** Plays a local video, with no controls. `onLoad` and `onProgress` get milliseconds; the ref has `seekTo(positionMs)`. */
export default function VideoPlayer({ ref, uri, label, isPaused, onLoad, onProgress, onEnd, onError, style }) {
    const videoRef = useRef(null);
    useImperativeHandle(ref, () => ({ seekTo: positionMs => videoRef.current.seek(positionMs / 1000) }));

    return (
        <Video
            ref={videoRef}
            source={{ uri }}
            paused={isPaused}
            controls={false}
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            playInBackground={false}
            allowsExternalPlayback={false}
            showNotificationControls={false}
            accessibilityLabel={label}
            onLoad={({ duration }) => onLoad(duration * 1000)}
            onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
            onEnd={onEnd}
            onError={onError}
            style={style}
        />
    );
}
