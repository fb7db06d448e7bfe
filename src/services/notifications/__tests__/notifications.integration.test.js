import { NIL as TEST_CONVERSATION_ID } from 'uuid';

import { setUpTestApps } from '../../../../dev/testing/testApps';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { registerPushTasks } from '../pushReceiver';

const { signUp, query } = setUpTestApps();

const getDisplayed = app => app.adapters.notifications.getDisplayed();
const countRows = async (tableName, app) =>
    (await query(`SELECT FROM ${tableName} WHERE account_id = $1`, [app.accountId])).length;

let recipient;
afterEach(() => recipient.adapters.notifications.stopService());

async function signUpRecipient(platform = 'android') {
    const { app, credentials } = await signUp({ config: { platform } });
    recipient = { ...app, ...credentials, accountId: app.account.getState().accountId };
    registerPushTasks(app.adapters);
    await app.notifications.enable(app.getMessenger());
    await waitUntil(async () => (await countRows('presence', recipient)) === 1);
}

async function startChatWithRecipient() {
    const { contacts, composer } = (await signUp()).app.getMessenger();
    const conversationId = await contacts.startChat(await contacts.findByUsername(recipient.username));
    return { conversationId, sendText: text => composer.sendText(conversationId, { text }) };
}

async function leaveUntilPresenceEnds() {
    recipient.adapters.appState.setState('background');
    await recipient.account.hasLocalData();
    await query('DELETE FROM presence WHERE account_id = $1', [recipient.accountId]);
}

async function waitForDispatch() {
    await waitUntil(async () => {
        const rows = await query('SELECT FROM pending_pushes WHERE account_id = $1 AND is_dispatched', [
            recipient.accountId,
        ]);
        return rows.length > 0;
    });
}

test('a locked app shows a notification with no content', async () => {
    await signUpRecipient();
    const { conversationId, sendText } = await startChatWithRecipient();
    await leaveUntilPresenceEnds();

    await sendText('secret');

    await waitUntil(() => getDisplayed(recipient).length > 0);
    expect(getDisplayed(recipient)).toEqual([{ conversationId, title: 'New message' }]);
});

test('a muted conversation raises no notification', async () => {
    await signUpRecipient();
    const mutedChat = await startChatWithRecipient();
    const otherChat = await startChatWithRecipient();
    const { conversations } = recipient.getMessenger();
    await mutedChat.sendText('hello');
    await waitUntil(() => conversations.get(mutedChat.conversationId));
    await conversations.update(mutedChat.conversationId, { isMuted: true });
    await leaveUntilPresenceEnds();
    await recipient.adapters.notifications.stopService();
    await mutedChat.sendText('muted');
    await waitForDispatch();
    await otherChat.sendText('not muted');

    await recipient.adapters.notifications.startService();

    await waitUntil(() => getDisplayed(recipient).length > 0);
    expect(getDisplayed(recipient)).toMatchObject([{ conversationId: otherChat.conversationId }]);
    expect(JSON.stringify([...recipient.adapters.storage.databases.get('settings')])).not.toContain(
        mutedChat.conversationId,
    );
});

test('the service reconnects and shows what it missed offline', async () => {
    await signUpRecipient();
    const { sendText } = await startChatWithRecipient();
    await leaveUntilPresenceEnds();
    recipient.adapters.network.setOnline(false);
    await sendText('hello');
    await waitForDispatch();

    recipient.adapters.network.setOnline(true);

    await waitUntil(() => getDisplayed(recipient).length > 0);
    expect(getDisplayed(recipient)).toHaveLength(1);
});

test('on iOS the periodic task shows each push once', async () => {
    await signUpRecipient('ios');
    const { sendText } = await startChatWithRecipient();
    await leaveUntilPresenceEnds();
    await sendText('hello');
    await waitForDispatch();

    await recipient.adapters.backgroundTask.run();
    await waitUntil(async () => (await countRows('pending_pushes', recipient)) === 0);
    await recipient.adapters.backgroundTask.run();

    expect(getDisplayed(recipient)).toHaveLength(1);
});

test('the periodic task does not start the Android service', async () => {
    await signUpRecipient();
    await recipient.adapters.notifications.stopService();

    await recipient.adapters.backgroundTask.run();

    expect(recipient.adapters.notifications.isServiceRunning()).toBe(false);
});

test.each(['android', 'ios'])('a test notification arrives on %s while the app is open', async platform => {
    await signUpRecipient(platform);

    await recipient.notifications.sendTest(recipient.getMessenger());

    await waitUntil(() => getDisplayed(recipient).length > 0);
    expect(getDisplayed(recipient)[0].conversationId).toBe(TEST_CONVERSATION_ID);
});

test('turning notifications off offline stops the service, and deletes the token once online', async () => {
    await signUpRecipient();
    recipient.adapters.network.setOnline(false);

    await recipient.notifications.disable(recipient.getMessenger());
    expect(recipient.adapters.notifications.isServiceRunning()).toBe(false);
    recipient.adapters.network.setOnline(true);

    await waitUntil(async () => (await countRows('push_tokens', recipient)) === 0);
});

test('a denied permission leaves notifications off', async () => {
    await signUpRecipient();
    await recipient.notifications.disable(recipient.getMessenger());
    recipient.adapters.notifications.setDeviceState({ grantsPermission: false });

    await expect(recipient.notifications.enable(recipient.getMessenger())).rejects.toMatchObject({
        code: 'notification_permission_denied',
    });
    expect(await countRows('push_tokens', recipient)).toBe(0);
});

test('signing out stops the service and deletes the token', async () => {
    await signUpRecipient();

    await recipient.account.signOut({ shouldErase: false });

    await waitUntil(() => !recipient.adapters.notifications.isServiceRunning());
    expect(await countRows('push_tokens', recipient)).toBe(0);
});
