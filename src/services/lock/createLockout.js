import pLimit from 'p-limit';

import { AppError, hasErrorCode } from '~/global/errors';

const ALLOWED_FAILURE_COUNT = 5;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * 60_000;
const SAVE_INTERVAL_MS = 5_000;
const NO_FAILURES = { failureCount: 0, remainingMs: 0 };

function computeDelay(failureCount) {
    if (failureCount < ALLOWED_FAILURE_COUNT) {
        return 0;
    }
    return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - ALLOWED_FAILURE_COUNT), MAX_DELAY_MS);
}

/**
 * Limits password attempts per account. No monotonic clock survives a reboot and the user controls the wall clock, so
 * the stored value is the remaining time, which counts down only while the app runs.
 */
export function createLockout({ secrets, clock }) {
    const runSerially = pLimit(1);
    /** By namespace, the monotonic time from which the stored `remainingMs` counts down. */
    const countdownStartTimes = new Map();

    async function saveState(namespace, state) {
        await secrets.set(namespace, 'lockout', state);
        countdownStartTimes.set(namespace, clock.getMonotonicTime());
    }

    async function advanceCountdown(namespace) {
        const storedState = (await secrets.get(namespace, 'lockout')) ?? NO_FAILURES;
        if (!countdownStartTimes.has(namespace)) {
            countdownStartTimes.set(namespace, clock.getMonotonicTime());
        }
        const elapsedMs = clock.getMonotonicTime() - countdownStartTimes.get(namespace);
        const state = { ...storedState, remainingMs: Math.max(storedState.remainingMs - elapsedMs, 0) };
        if (storedState.remainingMs > 0 && (elapsedMs >= SAVE_INTERVAL_MS || state.remainingMs === 0)) {
            await saveState(namespace, state);
        }
        return state;
    }

    /**
     * Saves the progress of the countdown, so that a restart repeats at most a few seconds of it.
     *
     * @returns {Promise<{remainingMs: number, remainingAttemptCount: number}>}
     */
    async function refresh(namespace) {
        const { failureCount, remainingMs } = await runSerially(() => advanceCountdown(namespace));
        return { remainingMs, remainingAttemptCount: Math.max(ALLOWED_FAILURE_COUNT - failureCount, 0) };
    }

    /**
     * Runs `checkPassword` unless the account is locked out. The attempt is saved as a failure beforehand, so that
     * killing the app cannot hide it. Success resets the count, and an error that does not judge the password undoes it.
     */
    function runAttempt(namespace, checkPassword) {
        return runSerially(async () => {
            const previousState = await advanceCountdown(namespace);
            if (previousState.remainingMs > 0) {
                throw new AppError('locked_out', { remainingMs: previousState.remainingMs });
            }
            const failureCount = previousState.failureCount + 1;
            const failedState = { failureCount, remainingMs: computeDelay(failureCount) };
            await saveState(namespace, failedState);
            try {
                const result = await checkPassword();
                await saveState(namespace, NO_FAILURES);
                return result;
            } catch (error) {
                const isWrongPassword = hasErrorCode(error, 'password_incorrect', 'invalid_credentials');
                await saveState(namespace, isWrongPassword ? failedState : previousState);
                throw error;
            }
        });
    }

    const reset = namespace => runSerially(() => saveState(namespace, NO_FAILURES));

    return { refresh, runAttempt, reset };
}
