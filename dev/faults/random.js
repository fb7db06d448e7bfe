import { createHash } from 'node:crypto';

/** Returns a deterministic generator. Concurrent users each take their own `streamName`, so timing changes no draw. */
export function createRandom(seed, streamName) {
    let drawCount = 0;

    /** Returns an integer from `min` to `max`, both included. */
    function drawInteger(min, max) {
        drawCount += 1;
        const digest = createHash('sha256').update(`${seed}:${streamName}:${drawCount}`).digest();
        return min + (digest.readUInt32BE() % (max - min + 1));
    }

    return { drawInteger, drawItem: items => items[drawInteger(0, items.length - 1)] };
}
