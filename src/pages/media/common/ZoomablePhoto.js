import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';

const MAX_ZOOM_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/**
 * Zooming needs the full resolution, but Android crashes on a bitmap that is too large to draw. With the `fill` fit,
 * expo-image downscales there only such a bitmap, so the image is given its own proportions here.
 */
function getImageProps({ width, height }, bounds) {
    if (!width || !height) {
        return { contentFit: 'contain', style: StyleSheet.absoluteFill };
    }
    const scale = Math.min(bounds.width / width, bounds.height / height);
    return { contentFit: 'fill', style: { width: width * scale, height: height * scale } };
}

export default function ZoomablePhoto({ uri, content, onTap, onZoomChange, onError }) {
    const [bounds, setBounds] = useState({ width: 0, height: 0 });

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
            <View onLayout={event => setBounds(event.nativeEvent.layout)} style={styles.frame}>
                <Image
                    accessible
                    accessibilityLabel="Photo"
                    source={{ uri }}
                    cachePolicy="none"
                    allowDownscaling={Platform.OS === 'android'}
                    onError={onError}
                    {...getImageProps(content, bounds)}
                />
            </View>
        </Zoomable>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
