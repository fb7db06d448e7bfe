import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, queryDatabase } from '../server/database';
import { startServerProcess } from '../server/serverProcess';

const UNREACHABLE_RATE = '1000000';

/** Every test client has the same address, so the default rates would refuse them. */
export const TEST_SERVER_ENVIRONMENT = {
    TACET_LISTEN_ADDRESS: '127.0.0.1:0',
    TACET_WORKER_COUNT: '1',
    TACET_RATE_SIGN_UP_PER_MINUTE: UNREACHABLE_RATE,
    TACET_RATE_SIGN_IN_PER_MINUTE: UNREACHABLE_RATE,
    TACET_RATE_LOOKUP_PER_MINUTE: UNREACHABLE_RATE,
    TACET_RATE_JOIN_PER_MINUTE: UNREACHABLE_RATE,
    TACET_RATE_SEND_PER_MINUTE: UNREACHABLE_RATE,
};

/**
 * Starts the real server on a free port, with a new database that `stop` drops.
 * `restoreData({databaseUrl, attachmentDirectory})` can fill both before the server starts.
 */
export async function startTestServer({ environment, restoreData } = {}) {
    const databaseName = `tacet_test_${randomBytes(8).toString('hex')}`;
    const databaseUrl = getDatabaseUrl(databaseName);
    await createDatabaseIfMissing(databaseName);
    const attachmentDirectory = await mkdtemp(path.join(os.tmpdir(), 'tacet-attachments-'));
    let log = '';

    function startProcess(overrides) {
        return startServerProcess({
            environment: {
                ...TEST_SERVER_ENVIRONMENT,
                DATABASE_URL: databaseUrl,
                TACET_ATTACHMENT_DIRECTORY: attachmentDirectory,
                ...environment,
                ...overrides,
            },
            onOutput: text => (log += text),
        });
    }

    async function removeData() {
        await dropDatabase(databaseName);
        await rm(attachmentDirectory, { recursive: true, force: true });
    }

    let serverProcess;
    try {
        await restoreData?.({ databaseUrl, attachmentDirectory });
        serverProcess = await startProcess();
    } catch (error) {
        await removeData();
        throw error;
    }
    const { url } = serverProcess;

    return {
        url,
        databaseUrl,
        attachmentDirectory,
        /** Returns the statement's rows. */
        query: (sql, parameters) => queryDatabase(databaseUrl, sql, parameters),
        getLog: () => log,
        getPid: () => serverProcess.pid,
        /** Ends the process with `signal`, and starts a new one on the same port and database. */
        async restart(signal = 'SIGTERM') {
            await serverProcess.stop(signal);
            serverProcess = await startProcess({ TACET_LISTEN_ADDRESS: new URL(url).host });
        },
        async stop() {
            await serverProcess.stop('SIGKILL');
            await removeData();
        },
    };
}
