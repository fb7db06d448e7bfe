import { randomUUID } from 'node:crypto';

import { test } from '../../e2e/support/peers';
import { getDialogButton, getRow, openRooms, openRoomSettings } from '../../e2e/support/rooms';
import { capture, expect, getButton, getField, getText, goBack } from './support';

const LONG_ROOM_NAME = 'Neighbours of Upper Willowbrook Crescent';
const USERNAMES = ['wilhelmina_warmwood9', 'marsh_fox', 'juniper', 'oskar_k', 'pine_marten', 'night_heron', 'tove'];

test('administering a room', async ({ openSignedUpDevice, openPeer, server }) => {
    const [device, ...peers] = await Promise.all([openSignedUpDevice('river_owl'), ...USERNAMES.map(openPeer)]);
    await getButton(device, 'No thanks').click();
    await openRooms(device);
    await capture(device, 'rooms-empty');
    await getRow(device, /^Create room/).click();
    await capture(device, 'create');
    await getField(device, 'Code phrase (optional)').fill('tea');
    await getButton(device, 'Create room').click();
    await capture(device, 'create-invalid');
    await getField(device, 'Room name').fill(LONG_ROOM_NAME);
    await getField(device, 'Code phrase (optional)').fill('blue kettle');
    await getButton(device, 'Create room').click();
    await expect(getButton(device, 'Open room')).toBeVisible();
    await capture(device, 'created');

    const [{ id: roomId }] = await server.query('SELECT id FROM rooms');
    await getButton(device, 'Open room').click();
    await goBack(device);
    await Promise.all(peers.slice(0, 2).map(peer => peer.messenger.rooms.requestJoin(roomId, 'blue kettle')));
    await expect(getRow(device, /2 join requests/)).toBeVisible();
    await capture(device, 'chats-admin-badge');
    await getRow(device, /2 join requests/).click();
    await openRoomSettings(device);
    await expect(getButton(device, 'Approve marsh_fox')).toBeVisible();
    await capture(device, 'settings-requests');

    await Promise.all(peers.slice(2).map(peer => peer.messenger.rooms.requestJoin(roomId, 'blue kettle')));
    await getRow(device, 'See all 7 requests').click();
    await device.page.getByRole('checkbox', { name: /marsh_fox/ }).click();
    await capture(device, 'requests');
    await getButton(device, 'Select all').click();
    await getButton(device, 'Approve selected').click();
    await expect(getText(device, 'All caught up')).toBeVisible();
    await capture(device, 'requests-empty');
    await goBack(device);
    await capture(device, 'settings-members');

    await getRow(device, 'See all 8 members').click();
    await capture(device, 'members');
    await getRow(device, /^wilhelmina/).click();
    await capture(device, 'member-actions');
    await getDialogButton(device, 'Remove').click();
    await capture(device, 'member-remove');
    await getDialogButton(device, 'Cancel').click();
    await goBack(device);

    await getRow(device, /^Code phrase/).scrollIntoViewIfNeeded();
    await capture(device, 'settings-invite');
    await getRow(device, /^Code phrase/).click();
    await capture(device, 'code-phrase');
    await goBack(device);
    await getButton(device, 'Leave room').click();
    await capture(device, 'settings-leave');
    await getDialogButton(device, 'Leave').click();
    await expect(getButton(device, 'Delete chat')).toBeVisible();
    await capture(device, 'settings-left');
});

test('joining a room', async ({ openSignedUpDevice, openPeer }) => {
    const [device, admin] = await Promise.all([openSignedUpDevice('river_owl'), openPeer('marsh_fox')]);
    const { rooms } = admin.messenger;
    const guardedRoomId = await rooms.create({ name: 'Allotment', codePhrase: 'blue kettle' });
    async function askToJoinNewRoom(name) {
        const roomId = await rooms.create({ name });
        await device.openLink(rooms.getInvite(roomId).inviteLink);
        await getButton(device, 'Ask to join').click();
        await expect(getButton(device, 'Cancel request')).toBeVisible();
        const [request] = await rooms.listRequests(roomId);
        return status => rooms.decide(roomId, [request.id], status);
    }

    await getButton(device, 'No thanks').click();
    await openRooms(device);
    await getRow(device, /^Join room/).click();
    await capture(device, 'join');
    await getButton(device, 'Scan room QR').click();
    await capture(device, 'join-scan');
    await goBack(device);
    await getField(device, 'Room ID').fill(randomUUID());
    await expect(getText(device, 'Room not found')).toBeVisible();
    await capture(device, 'join-unknown');
    await getField(device, 'Room ID').fill(guardedRoomId);
    await getField(device, 'Code phrase').fill('green teapot');
    await getButton(device, 'Ask to join').click();
    await expect(getText(device, 'Code phrase incorrect')).toBeVisible();
    await capture(device, 'join-wrong-phrase');
    await expect(async () => {
        await getButton(device, 'Ask to join').click();
        await expect(getText(device, 'Too many wrong code phrases')).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [0] });
    await capture(device, 'join-blocked');
    await goBack(device);

    await askToJoinNewRoom('Choir');
    await capture(device, 'join-pending');
    await goBack(device);
    await (
        await askToJoinNewRoom('Chess')
    )('rejected');
    await expect(getText(device, 'Request rejected')).toBeVisible();
    await capture(device, 'join-rejected');
    await goBack(device);
    await (
        await askToJoinNewRoom('Book club')
    )('approved');
    await expect(getButton(device, 'Open room')).toBeVisible();
    await capture(device, 'join-approved');
    await goBack(device);
    await capture(device, 'rooms');

    await getRow(device, /^Book club/).click();
    await openRoomSettings(device);
    await capture(device, 'settings-member');
    await goBack(device);
    await goBack(device);
    await capture(device, 'chats-own-request');
});
