import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { AppError } from '~/global/errors';

import { createRecordCipher } from './recordCipher';
import { createTransaction } from './transaction';

const MAX_CACHED_CHARACTERS = 4_000_000;

// The database cannot set and remove in one transaction, so a removal commits as this value first.
const TOMBSTONE = '';

/**
 * Encrypted JSON records over a key-value database. A missing record reads as null; one that cannot be read or
 * decrypted rejects, so that no caller mistakes it for missing and overwrites it. Values are shared with the cache
 * and must not be mutated.
 */
export function createRecords({ database, crypto, storageKey }) {
    const cipher = createRecordCipher({ crypto, storageKey });
    const cache = new LRUCache({ maxSize: MAX_CACHED_CHARACTERS });
    const runSerially = pLimit(1);
    let commitCount = 0;
    let isClosed = false;

    function assertOpen() {
        if (isClosed) {
            throw new AppError('store_closed');
        }
    }

    function cacheEntry(name, { storedName, value, json }) {
        cache.set(name, { storedName, value }, { size: name.length + storedName.length + json.length });
    }

    async function readEntries(names) {
        const storedNames = names.map(cipher.hashName);
        const initialCommitCount = commitCount;
        const storedValues = await database.getMany(storedNames);
        assertOpen();

        return names.map((name, index) => {
            const storedName = storedNames[index];
            const json = storedValues[storedName] ? cipher.decryptValue(name, storedValues[storedName]) : 'null';
            const entry = { storedName, value: JSON.parse(json), json };
            // A commit during the read may have replaced the value.
            if (commitCount === initialCommitCount) {
                cacheEntry(name, entry);
            }
            return entry;
        });
    }

    /** Returns the values in the order of `names`. */
    async function getMany(names) {
        assertOpen();
        const entries = new Map(names.map(name => [name, cache.get(name)]));
        const uncachedNames = names.filter(name => !entries.get(name));
        if (uncachedNames.length > 0) {
            (await readEntries(uncachedNames)).forEach((entry, index) => entries.set(uncachedNames[index], entry));
        }
        return names.map(name => entries.get(name).value);
    }

    async function get(name) {
        const [value] = await getMany([name]);
        return value;
    }

    async function commit(writes) {
        const entries = [...writes].map(([name, value]) => ({
            name,
            value,
            json: JSON.stringify(value),
            storedName: cache.peek(name)?.storedName ?? cipher.hashName(name),
        }));
        const storedValues = {};
        for (const { name, value, json, storedName } of entries) {
            storedValues[storedName] = value === null ? TOMBSTONE : cipher.encryptValue(name, json);
        }

        await database.setMany(storedValues);
        commitCount += 1;
        entries.forEach(entry => cacheEntry(entry.name, entry));

        const removedNames = entries.filter(entry => entry.value === null).map(entry => entry.storedName);
        if (removedNames.length > 0) {
            // The transaction has committed, and a tombstone that stays behind reads as a missing record.
            await database.removeMany(removedNames).catch(() => {});
        }
    }

    /** Runs `update` alone, and commits all of its writes or none. `update` must not start another transaction. */
    function transact(update) {
        return runSerially(async () => {
            assertOpen();
            const { transaction, writes, callbacks } = createTransaction(getMany);
            const result = await update(transaction);
            if (writes.size > 0) {
                await commit(writes);
            }
            callbacks.forEach(callback => callback());
            return result;
        });
    }

    /** Finishes the queued transactions, then drops keys and decrypted values from memory. */
    function close() {
        return runSerially(() => {
            isClosed = true;
            cache.clear();
            cipher.eraseKeys();
        });
    }

    return { get, getMany, transact, close };
}
