import { useRef } from 'react';

import { useMessengerEvent } from '~/store/hooks';

/** Calls `onAdded` when the user writes a message in the conversation, and not when a queued one moves to its end. */
export function useOwnMessageAdded(conversationId, onAdded) {
    const movedKeyRef = useRef(null);

    useMessengerEvent('messageMoved', message => {
        movedKeyRef.current = message.key;
    });
    useMessengerEvent('messageAdded', message => {
        const isNew = message.status === 'sending' && message.key !== movedKeyRef.current;
        if (isNew && message.conversationId === conversationId) {
            onAdded();
        }
    });
}
