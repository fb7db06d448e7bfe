const DEFAULT_PREFERENCES = { defaultExpiresInSeconds: null };

export async function readPreferences(reader) {
    return { ...DEFAULT_PREFERENCES, ...(await reader.get('preferences')) };
}

/** The account's encrypted settings on this device. */
export function createPreferences({ records }) {
    function update(patch) {
        return records.transact(async transaction => {
            const preferences = { ...(await readPreferences(transaction)), ...patch };
            transaction.set('preferences', preferences);
            return preferences;
        });
    }

    return { get: () => readPreferences(records), update };
}
