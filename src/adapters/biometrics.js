import { Platform } from 'react-native';
import * as LocalAuthentication from 'expo-local-authentication';

const RESULT_BY_ERROR = {
    app_cancel: 'cancelled',
    system_cancel: 'cancelled',
    timeout: 'cancelled',
    user_cancel: 'cancelled',
    user_fallback: 'cancelled',
    lockout: 'locked_out',
};

async function isEnrolled() {
    // Android's isEnrolledAsync also counts weak biometrics, which the prompt refuses. The level on iOS
    // drops during a biometric lockout, although the enrolment remains.
    if (Platform.OS === 'android') {
        const level = await LocalAuthentication.getEnrolledLevelAsync();
        return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
    }
    return LocalAuthentication.isEnrolledAsync();
}

async function getStatus() {
    if (!(await LocalAuthentication.hasHardwareAsync())) {
        return 'no_hardware';
    }
    return (await isEnrolled()) ? 'available' : 'not_enrolled';
}

/** An Android phone with both sensors usually has a weak face sensor, so fingerprint comes first. */
async function getKind() {
    const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(FACIAL_RECOGNITION) && !types.includes(FINGERPRINT) ? 'face' : 'fingerprint';
}

export function createBiometrics() {
    return {
        getAvailability: async () => ({ status: await getStatus(), kind: await getKind() }),
        async authenticate({ promptMessage }) {
            const { success, error } = await LocalAuthentication.authenticateAsync({
                promptMessage,
                biometricsSecurityLevel: 'strong',
                disableDeviceFallback: true,
                // An empty label hides the passcode button on iOS.
                fallbackLabel: '',
                requireConfirmation: false,
            });
            return success ? 'success' : (RESULT_BY_ERROR[error] ?? 'failed');
        },
    };
}
