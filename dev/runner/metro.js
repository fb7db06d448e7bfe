import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { EXPO_CLI, EXPO_ENVIRONMENT } from '../expo';
import { PROJECT_DIRECTORY } from '../paths';

const POLL_INTERVAL_MS = 250;

async function isResponding(url) {
    try {
        return (await fetch(`${url}/status`)).ok;
    } catch {
        return false;
    }
}

/** Starts Metro, which serves the phone bundle and the preview, and resolves once it responds. */
export async function startMetro({ port, serverUrl, isOnLan }) {
    const options = ['--dev-client', '--port', String(port), isOnLan ? '--lan' : '--localhost'];
    const child = spawn(process.execPath, [EXPO_CLI, 'start', ...options], {
        cwd: PROJECT_DIRECTORY,
        env: {
            ...process.env,
            ...EXPO_ENVIRONMENT,
            // Without this, Expo downloads a desktop debugger at each first start.
            EXPO_UNSTABLE_HEADLESS: '1',
            EXPO_PUBLIC_FOLDER: 'dev/public',
            EXPO_PUBLIC_SERVER_URL: serverUrl,
            TACET_BUILD_VARIANT: 'development',
            TACET_DEVELOPMENT_SERVER_PORT: new URL(serverUrl).port,
        },
        // With a terminal as stdout, Expo's menu would take over Ctrl-C.
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    child.stdout.pipe(process.stdout);
    process.once('exit', () => child.kill());
    const exited = once(child, 'exit');

    const url = `http://localhost:${port}`;
    while (!(await isResponding(url))) {
        if (child.exitCode !== null || child.signalCode !== null) {
            throw new Error(`Metro exited with ${child.exitCode ?? child.signalCode} before it responded`);
        }
        await setTimeout(POLL_INTERVAL_MS);
    }

    return {
        url,
        exited,
        async stop() {
            child.kill();
            await exited;
        },
    };
}
