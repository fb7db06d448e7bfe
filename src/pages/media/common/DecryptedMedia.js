import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';

import ErrorState from '~/components/ErrorState';
import LoadingState from '~/components/LoadingState';
import { useAdapters } from '~/store/hooks';

import { useDecryptedUri } from '../hooks/useDecryptedUri';
import { getKindNoun } from './labels';

const MAX_ZOOM_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent with a stored photo, which zooms, or with a video player. Give it the file ID as `key`. */
export default function DecryptedMedia({ attachment, onTap, onZoomChange }) {
    const { VideoPlayer } = useAdapters();
    const { uri, error } = useDecryptedUri(attachment);
    const [isUndecodable, setIsUndecodable] = useState(false);
    const title = `Can’t open this ${getKindNoun(attachment.content)}`;
    const handleDecodingError = () => setIsUndecodable(true);

    if (error) {
        return <ErrorState title={title} error={error} />;
    }
    if (isUndecodable) {
        return (
            <ErrorState title={title} description="This phone doesn’t support its format. Another app may open it." />
        );
    }
    if (!uri) {
        return <LoadingState />;
    }
    if (attachment.content.kind === 'video') {
        return <VideoPlayer uri={uri} label="Video" onError={handleDecodingError} style={styles.fill} />;
    }
    return (
        <Zoomable
            maxScale={MAX_ZOOM_SCALE}
            doubleTapScale={DOUBLE_TAP_SCALE}
            isDoubleTapEnabled
            isSingleTapEnabled={Boolean(onTap)}
            onSingleTap={onTap}
            onInteractionStart={() => onZoomChange?.(true)}
            onDoubleTap={zoomType => onZoomChange?.(zoomType === 'ZOOM_IN')}
            onResetAnimationEnd={() => onZoomChange?.(false)}
            style={styles.fill}
        >
            <Image
                accessible
                accessibilityLabel="Photo"
                source={{ uri }}
                contentFit="contain"
                cachePolicy="none"
                // A downscaled bitmap would blur when zoomed.
                allowDownscaling={false}
                onError={handleDecodingError}
                style={styles.fill}
            />
        </Zoomable>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
