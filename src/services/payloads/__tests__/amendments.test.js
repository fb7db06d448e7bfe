import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { createTestIdentity, getPayloadKey, openTestLocalStore } from '../../../../dev/testing/testLocalStore';

const DAY_MS = 86_400_000;

let store;
let target;
beforeEach(async () => {
    store = await openTestLocalStore();
    target = store.createPeerPayload('text', { text: 'original' });
});

const createEdit = (text, revision, fields) =>
    store.createPeerPayload('edit', { target_message_id: target.message_id, revision, text }, fields);
const createDeletion = fields => store.createPeerPayload('deletion', { target_message_id: target.message_id }, fields);
const createReaction = (emoji, revision, fields) =>
    store.createPeerPayload('reaction', { target: getPayloadKey(target), revision, emoji }, fields);

async function receiveAll(payloads, receivingStore = store) {
    for (const payload of payloads) {
        await receivingStore.receive(payload);
    }
    return receivingStore.history.getMessage(getPayloadKey(target));
}

test('an edit replaces the text and marks the message', async () => {
    expect(await receiveAll([target, createEdit('edited', 1)])).toMatchObject({
        content: { text: 'edited' },
        isEdited: true,
    });
});

test("nobody can edit another person's message", async () => {
    const edit = createEdit('forged', 1, { sender: createTestIdentity('stranger') });

    expect((await receiveAll([target, edit])).content.text).toBe('original');
});

test("nobody can delete another person's message", async () => {
    const deletion = createDeletion({ sender: createTestIdentity('stranger') });

    expect((await receiveAll([target, deletion])).type).toBe('text');
});

test('a reaction sent in another conversation is ignored', async () => {
    const otherId = randomUUID();
    await store.records.transact(transaction =>
        store.conversations.ensure(transaction, { id: otherId, kind: 'direct' }),
    );

    expect((await receiveAll([target, createReaction('👍', 1, { conversation_id: otherId })])).reactions).toEqual([]);
});

test('an edit or deletion after 24 hours is ignored', async () => {
    const lateFields = { sent_at: target.sent_at + DAY_MS + 1 };

    const message = await receiveAll([target, createEdit('late', 1, lateFields), createDeletion(lateFields)]);

    expect(message.content.text).toBe('original');
});

test('a deletion erases the content and the preview', async () => {
    const message = await receiveAll([target, createReaction('👍', 1), createDeletion()]);

    expect(message).toMatchObject({ type: 'deleted', reactions: [] });
    expect(JSON.stringify([message, await store.getConversation()])).not.toContain('original');
});

test('amendments that arrive before their target apply when it comes', async () => {
    const message = await receiveAll([createEdit('edited', 1), createReaction('👍', 1), target]);

    expect(message).toMatchObject({ content: { text: 'edited' }, reactions: [{ emoji: '👍' }] });
});

test('a message that was deleted before it arrived is never announced with its text', async () => {
    const handleAdded = jest.fn();
    store.events.on('messageAdded', handleAdded);

    await receiveAll([createDeletion(), target]);

    expect(handleAdded.mock.calls).toEqual([[expect.objectContaining({ type: 'deleted', content: {} })]]);
});

test('amendments after a deletion for everyone change nothing', async () => {
    const message = await receiveAll([target, createDeletion(), createEdit('edited', 1), createReaction('👍', 1)]);

    expect(message).toMatchObject({ type: 'deleted', reactions: [], isEdited: false });
});

test('an edit does not bring back a locally deleted message', async () => {
    await receiveAll([target]);
    await store.history.deleteMessage(getPayloadKey(target));

    expect(await receiveAll([createEdit('edited', 1)])).toBeNull();
});

test('a withdrawn reaction stays withdrawn when the earlier one arrives late', async () => {
    expect((await receiveAll([target, createReaction(null, 2), createReaction('👍', 1)])).reactions).toEqual([]);
});

test('the highest revision, then sender key ID, wins in every order, with repeats', async () => {
    const lowKey = { sender_key_id: '00000000-0000-4000-8000-000000000000' };
    const highKey = { sender_key_id: 'ffffffff-0000-4000-8000-000000000000' };
    const payloads = [
        target,
        createEdit('first', 1, highKey),
        createEdit('low key', 2, lowKey),
        createEdit('high key', 2, highKey),
        createReaction('👍', 1, lowKey),
        createReaction('🎉', 1, highKey),
    ];
    const conversation = { id: store.conversationId, kind: 'direct' };
    const orders = fc.shuffledSubarray([...payloads, ...payloads], { minLength: 2 * payloads.length });

    await fc.assert(
        fc.asyncProperty(orders, async order => {
            const message = await receiveAll(order, await openTestLocalStore({ conversation }));
            expect(message).toMatchObject({ content: { text: 'high key' }, reactions: [{ emoji: '🎉' }] });
        }),
        { seed: 1, numRuns: 50 },
    );
});
