import { createServices } from '~/services/createServices';

import { createCredentials, TEST_PASSWORD } from './credentials';
import { createNodeAdapters } from './nodeAdapters';
import { startTestServer } from './testServer';

export { createCredentials, TEST_PASSWORD };

/** Makes the server handle the next request to `url`, and the app see a network failure. */
export function dropNextResponse({ adapters: { network } }, url) {
    const { httpAdapter } = network;
    let isPending = true;
    network.httpAdapter = async request => {
        const response = await httpAdapter(request);
        if (isPending && request.url === url) {
            isPending = false;
            throw new Error(`response to ${url} dropped`);
        }
        return response;
    };
}

/**
 * Registers the Jest hooks for a suite that runs whole apps (the result of `createServices`) against one real server.
 */
export function setUpTestApps() {
    const runningApps = [];
    let server;

    beforeAll(async () => {
        server = await startTestServer();
    });

    afterEach(() => Promise.all(runningApps.splice(0).map(app => app.stop())));

    afterAll(() => server.stop());

    async function startApp({ config, ...options } = {}) {
        const adapters = createNodeAdapters({ ...options, config: { defaultServerUrl: server.url, ...config } });
        const app = createServices(adapters);
        runningApps.push(app);
        await app.start();
        return app;
    }

    /** A cold start of the same device. */
    async function restartApp(app, options) {
        await app.stop();
        return startApp({ storage: app.adapters.storage, ...options });
    }

    async function signUp(options) {
        const app = await startApp(options);
        const credentials = createCredentials();
        await app.account.signUp(credentials);
        return { app, credentials };
    }

    async function addDevice(credentials, revokedDeviceIds = []) {
        const app = await startApp();
        await app.account.addDevice({ ...credentials, revokedDeviceIds });
        return app;
    }

    return { startApp, restartApp, signUp, addDevice, query: (...statement) => server.query(...statement) };
}

export const getPhase = app => app.account.getState().phase;

export function leaveAndReturn({ adapters: { appState } }) {
    appState.setState('background');
    appState.setState('active');
}

/** A record in the encrypted store, which stands for the history. */
export const writeMarker = app => app.getMessenger().records.transact(transaction => transaction.set('marker', true));
export const readMarker = app => app.getMessenger().records.get('marker');

export function countStoredValues({ adapters: { storage } }) {
    const accountDatabases = [...storage.databases].filter(([name]) => name !== 'settings');
    return accountDatabases.reduce((total, [, values]) => total + values.size, storage.secureValues.size);
}
