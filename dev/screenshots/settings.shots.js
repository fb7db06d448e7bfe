import { addTestDevice, createTestDevice, TEST_PASSWORD } from '../testing/testDevice';
import {
    capture,
    expect,
    finishOnboarding,
    getButton,
    getField,
    getText,
    goBack,
    openSetting,
    PASSWORD,
    submitSignIn,
    test,
} from './support';

const LONGEST_USERNAME = 'wandering_marmot_w00';

const openRow = (device, name) => device.page.getByRole('button', { name: new RegExp(name) }).click();

test('Settings and its forms', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    await getButton(device, 'Settings').click();
    await capture(device, 'settings');
    await getText(device, /^Tacet \d/).scrollIntoViewIfNeeded();
    await capture(device, 'settings-end');

    await openRow(device, 'Disappearing messages');
    await capture(device, 'default-timer');
    await device.page.getByRole('radio', { name: '1 week' }).click();

    const imageNamesByRow = {
        'Change password': 'change-password',
        'Key fingerprint': 'fingerprint',
        Devices: 'devices-alone',
        'Blocked users': 'blocked-empty',
        Appearance: 'appearance',
        'Sign out': 'sign-out',
    };
    for (const [rowName, imageName] of Object.entries(imageNamesByRow)) {
        await openRow(device, rowName);
        await capture(device, imageName);
        await goBack(device);
    }

    await openRow(device, 'Delete account');
    await capture(device, 'delete-account');
    await getField(device, 'Password').fill(PASSWORD);
    await getButton(device, 'Delete account').click();
    await capture(device, 'delete-account-confirmation');
});

test('Devices and blocked users', async ({ openDevice, server }) => {
    const firstDevice = await createTestDevice({ serverUrl: server.url, username: LONGEST_USERNAME });
    for (const username of ['stone_fox', 'persistent_pigeon_99']) {
        const peer = await createTestDevice({ serverUrl: server.url, username });
        await firstDevice.api.blockAccount(peer.accountId);
        await peer.stop();
    }
    await (await addTestDevice(firstDevice)).stop();
    await firstDevice.stop();
    const device = await openDevice('third');
    await device.setBiometricAvailability({ status: 'not_enrolled' });
    await submitSignIn(device, LONGEST_USERNAME, TEST_PASSWORD);
    await getButton(device, 'Continue').click();
    await finishOnboarding(device);

    await device.setOnline(false);
    await openSetting(device, 'Devices');
    await capture(device, 'devices-offline');
    await device.setOnline(true);
    await expect(getText(device, 'This device')).toBeVisible();
    await capture(device, 'devices');
    await device.page.getByRole('button', { name: 'Remove device' }).first().click();
    await capture(device, 'devices-confirmation');
    await getButton(device, 'Cancel').click();
    await goBack(device);
    await getText(device, 'Security').scrollIntoViewIfNeeded();
    await capture(device, 'settings-not-enrolled');

    await openRow(device, 'Blocked users');
    await expect(getText(device, 'stone_fox')).toBeVisible();
    await capture(device, 'blocked');
});
