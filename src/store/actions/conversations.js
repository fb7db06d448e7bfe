import { conversationsLoaded, conversationsLoadFailed } from '../reducers/conversations';

/** Publishes the first screenful before reading the rest, so the time to the first row does not grow with the list. */
export function loadConversations({ conversations }) {
    return async dispatch => {
        try {
            dispatch(conversationsLoaded(await conversations.loadRecent()));
            await conversations.loadAll(chunk => dispatch(conversationsLoaded(chunk)));
        } catch {
            dispatch(conversationsLoadFailed());
        }
    };
}
