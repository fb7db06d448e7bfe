import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { dropFrames } from '../../../../dev/testing/socketInterceptor';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const DAY_MS = 24 * 60 * 60 * 1000;

const fixture = setUpDeviceFixture();

async function sendNumberedTexts(device, chatId, count) {
    const texts = Array.from({ length: count }, (_, index) => `message ${index}`);
    for (const text of texts) {
        await device.sendText(chatId, text);
    }
    return texts;
}

test('a message is delivered and leaves no envelope on the server', async () => {
    const { alice, bob, chatId } = await fixture.createChat();

    const message = await alice.sendText(chatId, 'hello');
    await alice.waitForStatus(message.key, 'delivered');

    expect(await bob.listTexts(chatId)).toEqual(['hello']);
    expect(await fixture.countPendingEnvelopes(bob)).toBe(0);
});

test('50 messages queued offline arrive in order after a restart', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    alice.adapters.network.setOnline(false);
    const texts = await sendNumberedTexts(alice, chatId, 50);
    await alice.restart();

    alice.adapters.network.setOnline(true);
    await bob.waitForText(chatId, texts.at(-1));

    expect(await bob.listTexts(chatId)).toEqual(texts);
});

test('a resend after a lost `sent` makes no duplicate', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    alice.socket.filterIncoming = frame => (['sent', 'receipt'].includes(frame.type) ? null : frame);
    await alice.sendText(chatId, 'first');
    await alice.sendText(chatId, 'second');
    await bob.waitForText(chatId, 'first');

    alice.socket.filterIncoming = frame => frame;
    alice.adapters.network.dropSockets();
    await bob.waitForText(chatId, 'second');

    expect(await bob.listTexts(chatId)).toEqual(['first', 'second']);
});

test('a receipt makes the resend after a lost `sent` unnecessary', async () => {
    const { alice, chatId } = await fixture.createChat();
    alice.socket.filterIncoming = dropFrames('sent');
    await alice.waitForStatus((await alice.sendText(chatId, 'hello')).key, 'delivered');

    alice.adapters.network.dropSockets();
    await waitUntil(() => alice.messenger.outbox.isEmpty());

    expect(alice.socket.listOutgoing('send')).toHaveLength(1);
});

test('a sender who was offline still gets "delivered"', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    await bob.stop();
    const message = await alice.sendText(chatId, 'hello');
    await alice.waitForStatus(message.key, 'sent');
    await alice.stop();
    await bob.start();
    await fixture.waitUntilDrained(bob);

    await alice.start();

    expect(await alice.waitForStatus(message.key, 'delivered')).toBeTruthy();
});

test('stopping finishes the sends that are under way', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    const texts = await sendNumberedTexts(alice, chatId, 3);

    await alice.stop();

    expect(await bob.waitForText(chatId, texts.at(-1))).toBeTruthy();
});

test('stopping gives up on a server that does not answer', async () => {
    const clock = createFakeClock();
    const { alice, chatId } = await fixture.createChat({ aliceClock: clock });
    alice.socket.filterOutgoing = dropFrames('send');
    await alice.sendText(chatId, 'hello');
    await waitUntil(() => alice.socket.listOutgoing('send').length > 0);

    const stopPromise = alice.stop();
    await clock.advance(5000);
    await stopPromise;

    expect(alice.messenger.connection.getState()).toBe('offline');
});

test('a message fails after 24 hours offline, and not before', async () => {
    const clock = createFakeClock();
    const { alice, chatId } = await fixture.createChat({ aliceClock: clock });
    alice.messenger.connection.stop();
    const message = await alice.sendText(chatId, 'hello');
    await clock.advance(0);

    await clock.advance(DAY_MS - 1);
    expect(await alice.messenger.history.getMessage(message.key)).toMatchObject({ status: 'sending' });
    await clock.advance(1);
    expect(await alice.waitForStatus(message.key, 'failed')).toMatchObject({ failureCode: 'send_expired' });
});

test('Retry sends a failed message once, however often it is tapped', async () => {
    const clock = createFakeClock();
    const { alice, bob, chatId } = await fixture.createChat({ aliceClock: clock });
    alice.messenger.connection.stop();
    const message = await alice.sendText(chatId, 'hello');
    clock.setWallTime(clock.now() + DAY_MS);
    await alice.restart();
    await alice.waitForStatus(message.key, 'failed');

    await Promise.all([alice.messenger.outbox.retry(message.key), alice.messenger.outbox.retry(message.key)]);
    await alice.sendText(chatId, 'later');
    await bob.waitForText(chatId, 'later');

    expect(bob.socket.listIncoming('envelope')).toHaveLength(2);
});

test('a transient refusal is retried', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    alice.socket.filterOutgoing = dropFrames('send');
    const message = await alice.sendText(chatId, 'hello');
    await waitUntil(() => alice.socket.listOutgoing('send').length > 0);
    alice.socket.filterOutgoing = frame => frame;

    alice.socket.injectFrame({ type: 'send_refused', message_id: message.messageId, error_code: 'server_busy' });

    expect(await bob.waitForText(chatId, 'hello')).toBeTruthy();
});

test('a message that is refused for good fails and lets the next one through', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    alice.socket.filterOutgoing = dropFrames('send');
    const message = await alice.sendText(chatId, 'refused');
    await alice.sendText(chatId, 'next');
    await waitUntil(() => alice.socket.listOutgoing('send').length > 0);
    alice.socket.filterOutgoing = frame => frame;

    alice.socket.injectFrame({ type: 'send_refused', message_id: message.messageId, error_code: 'queue_full' });
    await bob.waitForText(chatId, 'next');

    expect(await alice.waitForStatus(message.key, 'failed')).toMatchObject({ failureCode: 'queue_full' });
});

test('deleting a queued message cancels it', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    alice.adapters.network.setOnline(false);
    const message = await alice.sendText(chatId, 'regretted');
    await alice.sendText(chatId, 'kept');

    await alice.messenger.history.deleteMessage(message.key);
    alice.adapters.network.setOnline(true);
    await bob.waitForText(chatId, 'kept');

    expect(await bob.listTexts(chatId)).toEqual(['kept']);
});

test('a deletion for everyone is still sent after 24 hours offline', async () => {
    const clock = createFakeClock();
    const { alice, bob, chatId } = await fixture.createChat({ aliceClock: clock });
    const { key } = await alice.sendText(chatId, 'regretted');
    await alice.waitForStatus(key, 'delivered');
    alice.messenger.connection.stop();
    await alice.messenger.composer.deleteForEveryone(key);

    clock.setWallTime(clock.now() + DAY_MS);
    await alice.restart();
    await alice.sendText(chatId, 'later');
    await waitUntil(() => alice.messenger.outbox.isEmpty());
    await fixture.waitUntilDrained(bob);

    expect(await bob.listTexts(chatId)).toEqual(['later']);
});

test('a refused deletion for everyone becomes a notice', async () => {
    const { alice, chatId } = await fixture.createChat();
    const { key } = await alice.sendText(chatId, 'regretted');
    await waitUntil(() => alice.messenger.outbox.isEmpty());
    alice.socket.filterOutgoing = dropFrames('send');
    await alice.messenger.composer.deleteForEveryone(key);
    const frame = await waitUntil(() => alice.socket.listOutgoing('send').find(({ is_silent: isSilent }) => isSilent));

    alice.socket.injectFrame({ type: 'send_refused', message_id: frame.message_id, error_code: 'queue_full' });
    await waitUntil(() => alice.messenger.outbox.isEmpty());

    expect(await alice.listNotices(chatId)).toEqual([{ kind: 'change_not_sent', payloadType: 'deletion' }]);
});

test('a queued edit of a message that is then deleted for everyone is not sent', async () => {
    const { alice, chatId } = await fixture.createChat();
    alice.adapters.network.setOnline(false);
    const { key } = await alice.sendText(chatId, 'regretted');
    await alice.messenger.composer.edit(key, 'regretted twice');
    await alice.messenger.composer.deleteForEveryone(key);

    alice.adapters.network.setOnline(true);
    await waitUntil(() => alice.messenger.outbox.isEmpty());

    expect(new Set(alice.socket.listOutgoing('send').map(frame => frame.message_id)).size).toBe(1);
});

test('stopping finishes the sends also when a temporary file cannot be removed', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    jest.spyOn(alice.adapters.files, 'remove').mockRejectedValue(new Error('I/O error'));
    const texts = await sendNumberedTexts(alice, chatId, 3);

    await alice.stop();

    expect(await bob.waitForText(chatId, texts.at(-1))).toBeTruthy();
});

test('queueing writes no more for a long queue than for a short one', async () => {
    const { alice, chatId } = await fixture.createChat();
    const { composer, conversations, outbox, records } = alice.messenger;
    const conversation = await conversations.get(chatId);
    alice.adapters.network.setOnline(false);
    const measureEnqueue = () =>
        records.transact(async transaction => {
            const setSpy = jest.spyOn(transaction, 'set');
            await outbox.enqueue(transaction, composer.createPayload(conversation, 'text', { text: 'hello' }));
            return JSON.stringify(setSpy.mock.calls).length;
        });
    const writtenBytes = [];

    while (writtenBytes.length < 1000) {
        writtenBytes.push(await measureEnqueue());
    }

    expect(Math.max(...writtenBytes)).toBeLessThanOrEqual(writtenBytes[0]);
});
