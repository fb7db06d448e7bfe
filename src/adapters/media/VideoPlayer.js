import Video from 'react-native-video';

/** Plays a local video with the platform's own controls. */
export default function VideoPlayer({ uri, label, onError, style }) {
    return (
        <Video
            source={{ uri }}
            controls
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            playInBackground={false}
            allowsExternalPlayback={false}
            showNotificationControls={false}
            accessibilityLabel={label}
            onError={onError}
            style={style}
        />
    );
}
