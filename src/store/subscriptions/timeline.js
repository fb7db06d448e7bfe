import { loadLatestMessages } from '../actions/timeline';
import { subscribeToMessageActions } from './messageActions';

/** Paging starts from a message in the window, so a window that deletion or expiry has emptied must be replaced. */
function needsNewWindow({ entries, hasOlder, hasNewer }) {
    return entries.length === 0 && (hasOlder || hasNewer);
}

/** Keeps open timelines current. Messages of other conversations cause no dispatch. */
export function subscribeToTimeline(messenger, { dispatch, getState }) {
    function listTimelineIds(predicate) {
        const { timeline: timelines } = getState();
        return Object.keys(timelines).filter(timelineId => predicate(timelines[timelineId]));
    }

    return subscribeToMessageActions(messenger, action => {
        if (listTimelineIds(timeline => timeline.conversationId === action.payload.conversationId).length > 0) {
            dispatch(action);
            listTimelineIds(needsNewWindow).forEach(timelineId => dispatch(loadLatestMessages(timelineId)));
        }
    });
}
