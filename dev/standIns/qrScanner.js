import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import decodeQrCode from 'jsqr';

import { createListeners } from './listeners';

async function readPixels(imageBlob) {
    const bitmap = await createImageBitmap(imageBlob);
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    return context.getImageData(0, 0, bitmap.width, bitmap.height);
}

/** A camera that sees only the images passed to `showImage`, and decodes them. */
export function createQrScannerStandIn() {
    const listeners = createListeners();

    function QrScanner({ onScan, style }) {
        useEffect(() => listeners.subscribe(onScan), [onScan]);
        return <View testID="qr-scanner" style={[styles.cameraFeed, style]} />;
    }

    async function showImage(imageBlob) {
        const { data, width, height } = await readPixels(imageBlob);
        const code = decodeQrCode(data, width, height);
        if (!code) {
            throw new Error(`no QR code in the ${width}x${height} image`);
        }
        listeners.notify(code.data);
    }

    return { QrScanner, showImage };
}

const styles = StyleSheet.create({
    cameraFeed: { backgroundColor: '#2B3138' },
});
