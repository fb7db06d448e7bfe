import { randomBytes } from 'node:crypto';

import { formatUserInvite } from '~/global/inviteCodes';

import { startChatWithPeer, test } from '../../e2e/support/peers';
import { getDialogButton, getRow } from '../../e2e/support/rooms';
import { capture, expect, getButton, getField, getText, goBack, longPress, PASSWORD, sendMessage } from './support';

const LONG_USERNAME = 'wilhelmina_warmwood9';

/** Leaves `device` on Chats. `sent`, `received` and `draft` are texts, applied in that order. */
async function addChat(device, peer, { sent, received = [], draft }) {
    const conversationId = await startChatWithPeer(device, peer);
    if (sent) {
        await sendMessage(device, sent);
    }
    if (draft) {
        await getField(device, 'Message').fill(draft);
    }
    await goBack(device);
    for (const text of received) {
        await peer.waitForStatus((await peer.sendText(conversationId, text)).key, 'delivered');
    }
}

async function addRoom(device, admin, { name, received }) {
    const { rooms } = admin.messenger;
    const roomId = await rooms.create({ name });
    await device.openLink(rooms.getInvite(roomId).inviteLink);
    await getButton(device, 'Ask to join').click();
    await getButton(device, 'Done').click();
    const [request] = await rooms.listRequests(roomId);
    await rooms.decide(roomId, [request.id], 'approved');
    for (const text of received) {
        await admin.waitForStatus((await admin.sendText(roomId, text)).key, 'delivered');
    }
}

async function applyRowAction(device, name, actionLabel) {
    await longPress(getRow(device, name));
    await getDialogButton(device, actionLabel).click();
}

test('chats and search', async ({ openSignedUpDevice, openPeer }) => {
    const device = await openSignedUpDevice('river_owl');
    const [marsh, juniper, oskar, wilhelmina, stranger] = await Promise.all(
        ['marsh_fox', 'juniper', 'oskar_k', LONG_USERNAME, 'night_heron'].map(openPeer),
    );
    await capture(device, 'chats-first-run');
    await getButton(device, 'No thanks').click();
    await capture(device, 'chats-empty');

    await addChat(device, oskar, { sent: 'The train gets in at ten past six' });
    await addRoom(device, wilhelmina, {
        name: 'Neighbours of Upper Willowbrook Crescent',
        received: ['Bins go out on Thursday this week', 'Is anyone taking the early train?'],
    });
    await addChat(device, wilhelmina, { draft: 'About Saturday, I was thinking we could' });
    await addChat(device, juniper, { sent: 'Thank you, that made my day' });
    await addRoom(device, juniper, { name: 'Book club', received: ['Next up: Strangers on a Train'] });
    await addChat(device, marsh, {
        received: ['Are you around?', 'I left the keys with Juniper, so if your train is late just knock next door'],
    });
    await applyRowAction(device, /^juniper/, 'Pin');
    await applyRowAction(device, /^Neighbours/, 'Mute');
    await capture(device, 'chats');

    await longPress(getRow(device, /^marsh_fox/));
    await capture(device, 'chats-actions');
    await getDialogButton(device, 'Delete chat').click();
    await capture(device, 'chats-delete');
    await getDialogButton(device, 'Cancel').click();

    await stranger.sendText(await stranger.startChat({ username: 'river_owl' }), 'Hi, we met at the print fair');
    await expect(getButton(device, 'Accept')).toBeVisible();
    await device.setOnline(false);
    await expect(getText(device, 'Offline')).toBeVisible();
    await capture(device, 'chats-request-offline');

    await getButton(device, 'Search chats').click();
    await capture(device, 'search-start');
    await getField(device, 'Search chats and messages').fill('train');
    await expect(getText(device, 'Strangers on a')).toBeVisible();
    await capture(device, 'search-messages');
    await getField(device, 'Search chats and messages').fill('jun');
    await expect(getText(device, /^Chats$/)).toBeVisible();
    await capture(device, 'search-chats');
    await getField(device, 'Search chats and messages').fill('zeppelin');
    await expect(getText(device, 'No results')).toBeVisible();
    await capture(device, 'search-empty');
});

test('new device alert', async ({ openSignedUpDevice, server }) => {
    const device = await openSignedUpDevice('river_owl');
    await getButton(device, 'No thanks').click();
    const createKey = () => randomBytes(32).toString('base64');
    await device.page.request.post(`${server.url}/device-keys`, {
        data: {
            username: 'river_owl',
            password: PASSWORD,
            public_key: createKey(),
            device_secret: createKey(),
            revoke_key_ids: [],
        },
    });
    await expect(getButton(device, 'It was me')).toBeVisible();
    await capture(device, 'chats-new-device');
});

test('connect', async ({ openSignedUpDevice, openPeer }) => {
    const [device] = await Promise.all([openSignedUpDevice('river_owl'), openPeer(LONG_USERNAME)]);
    const selectTab = name => device.page.getByRole('tab', { name }).click();
    async function searchFor(username, expectedText) {
        await getField(device, 'Username').fill(username);
        await getButton(device, 'Find user').click();
        await expect(getText(device, expectedText)).toBeVisible();
    }

    await getButton(device, 'Connect').click();
    await capture(device, 'connect-show');
    for (const status of ['undetermined', 'denied', 'granted']) {
        await device.setCameraPermission(status);
        await selectTab('Scan QR');
        await capture(device, `connect-scan-${status}`);
        await selectTab('Search');
    }
    await capture(device, 'connect-search');
    await searchFor(LONG_USERNAME, 'Start chat');
    await capture(device, 'connect-search-match');
    await searchFor('wilhelmina', 'No user found');
    await capture(device, 'connect-search-no-match');
    await device.setOnline(false);
    await searchFor('marsh_fox', 'Retry');
    await capture(device, 'connect-search-offline');
});

test('profile', async ({ openSignedUpDevice, openPeer, server }) => {
    const [device, peer] = await Promise.all([openSignedUpDevice('river_owl'), openPeer(LONG_USERNAME)]);
    const { fingerprint } = await peer.messenger.contacts.getOwnCode();
    const createLink = fields =>
        formatUserInvite({ serverUrl: server.url, username: peer.username, fingerprint, ...fields });
    async function captureLink(name, link, expectedText) {
        await device.openLink(link);
        await expect(getText(device, expectedText)).toBeVisible();
        await capture(device, `profile-${name}`);
        await goBack(device);
    }

    await captureLink('verified', createLink(), 'Start chat');
    await captureLink('mismatch', createLink({ fingerprint: '0'.repeat(32) }), 'Fingerprints don’t match');
    await captureLink('own', createLink({ username: 'river_owl' }), 'your own code');
    await captureLink('unknown', createLink({ username: 'nobody_here' }), 'No user found');
    await captureLink('other-server', createLink({ serverUrl: 'https://chat.example.org' }), 'another server');
    await captureLink('foreign', 'tacet://user/', 'not a Tacet code');
    await device.setOnline(false);
    await captureLink('offline', createLink(), 'Retry');
});
