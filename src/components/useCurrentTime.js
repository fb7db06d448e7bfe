import { useEffect, useState } from 'react';

import { useAdapters } from '~/store/hooks';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the time of the injected clock in milliseconds, and renders again every minute. */
export function useCurrentTime() {
    const { clock } = useAdapters();
    const [currentTime, setCurrentTime] = useState(() => clock.now());

    useEffect(() => {
        const handle = clock.setTimeout(() => setCurrentTime(clock.now()), REFRESH_INTERVAL_MS);
        return () => clock.clearTimeout(handle);
    }, [clock, currentTime]);

    return currentTime;
}
