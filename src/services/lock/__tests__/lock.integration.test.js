import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { getPhase, leaveAndReturn, setUpTestApps, TEST_PASSWORD } from '../../../../dev/testing/testApps';

const { restartApp, signUp } = setUpTestApps();

async function createLockedApp({ isBiometricsEnabled = false } = {}) {
    const { app, credentials } = await signUp({ clock: createFakeClock() });
    await app.lock.setBiometricsEnabled(isBiometricsEnabled);
    return { app: await restartApp(app, { clock: createFakeClock() }), credentials };
}

async function enterWrongPasswords(app, count) {
    for (let index = 0; index < count; index += 1) {
        await expect(app.lock.unlockWithPassword('wrong')).rejects.toMatchObject({ code: 'password_incorrect' });
    }
}

test('a cold start is locked', async () => {
    const { app } = await createLockedApp();

    expect(getPhase(app)).toBe('locked');
});

test('the background state takes the messenger away before the event returns', async () => {
    const { app } = await signUp();

    app.adapters.appState.setState('background');

    expect(getPhase(app)).toBe('locked');
    expect(app.getMessenger()).toBeNull();
});

test('the password unlocks offline', async () => {
    const { app } = await createLockedApp();
    app.adapters.network.setOnline(false);

    await app.lock.unlockWithPassword(TEST_PASSWORD);

    expect(getPhase(app)).toBe('unlocked');
});

test('leaving during the password check keeps the app locked', async () => {
    const { app } = await createLockedApp();

    const unlockPromise = app.lock.unlockWithPassword(TEST_PASSWORD);
    app.adapters.appState.setState('background');
    await unlockPromise;

    expect(getPhase(app)).toBe('locked');
});

describe('a lockout', () => {
    test('refuses the right password', async () => {
        const { app } = await createLockedApp();
        await enterWrongPasswords(app, 5);

        await expect(app.lock.unlockWithPassword(TEST_PASSWORD)).rejects.toMatchObject({ code: 'locked_out' });
    });

    test('is not shortened by a restart with the clock set forward', async () => {
        const { app } = await createLockedApp();
        await enterWrongPasswords(app, 5);

        const restartedApp = await restartApp(app, { clock: createFakeClock({ startTime: Date.UTC(2040, 0) }) });

        expect((await restartedApp.lock.refreshLockout()).remainingMs).toBe(30_000);
    });

    test('is not shortened by Sign in', async () => {
        const { app, credentials } = await createLockedApp();
        await enterWrongPasswords(app, 5);

        await expect(app.account.signIn(credentials)).rejects.toMatchObject({ code: 'locked_out' });
    });

    test('is not shortened by publishing a new device key', async () => {
        const { app, credentials } = await createLockedApp();
        await enterWrongPasswords(app, 5);

        const addPromise = app.account.addDevice({ ...credentials, revokedDeviceIds: [] });

        await expect(addPromise).rejects.toMatchObject({ code: 'locked_out' });
    });

    test('counts a wrong password at Sign in', async () => {
        const { app, credentials } = await createLockedApp();
        await enterWrongPasswords(app, 4);

        await expect(app.account.signIn({ ...credentials, password: 'wrong' })).rejects.toThrow('invalid_credentials');

        expect((await app.lock.refreshLockout()).remainingMs).toBe(30_000);
    });

    test('is not shortened by biometrics', async () => {
        const { app } = await createLockedApp({ isBiometricsEnabled: true });
        await enterWrongPasswords(app, 5);

        await app.lock.unlockWithBiometrics();

        expect(getPhase(app)).toBe('locked');
    });
});

describe('biometrics', () => {
    test('unlock once turned on', async () => {
        const { app } = await createLockedApp({ isBiometricsEnabled: true });

        await app.lock.unlockWithBiometrics();

        expect(getPhase(app)).toBe('unlocked');
    });

    test('do not unlock while turned off', async () => {
        const { app } = await createLockedApp();

        await app.lock.unlockWithBiometrics();

        expect(getPhase(app)).toBe('locked');
    });

    test('stay off when the confirming prompt is cancelled', async () => {
        const { app } = await signUp();
        app.adapters.biometrics.setResult('cancelled');

        await app.lock.setBiometricsEnabled(true);

        expect((await app.lock.getBiometrics()).isEnabled).toBe(false);
    });

    test.each(['no_hardware', 'not_enrolled'])('do not prompt when their status is %s', async status => {
        const { app } = await createLockedApp({ isBiometricsEnabled: true });
        app.adapters.biometrics.setAvailability({ status });

        await app.lock.unlockWithBiometrics();

        expect(app.adapters.biometrics.getPromptCount()).toBe(0);
    });

    test('leave the app locked when the prompt is cancelled', async () => {
        const { app } = await createLockedApp({ isBiometricsEnabled: true });
        app.adapters.biometrics.setResult('cancelled');

        await app.lock.unlockWithBiometrics();

        expect(getPhase(app)).toBe('locked');
    });

    test.each(['locked_out', 'failed'])('report the result %s and leave the app locked', async result => {
        const { app } = await createLockedApp({ isBiometricsEnabled: true });
        app.adapters.biometrics.setResult(result);

        await expect(app.lock.unlockWithBiometrics()).rejects.toMatchObject({ code: `biometrics_${result}` });

        expect(getPhase(app)).toBe('locked');
    });

    test('do not prompt again when the prompt itself paused the app', async () => {
        const { app } = await createLockedApp({ isBiometricsEnabled: true });
        jest.spyOn(app.adapters.biometrics, 'authenticate').mockImplementation(async () => {
            leaveAndReturn(app);
            return 'cancelled';
        });

        await app.lock.unlockWithBiometrics();

        expect(app.lock.isPromptDue()).toBe(false);
    });

    test('prompt again after the user has left and returned', async () => {
        const { app } = await createLockedApp({ isBiometricsEnabled: true });
        app.adapters.biometrics.setResult('cancelled');
        await app.lock.unlockWithBiometrics();

        leaveAndReturn(app);

        expect(app.lock.isPromptDue()).toBe(true);
    });
});

test('a messenger that fails to start leaves the app locked', async () => {
    const { app } = await signUp();
    leaveAndReturn(app);
    jest.spyOn(app.adapters.files, 'createDirectory').mockRejectedValueOnce(new Error('I/O error'));

    await expect(app.lock.unlockWithPassword(TEST_PASSWORD)).rejects.toThrow('I/O error');

    expect(getPhase(app)).toBe('locked');
});
