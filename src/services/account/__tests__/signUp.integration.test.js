import {
    countStoredValues,
    createCredentials,
    dropNextResponse,
    getPhase,
    setUpTestApps,
} from '../../../../dev/testing/testApps';

const { startApp, restartApp, signUp, query } = setUpTestApps();

test('sign-up unlocks the app under the normalised username', async () => {
    const app = await startApp();

    await app.account.signUp({ ...createCredentials(), username: ' @River_Owl ' });

    expect(app.account.getState()).toMatchObject({ phase: 'unlocked', username: 'river_owl', isOnboarding: true });
});

test('no request carries the private key or the storage key', async () => {
    const app = await startApp();
    const httpAdapter = jest.spyOn(app.adapters.network, 'httpAdapter');

    await app.account.signUp(createCredentials());

    const { privateKey, storageKey, publicKey } = app.getMessenger().identity;
    const { encodeBase64 } = app.adapters.crypto;
    const sentText = httpAdapter.mock.calls.map(([request]) => request.data).join();
    expect(sentText).toContain(encodeBase64(publicKey));
    expect(sentText).not.toContain(encodeBase64(privateKey));
    expect(sentText).not.toContain(encodeBase64(storageKey));
});

test('a taken username is refused and creates nothing on the device', async () => {
    const { credentials } = await signUp();
    const app = await startApp();

    await expect(app.account.signUp(credentials)).rejects.toMatchObject({ code: 'username_unavailable' });

    expect(countStoredValues(app)).toBe(0);
});

test('a username stays unavailable after the server has refused it', async () => {
    const { credentials } = await signUp();
    const app = await startApp();
    await expect(app.account.signUp(credentials)).rejects.toMatchObject({ code: 'username_unavailable' });

    expect(await app.account.isUsernameAvailable(credentials.username)).toBe(false);
});

test('an unreachable server creates nothing on the device', async () => {
    const app = await startApp();
    app.adapters.network.setOnline(false);

    await expect(app.account.signUp(createCredentials())).rejects.toMatchObject({ code: 'network_unreachable' });

    expect(countStoredValues(app)).toBe(0);
});

describe('after a lost response', () => {
    async function signUpWithLostResponse() {
        const app = await startApp();
        const credentials = createCredentials();
        dropNextResponse(app, '/accounts');
        await expect(app.account.signUp(credentials)).rejects.toMatchObject({ code: 'network_unreachable' });
        return { app, credentials };
    }

    test('the username is not reported as taken', async () => {
        const { app, credentials } = await signUpWithLostResponse();

        expect(await app.account.isUsernameAvailable(credentials.username)).toBe(true);
    });

    test('a retry succeeds with the one key that was published', async () => {
        const { app, credentials } = await signUpWithLostResponse();

        await app.account.signUp(credentials);

        const { accountId, deviceKeyId } = app.getMessenger().identity;
        const rows = await query('SELECT id FROM device_keys WHERE account_id = $1', [accountId]);
        expect(rows).toEqual([{ id: deviceKeyId }]);
    });
});

test('key-value storage holds no username or account ID', async () => {
    const { app } = await signUp();
    const { username, accountId } = app.account.getState();

    const rawText = JSON.stringify([...app.adapters.storage.databases].map(([name, values]) => [name, ...values]));

    expect(rawText).not.toContain(username);
    expect(rawText).not.toContain(accountId);
});

test('secure storage holds no password, and no value over its 2 KB limit', async () => {
    const { app, credentials } = await signUp();

    const values = [...app.adapters.storage.secureValues.values()];

    expect(values.join()).not.toContain(credentials.password);
    expect(Math.max(...values.map(value => value.length))).toBeLessThan(2048);
});

test('a reinstall erases the secrets that the keychain kept', async () => {
    const { app } = await signUp();
    await app.stop();
    app.adapters.storage.databases.clear();

    const reinstalledApp = await restartApp(app);

    expect(getPhase(reinstalledApp)).toBe('signedOut');
    expect(countStoredValues(reinstalledApp)).toBe(0);
});

test('a sign-up that completes in the background ends locked', async () => {
    const app = await startApp();

    const signUpPromise = app.account.signUp(createCredentials());
    app.adapters.appState.setState('background');
    await signUpPromise;

    expect(getPhase(app)).toBe('locked');
});

test('a release build sends no password to an HTTP server', async () => {
    const app = await startApp({ config: { allowsInsecureServer: false } });

    await expect(app.account.signUp(createCredentials())).rejects.toMatchObject({ code: 'server_address_invalid' });
});
