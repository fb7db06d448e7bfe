import { useEffect, useState } from 'react';

import { useAdapters, useMessenger, useMessengerEvent } from '~/store/hooks';

export const DEBOUNCE_MS = 200;

export const MAX_MESSAGE_RESULT_COUNT = 500;

const NO_RESULTS = { query: '', conversations: [], messages: [], isComplete: true, error: null };

/** Runs one scan, and calls `onChange` with the accumulated results until `controller` is aborted. */
async function runScan({ search, query, controller, onChange }) {
    const { signal } = controller;
    let results = { ...NO_RESULTS, query, isComplete: false };

    function publish(patch) {
        if (!signal.aborted) {
            results = { ...results, ...patch };
            onChange(results);
        }
    }

    function appendBatch(batch) {
        const messages = [...results.messages, ...batch.messages].slice(0, MAX_MESSAGE_RESULT_COUNT);
        const isComplete = messages.length === MAX_MESSAGE_RESULT_COUNT;
        publish({ conversations: [...results.conversations, ...batch.conversations], messages, isComplete });
        if (isComplete) {
            controller.abort();
        }
    }

    try {
        await search.run(query, { signal, onResults: appendBatch });
        publish({ isComplete: true });
    } catch (error) {
        publish({ isComplete: true, error });
    }
}

/**
 * Streams the results for `query`. The previous results stay until the new scan reports, and the scan stops at
 * MAX_MESSAGE_RESULT_COUNT messages. A result whose message is edited, deleted or expires is updated at once.
 */
export function useSearchResults(query) {
    const { search } = useMessenger();
    const { clock } = useAdapters();
    const [results, setResults] = useState(NO_RESULTS);
    const [attemptCount, setAttemptCount] = useState(0);
    /** The current form of each result that changed after the scan read it, or null if it is gone. */
    const [changesByKey, setChangesByKey] = useState({});

    useEffect(() => {
        if (query === '') {
            return undefined;
        }
        const controller = new AbortController();
        const handle = clock.setTimeout(
            () => runScan({ search, query, controller, onChange: setResults }),
            DEBOUNCE_MS,
        );
        return () => {
            clock.clearTimeout(handle);
            controller.abort();
        };
    }, [query, attemptCount, search, clock]);

    function recordChange(key, message) {
        if (key in changesByKey || results.messages.some(result => result.key === key)) {
            setChangesByKey(changes => ({ ...changes, [key]: message }));
        }
    }

    useMessengerEvent('messageRemoved', message => recordChange(message.key, null));
    useMessengerEvent('messageChanged', message =>
        recordChange(message.key, message.type === 'deleted' ? null : message),
    );

    return {
        ...results,
        messages: results.messages
            .map(message => (message.key in changesByKey ? changesByKey[message.key] : message))
            .filter(Boolean),
        isComplete: results.isComplete && results.query === query,
        retry: () => setAttemptCount(attemptCount + 1),
    };
}
