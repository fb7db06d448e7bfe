import { startServerProcess } from '../server/serverProcess';
import { TEST_SERVER_ENVIRONMENT } from '../testing/testServer';

/** Starts a server process that can be killed and started again on the same port. */
export async function startServerNode({ databaseUrl, attachmentDirectory }) {
    const environment = {
        ...TEST_SERVER_ENVIRONMENT,
        DATABASE_URL: databaseUrl,
        TACET_ATTACHMENT_DIRECTORY: attachmentDirectory,
    };
    let serverProcess = await startServerProcess({ environment });

    return {
        getUrl: () => serverProcess.url,
        kill: () => serverProcess.stop('SIGKILL'),
        async start() {
            const listenAddress = new URL(serverProcess.url).host;
            serverProcess = await startServerProcess({
                environment: { ...environment, TACET_LISTEN_ADDRESS: listenAddress },
            });
        },
    };
}
