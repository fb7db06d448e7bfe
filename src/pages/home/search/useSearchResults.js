import { useEffect, useState } from 'react';

import { useAdapters, useMessenger, useMessengerEvent } from '~/store/hooks';

const DEBOUNCE_MS = 200;

export const MAX_MESSAGE_RESULT_COUNT = 500;

const NO_RESULTS = { query: '', conversations: [], messages: [], isComplete: true, error: null };

/**
 * Streams the results for `query`. The previous results stay until the new scan reports, and the scan stops at
 * MAX_MESSAGE_RESULT_COUNT messages.
 */
export function useSearchResults(query) {
    const { search } = useMessenger();
    const { clock } = useAdapters();
    const [results, setResults] = useState(NO_RESULTS);
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(() => {
        if (query === '') {
            return undefined;
        }
        const controller = new AbortController();
        let current = { ...NO_RESULTS, query, isComplete: false };

        function publish(patch) {
            if (!controller.signal.aborted) {
                current = { ...current, ...patch };
                setResults(current);
            }
        }

        function appendBatch(batch) {
            const messages = [...current.messages, ...batch.messages].slice(0, MAX_MESSAGE_RESULT_COUNT);
            const isComplete = messages.length === MAX_MESSAGE_RESULT_COUNT;
            publish({ conversations: [...current.conversations, ...batch.conversations], messages, isComplete });
            if (isComplete) {
                controller.abort();
            }
        }

        function runSearch() {
            search.run(query, { signal: controller.signal, onResults: appendBatch }).then(
                () => publish({ isComplete: true }),
                error => publish({ isComplete: true, error }),
            );
        }

        const handle = clock.setTimeout(runSearch, DEBOUNCE_MS);
        return () => {
            clock.clearTimeout(handle);
            controller.abort();
        };
    }, [query, attemptCount, search, clock]);

    useMessengerEvent('messageRemoved', removedMessage =>
        setResults(previous => ({
            ...previous,
            messages: previous.messages.filter(message => message.key !== removedMessage.key),
        })),
    );

    return {
        ...results,
        isComplete: results.isComplete && results.query === query,
        retry: () => setAttemptCount(attemptCount + 1),
    };
}
