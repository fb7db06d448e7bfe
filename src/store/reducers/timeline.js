import { createSlice, original } from '@reduxjs/toolkit';

/** A timeline never holds more messages than this, however far the user scrolls. */
export const MAX_WINDOW_SIZE = 400;
const TRIMMED_WINDOW_SIZE = 300;

/** A batch that adds at least this many messages is a burst. */
const MIN_BURST_SIZE = 8;
// More rows than a screen shows.
const MIN_WINDOW_SIZE_AFTER_BURST = 30;

/**
 * The fields that decide a message's position and grouping. They never change, so a receipt, an edit or a
 * reaction leaves `entries` untouched and the list does not re-render.
 */
function createEntry(message) {
    return {
        key: message.key,
        sequence: message.sequence,
        senderAccountId: message.senderAccountId,
        isNotice: message.type === 'notice',
        time: getDisplayTime(message),
    };
}

/** The sender's time, unless the sender's clock was ahead of this device's. */
export function getDisplayTime(message) {
    return Math.min(message.sentAt, message.storedAt);
}

function createTimeline(conversationId) {
    return {
        conversationId,
        status: 'loading',
        // Increments whenever the window is replaced, which remounts the list at `anchorKey`.
        generation: 0,
        // Increments whenever a burst slides the window.
        burstCount: 0,
        anchorKey: null,
        entries: [],
        messages: {},
        hasOlder: false,
        hasNewer: false,
        firstUnreadKey: null,
        highlightedKey: null,
        isAtLatest: false,
    };
}

function addMessages(timeline, messages) {
    const newMessages = messages.filter(message => !timeline.messages[message.key]);
    for (const message of newMessages) {
        timeline.messages[message.key] = message;
    }
    return newMessages.map(createEntry);
}

function removeEntries(timeline, startIndex, count) {
    for (const entry of timeline.entries.splice(startIndex, count)) {
        delete timeline.messages[entry.key];
    }
}

function trimOldest(timeline) {
    if (timeline.entries.length > MAX_WINDOW_SIZE) {
        removeEntries(timeline, 0, timeline.entries.length - TRIMMED_WINDOW_SIZE);
        timeline.hasOlder = true;
    }
}

function trimNewest(timeline) {
    if (timeline.entries.length > MAX_WINDOW_SIZE) {
        removeEntries(timeline, TRIMMED_WINDOW_SIZE, timeline.entries.length - TRIMMED_WINDOW_SIZE);
        timeline.hasNewer = true;
    }
}

/**
 * Drops as many old messages as a burst has added below a user who follows the latest one. The list then keeps its
 * length and its offset, and renders one screenful instead of scrolling through the whole burst.
 */
function slideWindowAfterBurst(timeline) {
    const previous = original(timeline);
    const excessCount = timeline.entries.length - Math.max(previous.entries.length, MIN_WINDOW_SIZE_AFTER_BURST);
    if (timeline.isAtLatest && excessCount >= MIN_BURST_SIZE) {
        removeEntries(timeline, 0, excessCount);
        timeline.hasOlder = true;
        timeline.burstCount += 1;
    }
}

/** Wraps a reducer of one timeline. An action for a timeline that has closed is ignored. */
function forTimeline(reduce) {
    return (state, { payload }) => {
        if (state[payload.timelineId]) {
            reduce(state[payload.timelineId], payload);
        }
    };
}

/** Wraps a reducer that applies to every open timeline of the message's conversation. */
function forMessage(reduce) {
    return (state, { payload: message }) => {
        for (const timeline of Object.values(state)) {
            if (timeline.conversationId === message.conversationId && timeline.status === 'ready') {
                reduce(timeline, message);
            }
        }
    };
}

/** One bounded window of messages for each mounted Conversation screen, by `timelineId`. */
const timelineSlice = createSlice({
    name: 'timeline',
    initialState: {},
    reducers: {
        timelineOpened(state, { payload: { timelineId, conversationId } }) {
            state[timelineId] = createTimeline(conversationId);
        },
        timelineClosed(state, { payload: { timelineId } }) {
            delete state[timelineId];
        },
        windowLoaded: forTimeline((timeline, { page, anchorKey = null }) => {
            timeline.status = 'ready';
            timeline.generation += 1;
            timeline.messages = {};
            timeline.entries = addMessages(timeline, page.messages);
            timeline.hasOlder = page.olderCursor !== null;
            timeline.hasNewer = page.newerCursor !== null;
            timeline.firstUnreadKey = page.firstUnreadKey ?? null;
            timeline.anchorKey = anchorKey ?? timeline.firstUnreadKey;
            timeline.highlightedKey = anchorKey;
            timeline.isAtLatest = timeline.anchorKey === null;
        }),
        windowFailed: forTimeline(timeline => {
            timeline.status = 'failed';
        }),
        olderPageLoaded: forTimeline((timeline, { page, cursor }) => {
            if (cursor === getOlderCursor(timeline)) {
                timeline.entries.unshift(...addMessages(timeline, page.messages));
                timeline.hasOlder = page.olderCursor !== null;
                trimNewest(timeline);
            }
        }),
        newerPageLoaded: forTimeline((timeline, { page, cursor }) => {
            if (cursor === getNewerCursor(timeline)) {
                timeline.entries.push(...addMessages(timeline, page.messages));
                timeline.hasNewer = page.newerCursor !== null;
                timeline.isAtLatest = false;
                trimOldest(timeline);
            }
        }),
        scrollPositionChanged: forTimeline((timeline, { isAtLatest }) => {
            timeline.isAtLatest = isAtLatest;
        }),
        highlightChanged: forTimeline((timeline, { messageKey }) => {
            timeline.highlightedKey = messageKey;
        }),
        messageAdded: forMessage((timeline, message) => {
            // A page thunk repeats events, and a burst may have dropped the message since the first time.
            if (timeline.hasNewer || message.sequence <= timeline.entries.at(-1)?.sequence) {
                return;
            }
            if (timeline.entries.length >= MAX_WINDOW_SIZE && !timeline.isAtLatest) {
                // Trimming the oldest messages could remove the one being read.
                timeline.hasNewer = true;
                return;
            }
            timeline.entries.push(...addMessages(timeline, [message]));
            if (message.isOutgoing) {
                timeline.firstUnreadKey = null;
            }
        }),
        messageChanged: forMessage((timeline, message) => {
            if (timeline.messages[message.key]) {
                timeline.messages[message.key] = message;
            }
        }),
        messageRemoved: forMessage((timeline, message) => {
            // By sequence: a repeated event of a moved message must not remove it from its new position.
            const index = timeline.entries.findIndex(entry => entry.sequence === message.sequence);
            if (index >= 0) {
                removeEntries(timeline, index, 1);
            }
        }),
        /** Applies a list of the three actions above to one draft, so the window is copied once for all of them. */
        messageBatchCommitted(state, { payload: actions }) {
            actions.forEach(action => timelineSlice.reducer(state, action));
            for (const timeline of Object.values(state)) {
                slideWindowAfterBurst(timeline);
                trimOldest(timeline);
            }
        },
    },
});

/** The sequence to load older messages from, or null at the start of the conversation. */
export function getOlderCursor(timeline) {
    return timeline?.hasOlder ? (timeline.entries[0]?.sequence ?? null) : null;
}

/** The sequence to load newer messages from, or null when the window ends with the latest message. */
export function getNewerCursor(timeline) {
    return timeline?.hasNewer ? (timeline.entries.at(-1)?.sequence ?? null) : null;
}

export function selectTimeline(state, timelineId) {
    return state.timeline[timelineId];
}

export function selectTimelineMessage(state, timelineId, messageKey) {
    return state.timeline[timelineId]?.messages[messageKey];
}

export const {
    timelineOpened,
    timelineClosed,
    windowLoaded,
    windowFailed,
    olderPageLoaded,
    newerPageLoaded,
    scrollPositionChanged,
    highlightChanged,
    messageAdded,
    messageChanged,
    messageRemoved,
    messageBatchCommitted,
} = timelineSlice.actions;

export default timelineSlice;
