// The longest single step, one X25519 multiplication, adds about 11 ms on Hermes.
const SLICE_DURATION_MS = 15;

/** Splits long computations into tasks short enough for the UI to stay responsive. Its users share one budget. */
export function createTimeSlicer(clock) {
    let sliceEndTime = clock.getMonotonicTime() + SLICE_DURATION_MS;

    const isSliceOver = () => clock.getMonotonicTime() >= sliceEndTime;

    async function startNextSlice() {
        await clock.yieldToEventLoop();
        sliceEndTime = clock.getMonotonicTime() + SLICE_DURATION_MS;
    }

    return {
        /** `Array.map` that yields between slices. A promise from `transform` is awaited before the next item. */
        async map(items, transform) {
            const results = [];
            for (const item of items) {
                if (isSliceOver()) {
                    await startNextSlice();
                }
                // An `await` for every item of a synchronous transform is measurable on Hermes.
                const result = transform(item);
                results.push(typeof result?.then === 'function' ? await result : result);
            }
            return results;
        },
    };
}

export function splitIntoChunks(items, chunkLength) {
    return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, chunkIndex) =>
        items.slice(chunkIndex * chunkLength, (chunkIndex + 1) * chunkLength),
    );
}
