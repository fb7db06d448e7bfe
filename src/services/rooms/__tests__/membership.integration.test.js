import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import { joinTestRoom } from '../../../../dev/testing/testDevice';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const fixture = setUpDeviceFixture();

const getConversation = (device, roomId) => device.messenger.conversations.get(roomId);
const waitForNotice = (device, roomId, kind) => waitUntil(async () => (await device.listNotices(roomId, kind))[0]);
const waitForClosedReason = (device, roomId) =>
    waitUntil(async () => (await getConversation(device, roomId)).closedReason);

async function createRoomOfThree() {
    const { roomId, admin, members } = await fixture.createRoom({ memberCount: 2 });
    return { roomId, admin, bob: members[0], carol: members[1] };
}

async function sendAndWait(device, roomId, text) {
    const { key } = await device.sendText(roomId, text);
    await waitUntil(async () => (await device.messenger.history.getMessage(key)).status !== 'sending');
}

describe('notices', () => {
    test('a member added directly in the database is announced before anything is sealed to them', async () => {
        const { roomId, admin } = await fixture.createRoom();
        const eve = await fixture.createDevice();
        const sql = "INSERT INTO room_members (room_id, account_id, role, joined_at) VALUES ($1, $2, 'member', now())";
        await fixture.server.query(sql, [roomId, eve.accountId]);

        await admin.sendText(roomId, 'hello');
        await eve.waitForText(roomId, 'hello');

        expect((await admin.listNotices(roomId, 'member_joined')).at(-1)).toMatchObject({ username: eve.username });
    });

    test('a join is announced before the messages that the newcomer can read, also when its fetch is slow', async () => {
        const {
            roomId,
            admin,
            members: [bob],
        } = await fixture.createRoom();
        const { network } = bob.adapters;
        const { httpAdapter } = network;
        const hasMessageArrived = () => bob.socket.listIncoming('envelope').some(frame => !frame.is_silent);
        network.httpAdapter = request => waitUntil(hasMessageArrived).then(() => httpAdapter(request));
        await joinTestRoom({ roomId, admin, member: await fixture.createDevice() });

        await admin.sendText(roomId, 'welcome');
        await bob.waitForText(roomId, 'welcome');

        expect((await bob.listMessages(roomId)).slice(-2).map(message => message.content)).toMatchObject([
            { kind: 'member_joined' },
            { text: 'welcome' },
        ]);
    });

    test('a departure is announced', async () => {
        const { roomId, bob, carol } = await createRoomOfThree();

        await carol.messenger.rooms.leave(roomId);

        expect(await waitForNotice(bob, roomId, 'member_left')).toMatchObject({ username: carol.username });
    });

    test('a removal is announced to a member who was offline', async () => {
        const { roomId, admin, bob, carol } = await createRoomOfThree();
        await bob.stop();
        await admin.messenger.rooms.removeMember(roomId, carol.accountId);

        await bob.start();

        expect(await waitForNotice(bob, roomId, 'member_removed')).toMatchObject({ username: carol.username });
    });

    test('the last admin’s departure promotes the longest-standing member', async () => {
        const { roomId, admin, bob } = await createRoomOfThree();

        await admin.messenger.rooms.leave(roomId);

        expect(await waitForNotice(bob, roomId, 'member_promoted')).toMatchObject({ isOwn: true });
        expect(await bob.messenger.rooms.get(roomId)).toMatchObject({ role: 'admin' });
    });

    test('a member’s new key is announced once', async () => {
        const { roomId, admin, members } = await fixture.createRoom();
        await fixture.addDevice(members[0]);

        await sendAndWait(admin, roomId, 'first');
        await sendAndWait(admin, roomId, 'second');

        expect(await admin.listNotices(roomId, 'key_changed')).toMatchObject([{ username: members[0].username }]);
    });
});

describe('after a removal or departure', () => {
    test('the removed member’s room closes and keeps its history', async () => {
        const {
            roomId,
            admin,
            members: [bob],
        } = await fixture.createRoom();
        await admin.sendText(roomId, 'hello');
        await bob.waitForText(roomId, 'hello');

        await admin.messenger.rooms.removeMember(roomId, bob.accountId);

        expect(await waitForClosedReason(bob, roomId)).toBe('removed');
        expect(await bob.listTexts(roomId)).toEqual(['hello']);
    });

    test('the user’s other device shows that they left', async () => {
        const {
            roomId,
            members: [phone],
        } = await fixture.createRoom();
        const tablet = await fixture.addDevice(phone);
        await tablet.messenger.rooms.refresh(roomId);

        await phone.messenger.rooms.leave(roomId);

        expect(await waitForClosedReason(tablet, roomId)).toBe('left');
    });

    test('a message queued earlier is not sealed to the removed member', async () => {
        const { roomId, admin, bob, carol } = await createRoomOfThree();
        bob.adapters.network.setOnline(false);
        await bob.sendText(roomId, 'hello');
        await admin.messenger.rooms.removeMember(roomId, carol.accountId);

        bob.adapters.network.setOnline(true);
        await admin.waitForText(roomId, 'hello');

        expect(JSON.stringify(bob.socket.listOutgoing('send'))).not.toContain(carol.identity.deviceKeyId);
    });

    test('the removed member’s queued message fails', async () => {
        const {
            roomId,
            admin,
            members: [bob],
        } = await fixture.createRoom();
        bob.adapters.network.setOnline(false);
        const message = await bob.sendText(roomId, 'hello');
        await admin.messenger.rooms.removeMember(roomId, bob.accountId);

        bob.adapters.network.setOnline(true);

        expect(await bob.waitForStatus(message.key, 'failed')).toMatchObject({ failureCode: 'not_a_member' });
    });

    test('a message that the member sent earlier still opens', async () => {
        const { roomId, admin, bob, carol } = await createRoomOfThree();
        await bob.stop();
        await sendAndWait(carol, roomId, 'goodbye');
        await admin.messenger.rooms.removeMember(roomId, carol.accountId);

        await bob.start();

        expect(await bob.waitForText(roomId, 'goodbye')).toMatchObject({ senderUsername: carol.username });
    });

    test('a message opens from a member who joined and left while the device was offline', async () => {
        const {
            roomId,
            admin,
            members: [bob],
        } = await fixture.createRoom();
        const visitor = await fixture.createDevice();
        await bob.stop();
        await joinTestRoom({ roomId, admin, member: visitor });
        await sendAndWait(visitor, roomId, 'passing through');
        await visitor.messenger.rooms.leave(roomId);

        await bob.start();
        await bob.waitForText(roomId, 'passing through');

        expect(await bob.listNotices(roomId, 'member_left')).toMatchObject([{ username: visitor.username }]);
    });
});

test('a blocked member’s posts do not reach the blocker', async () => {
    const { roomId, admin, bob, carol } = await createRoomOfThree();
    await bob.messenger.contacts.block(carol.accountId);

    await carol.sendText(roomId, 'blocked');
    await admin.waitForText(roomId, 'blocked');
    await admin.sendText(roomId, 'visible');
    await bob.waitForText(roomId, 'visible');

    expect(await bob.listTexts(roomId)).toEqual(['visible']);
});

test('a timer from an admin whose promotion the device has not seen is applied', async () => {
    const { roomId, admin, bob, carol } = await createRoomOfThree();
    bob.socket.filterIncoming = frame => (frame.type === 'room_changed' ? null : frame);
    await admin.messenger.rooms.promoteMember(roomId, carol.accountId);
    await carol.messenger.rooms.refresh(roomId);

    await carol.messenger.composer.setTimer(roomId, 3600);

    expect(await waitForNotice(bob, roomId, 'timer_changed')).toMatchObject({ expiresInSeconds: 3600 });
});

test('a timer from a member who is no admin is ignored', async () => {
    const {
        roomId,
        admin,
        members: [bob],
    } = await fixture.createRoom();
    await bob.messenger.conversations.update(roomId, { room: { role: 'admin' } });

    await bob.messenger.composer.setTimer(roomId, 3600);
    await bob.sendText(roomId, 'hello');
    await admin.waitForText(roomId, 'hello');

    expect(await getConversation(admin, roomId)).toMatchObject({ expiresInSeconds: null });
});

test('a member’s low-order key does not stop the room', async () => {
    const { roomId, admin, bob, carol } = await createRoomOfThree();
    await fixture.replacePublicKey(carol, new Uint8Array(32));
    await admin.messenger.rooms.refresh(roomId);

    await admin.sendText(roomId, 'hello');

    expect(await bob.waitForText(roomId, 'hello')).toBeTruthy();
});

test('a verified member’s new key holds up the room’s messages until it is accepted', async () => {
    const {
        roomId,
        admin,
        members: [bob],
    } = await fixture.createRoom();
    const { contacts } = admin.messenger;
    await contacts.resolveCode((await bob.messenger.contacts.getOwnCode()).code);
    const tablet = await fixture.addDevice(bob);
    await admin.sendText(roomId, 'hello');

    const contact = await waitUntil(async () => (await contacts.listAwaitingApproval(roomId))[0]);
    await contacts.acceptKeys(contact.accountId);

    expect(await tablet.waitForText(roomId, 'hello')).toBeTruthy();
});
