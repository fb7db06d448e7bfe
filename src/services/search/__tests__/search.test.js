import { openTestLocalStore } from '../../../../dev/testing/testLocalStore';
import { createMatcher } from '../matching';

let store;
beforeEach(async () => {
    store = await openTestLocalStore();
});

async function runSearch(query, signal) {
    const batches = [];
    await store.search.run(query, { signal, onResults: batch => batches.push(batch) });
    return {
        conversations: batches.flatMap(batch => batch.conversations),
        texts: batches.flatMap(batch => batch.messages).map(message => message.content.text),
    };
}

test.each([
    ['cafe', 'Meet at the CAFÉ'],
    ['café', 'meet at the cafe'],
    ['cafe\u0301', 'café'],
    ['strasse', 'Hauptstraße'],
    ['lodz', 'Łódź'],
    ["don't", 'Don’t'],
    ['istanbul', 'İstanbul'],
    [' kettle   blue ', 'a blue kettle'],
    ['1+1 (', '1+1 (two)'],
])('%j matches %j', (query, text) => {
    expect(createMatcher(query)(text)).toBe(true);
});

test.each([
    ['', 'anything'],
    ['.*', 'anything'],
    ['blue pot', 'a blue kettle'],
])('%j does not match %j', (query, text) => {
    expect(createMatcher(query)(text)).toBe(false);
});

test('messages are found in every page, newest first', async () => {
    await store.receiveText('old kettle');
    await store.receiveTexts(100);
    await store.receiveText('new kettle');

    expect((await runSearch('kettle')).texts).toEqual(['new kettle', 'old kettle']);
});

test.each(['@Marsh', 'zoe'])('%j finds the chat by username or nickname', async query => {
    await store.conversations.update(store.conversationId, { nickname: 'Zoë' });

    expect((await runSearch(query)).conversations).toMatchObject([{ id: store.conversationId }]);
});

test('an expired message is not found', async () => {
    await store.receiveText('kettle', { expires_in_seconds: 300 });
    await store.close();
    await store.clock.advance(300_000);
    store = await store.reopen();

    expect((await runSearch('kettle')).texts).toEqual([]);
});

test('an aborted search reports nothing', async () => {
    await store.receiveText('marsh');

    expect(await runSearch('marsh', AbortSignal.abort())).toEqual({ conversations: [], texts: [] });
});
