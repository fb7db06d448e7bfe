import { createAppState } from './appState';
import { createBackgroundTask } from './backgroundTask';
import { createBiometrics } from './biometrics';
import { createCameraPermission } from './cameraPermission';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createConfig } from './config';
import { createCrypto } from './crypto';
import { createHaptics } from './haptics';
import { createKeyValueStorage } from './keyValueStorage';
import { createLinking } from './linking';
import { createMediaAdapters } from './media';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import QrScanner from './QrScanner';
import { createScreenPrivacy } from './screenPrivacy';
import { createSecureStorage } from './secureStorage';

export function createNativeAdapters() {
    return {
        appState: createAppState(),
        backgroundTask: createBackgroundTask(),
        biometrics: createBiometrics(),
        cameraPermission: createCameraPermission(),
        clipboard: createClipboard(),
        clock: createClock(),
        config: createConfig(),
        crypto: createCrypto(),
        haptics: createHaptics(),
        keyValueStorage: createKeyValueStorage(),
        linking: createLinking(),
        network: createNetwork(),
        notifications: createNotifications(),
        screenPrivacy: createScreenPrivacy(),
        secureStorage: createSecureStorage(),
        QrScanner,
        ...createMediaAdapters(),
    };
}
