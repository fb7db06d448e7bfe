import { expect, getButton, getField, getText, sendMessage, startChat, test, unlock } from './support';

const getNotifications = device => device.callAdapter('notifications', 'getDisplayed');

async function turnOnNotifications(device, server) {
    await getButton(device, 'Turn on').click();
    await expect.poll(() => server.query('SELECT FROM push_tokens')).toHaveLength(1);
}

/** Moves the last heartbeat into the past, in place of waiting 30 seconds. */
async function leaveUntilPresenceEnds(device, server) {
    await device.setAppState('background');
    await server.query("UPDATE presence SET last_seen = last_seen - interval '30 seconds'");
}

test('acceptance 11: only a recipient in the background gets a push, grouped by conversation', async ({
    openSignedUpDevice,
    server,
}) => {
    const sender = await openSignedUpDevice('river_owl');
    const recipient = await openSignedUpDevice('marsh_fox');
    await turnOnNotifications(recipient, server);
    await startChat(sender, 'marsh_fox');

    await sendMessage(sender, 'while you are here');
    await expect(getText(recipient, 'while you are here')).toBeVisible();
    await expect.poll(() => server.query('SELECT FROM pending_pushes')).toEqual([]);
    expect(await getNotifications(recipient)).toEqual([]);

    await leaveUntilPresenceEnds(recipient, server);
    await sendMessage(sender, 'while you are away');
    await expect.poll(() => getNotifications(recipient)).not.toEqual([]);
    await expect.poll(() => server.query('SELECT FROM pending_pushes')).toEqual([]);

    const [{ conversation_id: conversationId }] = await server.query('SELECT conversation_id FROM envelopes');
    expect(await getNotifications(recipient)).toEqual([{ conversationId, title: 'New message' }]);
});

test('a pressed notification leads through Lock to a first message, and is cleared', async ({
    openSignedUpDevice,
    server,
}) => {
    const sender = await openSignedUpDevice('river_owl');
    const recipient = await openSignedUpDevice('marsh_fox');
    await turnOnNotifications(recipient, server);
    await startChat(sender, 'marsh_fox');
    await leaveUntilPresenceEnds(recipient, server);
    await sendMessage(sender, 'hello');
    await expect.poll(() => getNotifications(recipient)).toHaveLength(1);
    const [{ conversationId }] = await getNotifications(recipient);

    await recipient.launch();
    await expect(getField(recipient, 'Password')).toBeVisible();
    await recipient.callAdapter('notifications', 'display', { conversationId, title: 'New message' });
    await recipient.callAdapter('notifications', 'press', conversationId);
    await unlock(recipient);

    await expect(getButton(recipient, 'Back')).toBeVisible();
    await expect(getText(recipient, 'hello')).toBeVisible();
    await expect.poll(() => getNotifications(recipient)).toEqual([]);
});

test('a message in another conversation shows a banner that opens it', async ({ openSignedUpDevice }) => {
    const sender = await openSignedUpDevice('river_owl');
    const recipient = await openSignedUpDevice('marsh_fox');
    await getButton(recipient, 'Settings').click();
    await startChat(sender, 'marsh_fox');

    await sendMessage(sender, 'are you there?');
    await getButton(recipient, 'New message from river_owl').click();

    await expect(getButton(recipient, 'Accept')).toBeVisible();
    await expect(getText(recipient, 'are you there?')).toBeVisible();
});
