import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../paths';
import { startServerProcess } from '../server/serverProcess';

function buildFakeServer() {
    execFileSync('cargo', ['build', '--locked', '--quiet', '--example', 'fake_server'], { cwd: SERVER_DIRECTORY });
    return path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target', 'debug/examples/fake_server');
}

/** Starts server/dev/fake_server.rs on a free port. TACET_FAKE_SERVER_BINARY names an existing build of it. */
export function startFakeServer() {
    return startServerProcess({
        binary: process.env.TACET_FAKE_SERVER_BINARY ?? buildFakeServer(),
        environment: { TACET_LISTEN_ADDRESS: '127.0.0.1:0' },
    });
}
