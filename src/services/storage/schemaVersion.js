import { AppError } from '~/global/errors';

export const SCHEMA_VERSION = 1;

/** Stamps a new store with SCHEMA_VERSION, and refuses one that a later version of the app wrote. */
export function checkSchemaVersion(records) {
    return records.transact(async transaction => {
        const storedVersion = await transaction.get('schema-version');
        if (storedVersion === null) {
            transaction.set('schema-version', SCHEMA_VERSION);
        } else if (storedVersion > SCHEMA_VERSION) {
            throw new AppError('store_too_new');
        }
    });
}
