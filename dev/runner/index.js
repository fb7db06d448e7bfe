// `npm run dev`: starts the server and Metro, and stops both when either exits or on Ctrl-C.
import { once } from 'node:events';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../paths';
import { publishTestLogins } from '../seed/publishTestLogins';
import { getDatabaseUrl } from '../server/database';
import { startServerProcess } from '../server/serverProcess';
import { checkPortIsFree, prepareDatabase, SetupError } from './checks';
import { formatInstructions } from './instructions';
import { startMetro } from './metro';
import { parseOptions } from './options';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function startServer({ databaseUrl, serverPort, metroPort, isOnLan }) {
    return startServerProcess({
        environment: {
            DATABASE_URL: databaseUrl,
            TACET_LISTEN_ADDRESS: `${isOnLan ? '0.0.0.0' : '127.0.0.1'}:${serverPort}`,
            TACET_ATTACHMENT_DIRECTORY: path.join(PROJECT_DIRECTORY, '.data/attachments'),
            TACET_CORS_ORIGINS: `http://localhost:${metroPort},http://127.0.0.1:${metroPort}`,
        },
        onOutput: text => process.stdout.write(text),
    });
}

async function runDevelopmentProcesses() {
    const options = parseOptions(process.argv.slice(2));
    const databaseUrl = getDatabaseUrl();
    const serverUrl = `http://127.0.0.1:${options.serverPort}`;
    await checkPortIsFree({ port: options.serverPort, optionName: 'server-port' });
    await checkPortIsFree({ port: options.metroPort, optionName: 'metro-port' });
    await prepareDatabase(databaseUrl);

    const server = await startServer({ databaseUrl, ...options });
    const stopRequested = Promise.race(STOP_SIGNALS.map(signal => once(process, signal)));
    await publishTestLogins({ databaseUrl, serverUrl });
    const metro = await startMetro({ port: options.metroPort, serverUrl, isOnLan: options.isOnLan });
    // Metro answers `/` with the manifest for phones.
    console.log(formatInstructions({ serverUrl, previewUrl: `${metro.url}/index.html`, ...options }));

    const exitCode = await Promise.race([
        stopRequested.then(() => 0),
        Promise.race([server.exited, metro.exited]).then(([code]) => code ?? 1),
    ]);
    await Promise.all([server.stop(), metro.stop()]);
    process.exit(exitCode);
}

runDevelopmentProcesses().catch(error => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
});
