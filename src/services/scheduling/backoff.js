const INITIAL_BACKOFF_MS = 500;

export const MAX_BACKOFF_MS = 30_000;

/** Returns a delay between half of `delayMs` and all of it, so that clients do not retry in step. */
export function addJitter(delayMs) {
    return Math.round(delayMs * (0.5 + Math.random() / 2));
}

/** Returns the jittered delay before the next attempt, given the number of earlier consecutive failures. */
export function computeBackoff(failureCount) {
    return addJitter(Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount));
}
