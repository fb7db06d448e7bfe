import { messageAdded, messageChanged, messageRemoved } from '~/store/reducers/timeline';

const ACTION_CREATORS = { messageAdded, messageChanged, messageRemoved };

/** Passes each stored message event to `onAction` as a timeline action. Returns the unsubscribe function. */
export function subscribeToMessageActions(messenger, onAction) {
    const listeners = Object.entries(ACTION_CREATORS).map(([eventName, createAction]) => [
        eventName,
        message => onAction(createAction(message)),
    ]);
    listeners.forEach(([eventName, listener]) => messenger.events.on(eventName, listener));
    return () => listeners.forEach(([eventName, listener]) => messenger.events.off(eventName, listener));
}

/** Keeps open timelines current. Messages of other conversations cause no dispatch. */
export function subscribeToTimeline(messenger, { dispatch, getState }) {
    return subscribeToMessageActions(messenger, action => {
        const timelines = Object.values(getState().timeline);
        if (timelines.some(timeline => timeline.conversationId === action.payload.conversationId)) {
            dispatch(action);
        }
    });
}
