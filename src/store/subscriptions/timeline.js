import { loadLatestMessages } from '../actions/timeline';
import { messageBatchCommitted } from '../reducers/timeline';
import { createActionBatcher } from './actionBatcher';
import { subscribeToMessageActions } from './messageActions';

/** Paging starts from a message in the window, so a window that deletion or expiry has emptied must be replaced. */
function needsNewWindow({ entries, hasOlder, hasNewer }) {
    return entries.length === 0 && (hasOlder || hasNewer);
}

/** Keeps open timelines current, with one dispatch for each transaction. Messages of other conversations cause no dispatch. */
export function subscribeToTimeline(messenger, { dispatch, getState }) {
    function listTimelineIds(predicate) {
        const { timeline: timelines } = getState();
        return Object.keys(timelines).filter(timelineId => predicate(timelines[timelineId]));
    }

    const addToBatch = createActionBatcher(actions => {
        dispatch(messageBatchCommitted(actions));
        listTimelineIds(needsNewWindow).forEach(timelineId => dispatch(loadLatestMessages(timelineId)));
    });

    return subscribeToMessageActions(messenger, action => {
        if (listTimelineIds(timeline => timeline.conversationId === action.payload.conversationId).length > 0) {
            addToBatch(action);
        }
    });
}
