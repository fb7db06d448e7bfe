import { buildTimelineItems } from '../timeline/timelineItems';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const NOON = new Date(2026, 4, 12, 12).getTime();

function buildItems(entryFields, options) {
    const entries = entryFields.map((fields, index) => ({
        key: `message-${index}`,
        senderAccountId: 'alice',
        isNotice: false,
        time: NOON,
        ...fields,
    }));
    return buildTimelineItems({ entries, hasOlder: false, firstUnreadKey: null, ...options });
}

const getTypes = items => items.map(item => item.type);
const countGroups = items => items.filter(item => item.isFirstInGroup).length;

test('one sender within 3 minutes forms a group', () => {
    const items = buildItems([{}, { time: NOON + 3 * MINUTE_MS }]);

    expect(items.slice(-2)).toMatchObject([
        { isFirstInGroup: true, isLastInGroup: false },
        { isFirstInGroup: false, isLastInGroup: true },
    ]);
});

test.each([
    ['a longer pause', [{}, { time: NOON + 3 * MINUTE_MS + 1 }]],
    ['another sender', [{}, { senderAccountId: 'bob' }]],
    ['a notice', [{}, { isNotice: true }, {}]],
])('%s starts a new group', (_cause, entries) => {
    expect(countGroups(buildItems(entries))).toBe(2);
});

test('each day starts with a date', () => {
    expect(getTypes(buildItems([{}, { time: NOON + DAY_MS }]))).toEqual([
        'start',
        'date',
        'message',
        'date',
        'message',
    ]);
});

test('a delayed message from an earlier day adds no date', () => {
    expect(getTypes(buildItems([{}, { time: NOON - DAY_MS }, {}]))).toEqual([
        'start',
        'date',
        'message',
        'message',
        'message',
    ]);
});

test('a window in the middle of history starts with its first message', () => {
    expect(getTypes(buildItems([{}], { hasOlder: true }))).toEqual(['message']);
});

test('the unread divider precedes the first unread message', () => {
    const items = buildItems([{}, {}], { firstUnreadKey: 'message-1' });

    expect(items.slice(-2).map(item => item.key)).toEqual(['unread', 'message-1']);
});
