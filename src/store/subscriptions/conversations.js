import { loadConversations } from '../actions/conversations';
import { conversationChanged, conversationRemoved } from '../reducers/conversations';

export function subscribeToConversations(messenger, { dispatch }) {
    let isSubscribed = true;
    const publishChange = conversation => dispatch(conversationChanged(conversation));
    const publishRemoval = id => dispatch(conversationRemoved(id));

    messenger.events.on('conversationChanged', publishChange);
    messenger.events.on('conversationRemoved', publishRemoval);
    // A load that outlives this messenger must not write into the state of the next unlock.
    loadConversations(messenger)(action => isSubscribed && dispatch(action));

    return () => {
        isSubscribed = false;
        messenger.events.off('conversationChanged', publishChange);
        messenger.events.off('conversationRemoved', publishRemoval);
    };
}
