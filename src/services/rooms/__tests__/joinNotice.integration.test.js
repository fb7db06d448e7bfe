import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import { dropFrames } from '../../../../dev/testing/socketInterceptor';
import { joinTestRoom } from '../../../../dev/testing/testDevice';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const fixture = setUpDeviceFixture();

const waitForNotice = (device, roomId, kind) => waitUntil(async () => (await device.listNotices(roomId, kind))[0]);

async function sendAndWait(device, roomId, text) {
    const { key } = await device.sendText(roomId, text);
    await waitUntil(async () => (await device.messenger.history.getMessage(key)).status !== 'sending');
}

describe('the notice of a join', () => {
    const JOIN_NOTICE = { kind: 'member_joined' };

    async function createRoomOfTwo() {
        const { roomId, admin, members } = await fixture.createRoom();
        const addMember = async () => {
            const member = await fixture.createDevice();
            await joinTestRoom({ roomId, admin, member });
            return member;
        };
        const listLastContents = async count =>
            (await members[0].listMessages(roomId)).slice(-count).map(message => message.content);
        return { roomId, admin, bob: members[0], addMember, listLastContents };
    }

    /** Leaves `device` with no sign of a join: neither the hint nor the admin's `room_key`. */
    function hideJoins(device) {
        device.socket.filterIncoming = frame => (frame.type === 'room_changed' || frame.is_silent ? null : frame);
    }

    test('precedes the new member’s first message when the device had no sign of the join', async () => {
        const { roomId, bob, addMember, listLastContents } = await createRoomOfTwo();
        hideJoins(bob);
        const carol = await addMember();

        await carol.sendText(roomId, 'hello');
        await bob.waitForText(roomId, 'hello');

        expect(await listLastContents(2)).toMatchObject([JOIN_NOTICE, { text: 'hello' }]);
    });

    test('precedes an own message whose refusal revealed the join', async () => {
        const { roomId, bob, addMember, listLastContents } = await createRoomOfTwo();
        hideJoins(bob);
        await addMember();

        await sendAndWait(bob, roomId, 'hello');
        await waitUntil(() => bob.messenger.outbox.isEmpty());

        expect(await listLastContents(2)).toMatchObject([JOIN_NOTICE, { text: 'hello' }]);
    });

    test('precedes the own messages that were queued offline, which keep their order', async () => {
        const { roomId, bob, addMember, listLastContents } = await createRoomOfTwo();
        bob.adapters.network.setOnline(false);
        await bob.sendText(roomId, 'first');
        await bob.sendText(roomId, 'second');
        await addMember();
        bob.socket.filterOutgoing = dropFrames('send');
        bob.adapters.network.setOnline(true);
        await waitForNotice(bob, roomId, 'member_joined');
        await bob.sendText(roomId, 'third');

        bob.socket.filterOutgoing = frame => frame;
        bob.adapters.network.dropSockets();
        await waitUntil(() => bob.messenger.outbox.isEmpty());

        const texts = ['first', 'second', 'third'].map(text => ({ text }));
        expect(await listLastContents(4)).toMatchObject([JOIN_NOTICE, ...texts]);
    });

    test('follows an own message that was sent before the join', async () => {
        const { roomId, bob, addMember, listLastContents } = await createRoomOfTwo();
        await bob.sendText(roomId, 'hello');
        await waitUntil(() => bob.messenger.outbox.isEmpty());

        await addMember();
        await waitForNotice(bob, roomId, 'member_joined');

        expect(await listLastContents(2)).toMatchObject([{ text: 'hello' }, JOIN_NOTICE]);
    });

    test('follows an own message that was delivered before the join, but whose `sent` was lost', async () => {
        const { roomId, bob, addMember, listLastContents } = await createRoomOfTwo();
        bob.socket.filterIncoming = dropFrames('sent');
        await sendAndWait(bob, roomId, 'hello');
        await addMember();
        await waitForNotice(bob, roomId, 'member_joined');

        bob.adapters.network.dropSockets();
        await waitUntil(() => bob.messenger.outbox.isEmpty());

        expect(await listLastContents(2)).toMatchObject([{ text: 'hello' }, JOIN_NOTICE]);
    });

    test('precedes the approving admin’s message when the hint is late', async () => {
        const { roomId, admin, bob, addMember, listLastContents } = await createRoomOfTwo();
        bob.socket.filterIncoming = dropFrames('room_changed');
        await addMember();

        await admin.sendText(roomId, 'welcome');
        await bob.waitForText(roomId, 'welcome');

        expect(await listLastContents(2)).toMatchObject([JOIN_NOTICE, { text: 'welcome' }]);
    });

    test('precedes a message that arrives while the member list cannot be fetched', async () => {
        const { roomId, admin, bob, addMember, listLastContents } = await createRoomOfTwo();
        const request = jest.spyOn(bob.adapters.network, 'httpAdapter').mockRejectedValue(new Error('unreachable'));
        await addMember();
        await admin.sendText(roomId, 'welcome');
        await waitUntil(() => bob.socket.listIncoming('envelope').some(frame => !frame.is_silent));

        request.mockRestore();
        await bob.waitForText(roomId, 'welcome');

        expect(await listLastContents(2)).toMatchObject([JOIN_NOTICE, { text: 'welcome' }]);
    });

    test('precedes the message of a member who joined and left while the device was offline', async () => {
        const { roomId, bob, addMember, listLastContents } = await createRoomOfTwo();
        await bob.stop();
        const visitor = await addMember();
        await sendAndWait(visitor, roomId, 'hello');
        await visitor.messenger.rooms.leave(roomId);

        await bob.start();
        await bob.waitForText(roomId, 'hello');

        expect(await listLastContents(3)).toMatchObject([JOIN_NOTICE, { kind: 'member_left' }, { text: 'hello' }]);
    });
});
