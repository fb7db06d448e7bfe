import { openTestLocalStore } from '../../../../dev/testing/testLocalStore';

let store;
let message;
beforeEach(async () => {
    store = await openTestLocalStore();
    message = await store.composer.sendText(store.conversationId, { text: 'at 7' });
    await store.composer.editDrafts.start(message);
});

test('an unsaved edit survives a restart', async () => {
    await store.composer.editDrafts.saveText(message, 'at 8');

    const reopenedStore = await store.reopen();

    expect((await reopenedStore.getConversation()).editDraft).toEqual({ messageKey: message.key, text: 'at 8' });
});

test('a late save does not restore an edit that has ended', async () => {
    await store.composer.editDrafts.end(store.conversationId);

    await store.composer.editDrafts.saveText(message, 'at 8');

    expect((await store.getConversation()).editDraft).toBeNull();
});

test.each([
    ['deleted locally', () => store.history.deleteMessage(message.key)],
    ['deleted for everyone', () => store.composer.deleteForEveryone(message.key)],
    ['deleted with its chat', () => store.conversations.remove(store.conversationId)],
])('the edit is removed when its message is %s', async (_cause, removeMessage) => {
    await removeMessage();

    expect((await store.getConversation()).editDraft).toBeNull();
});
