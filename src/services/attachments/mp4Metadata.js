import {
    createBodyView,
    createUnsupportedVideoError,
    createView,
    findBox,
    listChildBoxes,
    listSampleRanges,
    MAX_HEADER_BYTES,
    parseBoxHeader,
    readFourCharacterCode,
} from './mp4Boxes';

/**
 * Removes location, device and date metadata from an MP4 or MOV file without moving a byte, so that every sample offset
 * stays valid. An edit `{start, end, bytes?}` overwrites that range with `bytes`, or with zeros.
 */

const MAX_MOVIE_BOX_BYTES = 16 * 1024 * 1024;
const MAX_TOP_LEVEL_BOX_COUNT = 20_000;
const FREE_BOX_TYPE = Uint8Array.from('free', character => character.charCodeAt(0));

// Allowlists: vendors keep inventing boxes for metadata, but playback needs only these.
const KEPT_TOP_LEVEL_TYPES = ['ftyp', 'styp', 'moov', 'mdat', 'moof', 'mfra', 'sidx'];
const KEPT_CHILD_TYPES = {
    moov: ['mvhd', 'iods', 'trak', 'mvex'],
    trak: ['tkhd', 'tapt', 'edts', 'tref', 'mdia'],
    mdia: ['mdhd', 'elng', 'hdlr', 'minf'],
};
const KEPT_HANDLER_TYPES = ['vide', 'soun', 'auxv'];
const TIMESTAMPED_TYPES = ['mvhd', 'tkhd', 'mdhd'];

function createBlankingEdits(box) {
    return [
        { start: box.start + 4, end: box.start + 8, bytes: FREE_BOX_TYPE },
        { start: box.bodyStart, end: box.end },
    ];
}

function shiftEdits(edits, offset) {
    return edits.map(edit => ({ ...edit, start: edit.start + offset, end: edit.end + offset }));
}

/** Creation and modification time follow the version and flags; version 1 stores each in 64 bits. */
function createTimestampEdit(view, box) {
    const timestampBytes = createBodyView(view, box).getUint8(0) === 1 ? 16 : 8;
    return { start: box.bodyStart + 4, end: Math.min(box.bodyStart + 4 + timestampBytes, box.end) };
}

/** Action cameras, drones and some phones record GPS positions as samples of a separate track. */
function isMetadataTrack(view, box) {
    if (box.type !== 'trak') {
        return false;
    }
    const handler = createBodyView(view, findBox(view, box, ['mdia', 'hdlr']));
    return !KEPT_HANDLER_TYPES.includes(readFourCharacterCode(handler, 8));
}

function listContainerEdits(view, container) {
    return listChildBoxes(view, container).flatMap(box => {
        if (!KEPT_CHILD_TYPES[container.type].includes(box.type) || isMetadataTrack(view, box)) {
            return createBlankingEdits(box);
        }
        if (TIMESTAMPED_TYPES.includes(box.type)) {
            return [createTimestampEdit(view, box)];
        }
        return box.type in KEPT_CHILD_TYPES ? listContainerEdits(view, box) : [];
    });
}

async function listMovieEdits(movieBox, readRange) {
    const length = movieBox.end - movieBox.start;
    if (length > MAX_MOVIE_BOX_BYTES) {
        throw createUnsupportedVideoError();
    }
    const view = createView(await readRange({ position: movieBox.start, length }));
    try {
        const movie = parseBoxHeader(view, 0, length);
        const metadataTracks = listChildBoxes(view, movie).filter(box => isMetadataTrack(view, box));
        // The samples of a fragmented file are not listed in the movie box, so they could not be blanked.
        if (metadataTracks.length > 0 && findBox(view, movie, ['mvex'])) {
            throw createUnsupportedVideoError();
        }
        return [
            ...shiftEdits(listContainerEdits(view, movie), movieBox.start),
            ...metadataTracks.flatMap(track => listSampleRanges(view, track)),
        ];
    } catch (error) {
        throw error instanceof RangeError ? createUnsupportedVideoError() : error;
    }
}

async function listTopLevelBoxes({ sizeBytes, readRange }) {
    const boxes = [];
    let start = 0;
    while (start < sizeBytes) {
        if (boxes.length === MAX_TOP_LEVEL_BOX_COUNT) {
            throw createUnsupportedVideoError();
        }
        const header = await readRange({ position: start, length: Math.min(MAX_HEADER_BYTES, sizeBytes - start) });
        const box = parseBoxHeader(createView(header), 0, sizeBytes - start);
        if (!box) {
            break;
        }
        boxes.push({ type: box.type, start, bodyStart: start + box.bodyStart, end: start + box.end });
        start += box.end;
    }
    return boxes;
}

/**
 * @param {({position, length}) => Promise<Uint8Array>} options.readRange
 * @throws {AppError} video_unsupported, when the absence of location metadata cannot be guaranteed.
 */
export async function listMetadataEdits({ sizeBytes, readRange }) {
    const boxes = await listTopLevelBoxes({ sizeBytes, readRange });
    const movieBoxes = boxes.filter(box => box.type === 'moov');
    if (movieBoxes.length !== 1 || !boxes.some(box => box.type === 'mdat')) {
        throw createUnsupportedVideoError();
    }
    // Some cameras append a proprietary trailer that is not a box.
    const trailerEdit = { start: boxes.at(-1).end, end: sizeBytes };
    return [
        ...boxes.filter(box => !KEPT_TOP_LEVEL_TYPES.includes(box.type)).flatMap(createBlankingEdits),
        ...(await listMovieEdits(movieBoxes[0], readRange)),
        trailerEdit,
    ];
}

/** Yields the chunks of a file with `edits` applied. Modifies the chunks in place. */
export async function* applyEdits(chunks, edits) {
    let chunkStart = 0;
    for await (const chunk of chunks) {
        for (const edit of edits) {
            const start = Math.max(edit.start, chunkStart);
            const end = Math.min(edit.end, chunkStart + chunk.length);
            if (start < end && edit.bytes) {
                chunk.set(edit.bytes.subarray(start - edit.start, end - edit.start), start - chunkStart);
            } else if (start < end) {
                chunk.fill(0, start - chunkStart, end - chunkStart);
            }
        }
        chunkStart += chunk.length;
        yield chunk;
    }
}
