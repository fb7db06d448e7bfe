export function createClock() {
    return {
        now: () => Date.now(),
        getMonotonicTime: () => performance.now(),
        setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
        clearTimeout: handle => clearTimeout(handle),
        // React Native's setImmediate is a microtask, and Android pauses setTimeout in the background.
        // An idle callback is a task of the runtime scheduler, which keeps running.
        yieldToEventLoop: () => new Promise(resolve => requestIdleCallback(() => resolve())),
    };
}
