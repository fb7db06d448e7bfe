import { randomUUID } from 'node:crypto';

import { getPayloadKey, openTestLocalStore } from '../../../../dev/testing/testLocalStore';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { MAX_PENDING_TARGET_COUNT } from '../pendingAmendments';

const FIVE_MINUTES_MS = 300_000;
const DISAPPEARING = { expires_in_seconds: 300 };

let store;
beforeEach(async () => {
    store = await openTestLocalStore();
});

async function reopenAfter(durationMs) {
    await store.close();
    await store.clock.advance(durationMs);
    return store.reopen();
}

test('a message disappears while the app is open', async () => {
    const message = await store.receiveText('secret', DISAPPEARING);
    const handleRemoval = jest.fn();
    store.events.on('messageRemoved', handleRemoval);

    await store.clock.advance(FIVE_MINUTES_MS);

    await waitUntil(() => handleRemoval.mock.calls.length > 0);
    expect(handleRemoval).toHaveBeenCalledWith(message);
});

test("the time counts from storage, not from the sender's clock", async () => {
    await store.receiveText('secret', { ...DISAPPEARING, sent_at: 0 });

    const restartedStore = await reopenAfter(FIVE_MINUTES_MS - 1);

    expect(await restartedStore.loadMessages()).toHaveLength(1);
});

test('messages that expired while the app was closed are gone when it opens', async () => {
    const permanent = await store.receiveText('permanent');
    await store.receiveTexts(100, DISAPPEARING);

    const restartedStore = await reopenAfter(FIVE_MINUTES_MS);

    expect(await restartedStore.loadMessages()).toEqual([permanent]);
});

test('expiry clears the preview and the unread count', async () => {
    await store.receiveText('secret', DISAPPEARING);

    const restartedStore = await reopenAfter(FIVE_MINUTES_MS);

    expect(await restartedStore.getConversation()).toMatchObject({ lastMessage: null, unreadCount: 0 });
});

test('a later message in the same page expires at its own time', async () => {
    await store.receiveText('first', DISAPPEARING);
    await store.receiveText('second', { expires_in_seconds: 3600 });
    store = await reopenAfter(FIVE_MINUTES_MS);
    expect(await store.loadMessages()).toHaveLength(1);

    store = await reopenAfter(3_600_000);

    expect(await store.loadMessages()).toEqual([]);
});

test('an unsent message stays until it is sent', async () => {
    await store.composer.setTimer(store.conversationId, 300);
    const { key } = await store.composer.sendText(store.conversationId, { text: 'typed offline' });
    store = await reopenAfter(2 * FIVE_MINUTES_MS);
    expect(await store.history.getMessage(key)).not.toBeNull();

    await store.records.transact(transaction => store.history.setStatus(transaction, key, 'sent'));
    store = await reopenAfter(0);

    expect(await store.history.getMessage(key)).toBeNull();
});

test('an edit that waits for its target expires too', async () => {
    const target = store.createPeerPayload('text', { text: 'original' });
    const content = { target_message_id: target.message_id, revision: 1, text: 'edited' };
    await store.receive(store.createPeerPayload('edit', content, DISAPPEARING));
    store = await reopenAfter(FIVE_MINUTES_MS);

    await store.receive(target);

    expect((await store.history.getMessage(getPayloadKey(target))).content.text).toBe('original');
});

test('an edit that waits for its target expires while the app is open', async () => {
    const content = { target_message_id: randomUUID(), revision: 1, text: 'edited' };
    await store.receive(store.createPeerPayload('edit', content, DISAPPEARING));
    const recordName = `amendments/${store.conversationId}/${store.peer.accountId}:${content.target_message_id}`;
    expect(await store.records.get(recordName)).not.toBeNull();

    await store.clock.advance(FIVE_MINUTES_MS);

    await waitUntil(async () => (await store.records.get(recordName)) === null);
});

test('reactions to unknown messages cannot grow a row without bound', async () => {
    async function measureLargestRowAfterReactions(count) {
        for (let index = 0; index < count; index += 1) {
            const content = { target: `${randomUUID()}:${randomUUID()}`, revision: 1, emoji: '👍' };
            await store.receive(store.createPeerPayload('reaction', content));
        }
        return Math.max(...[...store.storedValues.values()].map(value => value.length));
    }
    const rowLengthAtLimit = await measureLargestRowAfterReactions(MAX_PENDING_TARGET_COUNT);

    expect(await measureLargestRowAfterReactions(10)).toBe(rowLengthAtLimit);
});

describe('timer', () => {
    const createTimerPayload = (seconds, revision) =>
        store.createPeerPayload('timer', {}, { expires_in_seconds: seconds, timer_revision: revision });
    const getTimer = async () => (await store.getConversation()).expiresInSeconds;

    test("a peer's change writes a notice", async () => {
        await store.receive(createTimerPayload(3600, 5));

        expect(await store.loadMessages()).toMatchObject([
            { content: { kind: 'timer_changed', username: 'marsh_fox', expiresInSeconds: 3600 } },
        ]);
    });

    test('an older change does not replace a newer one', async () => {
        await store.receive(createTimerPayload(3600, 5));
        await store.receive(createTimerPayload(null, 4));

        expect(await getTimer()).toBe(3600);
    });

    test('a peer cannot choose a revision that makes the user’s next one invalid', async () => {
        await store.receive(createTimerPayload(3600, Number.MAX_SAFE_INTEGER));

        await store.composer.setTimer(store.conversationId, 300);

        expect(Number.isSafeInteger(store.queuedPayloads[0].timer_revision)).toBe(true);
    });

    test('a new device learns it from an ordinary message', async () => {
        await store.receiveText('hello', { expires_in_seconds: 3600, timer_revision: 5 });

        expect(await getTimer()).toBe(3600);
    });

    test.each([
        ["a non-admin's change in a room is ignored", false, null],
        ["an admin's change in a room applies", true, 3600],
    ])('%s', async (_title, isSenderAdmin, expectedTimer) => {
        store = await openTestLocalStore({ conversation: { id: randomUUID(), kind: 'room' } });

        await store.receive(createTimerPayload(3600, 5), { isSenderAdmin });

        expect(await getTimer()).toBe(expectedTimer);
    });

    describe("on a room member's new device", () => {
        const MEMBER_FIELDS = { expires_in_seconds: 3600, timer_revision: 5 };
        const receiveFromAdmin = () => store.receive(store.createPeerPayload('room_key', {}), { isSenderAdmin: true });

        beforeEach(async () => {
            store = await openTestLocalStore({ conversation: { id: randomUUID(), kind: 'room' } });
        });

        test("a member's message sets it until an admin is heard", async () => {
            await store.receiveText('hello', MEMBER_FIELDS);

            expect(await getTimer()).toBe(3600);
        });

        test("an admin's payload replaces what a member stated", async () => {
            await store.receiveText('hello', MEMBER_FIELDS);

            await receiveFromAdmin();

            expect(await getTimer()).toBeNull();
        });

        test("a member's message changes nothing once an admin is heard", async () => {
            await receiveFromAdmin();

            await store.receiveText('hello', MEMBER_FIELDS);

            expect(await getTimer()).toBeNull();
        });
    });

    test("a new chat takes the user's default", async () => {
        await store.preferences.update({ defaultExpiresInSeconds: 86_400 });

        await store.records.transact(transaction => store.history.applyDefaultTimer(transaction, store.conversationId));
        await store.composer.sendText(store.conversationId, { text: 'hello' });

        expect(store.queuedPayloads).toMatchObject([{ expires_in_seconds: 86_400 }]);
    });
});
