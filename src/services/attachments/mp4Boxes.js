import { AppError } from '~/global/errors';

/** Reads the box structure of ISO base media files (MP4, MOV, 3GP). A box is `{type, start, bodyStart, end}`. */

const HEADER_BYTES = 8;
export const MAX_HEADER_BYTES = 16;
const SIZE_EXTENDS_TO_END = 0;
const SIZE_IS_64_BIT = 1;
const SAMPLE_TO_CHUNK_ENTRY_BYTES = 12;

export function createUnsupportedVideoError() {
    return new AppError('video_unsupported');
}

export function createView(bytes) {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readFourCharacterCode(view, offset) {
    return String.fromCharCode(...[0, 1, 2, 3].map(index => view.getUint8(offset + index)));
}

function readUint64(view, offset) {
    return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Returns the box at `start`, or null when no valid box fits between `start` and `limit`. */
export function parseBoxHeader(view, start, limit) {
    if (limit - start < HEADER_BYTES) {
        return null;
    }
    const declaredSize = view.getUint32(start);
    const bodyStart = start + (declaredSize === SIZE_IS_64_BIT ? MAX_HEADER_BYTES : HEADER_BYTES);
    if (bodyStart > limit) {
        return null;
    }
    let end = start + declaredSize;
    if (declaredSize === SIZE_IS_64_BIT) {
        end = start + readUint64(view, start + HEADER_BYTES);
    } else if (declaredSize === SIZE_EXTENDS_TO_END) {
        end = limit;
    }
    const type = readFourCharacterCode(view, start + 4);
    return end >= bodyStart && end <= limit ? { type, start, bodyStart, end } : null;
}

/** Fewer than `HEADER_BYTES` trailing bytes are legal: QuickTime ends some containers with a 32-bit zero. */
export function listChildBoxes(view, parent) {
    const children = [];
    for (let start = parent.bodyStart; parent.end - start >= HEADER_BYTES; start = children.at(-1).end) {
        const child = parseBoxHeader(view, start, parent.end);
        if (!child) {
            throw createUnsupportedVideoError();
        }
        children.push(child);
    }
    return children;
}

/** Follows a path of box types, such as `['mdia', 'hdlr']`. Returns undefined when a box on it is missing. */
export function findBox(view, parent, types) {
    return types.reduce((box, type) => box && listChildBoxes(view, box).find(child => child.type === type), parent);
}

/** Returns a view of the box's body, so that a read past the box throws a RangeError. */
export function createBodyView(view, box) {
    if (!box) {
        throw createUnsupportedVideoError();
    }
    return new DataView(view.buffer, view.byteOffset + box.bodyStart, box.end - box.bodyStart);
}

function readChunkOffsets(view, sampleTable) {
    const wideOffsetBox = findBox(view, sampleTable, ['co64']);
    const table = createBodyView(view, wideOffsetBox ?? findBox(view, sampleTable, ['stco']));
    const offsets = [];
    for (let index = 0; index < table.getUint32(4); index++) {
        offsets.push(wideOffsetBox ? readUint64(table, 8 + index * 8) : table.getUint32(8 + index * 4));
    }
    return offsets;
}

function sumSampleSizes(sizeTable, firstSampleIndex, sampleCount) {
    const uniformSize = sizeTable.getUint32(4);
    if (uniformSize > 0) {
        return uniformSize * sampleCount;
    }
    let totalBytes = 0;
    for (let index = firstSampleIndex; index < firstSampleIndex + sampleCount; index++) {
        totalBytes += sizeTable.getUint32(12 + index * 4);
    }
    return totalBytes;
}

/** Returns the file ranges `{start, end}` that hold the samples of a `trak` box. */
export function listSampleRanges(view, track) {
    const sampleTable = findBox(view, track, ['mdia', 'minf', 'stbl']);
    const sizeTable = createBodyView(view, findBox(view, sampleTable, ['stsz']));
    const runTable = createBodyView(view, findBox(view, sampleTable, ['stsc']));
    const getFirstChunkNumber = runIndex => runTable.getUint32(8 + runIndex * SAMPLE_TO_CHUNK_ENTRY_BYTES);
    const getSamplesPerChunk = runIndex => runTable.getUint32(12 + runIndex * SAMPLE_TO_CHUNK_ENTRY_BYTES);
    let runIndex = 0;
    let sampleIndex = 0;

    return readChunkOffsets(view, sampleTable).map((start, chunkIndex) => {
        while (runIndex + 1 < runTable.getUint32(4) && getFirstChunkNumber(runIndex + 1) <= chunkIndex + 1) {
            runIndex += 1;
        }
        const sampleCount = getSamplesPerChunk(runIndex);
        const end = start + sumSampleSizes(sizeTable, sampleIndex, sampleCount);
        sampleIndex += sampleCount;
        return { start, end };
    });
}
