import Constants from 'expo-constants';

import { createConfig } from '../config';

jest.mock('expo-constants', () => ({ expoConfig: null }));

afterEach(() => jest.restoreAllMocks());

test('a development build uses the server on the computer that served the bundle', () => {
    Constants.expoConfig = { hostUri: 'laptop.local:8081', extra: { developmentServerPort: 8470 } };

    expect(createConfig()).toMatchObject({ defaultServerUrl: 'http://laptop.local:8470', allowsInsecureServer: true });
});

test('a release build uses the configured server and refuses HTTP', () => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    Constants.expoConfig = { extra: { serverUrl: 'https://chat.example.org' } };

    expect(createConfig()).toMatchObject({ defaultServerUrl: 'https://chat.example.org', allowsInsecureServer: false });
});
