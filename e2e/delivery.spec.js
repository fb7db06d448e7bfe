import { expect, getField, goBack, leaveAndReturn, openChat, sendMessage, startChat, test, unlock } from './support';
import { getMessage, getStatus, openConnectedDevices } from './support/conversation';

test('acceptance 6: a message sent offline is delivered after reconnecting', async ({ openSignedUpDevice, server }) => {
    const [owl, fox] = await openConnectedDevices(openSignedUpDevice);
    await owl.setOnline(false);

    await sendMessage(owl, 'hello');
    await expect(getStatus(owl, 'hello', 'Sending')).toBeVisible();
    await expect(getMessage(fox, 'hello')).toBeHidden();
    await owl.setOnline(true);

    await expect(getMessage(fox, 'hello')).toBeVisible();
    await expect(getStatus(owl, 'hello', 'Delivered')).toBeVisible();
    expect(await server.query('SELECT id FROM envelopes')).toEqual([]);
});

test('acceptance 7: the stored envelope contains only ciphertext', async ({ openSignedUpDevice, server }) => {
    const text = 'The key is under the blue flowerpot';
    const [owl, fox] = await Promise.all(['river_owl', 'marsh_fox'].map(name => openSignedUpDevice(name)));
    await fox.setOnline(false);
    await startChat(owl, 'marsh_fox');

    await sendMessage(owl, text);
    await expect(getStatus(owl, text, 'Sent')).toBeVisible();

    const envelopes = await server.query('SELECT * FROM envelopes');
    expect(envelopes).toHaveLength(1);
    const storedBytes = Buffer.concat(
        Object.values(envelopes[0]).map(value => (Buffer.isBuffer(value) ? value : Buffer.from(String(value)))),
    );
    for (const plaintext of ['flowerpot', 'river_owl', 'payload_type']) {
        expect(storedBytes.includes(plaintext), `"${plaintext}" in the stored envelope`).toBe(false);
    }
    // An encoding of padded JSON has few distinct byte values; 528 bytes of ciphertext have about 223.
    expect(new Set(envelopes[0].ciphertext).size).toBeGreaterThan(180);

    await fox.setOnline(true);
    await openChat(fox, 'river_owl');
    await expect(getMessage(fox, text)).toBeVisible();
});

test('a draft typed just before the lock is there after unlocking', async ({ openSignedUpDevice }) => {
    const [owl] = await openConnectedDevices(openSignedUpDevice);

    await getField(owl, 'Message').fill('Half a thought');
    await leaveAndReturn(owl);
    await unlock(owl);

    await expect(getField(owl, 'Message')).toHaveValue('Half a thought');
});

test('a draft survives a restart', async ({ openSignedUpDevice }) => {
    const [owl] = await openConnectedDevices(openSignedUpDevice);
    await getField(owl, 'Message').fill('Half a thought');
    await goBack(owl);
    await expect(owl.page.getByRole('button', { name: 'Half a thought' })).toBeVisible();

    await owl.launch();
    await unlock(owl);
    await openChat(owl, 'marsh_fox');

    await expect(getField(owl, 'Message')).toHaveValue('Half a thought');
});
