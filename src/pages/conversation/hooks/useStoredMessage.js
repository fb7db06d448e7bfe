import { useEffect, useState } from 'react';

import { useMessenger, useMessengerEvent } from '~/store/hooks';

/** The stored message for `messageKey`, kept current: undefined while it loads, null if it does not exist. */
export function useStoredMessage(messageKey) {
    const { history } = useMessenger();
    const [result, setResult] = useState(null);

    useEffect(() => {
        let isCurrent = true;
        history
            .getMessage(messageKey)
            .catch(() => null)
            .then(message => isCurrent && setResult({ messageKey, message }));
        return () => {
            isCurrent = false;
        };
    }, [history, messageKey]);

    function updateMessage(message) {
        if (message.key === messageKey) {
            setResult({ messageKey, message });
        }
    }
    useMessengerEvent('messageAdded', updateMessage);
    useMessengerEvent('messageChanged', updateMessage);
    useMessengerEvent('messageRemoved', message => {
        if (message.key === messageKey) {
            setResult({ messageKey, message: null });
        }
    });

    return result?.messageKey === messageKey ? result.message : undefined;
}
