import { randomUUID } from 'node:crypto';

import { MAX_ROOM_MEMBER_COUNT } from '~/global/limits';

import { openTestLocalStore } from '../../../../dev/testing/testLocalStore';

let store;
beforeEach(async () => {
    store = await openTestLocalStore();
});

function createConversations(count) {
    const ids = Array.from({ length: count }, () => randomUUID());
    return store.records.transact(async transaction => {
        for (const id of ids) {
            await store.conversations.ensure(transaction, { id, kind: 'direct' });
        }
    });
}

const loadRecentIds = async () => (await store.conversations.loadRecent()).map(conversation => conversation.id);

describe('unread count', () => {
    test('counts incoming messages only', async () => {
        await store.receiveTexts(2);
        await store.composer.sendText(store.conversationId, { text: 'mine' });
        await store.records.transact(transaction =>
            store.history.addNotice(transaction, store.conversationId, { kind: 'undecryptable' }),
        );

        expect((await store.getConversation()).unreadCount).toBe(2);
    });

    test('falls when an unread message is deleted', async () => {
        const [message] = await store.receiveTexts(2);

        await store.history.deleteMessage(message.key);

        expect((await store.getConversation()).unreadCount).toBe(1);
    });

    test('stays when a read message is deleted', async () => {
        const message = await store.receiveText('read');
        await store.conversations.markRead(store.conversationId);
        await store.receiveText('unread');

        await store.history.deleteMessage(message.key);

        expect((await store.getConversation()).unreadCount).toBe(1);
    });

    test('locates the first unread message', async () => {
        await store.receiveTexts(50);
        await store.conversations.markRead(store.conversationId);
        const [firstUnread] = await store.receiveTexts(100);

        expect((await store.history.loadFirstUnread(store.conversationId)).firstUnreadKey).toBe(firstUnread.key);
    });
});

describe('list', () => {
    test('the preview returns to the previous message after a deletion', async () => {
        const [first, second] = await store.receiveTexts(2);

        await store.history.deleteMessage(second.key);

        expect((await store.getConversation()).lastMessage.key).toBe(first.key);
    });

    test('a new message brings its conversation to the first screen', async () => {
        await createConversations(30);
        await store.clock.advance(1000);
        expect(await loadRecentIds()).not.toContain(store.conversationId);

        await store.receiveText('hello');

        expect(await loadRecentIds()).toContain(store.conversationId);
    });

    test('a pinned conversation stays on the first screen', async () => {
        await store.conversations.update(store.conversationId, { isPinned: true });

        await createConversations(30);

        expect(await loadRecentIds()).toContain(store.conversationId);
    });

    test('loadAll returns every conversation', async () => {
        await createConversations(120);

        expect(await store.conversations.loadAll()).toHaveLength(121);
    });

    test('a draft survives a restart', async () => {
        await store.conversations.updateDraft(store.conversationId, { text: 'half a thou' });

        expect((await (await store.reopen()).getConversation()).draft.text).toBe('half a thou');
    });
});

describe('deleting a chat', () => {
    test('removes it from the list', async () => {
        await store.conversations.remove(store.conversationId);

        expect(await store.conversations.loadAll()).toEqual([]);
    });

    test('forgets the notice that a queued message would move after', async () => {
        await store.receiveText('hello');
        await store.records.transact(transaction =>
            store.history.addNotice(transaction, store.conversationId, { kind: 'key_changed' }),
        );

        await store.conversations.remove(store.conversationId);

        expect((await store.getConversation()).lastReaderNoticeSequence).toBe(0);
    });

    test('runs the removal hook for every message', async () => {
        const removalHook = jest.fn();
        store.history.addRemovalHook(removalHook);
        await store.receiveTexts(70);

        await store.conversations.remove(store.conversationId);

        expect(removalHook).toHaveBeenCalledTimes(70);
    });

    test('continues after an interruption', async () => {
        const messages = await store.receiveTexts(70);
        store.history.addRemovalHook(() => Promise.reject(new Error('killed')));
        await expect(store.conversations.remove(store.conversationId)).rejects.toThrow('killed');

        const restartedStore = await store.reopen();

        expect(await restartedStore.history.getMessage(messages.at(-1).key)).toBeNull();
    });

    test('does not keep the store from opening when its purge fails again', async () => {
        await store.receiveTexts(5);
        store.history.addRemovalHook(() => Promise.reject(new Error('killed')));
        await expect(store.conversations.remove(store.conversationId)).rejects.toThrow('killed');
        const { keyValueStorage } = store.adapters;
        const database = keyValueStorage.open(store.identity.databaseName);
        keyValueStorage.open = () => ({ ...database, setMany: () => Promise.reject(new Error('disk full')) });

        const restartedStore = await store.reopen();

        expect(await restartedStore.conversations.loadAll()).toEqual([]);
    });

    test('lets a later message bring it back with no history', async () => {
        await store.receiveTexts(5);
        await store.conversations.remove(store.conversationId);

        const message = await store.receiveText('again');

        expect(await store.conversations.loadAll()).toMatchObject([{ unreadCount: 1 }]);
        expect(await store.loadMessages()).toEqual([message]);
    });
});

test('the notices for replacing every member of a full room fit in one transaction', async () => {
    const noticeCount = 2 * MAX_ROOM_MEMBER_COUNT;

    await store.records.transact(async transaction => {
        for (let index = 0; index < noticeCount; index += 1) {
            await store.history.addNotice(transaction, store.conversationId, { kind: 'member_joined' });
        }
    });

    expect((await store.getConversation()).nextSequence).toBe(noticeCount);
});
