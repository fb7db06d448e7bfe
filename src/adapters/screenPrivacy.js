import { Platform } from 'react-native';
import * as ScreenCapture from 'expo-screen-capture';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacy() {
    let callCount = 0;
    return {
        /** Hides the current window from screenshots, recordings and the app switcher. */
        async enable() {
            // The library ignores a key that it has seen, but Android can create a new activity, with an
            // unprotected window, while JavaScript keeps running.
            callCount += 1;
            await ScreenCapture.preventScreenCaptureAsync(`window-${callCount}`);
            if (Platform.OS === 'ios') {
                await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
            }
        },
    };
}
