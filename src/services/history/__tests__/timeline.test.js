import { randomUUID } from 'node:crypto';

import { openTestLocalStore } from '../../../../dev/testing/testLocalStore';
import { MESSAGES_PER_PAGE } from '../pages';

const getKeys = messages => messages.map(message => message.key);

let store;
beforeEach(async () => {
    store = await openTestLocalStore();
});

function setStatus(message, status) {
    return store.records.transact(transaction => store.history.setStatus(transaction, message.key, status));
}

test("the order is local arrival, whatever the sender's clock says", async () => {
    const first = await store.receiveText('first', { sent_at: Date.UTC(2099, 0) });
    const second = await store.receiveText('second', { sent_at: 0 });

    expect(getKeys(await store.loadMessages())).toEqual([first.key, second.key]);
});

test('paging backwards returns every message once', async () => {
    const expected = await store.receiveTexts(150);

    let window = await store.history.loadLatest(store.conversationId);
    const messages = [...window.messages];
    while (window.olderCursor !== null) {
        window = await store.history.loadBefore(store.conversationId, window.olderCursor);
        messages.unshift(...window.messages);
    }

    expect(getKeys(messages)).toEqual(getKeys(expected));
});

test('paging forwards from an old message reaches the latest one', async () => {
    const expected = await store.receiveTexts(150);

    let window = await store.history.loadAround(store.conversationId, expected[3].key);
    const messages = [...window.messages];
    while (window.newerCursor !== null) {
        window = await store.history.loadAfter(store.conversationId, window.newerCursor);
        messages.push(...window.messages);
    }

    expect(getKeys(messages)).toEqual(getKeys(expected));
});

test('opening a chat reads only the last pages', async () => {
    await store.receiveTexts(10 * MESSAGES_PER_PAGE + 1);

    expect(await store.loadMessages()).toHaveLength(MESSAGES_PER_PAGE + 1);
});

test('a window skips the pages that deletion emptied', async () => {
    const messages = await store.receiveTexts(3 * MESSAGES_PER_PAGE);
    for (const message of messages.slice(1, -1)) {
        await store.history.deleteMessage(message.key);
    }

    expect(getKeys(await store.loadMessages())).toEqual([messages[0].key, messages.at(-1).key]);
});

test('a page of the longest messages makes no large row', async () => {
    const text = '\u0001'.repeat(16_384);
    for (let index = 0; index < MESSAGES_PER_PAGE; index += 1) {
        await store.receiveText(text);
    }

    expect(Math.max(...[...store.storedValues.values()].map(value => value.length))).toBeLessThan(200_000);
    expect((await (await store.reopen()).loadMessages()).at(-1).content.text).toBe(text);
});

test('deleting a long message deletes its own record', async () => {
    const message = await store.receiveText('a'.repeat(16_000));

    await store.history.deleteMessage(message.key);

    expect(Math.max(...[...store.storedValues.values()].map(value => value.length))).toBeLessThan(1000);
});

test('a redelivered payload makes no second message', async () => {
    const payload = store.createPeerPayload('text', { text: 'hello' });
    await store.receive(payload);

    expect(await store.receive(payload)).toEqual({ isDuplicate: true, message: null });
    expect(await store.loadMessages()).toHaveLength(1);
});

test('a replayed payload does not bring back a deleted message', async () => {
    const payload = store.createPeerPayload('text', { text: 'hello' });
    const { message } = await store.receive(payload);
    await store.history.deleteMessage(message.key);

    await store.receive(payload);

    expect(await store.loadMessages()).toEqual([]);
});

test('two senders can use one message ID', async () => {
    const messageId = randomUUID();
    await store.receiveText('first', { message_id: messageId });
    await store.receiveText('second', { message_id: messageId, sender_account_id: randomUUID() });

    expect(await store.loadMessages()).toHaveLength(2);
});

test('an unknown payload type is stored whole', async () => {
    const payload = store.createPeerPayload('poll', { question: 'Lunch?' });

    await store.receive(payload);

    expect(await store.loadMessages()).toMatchObject([{ type: 'unsupported', content: { payload } }]);
});

test.each(['sending', 'sent', 'failed'])('a delivered message does not regress to %s', async status => {
    const message = await store.composer.sendText(store.conversationId, { text: 'hello' });
    await setStatus(message, 'delivered');

    await setStatus(message, status);

    expect((await store.history.getMessage(message.key)).status).toBe('delivered');
});

test('a status change reaches the preview', async () => {
    const message = await store.composer.sendText(store.conversationId, { text: 'hello' });

    await setStatus(message, 'sent');

    expect((await store.getConversation()).lastMessage.status).toBe('sent');
});
