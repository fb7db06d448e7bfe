import {
    expect,
    getButton,
    getField,
    getText,
    goBack,
    leaveAndReturn,
    scanScreen,
    sendMessage,
    unlock,
} from './support';
import { startChatWithPeer, test } from './support/peers';
import {
    applyMemberAction,
    askToJoin,
    createRoom,
    getDialogButton,
    getRow,
    openJoinRoom,
    openRoomSettings,
} from './support/rooms';

const ROOM = { name: 'Allotment', codePhrase: 'blue kettle' };

test('acceptance 9: a request with the code phrase is approved, and the new member reads new messages', async ({
    openSignedUpDevice,
    server,
}) => {
    const [admin, requester] = await Promise.all([openSignedUpDevice('river_owl'), openSignedUpDevice('marsh_fox')]);
    const roomId = await createRoom(admin, ROOM);
    await getButton(admin, 'Open room').click();
    await goBack(admin);

    await askToJoin(requester, { roomId, codePhrase: 'blue kettle' });
    await expect(getText(requester, 'Request pending')).toBeVisible();
    await getRow(admin, /^Allotment, 1 join request/).click();
    await openRoomSettings(admin);
    await getButton(admin, 'Approve marsh_fox').click();
    await getButton(requester, 'Open room').click();
    await goBack(admin);
    await sendMessage(admin, 'Welcome to the allotment');

    await expect(getText(requester, 'Welcome to the allotment')).toBeVisible();
    expect(
        await server.query(
            'SELECT username, role FROM room_members JOIN accounts ON accounts.id = account_id ORDER BY joined_at',
        ),
    ).toEqual([
        { username: 'river_owl', role: 'admin' },
        { username: 'marsh_fox', role: 'member' },
    ]);
});

test('acceptance 10: a wrong code phrase is refused, and no request reaches the admin', async ({
    openSignedUpDevice,
    server,
}) => {
    const [admin, requester] = await Promise.all([openSignedUpDevice('river_owl'), openSignedUpDevice('marsh_fox')]);
    const roomId = await createRoom(admin, ROOM);
    await getButton(admin, 'Open room').click();

    await askToJoin(requester, { roomId, codePhrase: 'green teapot' });

    await expect(getText(requester, 'Code phrase incorrect')).toBeVisible();
    expect(await server.query('SELECT id FROM join_requests')).toEqual([]);
    await openRoomSettings(admin);
    await expect(getText(admin, 'marsh_fox')).toBeHidden();
});

test('a room invite in a message opens the join form', async ({ openSignedUpDevice, openPeer }) => {
    const [device, admin] = await Promise.all([openSignedUpDevice('river_owl'), openPeer('marsh_fox')]);
    const conversationId = await startChatWithPeer(device, admin);
    const roomId = await admin.messenger.rooms.create(ROOM);
    await admin.sendText(conversationId, `Join us: ${admin.messenger.rooms.getInvite(roomId).inviteLink}!`);

    await device.page.getByRole('link').click();

    await expect(getField(device, 'Room ID')).toHaveValue(roomId);
});

test('a pasted room ID is still there after a lock', async ({ openSignedUpDevice, openPeer }) => {
    const [device, admin] = await Promise.all([openSignedUpDevice('river_owl'), openPeer('marsh_fox')]);
    const roomId = await admin.messenger.rooms.create(ROOM);
    await openJoinRoom(device);
    await getField(device, 'Room ID').fill(roomId);
    await expect(getField(device, 'Code phrase')).toBeVisible();

    await leaveAndReturn(device);
    await unlock(device);

    await expect(getField(device, 'Room ID')).toHaveValue(roomId);
});

test('a three-person room goes through promotion and removal', async ({ openSignedUpDevice }) => {
    const [founder, promoted, removed] = await Promise.all(
        ['river_owl', 'marsh_fox', 'pine_marten'].map(username => openSignedUpDevice(username)),
    );
    const roomId = await createRoom(founder, { name: 'Allotment' });

    await test.step('one person joins by QR code and one by ID, and both are approved at once', async () => {
        await openJoinRoom(promoted);
        await getButton(promoted, 'Scan room QR').click();
        await scanScreen(promoted, founder);
        await getButton(promoted, 'Ask to join').click();
        await askToJoin(removed, { roomId });
        await getButton(founder, 'Open room').click();
        await openRoomSettings(founder);
        await getRow(founder, 'See all 2 requests').click();
        await getButton(founder, 'Select all').click();
        await getButton(founder, 'Approve selected').click();
        await getButton(founder, 'Done').click();
        await getButton(promoted, 'Open room').click();
        await getButton(removed, 'Open room').click();
        await sendMessage(removed, 'Three of us now');
        await expect(getText(promoted, 'Three of us now')).toBeVisible();
    });

    await test.step('the founder promotes a member', async () => {
        await applyMemberAction(founder, 'marsh_fox', 'Make admin');
        await goBack(founder);
        await expect(getText(promoted, 'You are now an admin')).toBeVisible();
    });

    await test.step('the new admin removes the third person, who keeps the history', async () => {
        await openRoomSettings(promoted);
        await applyMemberAction(promoted, 'pine_marten', 'Remove');
        await goBack(promoted);
        await expect(getText(founder, 'pine_marten was removed')).toBeVisible();
        await expect(getField(removed, 'Message')).toBeHidden();
        await expect(getText(removed, 'Three of us now')).toBeVisible();
    });

    await test.step('later messages reach only the remaining members', async () => {
        await sendMessage(promoted, 'Back to two');
        await expect(getText(founder, 'Back to two')).toBeVisible();
        await expect(getText(removed, 'Back to two')).toBeHidden();
    });

    await test.step('the founder leaves', async () => {
        await openRoomSettings(founder);
        await getButton(founder, 'Leave room').click();
        await getDialogButton(founder, 'Leave').click();
        await expect(getText(promoted, 'river_owl left')).toBeVisible();
    });
});
