import { messageAdded, messageChanged, messageRemoved } from '~/store/reducers/timeline';

const ACTION_CREATORS = { messageAdded, messageChanged, messageRemoved, messageMoved: messageRemoved };

/** Passes each stored message event to `onAction` as a timeline action. Returns the unsubscribe function. */
export function subscribeToMessageActions(messenger, onAction) {
    const listeners = Object.entries(ACTION_CREATORS).map(([eventName, createAction]) => [
        eventName,
        message => onAction(createAction(message)),
    ]);
    listeners.forEach(([eventName, listener]) => messenger.events.on(eventName, listener));
    return () => listeners.forEach(([eventName, listener]) => messenger.events.off(eventName, listener));
}
