import { setImmediate } from 'node:timers/promises';

const DEFAULT_START_TIME = Date.UTC(2026, 0, 15, 12);

/** A clock adapter whose time moves only in `advance` and `setWallTime`. */
export function createFakeClock({ startTime = DEFAULT_START_TIME } = {}) {
    const timers = new Set();
    let monotonicTime = 0;
    let wallTimeOffset = startTime;

    function findNextTimer(endTime) {
        const dueTimers = [...timers].filter(timer => timer.dueTime <= endTime);
        return dueTimers.sort((first, second) => first.dueTime - second.dueTime)[0];
    }

    return {
        now: () => wallTimeOffset + monotonicTime,
        getMonotonicTime: () => monotonicTime,
        setTimeout(callback, delayMs) {
            const timer = { callback, dueTime: monotonicTime + Math.max(0, delayMs) };
            timers.add(timer);
            return timer;
        },
        clearTimeout(timer) {
            timers.delete(timer);
        },
        yieldToEventLoop: () => setImmediate(),

        /** Runs the timers due within `durationMs` in order, and lets promises settle after each. */
        async advance(durationMs) {
            const endTime = monotonicTime + durationMs;
            for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
                timers.delete(timer);
                monotonicTime = Math.max(monotonicTime, timer.dueTime);
                timer.callback();
                await setImmediate();
            }
            monotonicTime = Math.max(monotonicTime, endTime);
            await setImmediate();
        },

        /** Changes the date as a user would: timers and monotonic time are unaffected. */
        setWallTime(time) {
            wallTimeOffset = time - monotonicTime;
        },

        getTimerCount: () => timers.size,
    };
}
