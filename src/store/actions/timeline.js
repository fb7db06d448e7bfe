import {
    getNewerCursor,
    getOlderCursor,
    highlightChanged,
    messageBatchCommitted,
    newerPageLoaded,
    olderPageLoaded,
    selectTimeline,
    selectTimelineMessage,
    timelineOpened,
    windowFailed,
    windowLoaded,
} from '~/store/reducers/timeline';
import { subscribeToMessageActions } from '~/store/subscriptions/messageActions';

/**
 * Builds a thunk that dispatches the action returned by `readPage(history, timeline)`. A message event that
 * fires during the read may be missing from the page, so those events are dispatched again after it.
 */
function createPageThunk(timelineId, readPage) {
    return async (dispatch, getState, { services }) => {
        const messenger = services.getMessenger();
        const timeline = selectTimeline(getState(), timelineId);
        if (!messenger || !timeline) {
            return;
        }
        const concurrentActions = [];
        const unsubscribe = subscribeToMessageActions(messenger, action => concurrentActions.push(action));
        const pageAction = await readPage(messenger.history, timeline)
            .catch(() => windowFailed({ timelineId }))
            .finally(unsubscribe);
        if (pageAction) {
            dispatch(pageAction);
            dispatch(messageBatchCommitted(concurrentActions));
        }
    };
}

/** Opens at `messageKey` if that message still exists, otherwise at the first unread or the latest message. */
export function openTimeline({ timelineId, conversationId, messageKey }) {
    const loadFirstWindow = createPageThunk(timelineId, async history => {
        if (messageKey && (await history.getMessage(messageKey))) {
            const page = await history.loadAround(conversationId, messageKey);
            return windowLoaded({ timelineId, page, anchorKey: messageKey });
        }
        return windowLoaded({ timelineId, page: await history.loadFirstUnread(conversationId) });
    });
    return dispatch => {
        dispatch(timelineOpened({ timelineId, conversationId }));
        return dispatch(loadFirstWindow);
    };
}

export function loadLatestMessages(timelineId) {
    return createPageThunk(timelineId, async (history, { conversationId }) =>
        windowLoaded({ timelineId, page: await history.loadLatest(conversationId) }),
    );
}

function loadMessagesAround(timelineId, messageKey) {
    return createPageThunk(timelineId, async (history, { conversationId }) =>
        windowLoaded({ timelineId, page: await history.loadAround(conversationId, messageKey), anchorKey: messageKey }),
    );
}

export function loadOlderMessages(timelineId) {
    return createPageThunk(timelineId, async (history, timeline) => {
        const cursor = getOlderCursor(timeline);
        if (cursor === null) {
            return null;
        }
        return olderPageLoaded({ timelineId, cursor, page: await history.loadBefore(timeline.conversationId, cursor) });
    });
}

export function loadNewerMessages(timelineId) {
    return createPageThunk(timelineId, async (history, timeline) => {
        const cursor = getNewerCursor(timeline);
        if (cursor === null) {
            return null;
        }
        return newerPageLoaded({ timelineId, cursor, page: await history.loadAfter(timeline.conversationId, cursor) });
    });
}

/** Highlights a message, first moving the window to it if the window does not hold it. */
export function revealMessage(timelineId, messageKey) {
    return (dispatch, getState) =>
        selectTimelineMessage(getState(), timelineId, messageKey)
            ? dispatch(highlightChanged({ timelineId, messageKey }))
            : dispatch(loadMessagesAround(timelineId, messageKey));
}
