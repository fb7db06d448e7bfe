import * as Clipboard from 'expo-clipboard';

export function createClipboard() {
    return {
        async setText(text) {
            await Clipboard.setStringAsync(text);
        },
        getText: () => Clipboard.getStringAsync(),
    };
}
