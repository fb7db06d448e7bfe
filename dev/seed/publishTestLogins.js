import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../paths';
import { queryDatabase } from '../server/database';
import { seedHistory } from './seedHistory';
import { TEST_LOGIN_FILE_NAME, TEST_LOGIN_USERNAMES } from './testLogins';

/**
 * History lives only on devices, so a test login is a snapshot of a device's storage. The snapshot is kept in the
 * development database, so that it lasts exactly as long as the accounts that it belongs to.
 */
async function loadOrCreateSnapshot({ databaseUrl, serverUrl }) {
    const query = (sql, parameters) => queryDatabase(databaseUrl, sql, parameters);
    await query('CREATE SCHEMA IF NOT EXISTS development');
    await query('CREATE TABLE IF NOT EXISTS development.test_logins (snapshot jsonb NOT NULL)');

    const [row] = await query('SELECT snapshot FROM development.test_logins');
    // A device's storage opens only for the server address that it was made with.
    if (row?.snapshot.serverUrl === serverUrl) {
        return row.snapshot;
    }

    await query('DELETE FROM development.test_logins');
    await query('DELETE FROM accounts WHERE username = ANY($1)', [TEST_LOGIN_USERNAMES]);
    const snapshot = { id: randomUUID(), serverUrl, devices: await seedHistory(serverUrl) };
    await query('INSERT INTO development.test_logins VALUES ($1)', [snapshot]);
    return snapshot;
}

/** Creates the test logins on first use, and writes their devices to where the preview reads them. */
export async function publishTestLogins({ databaseUrl, serverUrl }) {
    const snapshot = await loadOrCreateSnapshot({ databaseUrl, serverUrl });
    await fs.writeFile(path.join(PROJECT_DIRECTORY, 'dev/public', TEST_LOGIN_FILE_NAME), JSON.stringify(snapshot));
}
