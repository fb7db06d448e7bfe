import { useEffect, useState } from 'react';

import { useMessenger, useMessengerEvent } from '~/store/hooks';

const INITIAL_STATE = { messages: [], isLoading: true, error: null };

const isAttachment = message => message.type === 'attachment';

/**
 * Collects the attachment messages that `loadPages(history)` yields, and applies later changes and deletions to them.
 * `loadPages` must be memoised. Returns `{messages, isLoading, error, reload}`.
 */
export function useAttachmentMessages(loadPages) {
    const { history } = useMessenger();
    const [state, setState] = useState(INITIAL_STATE);
    const [loadCount, setLoadCount] = useState(0);

    useEffect(() => {
        let isCurrent = true;
        async function loadMessages() {
            for await (const page of loadPages(history)) {
                if (!isCurrent) {
                    return;
                }
                const found = page.filter(isAttachment);
                if (found.length > 0) {
                    setState(previous => ({ ...previous, messages: [...previous.messages, ...found] }));
                }
            }
        }
        const finishLoading = error => isCurrent && setState(previous => ({ ...previous, isLoading: false, error }));
        loadMessages().then(() => finishLoading(null), finishLoading);
        return () => {
            isCurrent = false;
            setState(INITIAL_STATE);
        };
    }, [history, loadPages, loadCount]);

    function replaceMessage(key, replacements) {
        setState(previous => {
            if (!previous.messages.some(message => message.key === key)) {
                return previous;
            }
            const messages = previous.messages.flatMap(message => (message.key === key ? replacements : [message]));
            return { ...previous, messages };
        });
    }
    useMessengerEvent('messageChanged', message => replaceMessage(message.key, [message].filter(isAttachment)));
    useMessengerEvent('messageRemoved', message => replaceMessage(message.key, []));

    return { ...state, reload: () => setLoadCount(loadCount + 1) };
}
