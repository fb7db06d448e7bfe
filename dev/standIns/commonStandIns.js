import { createAppStateStandIn } from './appState';
import { createBiometricsStandIn } from './biometrics';
import { createCameraPermissionStandIn } from './cameraPermission';
import { createLinkingStandIn } from './linking';
import { createBackgroundTaskStandIn, createNotificationsStandIn } from './notifications';

function createClipboardStandIn() {
    let clipboardText = '';
    return {
        async setText(text) {
            clipboardText = text;
        },
        getText: async () => clipboardText,
    };
}

/** The stand-ins that are the same in Node and in the browser preview. */
export function createCommonStandIns({ initialUrl } = {}) {
    return {
        appState: createAppStateStandIn(),
        backgroundTask: createBackgroundTaskStandIn(),
        biometrics: createBiometricsStandIn(),
        cameraPermission: createCameraPermissionStandIn(),
        clipboard: createClipboardStandIn(),
        haptics: { play() {} },
        linking: createLinkingStandIn({ initialUrl }),
        notifications: createNotificationsStandIn(),
        screenPrivacy: { async enable() {} },
    };
}
