import { addTestDevice, createTestDevice, TEST_PASSWORD } from '../testing/testDevice';
import {
    capture,
    enterWrongPasswords,
    expect,
    finishOnboarding,
    getButton,
    getField,
    getText,
    PASSWORD,
    submitSignIn,
    submitSignUp,
    test,
} from './support';

test('Welcome and the server address', async ({ openDevice }) => {
    const device = await openDevice('first');
    await expect(getButton(device, 'Sign up')).toBeVisible();
    await capture(device, 'welcome');

    await device.openLink(`tacet://user/stone_fox?fingerprint=${'a'.repeat(32)}&server=https%3A%2F%2Fchat.example.org`);
    await capture(device, 'welcome-invite');

    await getButton(device, 'Use that server').click();
    await capture(device, 'server');
});

test('Sign up', async ({ openDevice }) => {
    const device = await openDevice('first', { platform: 'ios' });
    await device.setBiometricAvailability({ kind: 'face' });
    await getButton(device, 'Sign up').click();
    await capture(device, 'sign-up-empty');

    await getField(device, 'Username').fill('river owl');
    await getField(device, 'Password').fill('password1234');
    await getButton(device, 'Create account').click();
    await expect(getText(device, 'Easy to guess')).toBeVisible();
    await capture(device, 'sign-up-invalid');

    await getField(device, 'Username').fill('river_owl');
    await getField(device, 'Password').fill(PASSWORD);
    await getField(device, 'Repeat password').fill(PASSWORD);
    await expect(getText(device, 'Username available')).toBeVisible();
    await device.setOnline(false);
    await getButton(device, 'Create account').click();
    await capture(device, 'sign-up-offline');

    await device.setOnline(true);
    await getButton(device, 'Create account').click();
    await expect(getButton(device, 'Turn on')).toBeVisible();
    await capture(device, 'biometrics-offer');
});

test('Sign in', async ({ openDevice, server }) => {
    const firstDevice = await createTestDevice({ serverUrl: server.url, username: 'river_owl' });
    const device = await openDevice('second');
    await submitSignIn(device, 'river_owl', 'not the password');
    await expect(getText(device, 'Wrong username or password')).toBeVisible();
    await capture(device, 'sign-in-refused');

    await getField(device, 'Password').fill(TEST_PASSWORD);
    await getButton(device, 'Sign in').click();
    await expect(getButton(device, 'Continue')).toBeVisible();
    await capture(device, 'new-device');

    for (let deviceCount = 1; deviceCount < 5; deviceCount += 1) {
        await (await addTestDevice(firstDevice)).stop();
    }
    await firstDevice.stop();
    await getButton(device, 'Continue').click();
    await expect(device.page.getByRole('checkbox')).toHaveCount(5);
    await capture(device, 'device-limit');

    await device.page.getByRole('checkbox').first().click();
    await getButton(device, 'Remove 1 device and continue').click();
    await finishOnboarding(device);
    await server.query('DELETE FROM sessions');
    await device.callAdapter('network', 'dropSockets');
    await expect(getText(device, 'You’ve been signed out')).toBeVisible();
    await capture(device, 'signed-out');

    await getButton(device, 'Back').click();
    await capture(device, 'welcome-saved-chats');
});

test('Lock', async ({ openDevice }) => {
    const device = await openDevice('first');
    await submitSignUp(device, 'river_owl');
    await getButton(device, 'Turn on').click();
    await expect(getButton(device, 'Settings')).toBeVisible();
    await device.setAppState('inactive');
    await capture(device, 'privacy-cover');

    await device.setBiometricResult('cancelled');
    await device.setAppState('background');
    await device.setAppState('active');
    await capture(device, 'lock');

    await device.setBiometricResult('locked_out');
    await getButton(device, 'Use fingerprint').click();
    await enterWrongPasswords(device, 3);
    await capture(device, 'lock-refused');

    await enterWrongPasswords(device, 2);
    await capture(device, 'lock-out');

    await getButton(device, 'Can’t unlock?').click();
    await capture(device, 'lock-help');

    await device.page.getByRole('button', { name: 'Erase and start over' }).click();
    await capture(device, 'lock-erase');
});
