import { AppState, Platform, Share } from 'react-native';
import * as Linking from 'expo-linking';

/** Resolves when the share sheet has closed. On Android, `Share.share` resolves before the sheet has even opened. */
async function shareText(text) {
    let subscription;
    const appReturn = new Promise(resolve => {
        subscription = AppState.addEventListener('change', state => state === 'active' && resolve());
    });
    try {
        await Share.share({ message: text });
        if (Platform.OS === 'android') {
            await appReturn;
        }
    } finally {
        subscription.remove();
    }
}

export function createLinking() {
    return {
        getInitialUrl: () => Linking.getInitialURL(),
        subscribe(listener) {
            const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
            return () => subscription.remove();
        },
        openUrl: url => Linking.openURL(url),
        openSettings: () => Linking.openSettings(),
        shareText,
    };
}
