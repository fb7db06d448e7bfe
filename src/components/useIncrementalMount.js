import { useState } from 'react';

import { useTaskCount } from './useTaskCount';

const STEPS = [
    { maxHeight: '34%', drawDistance: 0 },
    { maxHeight: '67%', drawDistance: 0 },
    { maxHeight: '100%', drawDistance: 0 },
    { maxHeight: '100%', drawDistance: 125 },
    { maxHeight: '100%', drawDistance: 250 },
];
const FULL_HEIGHT_STEP_INDEX = 2;

/**
 * Spreads the first render of a FlashList over several tasks. FlashList mounts every row that its height and its
 * `drawDistance` cover in layout effects, which React cannot interrupt, so both grow in steps.
 *
 * @param {{startsAtFullHeight?: boolean}} [options] For a list that does not start at its first row. Its offset
 *     depends on estimated row heights, so its visible rows would move at each step.
 * @returns {{maxHeight: string, drawDistance: number, onLoad: () => void}} The list's style and props.
 */
export function useIncrementalMount({ startsAtFullHeight = false } = {}) {
    const [isLoaded, setIsLoaded] = useState(false);
    const firstStepIndex = startsAtFullHeight ? FULL_HEIGHT_STEP_INDEX : 0;
    const stepIndex = firstStepIndex + useTaskCount(isLoaded ? STEPS.length - 1 - firstStepIndex : 0);

    return { ...STEPS[stepIndex], onLoad: () => setIsLoaded(true) };
}
