import { openTestLocalStore } from '../../../../dev/testing/testLocalStore';

test('only the messages after the read position stay unread', async () => {
    const store = await openTestLocalStore();
    const messages = await store.receiveTexts(100);

    await store.conversations.markReadThrough(store.conversationId, messages[69].sequence);

    expect((await store.getConversation()).unreadCount).toBe(30);
    expect((await store.history.loadFirstUnread(store.conversationId)).firstUnreadKey).toBe(messages[70].key);
});

test('scrolling back marks nothing unread', async () => {
    const store = await openTestLocalStore();
    const messages = await store.receiveTexts(10);
    await store.conversations.markReadThrough(store.conversationId, messages[7].sequence);

    await store.conversations.markReadThrough(store.conversationId, messages[2].sequence);

    expect((await store.getConversation()).unreadCount).toBe(2);
});
