import { useEffect, useState } from 'react';

import { showErrorToast } from '~/components/toast';
import { MAX_TEXT_BYTES } from '~/global/limits';
import { countUtf8Bytes, normalizeMessageText } from '~/global/validation';
import { useMessenger } from '~/store/hooks';

const COUNTER_THRESHOLD = 0.9;

/** Measures `text` against the conversation's limit, which is lower in a large room. */
export function useTextLimit(conversationId, text) {
    const { outbox } = useMessenger();
    const [maxBytes, setMaxBytes] = useState(MAX_TEXT_BYTES);

    useEffect(() => {
        outbox.getMaxTextBytes(conversationId).then(setMaxBytes, showErrorToast);
    }, [outbox, conversationId]);

    const byteCount = countUtf8Bytes(normalizeMessageText(text));
    return {
        isEmpty: byteCount === 0,
        isNearLimit: byteCount >= maxBytes * COUNTER_THRESHOLD,
        isOverLimit: byteCount > maxBytes,
        remainingBytes: maxBytes - byteCount,
    };
}
