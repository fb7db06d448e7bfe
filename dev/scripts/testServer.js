// Runs `cargo test` with the PostgreSQL server that the other suites use.
import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from '../paths';
import { getDatabaseUrl } from '../server/database';

const { status } = spawnSync('cargo', ['test', '--locked', '--workspace', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl('postgres') },
    stdio: 'inherit',
});
process.exitCode = status ?? 1;
