import { randomUUID } from 'node:crypto';

import { openTestLocalStore } from '../../../../dev/testing/testLocalStore';
import { parsePayload } from '../../payloads';

let store;
beforeEach(async () => {
    store = await openTestLocalStore();
});

const sendText = (text, options) => store.composer.sendText(store.conversationId, { text, ...options });
const saveDraft = text => store.conversations.updateDraft(store.conversationId, { text });

test('a text is stored as sending and queued', async () => {
    await sendText(' hello\n');

    expect(await store.loadMessages()).toMatchObject([{ status: 'sending', content: { text: 'hello' } }]);
    expect(store.queuedPayloads).toMatchObject([{ payload_type: 'text', content: { text: 'hello' } }]);
});

test('sending clears the draft', async () => {
    await saveDraft('hello');

    await sendText('hello');

    expect((await store.getConversation()).draft).toBeNull();
});

test('forwarding keeps the draft', async () => {
    await saveDraft('unfinished');

    await sendText('hello', { isForwarded: true });

    expect((await store.getConversation()).draft.text).toBe('unfinished');
});

test('a text over the limit in bytes is refused and its draft kept', async () => {
    const text = 'é'.repeat(8193);
    await saveDraft(text);

    await expect(sendText(text)).rejects.toMatchObject({ code: 'message_too_long' });
    expect((await store.getConversation()).draft.text).toBe(text);
});

test('a closed conversation refuses messages', async () => {
    await store.conversations.update(store.conversationId, { closedReason: 'removed' });

    await expect(sendText('hello')).rejects.toMatchObject({ code: 'conversation_closed' });
});

test('each reaction replaces the previous one', async () => {
    const { key } = await store.receiveText('hello');

    await Promise.all([store.composer.react(key, '👍'), store.composer.react(key, '🎉')]);

    expect((await store.history.getMessage(key)).reactions).toMatchObject([{ username: 'river_owl', emoji: '🎉' }]);
});

test("another person's message cannot be edited", async () => {
    const { key } = await store.receiveText('hello');

    await expect(store.composer.edit(key, 'forged')).rejects.toMatchObject({ code: 'message_not_modifiable' });
});

test('a message cannot be deleted for everyone after 24 hours', async () => {
    const { key } = await sendText('hello');
    await store.clock.advance(86_400_001);

    await expect(store.composer.deleteForEveryone(key)).rejects.toMatchObject({ code: 'message_not_modifiable' });
});

test("a member cannot set a room's timer", async () => {
    store = await openTestLocalStore({ conversation: { id: randomUUID(), kind: 'room', room: { role: 'member' } } });

    await expect(store.composer.setTimer(store.conversationId, 300)).rejects.toMatchObject({
        code: 'timer_admin_only',
    });
});

test("every composed payload passes the receiver's validation", async () => {
    await store.composer.setTimer(store.conversationId, 300);
    const { key } = await sendText('hello');
    await sendText('reply', { replyTo: key });
    await store.composer.react(key, '👩‍👩‍👧‍👦');
    await store.composer.edit(key, 'edited');
    await store.composer.deleteForEveryone(key);

    const payloads = store.queuedPayloads.map(payload => ({ ...payload, recipient_key_id: randomUUID() }));

    expect(payloads).toHaveLength(6);
    expect(payloads.map(payload => parsePayload(JSON.stringify(payload)))).toEqual(payloads);
});
