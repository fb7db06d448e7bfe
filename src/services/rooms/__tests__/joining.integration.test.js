import { AppError } from '~/global/errors';

import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import { dropFrames } from '../../../../dev/testing/socketInterceptor';
import { joinTestRoom } from '../../../../dev/testing/testDevice';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const fixture = setUpDeviceFixture();

const getConversation = (device, roomId) => device.messenger.conversations.get(roomId);
const waitForTitle = (device, roomId) => waitUntil(async () => (await getConversation(device, roomId))?.title);

async function createRoomAndVisitor(fields) {
    const [admin, visitor] = await Promise.all([fixture.createDevice(), fixture.createDevice()]);
    return { admin, visitor, roomId: await admin.messenger.rooms.create({ name: 'Reading group', ...fields }) };
}

describe('the room name', () => {
    test('is not readable on the server', async () => {
        const { admin, roomId } = await createRoomAndVisitor();

        const { name_ciphertext: nameCiphertext } = await admin.api.getRoom(roomId);

        expect(Buffer.from(nameCiphertext, 'base64').includes('Reading')).toBe(false);
    });

    test('of 40 emoji is accepted whole', async () => {
        const name = '👨‍👩‍👧‍👦'.repeat(40);

        const { roomId, members } = await fixture.createRoom({ name });

        expect(await waitForTitle(members[0], roomId)).toBe(name);
    });

    test('reaches the creator’s other device', async () => {
        const phone = await fixture.createDevice();
        const tablet = await fixture.addDevice(phone);

        const roomId = await phone.messenger.rooms.create({ name: 'Books' });

        expect(await waitForTitle(tablet, roomId)).toBe('Books');
    });

    test('reaches a member’s new device with the next message', async () => {
        const { roomId, admin, members } = await fixture.createRoom({ name: 'Books' });
        const tablet = await fixture.addDevice(members[0]);

        await admin.sendText(roomId, 'hello');

        expect(await waitForTitle(tablet, roomId)).toBe('Books');
    });
});

test('creating again after a lost response makes no second room', async () => {
    const { api, messenger } = await fixture.createDevice();
    const { createRoom } = api;
    jest.spyOn(api, 'createRoom').mockImplementationOnce(async body => {
        await createRoom(body);
        throw new AppError('timeout');
    });
    await expect(messenger.rooms.create({ name: 'Books' })).rejects.toMatchObject({ code: 'timeout' });

    await messenger.rooms.create({ name: 'Books' });

    expect(await api.listRooms()).toHaveLength(1);
});

test('"Blue  Kettle " matches "blue kettle"', async () => {
    const { visitor, roomId } = await createRoomAndVisitor({ codePhrase: 'blue kettle' });

    expect(await visitor.messenger.rooms.requestJoin(roomId, 'Blue  Kettle ')).toMatchObject({ status: 'pending' });
});

test('a wrong code phrase creates no request', async () => {
    const { admin, visitor, roomId } = await createRoomAndVisitor({ codePhrase: 'blue kettle' });

    const requestPromise = visitor.messenger.rooms.requestJoin(roomId, 'red kettle');

    await expect(requestPromise).rejects.toMatchObject({ code: 'code_phrase_incorrect' });
    expect(await admin.messenger.rooms.listRequests(roomId)).toEqual([]);
});

test('a cleared code phrase is no longer asked for', async () => {
    const { admin, visitor, roomId } = await createRoomAndVisitor({ codePhrase: 'blue kettle' });

    await admin.messenger.rooms.setCodePhrase(roomId, null);

    expect(await visitor.messenger.rooms.preview(roomId)).toEqual({ hasCodePhrase: false });
});

test('a request shows the admin the requester’s fingerprint', async () => {
    const { admin, visitor, roomId } = await createRoomAndVisitor();
    const { fingerprint, username } = await visitor.messenger.contacts.getOwnCode();

    await visitor.messenger.rooms.requestJoin(roomId);

    expect(await admin.messenger.rooms.listRequests(roomId)).toMatchObject([{ username, fingerprints: [fingerprint] }]);
});

test.each([
    ['online', true],
    ['offline', false],
])('a request raises the badge of an admin who is %s', async (_description, isOnline) => {
    const { admin, visitor, roomId } = await createRoomAndVisitor();
    admin.adapters.network.setOnline(isOnline);

    await visitor.messenger.rooms.requestJoin(roomId);
    admin.adapters.network.setOnline(true);

    expect(await waitUntil(async () => (await getConversation(admin, roomId)).room.pendingRequestCount)).toBe(1);
});

test('`account_changed` makes up for a hint that a node missed', async () => {
    const { admin, visitor, roomId } = await createRoomAndVisitor();
    admin.socket.filterIncoming = dropFrames('join_request');
    await visitor.messenger.rooms.requestJoin(roomId);

    admin.socket.injectFrame({ type: 'account_changed' });

    expect(await waitUntil(async () => (await getConversation(admin, roomId)).room.pendingRequestCount)).toBe(1);
});

test('an approval reaches a requester who was offline', async () => {
    const { admin, visitor, roomId } = await createRoomAndVisitor();
    const request = await visitor.messenger.rooms.requestJoin(roomId);
    await visitor.stop();
    await admin.messenger.rooms.decide(roomId, [request.id], 'approved');

    await visitor.start();

    expect(await waitForTitle(visitor, roomId)).toBe('Reading group');
});

test('a rejected requester learns the outcome and gets no room', async () => {
    const { admin, visitor, roomId } = await createRoomAndVisitor();
    const request = await visitor.messenger.rooms.requestJoin(roomId);

    await admin.messenger.rooms.decide(roomId, [request.id], 'rejected');

    expect(await visitor.messenger.rooms.listOwnRequests()).toMatchObject([{ roomId, status: 'rejected' }]);
    expect(await visitor.messenger.rooms.refresh(roomId)).toBeNull();
});

test('a newcomer gets no earlier message', async () => {
    const { admin, visitor, roomId } = await createRoomAndVisitor();
    await admin.waitForStatus((await admin.sendText(roomId, 'before')).key, 'sent');
    await joinTestRoom({ roomId, admin, member: visitor });

    await admin.sendText(roomId, 'after');
    await visitor.waitForText(roomId, 'after');

    expect(await visitor.listTexts(roomId)).toEqual(['after']);
});

test('rejoining reopens the room with its history', async () => {
    const {
        roomId,
        admin,
        members: [member],
    } = await fixture.createRoom();
    await admin.sendText(roomId, 'before');
    await member.waitForText(roomId, 'before');
    await member.messenger.rooms.leave(roomId);

    await joinTestRoom({ roomId, admin, member });
    await admin.sendText(roomId, 'after');
    await member.waitForText(roomId, 'after');

    expect(await member.listTexts(roomId)).toEqual(['before', 'after']);
});
