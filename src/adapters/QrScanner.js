import { CameraView } from 'expo-camera';

const BARCODE_SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onScan(text)` repeatedly while a code is in view. The camera permission must be granted. */
export default function QrScanner({ onScan, style }) {
    return (
        <CameraView
            style={style}
            facing="back"
            barcodeScannerSettings={BARCODE_SCANNER_SETTINGS}
            // On Android, `data` is a display form of the code, and `raw` is its exact text.
            onBarcodeScanned={({ data, raw }) => onScan(raw ?? data)}
        />
    );
}
