import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '~/store/hooks';

/** Holds the last link that opened the app until `clearPendingLink` is called, which can be after Lock or sign-up. */
export function usePendingLink() {
    const { linking } = useAdapters();
    const [pendingLink, setPendingLink] = useState(null);

    useEffect(() => {
        linking.getInitialUrl().then(initialUrl => setPendingLink(newerUrl => newerUrl ?? initialUrl));
        return linking.subscribe(setPendingLink);
    }, [linking]);

    const clearPendingLink = useCallback(() => setPendingLink(null), []);
    return { pendingLink, clearPendingLink };
}
