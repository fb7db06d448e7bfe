import {
    countStoredValues,
    getPhase,
    leaveAndReturn,
    readMarker,
    setUpTestApps,
    TEST_PASSWORD,
    writeMarker,
} from '../../../../dev/testing/testApps';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const NEW_PASSWORD = 'copper lantern field';

const { startApp, restartApp, signUp, addDevice, query } = setUpTestApps();

describe('changing the password', () => {
    const changePassword = app =>
        app.account.changePassword({ currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD });

    test('makes Lock accept only the new one', async () => {
        const { app } = await signUp();

        await changePassword(app);
        leaveAndReturn(app);

        await expect(app.lock.unlockWithPassword(TEST_PASSWORD)).rejects.toMatchObject({ code: 'password_incorrect' });
        await app.lock.unlockWithPassword(NEW_PASSWORD);
        expect(getPhase(app)).toBe('unlocked');
    });

    test('changes nothing when the current password is wrong', async () => {
        const { app } = await signUp();

        const changePromise = app.account.changePassword({ currentPassword: 'wrong', newPassword: NEW_PASSWORD });
        await expect(changePromise).rejects.toMatchObject({ code: 'password_incorrect' });
        leaveAndReturn(app);
        await app.lock.unlockWithPassword(TEST_PASSWORD);

        expect(getPhase(app)).toBe('unlocked');
    });

    test('signs the other devices out', async () => {
        const { app, credentials } = await signUp();
        const otherApp = await addDevice(credentials);

        await changePassword(app);

        await waitUntil(() => getPhase(otherApp) === 'signedOut');
        expect(getPhase(app)).toBe('unlocked');
    });

    test('lets a locked device catch up through Sign in', async () => {
        const { app, credentials } = await signUp();
        const otherApp = await addDevice(credentials);
        leaveAndReturn(otherApp);
        await changePassword(app);

        await otherApp.account.signIn({ ...credentials, password: NEW_PASSWORD });
        leaveAndReturn(otherApp);
        await otherApp.lock.unlockWithPassword(NEW_PASSWORD);

        expect(getPhase(otherApp)).toBe('unlocked');
    });
});

describe('signing out', () => {
    test('ends the session on the server', async () => {
        const { app } = await signUp();
        const { api } = app.getMessenger();

        await app.account.signOut({ shouldErase: false });

        await expect(api.listBlocks()).rejects.toMatchObject({ code: 'unauthorized' });
    });

    test('keeps the key and the history for the next sign-in', async () => {
        const { app, credentials } = await signUp();
        await writeMarker(app);

        await app.account.signOut({ shouldErase: false });
        const restartedApp = await restartApp(app);

        expect(await restartedApp.account.signIn(credentials)).toEqual({ status: 'signed_in' });
        expect(await readMarker(restartedApp)).toBe(true);
    });

    test('with erasing leaves nothing on the device', async () => {
        const { app } = await signUp();
        await writeMarker(app);

        await app.account.signOut({ shouldErase: true });

        expect(countStoredValues(app)).toBe(0);
    });

    test('with erasing revokes the key', async () => {
        const { app } = await signUp();
        const { deviceKeyId } = app.getMessenger().identity;

        await app.account.signOut({ shouldErase: true });

        expect(await query('SELECT revoked FROM device_keys WHERE id = $1', [deviceKeyId])).toEqual([
            { revoked: true },
        ]);
    });

    test('with erasing works while locked and offline, and reports that the server was not told', async () => {
        const { app } = await signUp();
        app.adapters.network.setOnline(false);
        leaveAndReturn(app);

        const result = await app.account.signOut({ shouldErase: true });

        expect(result).toEqual({ isServerNotified: false });
        expect(countStoredValues(app)).toBe(0);
    });

    test('leaves data that can be erased later with no password', async () => {
        const { app } = await signUp();
        await app.account.signOut({ shouldErase: false });
        expect(await app.account.hasLocalData()).toBe(true);

        await app.account.eraseLocalData();

        expect(countStoredValues(app)).toBe(0);
    });
});

describe('deleting the account', () => {
    test('wipes the device and reports no refusal', async () => {
        const { app } = await signUp();
        await writeMarker(app);
        await waitUntil(() => app.getMessenger().connection.getState() === 'online');

        await app.account.deleteAccount(TEST_PASSWORD);

        expect(countStoredValues(app)).toBe(0);
        expect(app.account.getState()).toMatchObject({ phase: 'signedOut', signOutReason: null });
    });

    test('keeps the username reserved', async () => {
        const { app, credentials } = await signUp();

        await app.account.deleteAccount(TEST_PASSWORD);

        expect(await (await startApp()).account.isUsernameAvailable(credentials.username)).toBe(false);
    });

    test('deletes nothing when the password is wrong', async () => {
        const { app } = await signUp();
        await writeMarker(app);

        await expect(app.account.deleteAccount('wrong')).rejects.toMatchObject({ code: 'password_incorrect' });

        expect(await readMarker(app)).toBe(true);
    });
});

test('what a messenger writes while a lock stops it does not outlive the deletion of the account', async () => {
    const { app } = await signUp();
    const messenger = app.getMessenger();
    const { stop } = messenger;
    messenger.stop = async () => {
        await waitUntil(() => getPhase(app) === 'signedOut');
        await messenger.records.transact(transaction => transaction.set('draft', 'saved at the lock'));
        await stop();
    };

    const deletion = app.account.deleteAccount(TEST_PASSWORD);
    leaveAndReturn(app);
    await deletion;
    await app.stop();

    expect(countStoredValues(app)).toBe(0);
});
