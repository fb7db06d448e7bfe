import os from 'node:os';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/tacet_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Returns DATABASE_URL or the local default. `databaseName` selects another database on the same
 * PostgreSQL server.
 */
export function getDatabaseUrl(databaseName) {
    const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
    url.username ||= process.env.PGUSER ?? os.userInfo().username;
    if (databaseName) {
        url.pathname = databaseName;
    }
    return url.href;
}

/** Runs one statement on its own connection and returns the rows. */
export async function queryDatabase(databaseUrl, sql, parameters) {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
    try {
        return (await client.query(sql, parameters)).rows;
    } finally {
        await client.end();
    }
}

function queryMaintenanceDatabase(sql, parameters) {
    return queryDatabase(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), sql, parameters);
}

export async function createDatabaseIfMissing(databaseName) {
    const rows = await queryMaintenanceDatabase('SELECT 1 FROM pg_database WHERE datname = $1', [databaseName]);
    if (rows.length === 0) {
        await queryMaintenanceDatabase(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
    }
}

export async function dropDatabase(databaseName) {
    await queryMaintenanceDatabase(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
