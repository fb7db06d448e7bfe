import { useEffect, useState } from 'react';

import { useAdapters } from '~/store/hooks';

export function useDebouncedValue(value, delayMs) {
    const { clock } = useAdapters();
    const [debouncedValue, setDebouncedValue] = useState(value);

    useEffect(() => {
        const timer = clock.setTimeout(() => setDebouncedValue(value), delayMs);
        return () => clock.clearTimeout(timer);
    }, [clock, value, delayMs]);

    return debouncedValue;
}
