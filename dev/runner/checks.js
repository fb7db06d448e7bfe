import { once } from 'node:events';
import net from 'node:net';

import { createDatabaseIfMissing, queryDatabase } from '../server/database';

const UNKNOWN_DATABASE_CODE = '3D000';
const UNREACHABLE_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ETIMEDOUT', 'EHOSTUNREACH'];

/** A problem with the computer's set-up. Its message says what to do, and is printed with no stack. */
export class SetupError extends Error {}

export async function checkPortIsFree({ port, optionName }) {
    const listener = net.createServer();
    try {
        await once(listener.listen(port), 'listening');
        await once(listener.close(), 'close');
    } catch (error) {
        const reason = error.code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${error.code})`;
        throw new SetupError(
            `Port ${port} ${reason}. Stop the program that uses it, or run: npm run dev -- --${optionName} ${port + 1}`,
        );
    }
}

async function connectOrCreateDatabase(databaseUrl) {
    try {
        await queryDatabase(databaseUrl, 'SELECT 1');
    } catch (error) {
        if (error.code !== UNKNOWN_DATABASE_CODE) {
            throw error;
        }
        await createDatabaseIfMissing(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    }
}

/** Creates the database if it is missing. The server migrates it when it starts. */
export async function prepareDatabase(databaseUrl) {
    try {
        await connectOrCreateDatabase(databaseUrl);
    } catch (error) {
        const { host, username } = new URL(databaseUrl);
        const problem = UNREACHABLE_CODES.includes(error.code)
            ? `PostgreSQL is not reachable at ${host}. Start it`
            : `PostgreSQL at ${host} failed for user ${username}: ${error.message}. ` +
              `Give that user a role that can create databases (createuser --createdb ${username})`;
        throw new SetupError(`${problem}, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/tacet_dev`);
    }
}
