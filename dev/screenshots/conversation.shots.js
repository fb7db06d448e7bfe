import {
    chooseMessageAction,
    chooseTimer,
    confirmDialog,
    connectDevices,
    getMessage,
    getStatus,
    openContactInfo,
    openMessageMenu,
} from '../../e2e/support/conversation';
import { sendNumberedMessages, sendRawPayload, startChatWithPeer, test } from '../../e2e/support/peers';
import { MAX_TEXT_BYTES } from '../../src/global/limits';
import { addTestDevice, joinTestRoom, TEST_PASSWORD } from '../testing/testDevice';
import {
    capture,
    expect,
    getButton,
    getField,
    getText,
    goBack,
    openChat,
    scanScreen,
    sendMessage,
    signUp,
} from './support';

const DAY_MS = 86_400_000;

async function dismissOverlay(device) {
    await getButton(device, 'Dismiss').click({ position: { x: 8, y: 8 } });
    await expect(device.page.getByRole('dialog')).toBeHidden();
}

/** Sends what a later version of Tacet might: this version's outbox refuses a `payload_type` that it does not know. */
async function sendUnknownPayload(peer, conversationId) {
    const { crypto } = peer.adapters;
    const { encodeUtf8 } = crypto;
    crypto.encodeUtf8 = text => encodeUtf8(text.replace('"payload_type":"text"', '"payload_type":"poll"'));
    const message = await peer.sendText(conversationId, 'Poll');
    await peer.waitForStatus(message.key, 'delivered');
    crypto.encodeUtf8 = encodeUtf8;
}

/** Opens a chat with a Node peer. `receive` and `send` resolve to the message as the peer stores it. */
async function openChatWithPeer({ openSignedUpDevice, openPeer }, peerName = 'marsh_fox') {
    const [device, peer] = await Promise.all([openSignedUpDevice('river_owl'), openPeer(peerName)]);
    const conversationId = await startChatWithPeer(device, peer);
    return {
        device,
        peer,
        conversationId,
        async receive(text, options) {
            const message = await peer.messenger.composer.sendText(conversationId, { text, ...options });
            return peer.waitForStatus(message.key, 'delivered');
        },
        async send(text) {
            await sendMessage(device, text);
            return peer.waitForText(conversationId, text);
        },
    };
}

test('chat', async ({ openSignedUpDevice, openPeer }) => {
    const { device, peer, conversationId, receive, send } = await openChatWithPeer({ openSignedUpDevice, openPeer });
    await capture(device, 'empty');

    await sendRawPayload(peer, conversationId, {
        sent_at: Date.now() - DAY_MS,
        content: { text: 'Home safe. Thanks for tonight' },
    });
    await receive('Still on for the coast walk on Saturday?');
    await send('Wouldn’t miss it');
    const plan = await send('The 8:40 train gets us there before the tide turns. I’ll bring the flask');
    await peer.messenger.composer.react(plan.key, '❤️');
    await receive('Perfect. Meet under the clock?', { replyTo: plan.key });
    await receive('Here’s the route: coastpath.example.org/seven-sisters');
    await receive('🌊🥾');
    await send('See you there');
    await capture(device, 'chat');

    await openMessageMenu(device, 'See you there');
    await capture(device, 'menu');
    await getButton(device, 'More reactions').click();
    await capture(device, 'menu-reactions');
    await getButton(device, 'Other emoji').click();
    await getField(device, 'Emoji').fill('🦉');
    await capture(device, 'custom-reaction');
    await dismissOverlay(device);

    await getButton(device, 'Reactions: ❤️ 1').click();
    await capture(device, 'reactions');
    await dismissOverlay(device);

    await device.page.getByRole('link').click();
    await capture(device, 'link');
    await dismissOverlay(device);

    await chooseMessageAction(device, 'See you there', 'Edit');
    await capture(device, 'edit');
    await getButton(device, 'Cancel edit').click();

    await chooseMessageAction(device, 'Here’s the route', 'Reply');
    await getField(device, 'Message').fill(
        'That last climb looks steep. Shall we stop at the lighthouse for lunch first?',
    );
    await capture(device, 'reply');

    await chooseMessageAction(device, 'See you there', 'Delete for everyone');
    await capture(device, 'delete-for-everyone');
    await dismissOverlay(device);

    await chooseMessageAction(device, 'See you there', 'Forward');
    await device.page.getByRole('checkbox').click();
    await capture(device, 'forward');
    await getField(device, 'Search chats').fill('nobody');
    await capture(device, 'forward-no-results');
    await goBack(device);

    await getButton(device, 'Cancel reply').click();
    await getField(device, 'Message').fill('A very long message. '.repeat(MAX_TEXT_BYTES / 20));
    await capture(device, 'too-long');
});

test('message kinds and statuses', async ({ openSignedUpDevice, openPeer }) => {
    const { device, peer, conversationId, receive, send } = await openChatWithPeer(
        { openSignedUpDevice, openPeer },
        'w'.repeat(20),
    );
    const { composer } = peer.messenger;
    await composer.deleteForEveryone((await receive('Wrong chat')).key);
    await sendUnknownPayload(peer, conversationId);
    await receive('نلتقي غداً عند المحطة في الساعة الثامنة، لا تنسَ التذاكر!');
    await composer.edit((await receive('Platform 3', { isForwarded: true })).key, 'Platform 4, they moved it');
    await composer.setTimer(conversationId, 604_800);
    await receive('This one won’t stay');
    await send('Got it');
    await peer.stop();
    await sendMessage(device, 'Boarding now');
    await expect(getStatus(device, 'Boarding now', 'Sent')).toBeVisible();
    await device.setOnline(false);
    await sendMessage(device, 'In the tunnel');
    await capture(device, 'kinds-offline');

    await device.page.clock.setSystemTime(Date.now() + DAY_MS + 60_000);
    await device.setOnline(true);
    await expect(getButton(device, 'Retry')).toBeVisible();
    await capture(device, 'failed');
});

test('unread', async ({ openSignedUpDevice, openPeer }) => {
    const { device, peer, conversationId, send } = await openChatWithPeer({ openSignedUpDevice, openPeer });
    await send('Send me the list when you have it');
    await goBack(device);
    await sendNumberedMessages(peer, conversationId, 30);
    await openChat(device, 'marsh_fox');
    await expect(getText(device, 'Unread messages')).toBeVisible();
    await capture(device, 'unread');
});

test('request and block', async ({ openSignedUpDevice, openPeer }) => {
    const [device, peer] = await Promise.all([openSignedUpDevice('river_owl'), openPeer('grey_heron')]);
    const conversationId = await peer.startChat({ username: device.name });
    await peer.sendText(conversationId, 'Hi! We met at the bird hide. My photos are at herons.example.org');
    await openChat(device, 'grey_heron');
    await expect(getMessage(device, 'bird hide')).toBeVisible();
    await capture(device, 'request');

    await getButton(device, 'Block').click();
    await capture(device, 'block-confirmation');
    await confirmDialog(device, 'Block');
    await expect(getButton(device, 'Unblock')).toBeVisible();
    await capture(device, 'blocked');
});

test('contact info and deleted account', async ({ openSignedUpDevice, openPeer }) => {
    const { device, peer, receive } = await openChatWithPeer({ openSignedUpDevice, openPeer });
    await receive('I’m starting over with a new account. Find me at the hide');
    await openContactInfo(device);
    await capture(device, 'contact-info');

    await device.page.getByRole('button', { name: 'Nickname' }).click();
    await getField(device, 'Nickname').fill('Robin from the allotment');
    await capture(device, 'nickname');
    await confirmDialog(device, 'Save');

    await chooseTimer(device, '1 day');
    await device.page.getByRole('button', { name: 'Disappearing messages' }).click();
    await capture(device, 'timer');
    await dismissOverlay(device);

    await device.page.getByRole('button', { name: 'Delete chat' }).scrollIntoViewIfNeeded();
    await capture(device, 'contact-info-end');
    await goBack(device);

    await peer.api.deleteAccount(TEST_PASSWORD);
    await sendMessage(device, 'Are you still there?');
    await expect(getText(device, 'This account was deleted')).toBeVisible();
    await capture(device, 'account-deleted');
});

test('verification and key change', async ({ openDevice, openSignedUpDevice, server }) => {
    const [owl, fox] = await Promise.all([openSignedUpDevice('river_owl'), openDevice('marsh_fox')]);
    await signUp(fox, fox.name, TEST_PASSWORD);
    await connectDevices(owl, fox, 'Shall we compare codes while you’re here?');
    await goBack(fox);
    await getButton(fox, 'Connect').click();
    await fox.page.getByRole('tab', { name: 'Show QR' }).click();
    await owl.setCameraPermission('granted');
    await openContactInfo(owl);
    await owl.page.getByRole('button', { name: 'Verify by scanning' }).click();
    await capture(owl, 'verify');

    await scanScreen(owl, fox);
    await expect(getText(owl, 'marsh_fox is verified')).toBeVisible();
    await capture(owl, 'verify-match');
    await getButton(owl, 'Done').click();
    await goBack(owl);

    const foxAccount = { identity: { serverUrl: server.url, username: fox.name }, adapters: {} };
    const [{ id: oldKeyId }] = await server.query(
        'SELECT device_keys.id FROM device_keys JOIN accounts ON accounts.id = account_id WHERE username = $1',
        [fox.name],
    );
    const oldCode = await fox.page.screenshot();
    await (await addTestDevice(foxAccount, { revokedKeyIds: [oldKeyId] })).stop();
    await sendMessage(owl, 'Did you get a new phone?');
    await expect(getButton(owl, 'Accept and send')).toBeVisible();
    await capture(owl, 'key-changed');

    await getButton(owl, 'Verify').click();
    await owl.showToScanner(oldCode);
    await expect(getText(owl, 'Fingerprints don’t match')).toBeVisible();
    await capture(owl, 'verify-mismatch');
});

test('room', async ({ openSignedUpDevice, openPeer }) => {
    const [device, admin] = await Promise.all([openSignedUpDevice('river_owl'), openPeer('marsh_fox')]);
    const { rooms, composer } = admin.messenger;
    const roomId = await rooms.create({ name: 'Saturday coast walkers' });
    await device.openLink(rooms.getInvite(roomId).inviteLink);
    await getButton(device, 'Ask to join').click();
    await expect.poll(() => rooms.listRequests(roomId)).toHaveLength(1);
    const [request] = await rooms.listRequests(roomId);
    await rooms.decide(roomId, [request.id], 'approved');
    await getButton(device, 'Open room').click();

    const heron = await openPeer('grey_heron');
    await joinTestRoom({ roomId, admin, member: heron });
    await admin.sendText(roomId, 'Welcome, both of you');
    const question = await admin.sendText(roomId, 'Who can bring a first aid kit? Mine is out of date');
    await heron.waitForText(roomId, question.content.text);
    const answer = await heron.messenger.composer.sendText(roomId, { text: 'I have one', replyTo: question.key });
    await admin.waitForText(roomId, 'I have one');
    await composer.react(answer.key, '🙏');
    await chooseMessageAction(device, 'I have one', 'React with 👍');
    await sendMessage(device, 'And I’ll take the map');
    await heron.waitForText(roomId, 'And I’ll take the map');
    await heron.sendText(roomId, 'Forecast says sun until four');
    await expect(getMessage(device, 'Forecast')).toBeVisible();
    await capture(device, 'room');

    await rooms.removeMember(roomId, request.accountId);
    await expect(getText(device, 'Earlier messages stay on this device')).toBeVisible();
    await capture(device, 'room-removed');
});
