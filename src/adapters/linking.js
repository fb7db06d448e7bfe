import { Share } from 'react-native';
import * as Linking from 'expo-linking';

export function createLinking() {
    return {
        getInitialUrl: () => Linking.getInitialURL(),
        subscribe(listener) {
            const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
            return () => subscription.remove();
        },
        openUrl: url => Linking.openURL(url),
        openSettings: () => Linking.openSettings(),
        async shareText(text) {
            await Share.share({ message: text });
        },
    };
}
