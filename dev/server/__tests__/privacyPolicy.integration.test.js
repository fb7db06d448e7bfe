import fs from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../paths';
import { startTestServer } from '../../testing/testServer';

/** A Markdown table row whose first cell is a table name. The code spans in its second cell are the column names. */
const TABLE_ROW_PATTERN = /^\| `(\w+)` +\|([^|]+)\|/gm;
const CODE_SPAN_PATTERN = /`(\w+)`/g;

async function listDocumentedColumns() {
    const policy = await fs.readFile(path.join(PROJECT_DIRECTORY, 'docs/privacy.md'), 'utf8');
    return [...policy.matchAll(TABLE_ROW_PATTERN)].flatMap(([, tableName, description]) =>
        [...description.matchAll(CODE_SPAN_PATTERN)].map(([, columnName]) => `${tableName}.${columnName}`),
    );
}

let server;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

test('docs/privacy.md lists exactly the columns of the migrated schema', async () => {
    const schemaColumns = await server.query(
        `SELECT table_name || '.' || column_name AS name FROM information_schema.columns
         WHERE table_schema = 'public' AND table_name <> '_sqlx_migrations'`,
    );

    expect((await listDocumentedColumns()).sort()).toEqual(schemaColumns.map(column => column.name).sort());
});
