import { loadConversations } from '../actions/conversations';
import { conversationBatchCommitted, conversationChanged, conversationRemoved } from '../reducers/conversations';
import { createActionBatcher } from './actionBatcher';

export function subscribeToConversations(messenger, { dispatch }) {
    let isSubscribed = true;
    const addToBatch = createActionBatcher(actions => dispatch(conversationBatchCommitted(actions)));
    const publishChange = conversation => addToBatch(conversationChanged(conversation));
    const publishRemoval = id => addToBatch(conversationRemoved(id));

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
