import {
    countStoredValues,
    createCredentials,
    dropNextResponse,
    getPhase,
    leaveAndReturn,
    readMarker,
    setUpTestApps,
    writeMarker,
} from '../../../../dev/testing/testApps';
import { startTestServer } from '../../../../dev/testing/testServer';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { createApi } from '../../api/createApi';

const { startApp, restartApp, signUp, addDevice, query } = setUpTestApps();

const getKeyId = app => app.getMessenger().identity.deviceKeyId;

async function listActiveKeyIds(app) {
    const deviceKeys = await app.getMessenger().api.listDeviceKeys();
    return deviceKeys.map(deviceKey => deviceKey.id);
}

test('a wrong password is refused', async () => {
    const { credentials } = await signUp();
    const app = await startApp();

    const signInPromise = app.account.signIn({ ...credentials, password: 'not the password' });

    await expect(signInPromise).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('a password matches in either Unicode normalisation form', async () => {
    const app = await startApp();
    const { username } = createCredentials();
    await app.account.signUp({ username, password: 'caf\u00e9 au lait 42' });
    await app.account.signOut({ shouldErase: false });

    const result = await app.account.signIn({ username, password: 'cafe\u0301 au lait 42' });

    expect(result.status).toBe('signed_in');
});

test('a device with no key is warned before anything is published or stored', async () => {
    const { app: firstApp, credentials } = await signUp();
    const app = await startApp();

    const result = await app.account.signIn(credentials);

    expect(result).toMatchObject({ status: 'new_device', hasHistory: false, devices: [{ id: getKeyId(firstApp) }] });
    expect(await listActiveKeyIds(firstApp)).toHaveLength(1);
    expect(countStoredValues(app)).toBe(0);
});

test('the password alone cannot take over an existing device key', async () => {
    const { app, credentials } = await signUp();
    const { crypto, network } = app.adapters;
    const api = createApi({ serverUrl: app.account.getServerUrl(), httpAdapter: network.httpAdapter });

    const sessionPromise = api.createSession({
        ...credentials,
        device_key_id: getKeyId(app),
        device_secret: crypto.encodeBase64(crypto.generateRandomBytes(32)),
    });

    await expect(sessionPromise).rejects.toMatchObject({ code: 'device_key_required' });
});

test('a retry after a lost response publishes no further key', async () => {
    const { credentials } = await signUp();
    const app = await startApp();
    const input = { ...credentials, revokedDeviceIds: [] };
    dropNextResponse(app, '/device-keys');
    await expect(app.account.addDevice(input)).rejects.toMatchObject({ code: 'network_unreachable' });

    await app.account.addDevice(input);

    expect(await listActiveKeyIds(app)).toHaveLength(2);
});

test('a sixth device is refused with the list of devices to choose from', async () => {
    const { credentials } = await signUp();
    for (let deviceCount = 1; deviceCount < 5; deviceCount += 1) {
        await addDevice(credentials);
    }

    const error = await addDevice(credentials).catch(refusal => refusal);

    expect(error.code).toBe('device_limit_reached');
    expect(error.details.devices).toHaveLength(5);
});

test('a device that is removed at sign-in is signed out at once', async () => {
    const { app, credentials } = await signUp();
    await waitUntil(() => app.getMessenger().connection.getState() === 'online');

    await addDevice(credentials, [getKeyId(app)]);

    // The socket's close code races with the 401 of any request in flight.
    await waitUntil(() => getPhase(app) === 'signedOut');
    expect(['revoked', 'unauthorized']).toContain(app.account.getState().signOutReason);
});

test('signing in with a revoked key publishes a new key and keeps the history', async () => {
    const { app, credentials } = await signUp();
    const revokedKeyId = getKeyId(app);
    await writeMarker(app);
    await addDevice(credentials, [revokedKeyId]);
    await waitUntil(() => getPhase(app) === 'signedOut');

    const result = await app.account.signIn(credentials);
    await app.account.addDevice({ ...credentials, revokedDeviceIds: [] });

    expect(result).toMatchObject({ status: 'new_device', hasHistory: true });
    expect(getKeyId(app)).not.toBe(revokedKeyId);
    expect(await readMarker(app)).toBe(true);
});

test('a 401 leads to Sign in and deletes nothing', async () => {
    const { app, credentials } = await signUp();
    const { api, identity } = app.getMessenger();
    await writeMarker(app);
    await query('DELETE FROM sessions WHERE device_key_id = $1', [identity.deviceKeyId]);

    await expect(api.listBlocks()).rejects.toMatchObject({ code: 'unauthorized' });
    await waitUntil(() => app.account.getState().signOutReason === 'unauthorized');
    await app.account.signIn(credentials);

    expect(getKeyId(app)).toBe(identity.deviceKeyId);
    expect(await readMarker(app)).toBe(true);
});

test('a late 401 for an earlier session leaves the new one signed in', async () => {
    const { app, credentials } = await signUp();
    const { api: earlierApi } = app.getMessenger();
    await app.account.signOut({ shouldErase: false });
    await app.account.signIn(credentials);

    await expect(earlierApi.listBlocks()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(getPhase(await restartApp(app))).toBe('locked');
});

test('a sign-in that completes after an unlock stops the first messenger', async () => {
    const { app, credentials } = await signUp();
    const stopFirstMessenger = jest.spyOn(app.getMessenger(), 'stop');

    await app.account.signIn(credentials);

    expect(stopFirstMessenger).toHaveBeenCalledTimes(1);
    expect(getPhase(app)).toBe('unlocked');
});

test('another account cannot sign in over a locked one', async () => {
    const { credentials: otherCredentials } = await signUp();
    const { app } = await signUp();
    leaveAndReturn(app);

    await expect(app.account.signIn(otherCredentials)).rejects.toMatchObject({ code: 'other_account_signed_in' });
});

describe('with a second server', () => {
    let otherServer;
    beforeAll(async () => {
        otherServer = await startTestServer();
    });
    afterAll(() => otherServer.stop());

    test('the chosen server is remembered after a restart', async () => {
        const app = await startApp();

        await app.account.chooseServer(`${otherServer.url}/`);

        expect((await restartApp(app)).account.getServerUrl()).toBe(otherServer.url);
    });

    test('a server that returns the same account ID opens no local history', async () => {
        const { app, credentials } = await signUp();
        const { accountId, storageKey } = app.getMessenger().identity;
        await writeMarker(app);
        await app.account.signOut({ shouldErase: false });
        const [{ password_hash: passwordHash }] = await query('SELECT * FROM password_hashes WHERE account_id = $1', [
            accountId,
        ]);
        await otherServer.query('INSERT INTO accounts VALUES ($1, $2, now())', [accountId, credentials.username]);
        await otherServer.query('INSERT INTO password_hashes VALUES ($1, $2)', [accountId, passwordHash]);

        await app.account.chooseServer(otherServer.url);
        const result = await app.account.signIn(credentials);
        await app.account.addDevice({ ...credentials, revokedDeviceIds: [] });

        expect(result.hasHistory).toBe(false);
        expect(app.getMessenger().identity.accountId).toBe(accountId);
        expect(app.getMessenger().identity.storageKey).not.toEqual(storageKey);
        expect(await readMarker(app)).toBeNull();
    });
});
