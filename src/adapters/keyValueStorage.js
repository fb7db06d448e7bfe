import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Each name opens its own SQLite database, in which `setMany` is one transaction. A call takes at most 32,766 names. */
export function createKeyValueStorage() {
    return {
        open(databaseName) {
            const storage = createAsyncStorage(databaseName);
            return {
                getMany: names => storage.getMany(names),
                setMany: entries => storage.setMany(entries),
                removeMany: names => storage.removeMany(names),
                getAllKeys: () => storage.getAllKeys(),
                clear: () => storage.clear(),
            };
        },
    };
}
