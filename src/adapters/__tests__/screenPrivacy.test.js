import { Platform } from 'react-native';
import * as ScreenCapture from 'expo-screen-capture';

import { createScreenPrivacy } from '../screenPrivacy';

jest.mock('expo-screen-capture', () => ({
    preventScreenCaptureAsync: jest.fn(),
    enableAppSwitcherProtectionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('each call uses a new key, so that a recreated window is protected too', async () => {
    const screenPrivacy = createScreenPrivacy();

    await screenPrivacy.enable();
    await screenPrivacy.enable();

    expect(new Set(ScreenCapture.preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
});

test('the app switcher blur is requested only on iOS, where it exists', async () => {
    await createScreenPrivacy().enable();

    const expectedCalls = Platform.select({ ios: [[1]], android: [] });
    expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(expectedCalls);
});
