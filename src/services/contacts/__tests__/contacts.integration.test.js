import { formatUserInvite } from '~/global/inviteCodes';

import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import { TEST_PASSWORD } from '../../../../dev/testing/testDevice';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const fixture = setUpDeviceFixture();

const getConversation = (device, chatId) => device.messenger.conversations.get(chatId);

describe('finding a contact', () => {
    test('ignores case, spaces and a leading @', async () => {
        const { alice, bob } = await fixture.createChat();

        const contact = await alice.messenger.contacts.findByUsername(` @${bob.username.toUpperCase()} `);

        expect(contact.accountId).toBe(bob.accountId);
    });

    test('gives null for part of a username', async () => {
        const { alice, bob } = await fixture.createChat();

        expect(await alice.messenger.contacts.findByUsername(bob.username.slice(0, -1))).toBeNull();
    });

    test.each([
        ['own', {}],
        ['unknown_user', { username: 'nobody_here' }],
        ['other_server', { serverUrl: 'https://chat.example.org' }],
        ['foreign', { fingerprint: '' }],
    ])('resolves a code to the status %s', async (expectedStatus, fields) => {
        const { identity, messenger } = await fixture.createDevice();
        const code = formatUserInvite({ ...identity, fingerprint: '0'.repeat(32), ...fields });

        expect(await messenger.contacts.resolveCode(code)).toMatchObject({ status: expectedStatus });
    });

    test('a new chat starts with the default timer', async () => {
        const [alice, bob] = await Promise.all([fixture.createDevice(), fixture.createDevice()]);
        await alice.messenger.preferences.update({ defaultExpiresInSeconds: 3600 });

        const chatId = await alice.startChat(bob);

        expect(await getConversation(alice, chatId)).toMatchObject({ expiresInSeconds: 3600 });
    });

    test('a new chat that begins with a key-change notice also has the default timer', async () => {
        const [alice, bob] = await Promise.all([fixture.createDevice(), fixture.createDevice()]);
        await alice.messenger.preferences.update({ defaultExpiresInSeconds: 3600 });
        await alice.messenger.contacts.findByUsername(bob.username);
        await fixture.addDevice(bob);

        const chatId = await alice.startChat(bob);

        expect(await getConversation(alice, chatId)).toMatchObject({ expiresInSeconds: 3600 });
    });
});

describe('message requests', () => {
    async function createRequest() {
        const chat = await fixture.createChat();
        await chat.alice.sendText(chat.chatId, 'hello');
        await chat.bob.waitForText(chat.chatId, 'hello');
        return chat;
    }

    test('a stranger’s first message is a request', async () => {
        const { alice, bob, chatId } = await createRequest();

        expect(await getConversation(bob, chatId)).toMatchObject({
            isRequest: true,
            isHidden: false,
            title: alice.username,
        });
    });

    test('a reply from the user’s other device accepts the request', async () => {
        const { alice, bob, chatId } = await createRequest();
        const tablet = await fixture.addDevice(bob);

        await tablet.sendText(await tablet.startChat(alice), 'reply');
        await bob.waitForText(chatId, 'reply');

        expect(await getConversation(bob, chatId)).toMatchObject({ isRequest: false });
    });

    test('an accepted contact is no request after the chat is deleted', async () => {
        const { alice, bob, chatId } = await createRequest();
        await bob.messenger.contacts.acceptRequest(chatId);
        await bob.messenger.conversations.remove(chatId);

        await alice.sendText(chatId, 'again');
        await bob.waitForText(chatId, 'again');

        expect(await getConversation(bob, chatId)).toMatchObject({ isRequest: false, isHidden: false });
    });

    test('a chat started on the user’s other device appears with its peer', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        const tablet = await fixture.addDevice(alice);

        await alice.sendText(chatId, 'hello');

        expect(await tablet.waitForText(chatId, 'hello')).toMatchObject({ isOutgoing: true });
        expect(await getConversation(tablet, chatId)).toMatchObject({ title: bob.username, isRequest: false });
    });
});

describe('blocking', () => {
    async function createBlockedChat() {
        const chat = await fixture.createChat();
        await chat.bob.startChat(chat.alice);
        await chat.bob.messenger.contacts.block(chat.alice.accountId);
        return chat;
    }

    const waitForBlockCount = (device, expectedCount) =>
        waitUntil(async () => (await device.messenger.contacts.listBlocked()).length === expectedCount);

    test('what a blocked user sent does not arrive after the block is lifted', async () => {
        const { alice, bob, chatId } = await createBlockedChat();
        await alice.waitForStatus((await alice.sendText(chatId, 'blocked')).key, 'sent');

        await bob.messenger.contacts.unblock(alice.accountId);
        await alice.sendText(chatId, 'unblocked');
        await bob.waitForText(chatId, 'unblocked');

        expect(await bob.listTexts(chatId)).toEqual(['unblocked']);
    });

    test('a blocked user cannot find the blocker', async () => {
        const { alice, bob } = await createBlockedChat();

        expect(await alice.messenger.contacts.findByUsername(bob.username)).toBeNull();
    });

    test('a block shows on the user’s other device', async () => {
        const { alice, bob } = await fixture.createChat();
        const tablet = await fixture.addDevice(alice);

        await alice.messenger.contacts.block(bob.accountId);
        await waitForBlockCount(tablet, 1);

        expect(await tablet.messenger.contacts.listBlocked()).toEqual([
            { accountId: bob.accountId, username: bob.username },
        ]);
    });

    test('the device drops an envelope that was queued before the block', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        await bob.startChat(alice);
        bob.messenger.connection.stop();
        await alice.waitForStatus((await alice.sendText(chatId, 'hello')).key, 'sent');
        await bob.messenger.contacts.block(alice.accountId);

        await bob.restart();
        await fixture.waitUntilDrained(bob);

        expect(await bob.listTexts(chatId)).toEqual([]);
    });

    test('a device that missed the unblocking keeps the messages sent since', async () => {
        const { alice, bob, chatId } = await createBlockedChat();
        const tablet = await fixture.addDevice(bob);
        await waitForBlockCount(tablet, 1);
        await tablet.stop();
        await bob.messenger.contacts.unblock(alice.accountId);
        await alice.waitForStatus((await alice.sendText(chatId, 'hello')).key, 'delivered');

        await tablet.start();

        expect(await tablet.waitForText(chatId, 'hello')).toBeTruthy();
    });
});

describe('a deleted account', () => {
    test('fails a message to it and closes the chat', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        await bob.api.deleteAccount(TEST_PASSWORD);

        const message = await alice.sendText(chatId, 'hello');

        expect(await alice.waitForStatus(message.key, 'failed')).toMatchObject({ failureCode: 'account_not_found' });
        expect(await getConversation(alice, chatId)).toMatchObject({ closedReason: 'account_deleted' });
    });

    test('causes one notice, however often it is refreshed', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        await bob.api.deleteAccount(TEST_PASSWORD);

        await alice.messenger.contacts.refresh(bob.accountId);
        await alice.messenger.contacts.refresh(bob.accountId);

        expect(await alice.listNotices(chatId)).toEqual([{ kind: 'account_deleted', username: bob.username }]);
    });

    test('is a different contact from a later owner of its username', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        await bob.api.deleteAccount(TEST_PASSWORD);
        await fixture.server.query('DELETE FROM username_reservations');

        const laterOwner = await fixture.createDevice({ username: bob.username });

        expect(await alice.startChat(laterOwner)).not.toBe(chatId);
    });
});
