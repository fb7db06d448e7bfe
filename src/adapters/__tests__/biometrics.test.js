import { Platform } from 'react-native';
import * as LocalAuthentication from 'expo-local-authentication';

import { createBiometrics } from '../biometrics';

jest.mock('expo-local-authentication', () => ({
    ...jest.requireActual('expo-local-authentication'),
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
    hasHardwareAsync: jest.fn(),
    isEnrolledAsync: jest.fn(),
    supportedAuthenticationTypesAsync: jest.fn(),
}));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const biometrics = createBiometrics();

beforeEach(() => {
    LocalAuthentication.hasHardwareAsync.mockResolvedValue(true);
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(true);
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType.FACIAL_RECOGNITION]);
});

test('an enrolled face sensor is available', async () => {
    expect(await biometrics.getAvailability()).toEqual({ status: 'available', kind: 'face' });
});

test('a phone with no sensor has no hardware', async () => {
    LocalAuthentication.hasHardwareAsync.mockResolvedValue(false);

    expect(await biometrics.getAvailability()).toMatchObject({ status: 'no_hardware' });
});

test('a phone with only a PIN is not enrolled', async () => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

    expect(await biometrics.getAvailability()).toMatchObject({ status: 'not_enrolled' });
});

test('an enrolment below the strong level counts only on iOS', async () => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_WEAK);

    const { status } = await biometrics.getAvailability();

    expect(status).toBe(Platform.select({ ios: 'available', android: 'not_enrolled' }));
});

test("the prompt accepts strong biometrics and never the phone's PIN", async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

    expect(await biometrics.authenticate({ promptMessage: 'Unlock Tacet' })).toBe('success');
    expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({
            promptMessage: 'Unlock Tacet',
            biometricsSecurityLevel: 'strong',
            disableDeviceFallback: true,
        }),
    );
});

test.each([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['lockout', 'locked_out'],
    ['authentication_failed', 'failed'],
    ['unknown: -1004, User interaction is required.', 'failed'],
])('the error %s is reported as %s', async (error, expected) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await biometrics.authenticate({ promptMessage: 'Unlock Tacet' })).toBe(expected);
});
