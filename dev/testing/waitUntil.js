import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `condition`, which may be async, in real time, and returns its first truthy result. */
export async function waitUntil(condition, { timeoutMs = 15_000 } = {}) {
    const deadline = performance.now() + timeoutMs;
    while (performance.now() < deadline) {
        const result = await condition();
        if (result) {
            return result;
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`condition was still false after ${timeoutMs} ms: ${condition}`);
}
