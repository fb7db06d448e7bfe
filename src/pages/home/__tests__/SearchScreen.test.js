import { act, screen } from '@testing-library/react-native';

import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { fillFields, pressControl } from '../../../../dev/testing/formActions';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import {
    createConversationsState,
    createDirectConversation,
    createTextMessage,
} from '../../../../dev/testing/screenData';
import { createExcerpt } from '../search/excerpt';
import SearchScreen from '../search/SearchScreen';
import { DEBOUNCE_MS, MAX_MESSAGE_RESULT_COUNT } from '../search/useSearchResults';

const CONVERSATION = createDirectConversation('marsh_fox');
const MESSAGE = createTextMessage('The train is late', { conversationId: CONVERSATION.id });

/** Starts a search that the test drives: `scan.report(messages)` streams a batch and `scan.finish()` ends it. */
async function startSearch() {
    const clock = createFakeClock();
    const scan = {};
    function run(query, { signal, onResults }) {
        return new Promise(resolve => {
            scan.signal = signal;
            scan.report = messages => act(async () => onResults({ conversations: [], messages }));
            scan.finish = () => act(async () => resolve());
        });
    }
    const result = renderScreen(SearchScreen, {
        services: { adapters: createNodeAdapters({ clock }) },
        messenger: { search: { run } },
        preloadedState: createConversationsState([CONVERSATION]),
    });
    await fillFields({ 'Search chats and messages': 'train' });
    await act(() => clock.advance(DEBOUNCE_MS));
    return { ...result, scan };
}

test('a result appears while the scan continues', async () => {
    const { scan } = await startSearch();

    await scan.report([MESSAGE]);

    expect(screen.getByText('The train is late')).toBeOnTheScreen();
    expect(screen.getByLabelText('Searching…')).toBeOnTheScreen();
});

test('a result opens its conversation at the message', async () => {
    const { scan, navigationActions } = await startSearch();
    await scan.report([MESSAGE]);

    await pressControl(/The train is late/);

    expect(navigationActions).toMatchObject([{ params: { conversationId: CONVERSATION.id, messageKey: MESSAGE.key } }]);
});

test('a scan with no match ends at No results', async () => {
    const { scan } = await startSearch();

    await scan.finish();

    expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('a changed query aborts the running scan', async () => {
    const { scan } = await startSearch();

    await fillFields({ 'Search chats and messages': 'trains' });

    expect(scan.signal.aborted).toBe(true);
});

test('the scan is aborted at the result limit', async () => {
    const { scan } = await startSearch();

    await scan.report(
        Array.from({ length: MAX_MESSAGE_RESULT_COUNT }, (_, index) => ({ ...MESSAGE, key: `key-${index}` })),
    );

    expect(scan.signal.aborted).toBe(true);
});

test.each([
    ['expires', 'messageRemoved', MESSAGE],
    ['is deleted for everyone', 'messageChanged', { ...MESSAGE, type: 'deleted', content: {} }],
])('a result disappears when its message %s', async (_reason, eventName, message) => {
    const { scan, messenger } = await startSearch();
    await scan.report([MESSAGE]);

    await act(async () => messenger.events.emit(eventName, message));

    expect(screen.queryByText('The train is late')).toBeNull();
});

test('an excerpt starts shortly before a late match', () => {
    const segments = createExcerpt('1 2 3 4 5 6 7 8 9 10 Café 12', 'cafe');

    expect(segments.map(segment => segment.text).join('')).toBe('…7 8 9 10 Café 12');
});

test('an excerpt marks a word that differs in case and accents', () => {
    expect(createExcerpt('At Café Zoë', 'cafe').filter(segment => segment.isMatch)).toEqual([
        { text: ' Café', isMatch: true },
    ]);
});
