import {
    enterWrongPasswords,
    expect,
    getButton,
    getField,
    getText,
    leaveAndReturn,
    openSetting,
    PASSWORD,
    sendMessage,
    signUp,
    startChat,
    submitSignUp,
    test,
    unlock,
    waitForChats,
} from './support';

const LOCK_TITLE = 'Tacet is locked';

test('acceptance 3: auto-lock', async ({ openDevice, openSignedUpDevice }) => {
    await openSignedUpDevice('stone_fox');
    const device = await openDevice('first');
    await submitSignUp(device, 'river_owl');
    await getButton(device, 'Turn on').click();
    await startChat(device, 'stone_fox');
    await sendMessage(device, 'meet at the old bridge');
    await getField(device, 'Message').fill('unsent draft');

    await device.setBiometricResult('cancelled');
    await leaveAndReturn(device);

    await expect(getText(device, LOCK_TITLE)).toBeVisible();
    await expect.poll(() => device.callAdapter('biometrics', 'getPromptCount')).toBe(2);
    expect(await device.page.content()).not.toMatch(/old bridge|unsent draft|stone_fox/);

    await device.setBiometricResult('success');
    await getButton(device, 'Use fingerprint').click();

    await expect(getText(device, 'meet at the old bridge')).toBeVisible();
    await expect(getField(device, 'Message')).toHaveValue('unsent draft');
});

test('acceptance 4: lock-out', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    await device.page.clock.install();
    await device.launch();
    await enterWrongPasswords(device, 5);
    await expect(getText(device, /Try again in 0:(30|2\d)/)).toBeVisible();

    await device.page.clock.fastForward(20_000);
    await expect(getText(device, /Try again in 0:(10|0\d)/)).toBeVisible();
    await expect(getField(device, 'Password')).not.toBeEditable();
    await expect(getButton(device, 'Unlock')).toBeDisabled();

    await device.page.clock.fastForward(10_000);
    await expect(getField(device, 'Password')).toBeEditable({ timeout: 2_000 });
    await unlock(device);
    await waitForChats(device);
});

test('a lockout survives a restart and refuses Sign in', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    await device.launch();
    await enterWrongPasswords(device, 5);

    await device.launch();
    await getButton(device, 'Can’t unlock?').click();
    await device.page.getByRole('button', { name: 'Sign in' }).click();
    await getField(device, 'Username').fill('river_owl');
    await getField(device, 'Password').fill(PASSWORD);
    await getButton(device, 'Sign in').click();

    await expect(getText(device, /Too many wrong passwords\. Try again in \d+ seconds/)).toBeVisible();
});

test('the password restores the last screen offline', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    await openSetting(device, 'Appearance');
    await device.setOnline(false);
    await leaveAndReturn(device);

    await unlock(device);

    await expect(device.page.getByRole('heading', { name: 'Appearance' })).toBeVisible();
});

test('Erase and start over leads to a fresh sign-up', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    await device.launch();

    await getButton(device, 'Can’t unlock?').click();
    await device.page.getByRole('button', { name: 'Erase and start over' }).click();
    await getButton(device, 'Erase').click();

    await signUp(device, 'stone_fox');
});
