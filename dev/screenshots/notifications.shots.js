import { capture, expect, getButton, getText, sendMessage, startChat, test } from './support';

async function openNotificationSettings(device) {
    await getButton(device, 'Settings').click();
    await device.page.getByRole('button', { name: 'Notifications' }).click();
}

const getSwitch = device => device.page.getByRole('switch', { name: 'Notify me' });

test('Android', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    await openNotificationSettings(device);
    await capture(device, 'off');

    await device.callAdapter('notifications', 'setDeviceState', { grantsPermission: false });
    await getSwitch(device).click();
    await expect(getButton(device, 'Open settings')).toBeVisible();
    await capture(device, 'permission-denied');

    await device.callAdapter('notifications', 'setDeviceState', { grantsPermission: true, isBatteryRestricted: true });
    await getSwitch(device).click();
    await expect(getButton(device, 'Open battery settings')).toBeVisible();
    await capture(device, 'battery-restricted');

    const sender = await openSignedUpDevice('wanderer_of_the_west');
    await startChat(sender, 'river_owl');
    await sendMessage(sender, 'The ferry leaves at seven, so let’s meet at the north gate a little before that');
    await expect(getText(device, 'The ferry leaves')).toBeVisible();
    await capture(device, 'in-app-banner');
});

test('iOS', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl', { platform: 'ios' });
    await capture(device, 'offer-ios');

    await getButton(device, 'Turn on').click();
    await openNotificationSettings(device);
    await capture(device, 'on-ios');
});
