import { TEST_LOGIN_FILE_NAME, TEST_LOGIN_USERNAMES } from '../seed/testLogins';

const SNAPSHOT_ID_NAME = 'testLoginSnapshotId';

/** Fills a device that is named after a test login with that login's storage, once per snapshot. */
export async function importTestLogin({ adapters: { secureStorage, keyValueStorage }, deviceName }) {
    if (!TEST_LOGIN_USERNAMES.includes(deviceName)) {
        return;
    }
    const snapshot = await (await fetch(`/${TEST_LOGIN_FILE_NAME}`, { cache: 'no-store' })).json();
    if ((await secureStorage.get(SNAPSHOT_ID_NAME)) === snapshot.id) {
        return;
    }

    const { secureValues, databases } = snapshot.devices[deviceName];
    for (const [databaseName, entries] of Object.entries(databases)) {
        const database = keyValueStorage.open(databaseName);
        await database.clear();
        await database.setMany(entries);
    }
    for (const [name, value] of Object.entries(secureValues)) {
        await secureStorage.set(name, value);
    }
    await secureStorage.set(SNAPSHOT_ID_NAME, snapshot.id);
}
