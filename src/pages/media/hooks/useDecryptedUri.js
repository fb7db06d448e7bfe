import { useEffect, useEffectEvent, useState } from 'react';

import { useMessenger } from '~/store/hooks';

const PENDING = { uri: null, error: null };

/**
 * Keeps an attachment, or with `isPoster` a video's poster, decrypted in a temporary file while the component shows it.
 * Returns `{uri, error}`; both are null while it is being decrypted and when it is not on this device.
 */
export function useDecryptedUri(attachment, { isPoster = false } = {}) {
    const { attachments } = useMessenger();
    const [result, setResult] = useState(null);
    const { fileId, isStored, poster } = attachment.local;
    const isAvailable = isStored && (!isPoster || Boolean(poster));
    const acquire = useEffectEvent(() => (isPoster ? attachments.acquirePoster : attachments.acquireFile)(attachment));

    useEffect(() => {
        if (!isAvailable) {
            return undefined;
        }
        let isCurrent = true;
        const file = acquire();
        file.ready.then(
            ({ uri }) => isCurrent && setResult({ fileId, uri, error: null }),
            error => isCurrent && setResult({ fileId, uri: null, error }),
        );
        return () => {
            isCurrent = false;
            setResult(null);
            file.release();
        };
    }, [fileId, isAvailable, isPoster]);

    // A recycled list cell renders once with the result for its previous message.
    return result && result.fileId === fileId ? result : PENDING;
}
