import { useEffect, useState } from 'react';

import { useAdapters } from '~/store/hooks';

/**
 * Counts from 0 up to `limit`, and renders each value in a new task. It never counts down.
 *
 * State that an effect sets directly can be rendered in the same task, and a transition restarts at every other update.
 */
export function useTaskCount(limit) {
    const { clock } = useAdapters();
    const [count, setCount] = useState(0);

    useEffect(() => {
        if (count < limit) {
            clock.yieldToEventLoop().then(() => setCount(count + 1));
        }
    }, [clock, count, limit]);

    return count;
}
