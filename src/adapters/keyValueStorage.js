import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// AsyncStorage binds one SQL variable per name, and SQLite allows 999 before Android 12.
const MAX_NAMES_PER_CALL = 999;

function mapBatches(names, runBatch) {
    const batches = Array.from({ length: Math.ceil(names.length / MAX_NAMES_PER_CALL) }, (_, index) =>
        names.slice(index * MAX_NAMES_PER_CALL, (index + 1) * MAX_NAMES_PER_CALL),
    );
    return Promise.all(batches.map(runBatch));
}

/** Each name opens its own SQLite database. `setMany` is one transaction, so it takes at most 999 entries. */
export function createKeyValueStorage() {
    return {
        open(databaseName) {
            const storage = createAsyncStorage(databaseName);
            return {
                getMany: async names =>
                    Object.assign({}, ...(await mapBatches(names, batch => storage.getMany(batch)))),
                setMany: entries => storage.setMany(entries),
                async removeMany(names) {
                    await mapBatches(names, batch => storage.removeMany(batch));
                },
                getAllKeys: () => storage.getAllKeys(),
                clear: () => storage.clear(),
            };
        },
    };
}
