import { randomUUID } from 'node:crypto';
import os from 'node:os';
import path from 'node:path';

const SECURE_NAME_PATTERN = /^[\w.-]+$/;
const MAX_SQLITE_VARIABLE_COUNT = 999;

/**
 * Everything that a device keeps across a restart.
 *
 * @returns {{secureValues: Map<string, string>, databases: Map<string, Map<string, string>>, fileDirectory: string}}
 */
export function createDeviceStorage() {
    const fileDirectory = path.join(os.tmpdir(), 'tacet-devices', randomUUID());
    return { secureValues: new Map(), databases: new Map(), fileDirectory };
}

/** Enforces expo-secure-store's rule for names. */
function checkSecureName(name) {
    if (!SECURE_NAME_PATTERN.test(name)) {
        throw new Error(`secure storage name "${name}" does not match ${SECURE_NAME_PATTERN}`);
    }
    return name;
}

/** AsyncStorage binds one SQL variable for each entry, and the adapter cannot split a transaction. */
function checkBatchSize(items) {
    if (items.length > MAX_SQLITE_VARIABLE_COUNT) {
        throw new Error(`${items.length} entries in one setMany exceed SQLite's limit of ${MAX_SQLITE_VARIABLE_COUNT}`);
    }
    return items;
}

export function createMemorySecureStorage({ secureValues }) {
    return {
        get: async name => secureValues.get(checkSecureName(name)) ?? null,
        async set(name, value) {
            secureValues.set(checkSecureName(name), value);
        },
        async remove(name) {
            secureValues.delete(checkSecureName(name));
        },
    };
}

export function createMemoryKeyValueStorage({ databases }) {
    return {
        open(databaseName) {
            if (!databases.has(databaseName)) {
                databases.set(databaseName, new Map());
            }
            const values = databases.get(databaseName);
            return {
                getMany: async names => Object.fromEntries(names.map(name => [name, values.get(name) ?? null])),
                setMany: async entries =>
                    checkBatchSize(Object.entries(entries)).forEach(([name, value]) => values.set(name, value)),
                removeMany: async names => names.forEach(name => values.delete(name)),
                getAllKeys: async () => [...values.keys()],
                clear: async () => values.clear(),
            };
        },
    };
}
