import {
    expect,
    finishOnboarding,
    getButton,
    getField,
    getText,
    openSetting,
    PASSWORD,
    signInAsNewDevice,
    signUp,
    submitSignIn,
    submitSignUp,
    test,
    unlock,
    waitForChats,
} from './support';

const EMPTY_STATE_TEXT = 'No chats yet — connect with someone';

async function listRevokedFlags(server) {
    const rows = await server.query('SELECT revoked FROM device_keys ORDER BY created_at');
    return rows.map(row => row.revoked);
}

/** Returns the names of the tables in which some row contains `text`. */
async function findTablesContaining(server, text) {
    const tables = await server.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1");
    const tableNames = [];
    for (const { tablename } of tables) {
        const rows = await server.query(`SELECT 1 FROM "${tablename}" entry WHERE strpos(entry::text, $1) > 0`, [text]);
        if (rows.length > 0) {
            tableNames.push(tablename);
        }
    }
    return tableNames;
}

test('acceptance 1: sign up with a free name', async ({ openDevice, server }) => {
    const device = await openDevice('first');

    await signUp(device, 'river_owl');

    await expect(getText(device, EMPTY_STATE_TEXT)).toBeVisible();
    const accounts = await server.query('SELECT * FROM accounts');
    expect(accounts).toEqual([{ id: expect.any(String), username: 'river_owl', created_at: expect.any(Date) }]);
    expect(await server.query('SELECT * FROM device_keys')).toEqual([
        {
            id: expect.any(String),
            account_id: accounts[0].id,
            public_key: expect.anything(),
            fingerprint: expect.stringMatching(/^[0-9a-f]{32}$/),
            created_at: expect.any(Date),
            revoked: false,
        },
    ]);
    expect(await findTablesContaining(server, PASSWORD)).toEqual([]);
});

test('acceptance 2: taken username', async ({ openDevice, openSignedUpDevice, server }) => {
    await openSignedUpDevice('river_owl');
    const accounts = await server.query('SELECT * FROM accounts');
    const device = await openDevice('second');

    const responsePromise = device.page.waitForResponse(response => response.request().method() === 'POST');
    await submitSignUp(device, 'river_owl');

    expect((await responsePromise).status()).toBe(409);
    await expect(getText(device, 'Username unavailable')).toBeVisible();
    expect(await server.query('SELECT * FROM accounts')).toEqual(accounts);
    expect(await listRevokedFlags(server)).toEqual([false]);
});

test('sign-up offline keeps the form, and succeeds on a retry', async ({ openDevice }) => {
    const device = await openDevice('first');
    await device.setOnline(false);
    await submitSignUp(device, 'river_owl');
    await expect(getText(device, 'Can’t reach the server')).toBeVisible();

    await device.setOnline(true);
    await getButton(device, 'Create account').click();

    await finishOnboarding(device);
});

test('a second device is warned, and can remove the first', async ({ openDevice, openSignedUpDevice, server }) => {
    const lostDevice = await openSignedUpDevice('river_owl');
    const device = await openDevice('second');

    await submitSignIn(device, 'river_owl');
    await expect(getText(device, 'Old messages can’t be read here')).toBeVisible();
    await device.page.getByRole('checkbox').click();
    await getButton(device, 'Remove 1 device and continue').click();
    await finishOnboarding(device);

    await expect(getText(lostDevice, /this device was removed/i)).toBeVisible();
    expect(await listRevokedFlags(server)).toEqual([true, false]);
});

test('Back from the new-device warning returns to the filled form', async ({ openDevice, openSignedUpDevice }) => {
    await openSignedUpDevice('river_owl');
    const device = await openDevice('second');
    await submitSignIn(device, 'river_owl');
    await expect(getButton(device, 'Continue')).toBeVisible();

    await getButton(device, 'Back').click();

    await expect(getField(device, 'Username')).toHaveValue('river_owl');
});

test('a device removed in Settings is signed out', async ({ openDevice, openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    const otherDevice = await openDevice('second');
    await signInAsNewDevice(otherDevice, 'river_owl');

    await openSetting(device, 'Devices');
    await device.page.getByRole('button', { name: 'Remove device' }).click();
    await getButton(device, 'Remove').click();

    await expect(getText(device, 'No other devices')).toBeVisible();
    await expect(getText(otherDevice, /this device was removed/i)).toBeVisible();
});

test('a screen that failed offline loads when the connection returns', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    await device.setOnline(false);
    await openSetting(device, 'Devices');
    await expect(getButton(device, 'Retry')).toBeVisible();

    await device.setOnline(true);

    await expect(getText(device, 'No other devices')).toBeVisible();
});

test('a changed password unlocks after a restart', async ({ openSignedUpDevice }) => {
    const newPassword = 'copper lantern field 12';
    const device = await openSignedUpDevice('river_owl');
    await openSetting(device, 'Change password');
    await getField(device, 'Current password').fill(PASSWORD);
    await getField(device, 'New password').fill(newPassword);
    await getField(device, 'Repeat new password').fill(newPassword);
    await getField(device, 'Repeat new password').press('Enter');
    await expect(getText(device, 'Password changed')).toBeVisible();

    await device.launch();
    await unlock(device, newPassword);

    await waitForChats(device);
});

test('sign out keeps the device key for the next sign-in', async ({ openSignedUpDevice, server }) => {
    const device = await openSignedUpDevice('river_owl');
    await openSetting(device, 'Sign out');
    await getButton(device, 'Sign out').click();
    await expect.poll(() => server.query('SELECT 1 FROM sessions')).toEqual([]);

    await submitSignIn(device, 'river_owl');
    await finishOnboarding(device);

    expect(await listRevokedFlags(server)).toEqual([false]);
});

test('sign out with erasing revokes the device key', async ({ openSignedUpDevice, server }) => {
    const device = await openSignedUpDevice('river_owl');

    await openSetting(device, 'Sign out');
    await device.page.getByRole('radio', { name: 'Erase my chats' }).click();
    await getButton(device, 'Erase and sign out').click();
    await getButton(device, 'Erase').click();

    await expect(getButton(device, 'Sign up')).toBeVisible();
    await expect.poll(() => listRevokedFlags(server)).toEqual([true]);
});

test('deleting the account leaves only the username reservation', async ({ openSignedUpDevice, server }) => {
    const device = await openSignedUpDevice('river_owl');
    const [{ id: accountId }] = await server.query('SELECT id FROM accounts');

    await openSetting(device, 'Delete account');
    await getField(device, 'Password').fill(PASSWORD);
    await getButton(device, 'Delete account').click();
    await getButton(device, 'Delete').click();

    await expect(getText(device, 'Account deleted')).toBeVisible();
    await expect(getButton(device, 'Sign up')).toBeVisible();
    await expect(getButton(device, 'Erase saved chats')).toBeHidden();
    expect(await findTablesContaining(server, accountId)).toEqual([]);
    expect(await findTablesContaining(server, 'river_owl')).toEqual(['username_reservations']);
});
