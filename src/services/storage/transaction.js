/**
 * Stages writes in memory. Reads see the staged values first, then `readMany`.
 * A removed record is staged as null.
 */
export function createTransaction(readMany) {
    const writes = new Map();
    const callbacks = new Map();

    async function getMany(names) {
        const unstagedNames = names.filter(name => !writes.has(name));
        const storedValues = await readMany(unstagedNames);
        const storedByName = new Map(unstagedNames.map((name, index) => [name, storedValues[index]]));
        return names.map(name => (writes.has(name) ? writes.get(name) : storedByName.get(name)));
    }

    const transaction = {
        getMany,
        get: async name => (writes.has(name) ? writes.get(name) : (await readMany([name]))[0]),
        set: (name, value) => void writes.set(name, value),
        remove: name => void writes.set(name, null),
        /** Of several callbacks with one `key`, only the last runs. */
        afterCommit: (callback, key = Symbol()) => void callbacks.set(key, callback),
    };

    return { transaction, writes, callbacks };
}
