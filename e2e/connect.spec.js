import {
    expect,
    getButton,
    getField,
    getText,
    leaveAndReturn,
    scanScreen,
    submitSignUp,
    test,
    unlock,
} from './support';

async function shareInvite(device) {
    await getButton(device, 'Connect').click();
    await getButton(device, 'Share invite').click();
    await expect.poll(device.getLinkingCalls).toHaveLength(1);
    const [{ value: inviteLink }] = await device.getLinkingCalls();
    return inviteLink;
}

test('acceptance 5: scanning a QR code shows the username and fingerprint, and Start chat opens an empty chat', async ({
    openSignedUpDevice,
    server,
}) => {
    const [shower, scanner] = await Promise.all([openSignedUpDevice('river_owl'), openSignedUpDevice('marsh_fox')]);
    const [{ fingerprint }] = await server.query(
        `SELECT fingerprint FROM device_keys JOIN accounts ON accounts.id = account_id WHERE username = 'river_owl'`,
    );

    await getButton(shower, 'Connect').click();
    await getButton(scanner, 'Connect').click();
    await scanner.page.getByRole('tab', { name: 'Scan QR' }).click();
    await scanScreen(scanner, shower);

    await expect(scanner.page.getByRole('heading', { name: 'river_owl' })).toBeVisible();
    await expect(getText(scanner, fingerprint.match(/.{4}/g).join(' '))).toBeVisible();
    await getButton(scanner, 'Start chat').click();
    await expect(getField(scanner, 'Message')).toHaveValue('');
    await expect(getText(scanner, 'river_owl').first()).toBeVisible();
    await getButton(scanner, 'Back').click();
    await expect(scanner.page.getByRole('button', { name: /^river_owl, No messages yet/ })).toBeVisible();
});

test('an invite link that launches the app opens the profile after Lock', async ({ openSignedUpDevice }) => {
    const [inviter, invitee] = await Promise.all([openSignedUpDevice('river_owl'), openSignedUpDevice('marsh_fox')]);

    await invitee.launch({ link: await shareInvite(inviter) });
    await unlock(invitee);

    await expect(invitee.page.getByRole('heading', { name: 'river_owl' })).toBeVisible();
});

test('an invite link that arrives while locked opens the profile after Lock', async ({ openSignedUpDevice }) => {
    const [inviter, invitee] = await Promise.all([openSignedUpDevice('river_owl'), openSignedUpDevice('marsh_fox')]);
    await leaveAndReturn(invitee);

    await invitee.openLink(await shareInvite(inviter));
    await unlock(invitee);

    await expect(invitee.page.getByRole('heading', { name: 'river_owl' })).toBeVisible();
});

test('an invite link opens the profile after a newcomer signs up', async ({ openSignedUpDevice, openDevice }) => {
    const inviter = await openSignedUpDevice('river_owl');
    const newcomer = await openDevice('marsh_fox', { link: await shareInvite(inviter) });
    await expect(getText(newcomer, 'river_owl invited you')).toBeVisible();

    await submitSignUp(newcomer, 'marsh_fox');
    await getButton(newcomer, 'Not now').click();

    await expect(newcomer.page.getByRole('heading', { name: 'river_owl' })).toBeVisible();
});
