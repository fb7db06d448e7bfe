import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

export const EXPO_CLI = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Tacet uses none of Expo's hosted services. */
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs an Expo command to its end, and throws if it fails. */
export function runExpo(commandArguments, { directory = PROJECT_DIRECTORY, environment } = {}) {
    execFileSync(process.execPath, [EXPO_CLI, ...commandArguments], {
        cwd: directory,
        env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
        stdio: 'inherit',
    });
}
