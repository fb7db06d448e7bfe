import * as SecureStore from 'expo-secure-store';

// The default level would move the private key to another phone through a backup.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createSecureStorage() {
    return {
        get: name => SecureStore.getItemAsync(name, OPTIONS),
        set: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
        remove: name => SecureStore.deleteItemAsync(name, OPTIONS),
    };
}
