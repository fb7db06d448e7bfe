import { randomBytes } from 'node:crypto';

import { startFakeServer } from '../../../../dev/testing/fakeServer';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { createApi } from '../createApi';

const BUILD_TIMEOUT_MS = 600_000;

let server;

beforeAll(async () => {
    server = await startFakeServer();
}, BUILD_TIMEOUT_MS);

afterAll(() => server.stop('SIGKILL'));

function createTestApi(options) {
    return createApi({ serverUrl: server.url, httpAdapter: createNodeAdapters().network.httpAdapter, ...options });
}

function createAccountBody(username) {
    return {
        username,
        password: 'violet anchor drum',
        public_key: randomBytes(32).toString('base64'),
        device_secret: randomBytes(32).toString('base64'),
    };
}

test('the token of a new account authenticates later requests', async () => {
    const session = await createTestApi().createAccount(createAccountBody('stone_fox'));

    const deviceKeys = await createTestApi({ token: session.token }).listDeviceKeys();

    expect(deviceKeys).toEqual([session.device_key]);
});

test('a taken username is a 409 with its error code', async () => {
    const api = createTestApi();
    await api.createAccount(createAccountBody('river_owl'));

    await expect(api.createAccount(createAccountBody('river_owl'))).rejects.toMatchObject({
        code: 'username_unavailable',
        details: { status: 409 },
    });
});

test('a request that gets no response times out', async () => {
    const api = createTestApi({ timeoutMs: 50 });

    await expect(api.createAccount(createAccountBody('never_responds'))).rejects.toMatchObject({ code: 'timeout' });
});

test('a refused token is reported to onUnauthorized', async () => {
    const onUnauthorized = jest.fn();
    const api = createTestApi({ token: 'unknown', onUnauthorized });

    await expect(api.listDeviceKeys()).rejects.toMatchObject({ code: 'unauthorized', details: { status: 401 } });

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a wrong password is a 401 that ends no session', async () => {
    const onUnauthorized = jest.fn();
    const api = createTestApi({ onUnauthorized });

    const sessionPromise = api.createSession({ username: 'nobody', password: 'not the password' });

    await expect(sessionPromise).rejects.toMatchObject({ code: 'invalid_credentials', details: { status: 401 } });
    expect(onUnauthorized).not.toHaveBeenCalled();
});
