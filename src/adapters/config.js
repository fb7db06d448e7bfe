import { Platform } from 'react-native';
import Constants from 'expo-constants';

/** In development the server runs on the computer that served the bundle. */
function getDevelopmentServerUrl({ hostUri, extra }) {
    const hostname = hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return `http://${hostname}:${extra.developmentServerPort}`;
}

export function createConfig() {
    const { expoConfig } = Constants;
    return {
        defaultServerUrl: expoConfig.extra.serverUrl ?? (__DEV__ ? getDevelopmentServerUrl(expoConfig) : null),
        allowsInsecureServer: __DEV__,
        appVersion: expoConfig.version,
        platform: Platform.OS,
    };
}
