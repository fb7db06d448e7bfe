// Runs `cargo test` with the PostgreSQL server that the other suites use.
import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from '../paths';
import { getDatabaseUrl } from '../server/database';

// A test mostly waits for PostgreSQL to create and drop its database. The suite itself limits how many servers run.
const TEST_THREAD_COUNT = '12';

const { status } = spawnSync('cargo', ['test', '--locked', '--workspace', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: { RUST_TEST_THREADS: TEST_THREAD_COUNT, ...process.env, DATABASE_URL: getDatabaseUrl('postgres') },
    stdio: 'inherit',
});
process.exitCode = status ?? 1;
