import { computeBackoff } from './backoff';

/** A result of `run` that asks for another run with no delay. */
export const RUN_AGAIN = 0;

/**
 * Runs `run` on demand, never concurrently with itself, and retries it with backoff when it rejects.
 *
 * @param {object} options
 * @param {object} options.clock
 * @param {() => Promise<number | void>} options.run Resolves to the delay in ms before it should run again, or to
 *     nothing to wait for the next `trigger`.
 * @param {(error: Error) => void} options.onError
 */
export function createBackgroundTask({ clock, run, onError }) {
    let isRunning = false;
    let isRerunRequested = false;
    let isStopped = false;
    let failureCount = 0;
    let timer = null;

    async function runOnce() {
        try {
            const delayMs = await run();
            failureCount = 0;
            return delayMs;
        } catch (error) {
            if (!isStopped) {
                onError(error);
            }
            failureCount += 1;
            const retryAfterSeconds = error.details?.retry_after_seconds;
            return retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : computeBackoff(failureCount - 1);
        }
    }

    async function runUntilIdle() {
        isRunning = true;
        let delayMs;
        do {
            isRerunRequested = false;
            delayMs = await runOnce();
        } while (!isStopped && (isRerunRequested || delayMs === RUN_AGAIN));
        isRunning = false;
        if (!isStopped && delayMs > 0) {
            timer = clock.setTimeout(trigger, delayMs);
        }
    }

    function cancelTimer() {
        if (timer !== null) {
            clock.clearTimeout(timer);
            timer = null;
        }
    }

    /** Runs now, or once more after the run in progress. */
    function trigger() {
        cancelTimer();
        if (isRunning) {
            isRerunRequested = true;
        } else if (!isStopped) {
            runUntilIdle();
        }
    }

    return {
        trigger,
        isRunning: () => isRunning,
        /** Prevents further runs. It does not wait for the run in progress, which may be waiting on the network. */
        stop() {
            isStopped = true;
            cancelTimer();
        },
    };
}
