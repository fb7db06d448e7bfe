import { openTestLocalStore } from '../../../dev/testing/testLocalStore';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
    loadLatestMessages,
    loadNewerMessages,
    loadOlderMessages,
    openTimeline,
    revealMessage,
} from '../actions/timeline';
import { MAX_WINDOW_SIZE, scrollPositionChanged, selectTimeline } from '../reducers/timeline';
import { createStore } from '../store';
import { subscribeToTimeline } from '../subscriptions/timeline';

const timelineId = 'timeline';
const LONG_HISTORY_SIZE = MAX_WINDOW_SIZE + 150;

async function setUpTimeline({ messageCount }) {
    const messenger = await openTestLocalStore();
    const { conversationId } = messenger;
    const messages = await messenger.receiveTexts(messageCount);
    await messenger.conversations.markRead(conversationId);
    const store = createStore({
        services: { getMessenger: () => messenger },
        preloadedState: { session: { phase: 'unlocked' } },
    });
    subscribeToTimeline(messenger, store);
    const getTimeline = () => selectTimeline(store.getState(), timelineId);

    return {
        messenger,
        keys: messages.map(message => message.key),
        dispatch: store.dispatch,
        subscribe: store.subscribe,
        getTimeline,
        getKeys: () => getTimeline().entries.map(entry => entry.key),
        open: options => store.dispatch(openTimeline({ timelineId, conversationId, ...options })),
        async loadUntilOldest() {
            while (getTimeline().hasOlder) {
                await store.dispatch(loadOlderMessages(timelineId));
            }
        },
    };
}

test('a conversation with no unread message opens at its latest message', async () => {
    const { open, getKeys, getTimeline, keys } = await setUpTimeline({ messageCount: 200 });

    await open();

    expect(getKeys().at(-1)).toBe(keys.at(-1));
    expect(getTimeline()).toMatchObject({ hasOlder: true, hasNewer: false, isAtLatest: true });
});

test('a conversation with unread messages opens at the first of them', async () => {
    const { open, getTimeline, messenger } = await setUpTimeline({ messageCount: 5 });
    const [firstUnread] = await messenger.receiveTexts(200);

    await open();

    expect(getTimeline()).toMatchObject({
        anchorKey: firstUnread.key,
        firstUnreadKey: firstUnread.key,
        hasNewer: true,
    });
});

test('paging to the oldest message keeps the window bounded and contiguous', async () => {
    const { open, loadUntilOldest, getKeys, keys } = await setUpTimeline({ messageCount: LONG_HISTORY_SIZE });
    await open();

    await loadUntilOldest();

    expect(getKeys().length).toBeLessThanOrEqual(MAX_WINDOW_SIZE);
    expect(getKeys()).toEqual(keys.slice(0, getKeys().length));
});

test('paging forward from a trimmed window reaches the latest message with no gap', async () => {
    const { open, loadUntilOldest, dispatch, getTimeline, getKeys, keys } = await setUpTimeline({
        messageCount: LONG_HISTORY_SIZE,
    });
    await open();
    await loadUntilOldest();

    while (getTimeline().hasNewer) {
        await dispatch(loadNewerMessages(timelineId));
    }

    expect(getKeys().length).toBeLessThanOrEqual(MAX_WINDOW_SIZE);
    expect(getKeys()).toEqual(keys.slice(-getKeys().length));
});

test('two concurrent requests for the same page add it once', async () => {
    const { open, dispatch, getKeys, keys } = await setUpTimeline({ messageCount: 200 });
    await open();

    await Promise.all([dispatch(loadOlderMessages(timelineId)), dispatch(loadOlderMessages(timelineId))]);

    expect(getKeys()).toEqual(keys.slice(-getKeys().length));
});

test('a message stored while the first page is being read appears', async () => {
    const { open, messenger, getKeys } = await setUpTimeline({ messageCount: 3 });
    const { loadFirstUnread } = messenger.history;
    let lateMessage;
    messenger.history.loadFirstUnread = async conversationId => {
        const page = await loadFirstUnread(conversationId);
        lateMessage = await messenger.receiveText('late');
        return page;
    };

    await open();

    expect(getKeys().at(-1)).toBe(lateMessage.key);
});

test('messages that move while the first page is being read appear at their new positions', async () => {
    const { open, messenger, getKeys, keys } = await setUpTimeline({ messageCount: 3 });
    const { loadFirstUnread, moveToEnd } = messenger.history;
    jest.spyOn(messenger.history, 'loadFirstUnread').mockImplementationOnce(async conversationId => {
        await messenger.records.transact(async transaction => {
            await moveToEnd(transaction, keys[0]);
            await moveToEnd(transaction, keys[1]);
        });
        await messenger.conversations.markRead(conversationId);
        return loadFirstUnread(conversationId);
    });

    await open();

    expect(getKeys()).toEqual([keys[2], keys[0], keys[1]]);
});

test('a new message is not appended to a window in the middle of history', async () => {
    const { open, messenger, getKeys, keys } = await setUpTimeline({ messageCount: 200 });
    await open({ messageKey: keys[0] });

    const message = await messenger.receiveText('new');

    expect(getKeys()).not.toContain(message.key);
});

test('a flood of new messages does not evict the ones being read', async () => {
    const { open, messenger, dispatch, getKeys, keys } = await setUpTimeline({ messageCount: 20 });
    await open();
    dispatch(scrollPositionChanged({ timelineId, isAtLatest: false }));

    await messenger.receiveTexts(MAX_WINDOW_SIZE);

    expect(getKeys()).toHaveLength(MAX_WINDOW_SIZE);
    expect(getKeys()[0]).toBe(keys[0]);
});

test('revealing a message outside the window moves the window to it', async () => {
    const { open, dispatch, getTimeline, keys } = await setUpTimeline({ messageCount: 200 });
    await open();

    await dispatch(revealMessage(timelineId, keys[3]));

    expect(getTimeline()).toMatchObject({ anchorKey: keys[3], highlightedKey: keys[3], hasNewer: true });
});

test('loading the latest messages replaces a window in the middle of history', async () => {
    const { open, dispatch, getKeys, keys } = await setUpTimeline({ messageCount: 200 });
    await open({ messageKey: keys[0] });

    await dispatch(loadLatestMessages(timelineId));

    expect(getKeys().at(-1)).toBe(keys.at(-1));
});

test('a failed read sets the failed status', async () => {
    const { open, messenger, getTimeline } = await setUpTimeline({ messageCount: 1 });
    messenger.history.loadFirstUnread = () => Promise.reject(new Error('Storage read failed'));

    await open();

    expect(getTimeline().status).toBe('failed');
});

test('a window whose messages have all been deleted shows the older ones', async () => {
    const { open, getKeys, keys, messenger } = await setUpTimeline({ messageCount: 200 });
    await open();
    const windowKeys = getKeys();

    for (const key of windowKeys) {
        await messenger.history.deleteMessage(key);
    }
    await waitUntil(() => getKeys().length > 0);

    expect(getKeys().at(-1)).toBe(keys.at(-1 - windowKeys.length));
});

test('the messages of one transaction update the store once', async () => {
    const { open, subscribe, getKeys, messenger } = await setUpTimeline({ messageCount: 1 });
    const { records, history, conversationId } = messenger;
    await open();
    const entryCountsByUpdate = [];
    subscribe(() => entryCountsByUpdate.push(getKeys().length));

    await records.transact(async transaction => {
        await history.addNotice(transaction, conversationId, { kind: 'room_created' });
        await history.addNotice(transaction, conversationId, { kind: 'room_left' });
    });

    expect(entryCountsByUpdate).toEqual([3]);
});

test('a burst slides the window to its last messages and keeps the window’s size', async () => {
    const { open, getKeys, messenger } = await setUpTimeline({ messageCount: 40 });
    await open();

    const burstKeys = (await messenger.receiveBurst(100)).map(message => message.key);

    expect(getKeys()).toEqual(burstKeys.slice(-40));
});

test('the messages that a burst dropped can be paged back in', async () => {
    const { open, getKeys, keys, loadUntilOldest, messenger } = await setUpTimeline({ messageCount: 5 });
    await open();
    const burstKeys = (await messenger.receiveBurst(100)).map(message => message.key);

    await loadUntilOldest();

    expect(getKeys()).toEqual([...keys, ...burstKeys]);
});

test('a burst drops nothing while the user reads older messages', async () => {
    const { open, dispatch, getKeys, keys, messenger } = await setUpTimeline({ messageCount: 40 });
    await open();
    dispatch(scrollPositionChanged({ timelineId, isAtLatest: false }));

    const burstKeys = (await messenger.receiveBurst(100)).map(message => message.key);

    expect(getKeys()).toEqual([...keys, ...burstKeys]);
});

test('a burst stored while an older page is being read stays in order', async () => {
    const { open, dispatch, getKeys, messenger } = await setUpTimeline({ messageCount: 104 });
    await open();
    const windowSize = getKeys().length;
    const { loadBefore } = messenger.history;
    let burstKeys;
    jest.spyOn(messenger.history, 'loadBefore').mockImplementationOnce(async (conversationId, cursor) => {
        burstKeys = (await messenger.receiveBurst(100)).map(message => message.key);
        return loadBefore(conversationId, cursor);
    });

    await dispatch(loadOlderMessages(timelineId));

    expect(getKeys()).toEqual(burstKeys.slice(-windowSize));
});

test('following single messages keeps the window bounded', async () => {
    const { open, getKeys, messenger } = await setUpTimeline({ messageCount: 1 });
    await open();

    await messenger.receiveTexts(MAX_WINDOW_SIZE);

    expect(getKeys().length).toBeLessThanOrEqual(MAX_WINDOW_SIZE);
});
