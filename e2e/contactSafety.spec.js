import {
    expect,
    getButton,
    getField,
    getText,
    goBack,
    openChat,
    sendMessage,
    signInAsNewDevice,
    startChat,
    test,
} from './support';
import { confirmDialog, getMessage, getStatus, openConnectedDevices, openContactInfo } from './support/conversation';

async function receiveRequest(openSignedUpDevice, text) {
    const [owl, fox] = await Promise.all(['river_owl', 'marsh_fox'].map(name => openSignedUpDevice(name)));
    await startChat(owl, 'marsh_fox');
    await sendMessage(owl, text);
    await openChat(fox, 'river_owl');
    await expect(getMessage(fox, text)).toBeVisible();
    return fox;
}

test('message request: links are inert until the request is accepted', async ({ openSignedUpDevice }) => {
    const fox = await receiveRequest(openSignedUpDevice, 'See example.org/map');
    await expect(fox.page.getByRole('link')).toHaveCount(0);
    await expect(getField(fox, 'Message')).toBeHidden();

    await getButton(fox, 'Accept').click();

    await fox.page.getByRole('link', { name: 'example.org/map' }).click();
    await expect(fox.page.getByRole('dialog')).toContainText('https://example.org/map');
    expect(fox.requestedUrls.filter(url => url.includes('example.org'))).toEqual([]);
});

test('message request: Delete removes the chat', async ({ openSignedUpDevice }) => {
    const fox = await receiveRequest(openSignedUpDevice, 'Buy now');

    await getButton(fox, 'Delete').click();
    await confirmDialog(fox, 'Delete');

    await expect(getText(fox, 'No chats yet')).toBeVisible();
});

test('blocking: messages sent while blocked never arrive', async ({ openSignedUpDevice, server }) => {
    const [owl, fox] = await openConnectedDevices(openSignedUpDevice);
    await openContactInfo(fox);
    await fox.page.getByRole('button', { name: /^Block/ }).click();
    await confirmDialog(fox, 'Block');
    await expect(fox.page.getByRole('dialog')).toBeHidden();
    await goBack(fox);
    await expect(getText(fox, 'You blocked river_owl')).toBeVisible();

    await sendMessage(owl, 'While blocked');
    await expect(getStatus(owl, 'While blocked', 'Sent')).toBeVisible();
    expect(await server.query('SELECT id FROM envelopes')).toEqual([]);

    await getButton(fox, 'Unblock').click();
    await expect(getField(fox, 'Message')).toBeVisible();
    await sendMessage(owl, 'After unblocking');
    await expect(getMessage(fox, 'After unblocking')).toBeVisible();
    await expect(getMessage(fox, 'While blocked')).toBeHidden();
});

test('key change: the peer sees one notice with the new fingerprint', async ({
    openSignedUpDevice,
    openDevice,
    server,
}) => {
    const [owl] = await openConnectedDevices(openSignedUpDevice);
    const newPhone = await openDevice('new_phone');
    await signInAsNewDevice(newPhone, 'marsh_fox');

    for (const text of ['First', 'Second']) {
        await sendMessage(owl, text);
        await expect(getStatus(owl, text, 'Delivered')).toBeVisible();
    }

    const [{ fingerprint }] = await server.query(
        'SELECT fingerprint FROM device_keys ORDER BY created_at DESC LIMIT 1',
    );
    await expect(getText(owl, 'marsh_fox’s safety fingerprint changed')).toHaveCount(1);
    await expect(owl.page.getByTestId('timeline')).toContainText(
        new RegExp(fingerprint.match(/.{4}/g).join('\\s*'), 'i'),
    );
});
