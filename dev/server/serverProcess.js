import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../paths';

const LISTENING_PATTERN = /listening on (https?:\/\/\S+)\n/;

/**
 * Returns the path in TACET_SERVER_BINARY. If that is unset, builds the debug server and sets the
 * variable, so that child processes reuse the build.
 */
export function getServerBinary() {
    if (!process.env.TACET_SERVER_BINARY) {
        execFileSync('cargo', ['build', '--locked'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
        const targetDirectory = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');
        process.env.TACET_SERVER_BINARY = path.join(targetDirectory, 'debug/tacet-server');
    }
    return process.env.TACET_SERVER_BINARY;
}

/**
 * Starts the server and resolves once it listens.
 *
 * @param {object} options
 * @param {string} [options.binary] Defaults to the real server.
 * @param {Record<string, string>} options.environment Added to this process's environment.
 * @param {(text: string) => void} [options.onOutput] Receives stdout and stderr.
 * @returns {Promise<{url: string, pid: number, exited: Promise<unknown>, stop: (signal?: string) => Promise<void>}>}
 */
export async function startServerProcess({ binary = getServerBinary(), environment, onOutput }) {
    const child = spawn(binary, [], {
        env: { ...process.env, ...environment },
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    const exited = once(child, 'close');
    const killChild = () => child.kill('SIGKILL');
    process.once('exit', killChild);
    child.once('close', () => process.off('exit', killChild));

    const url = await new Promise((resolve, reject) => {
        let startupOutput = '';
        let match = null;
        for (const stream of [child.stdout, child.stderr]) {
            stream.setEncoding('utf8').on('data', text => {
                onOutput?.(text);
                if (!match) {
                    startupOutput += text;
                    match = LISTENING_PATTERN.exec(startupOutput);
                }
                if (match) {
                    resolve(match[1]);
                }
            });
        }
        exited.then(([code]) => reject(new Error(`server exited with code ${code}:\n${startupOutput}`)), reject);
    });

    return {
        url,
        pid: child.pid,
        exited,
        async stop(signal = 'SIGTERM') {
            child.kill(signal);
            await exited;
        },
    };
}
