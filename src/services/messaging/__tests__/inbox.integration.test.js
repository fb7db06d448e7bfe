import { randomUUID } from 'node:crypto';

import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { dropFrames } from '../../../../dev/testing/socketInterceptor';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const fixture = setUpDeviceFixture();

/** Makes the device's writes fail until the returned function is called. */
function breakStorage({ adapters, identity }) {
    const values = adapters.storage.databases.get(identity.databaseName);
    const setSpy = jest.spyOn(values, 'set').mockImplementation(() => {
        throw new Error('disk is full');
    });
    return () => setSpy.mockRestore();
}

/** Sends a text that the recipient does not get, and resolves to its envelope. */
async function captureEnvelope({ alice, bob, chatId }) {
    bob.socket.filterIncoming = dropFrames('envelope');
    await alice.sendText(chatId, 'captured');
    const envelope = await waitUntil(() => bob.socket.listIncoming('envelope')[0]);
    bob.socket.filterIncoming = frame => frame;
    return envelope;
}

function waitForAck(device, fieldName, envelopeId) {
    return waitUntil(() => device.socket.listOutgoing('ack').some(ack => ack[fieldName].includes(envelopeId)));
}

test('a device killed between receiving and storing loses nothing', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    await bob.startChat(alice);
    const repairStorage = breakStorage(bob);
    await alice.sendText(chatId, 'hello');
    await waitUntil(() => bob.socket.listIncoming('envelope').length > 0 && bob.backgroundErrors.length > 0);
    await bob.stop();
    repairStorage();

    await bob.start();

    expect(await bob.waitForText(chatId, 'hello')).toBeTruthy();
});

test('a device killed between storing and acknowledging shows no duplicate', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    bob.socket.filterOutgoing = dropFrames('ack');
    await alice.sendText(chatId, 'hello');
    await bob.waitForText(chatId, 'hello');
    await bob.stop();
    bob.socket.filterOutgoing = frame => frame;

    await bob.start();
    await fixture.waitUntilDrained(bob);

    expect(await bob.listTexts(chatId)).toEqual(['hello']);
});

test('messages keep their order across a storage error', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    const repairStorage = breakStorage(bob);
    await alice.sendText(chatId, 'first');
    await waitUntil(() => bob.socket.listIncoming('envelope').length > 0 && bob.backgroundErrors.length > 0);
    repairStorage();

    await alice.sendText(chatId, 'second');
    await bob.waitForText(chatId, 'second');

    expect(await bob.listTexts(chatId)).toEqual(['first', 'second']);
});

test('a sender whose keys cannot be fetched holds up nobody else, and stays unacknowledged', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    const carol = await fixture.createDevice();
    const carolChatId = await bob.startChat(carol);
    await carol.startChat(bob);
    jest.spyOn(bob.api, 'getProfile').mockRejectedValue(new Error('lookup failed'));
    await alice.waitForStatus((await alice.sendText(chatId, 'stalled')).key, 'sent');

    await carol.waitForStatus((await carol.sendText(carolChatId, 'hello')).key, 'delivered');

    expect(await fixture.countPendingEnvelopes(bob)).toBe(1);
});

test('a backlog is acknowledged in batches', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    await bob.stop();
    const messages = await Promise.all(Array.from({ length: 60 }, () => alice.sendText(chatId, 'hello')));
    await alice.waitForStatus(messages.at(-1).key, 'sent');

    await bob.start();
    await fixture.waitUntilDrained(bob);

    expect(bob.socket.listOutgoing('ack').length).toBeLessThan(30);
});

test('a peer’s wrong clock reorders nothing', async () => {
    const aliceClock = createFakeClock();
    const { alice, bob, chatId } = await fixture.createChat({ aliceClock });

    for (const year of [2040, 1999, 2020]) {
        aliceClock.setWallTime(Date.UTC(year, 0));
        await alice.waitForStatus((await alice.sendText(chatId, String(year))).key, 'delivered');
    }

    expect(await bob.listTexts(chatId)).toEqual(['2040', '1999', '2020']);
});

test('raw device storage holds no text, username or conversation ID', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    await alice.waitForStatus((await alice.sendText(chatId, 'delivered secret')).key, 'delivered');
    alice.adapters.network.setOnline(false);
    await alice.sendText(chatId, 'queued secret');

    const entries = [alice, bob].flatMap(device =>
        [...device.adapters.storage.databases.values()].flatMap(map => [...map]),
    );
    const rawText = entries
        .flat()
        .flatMap(text => [text, Buffer.from(text, 'base64').toString('latin1')])
        .join();

    expect(rawText).not.toMatch(new RegExp(`secret|${alice.username}|${bob.username}|${chatId}`));
});

describe('a hostile server', () => {
    test('cannot replay a message that the user has deleted', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        await alice.sendText(chatId, 'hello');
        await bob.messenger.history.deleteMessage((await bob.waitForText(chatId, 'hello')).key);
        const replay = { ...bob.socket.listIncoming('envelope')[0], id: randomUUID() };

        bob.socket.injectFrame(replay);
        await waitForAck(bob, 'envelope_ids', replay.id);

        expect(await bob.listMessages(chatId)).toEqual([]);
    });

    test('cannot reflect a message to its sender as the peer’s', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        const envelope = await captureEnvelope({ alice, bob, chatId });

        alice.socket.injectFrame({
            ...envelope,
            sender_id: bob.accountId,
            sender_key_id: bob.identity.deviceKeyId,
            recipient_key_id: alice.identity.deviceKeyId,
        });
        await waitForAck(alice, 'rejected_envelope_ids', envelope.id);

        expect(await alice.listTexts(chatId)).toEqual(['captured']);
    });

    test('cannot move a direct message into a room', async () => {
        const {
            roomId,
            admin: alice,
            members: [bob],
        } = await fixture.createRoom();
        await fixture.waitUntilDrained(bob);
        bob.socket.incomingFrames.length = 0;
        const envelope = await captureEnvelope({ alice, bob, chatId: await alice.startChat(bob) });

        bob.socket.injectFrame({ ...envelope, conversation_id: roomId });
        await waitForAck(bob, 'rejected_envelope_ids', envelope.id);

        expect(await bob.listTexts(roomId)).toEqual([]);
    });

    test('that alters an envelope causes one notice and no receipt, also when it repeats it', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        const envelope = await captureEnvelope({ alice, bob, chatId });
        const alteredEnvelope = { ...envelope, ciphertext: `AAAAAAAA${envelope.ciphertext.slice(8)}` };

        bob.socket.injectFrame(alteredEnvelope);
        bob.socket.injectFrame(alteredEnvelope);
        await waitUntil(() => bob.socket.listOutgoing('ack').flatMap(ack => ack.rejected_envelope_ids).length === 2);

        expect(await bob.listMessages(chatId)).toMatchObject([{ content: { kind: 'undecryptable' } }]);
        expect(bob.socket.listOutgoing('ack').flatMap(ack => ack.envelope_ids)).toEqual([]);
    });

    test('cannot add a reader to a direct chat', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        const eve = await fixture.createDevice();
        const members = [await alice.api.findUser(bob.username), await alice.api.findUser(eve.username)];
        alice.socket.filterOutgoing = dropFrames('send');
        const message = await alice.sendText(chatId, 'hello');
        await waitUntil(() => alice.socket.listOutgoing('send').length > 0);

        alice.socket.injectFrame({
            type: 'send_refused',
            message_id: message.messageId,
            error_code: 'key_set_mismatch',
            members,
        });
        const resentFrame = await waitUntil(() => alice.socket.listOutgoing('send')[1]);

        expect(resentFrame.envelopes).toMatchObject([{ recipient_key_id: bob.identity.deviceKeyId }]);
    });
});
