import EventEmitter from 'eventemitter3';

import { waitUntil } from '../../../../dev/testing/waitUntil';
import { selectConversation, selectListedConversations, selectLoadStatus } from '../../reducers/conversations';
import { createStore } from '../../store';
import { subscribeToConversations } from '../conversations';

const createConversation = (id, fields) => ({ id, isPinned: false, isHidden: false, lastMessageAt: 0, ...fields });

/** Subscribes a store to a messenger whose full load never ends; `publishChunk` delivers a part of it. */
async function subscribeStore(loadRecent) {
    const store = createStore({ services: {}, preloadedState: { session: { phase: 'unlocked' } } });
    const events = new EventEmitter();
    const loadAll = jest.fn(() => new Promise(() => {}));
    const unsubscribe = subscribeToConversations({ events, conversations: { loadRecent, loadAll } }, store);
    await waitUntil(() => selectLoadStatus(store.getState()) !== 'loading');
    return {
        store,
        events,
        unsubscribe,
        publishChunk: chunk => loadAll.mock.calls[0][0](chunk),
        getListedIds: () => selectListedConversations(store.getState()).map(({ id }) => id),
    };
}

test('the first screenful is listed before the full load ends', async () => {
    const { getListedIds } = await subscribeStore(async () => [createConversation('recent')]);

    expect(getListedIds()).toEqual(['recent']);
});

test('pinned conversations come first, then the most recently active', async () => {
    const { getListedIds } = await subscribeStore(async () => [
        createConversation('older', { lastMessageAt: 2 }),
        createConversation('pinned', { lastMessageAt: 1, isPinned: true }),
        createConversation('newer', { lastMessageAt: 3 }),
    ]);

    expect(getListedIds()).toEqual(['pinned', 'newer', 'older']);
});

test('a hidden conversation is not listed', async () => {
    const { events, getListedIds } = await subscribeStore(async () => []);

    events.emit('conversationChanged', createConversation('hidden', { isHidden: true }));
    await Promise.resolve();

    expect(getListedIds()).toEqual([]);
});

test('a loaded chunk does not overwrite a newer change', async () => {
    const { store, events, publishChunk } = await subscribeStore(async () => []);

    events.emit('conversationChanged', createConversation('chat', { lastMessageAt: 2 }));
    await Promise.resolve();
    publishChunk([createConversation('chat', { lastMessageAt: 1 })]);

    expect(selectConversation(store.getState(), 'chat').lastMessageAt).toBe(2);
});

test('the changes of one transaction update the store once, in order', async () => {
    const { store, events, getListedIds } = await subscribeStore(async () => []);
    const listedIdsByUpdate = [];
    store.subscribe(() => listedIdsByUpdate.push(getListedIds()));

    events.emit('conversationChanged', createConversation('kept'));
    events.emit('conversationChanged', createConversation('removed'));
    events.emit('conversationRemoved', 'removed');
    await Promise.resolve();

    expect(listedIdsByUpdate).toEqual([['kept']]);
});

test('a chunk that arrives after unsubscribing is dropped', async () => {
    const { unsubscribe, publishChunk, getListedIds } = await subscribeStore(async () => []);

    unsubscribe();
    publishChunk([createConversation('late')]);

    expect(getListedIds()).toEqual([]);
});

test('a failed read sets the failed status', async () => {
    const { store } = await subscribeStore(() => Promise.reject(new Error('Storage read failed')));

    expect(selectLoadStatus(store.getState())).toBe('failed');
});
