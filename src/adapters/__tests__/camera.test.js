import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { createCameraPermission } from '../cameraPermission';
import QrScanner from '../QrScanner';

jest.mock('expo-camera', () => ({
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: () => null,
}));

test('reading the camera permission opens no dialog', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false, canAskAgain: true });

    expect(await createCameraPermission().getStatus()).toBe('undetermined');
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('an expired one-time camera permission can be requested again', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

    expect(await createCameraPermission().getStatus()).toBe('undetermined');
});

test("requesting the camera permission returns the user's answer", async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await createCameraPermission().request()).toBe('denied');
});

test('the scanner looks only for QR codes', () => {
    render(<QrScanner onScan={jest.fn()} />);

    expect(screen.UNSAFE_getByType(CameraView).props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

test.each([{ data: 'tacet://code' }, { data: 'display form', raw: 'tacet://code' }])(
    'the scanner reports the exact text of %j',
    result => {
        const onScan = jest.fn();
        render(<QrScanner onScan={onScan} />);

        screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned(result);

        expect(onScan).toHaveBeenCalledWith('tacet://code');
    },
);
