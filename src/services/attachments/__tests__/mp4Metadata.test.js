import fc from 'fast-check';

import { findMetadataMarkers, readRotatedVideo, readVideoWithGpsTrack } from '../../../../dev/testing/media/fixtures';
import { createView, findBox, listChildBoxes, listSampleRanges } from '../mp4Boxes';
import { applyEdits, listMetadataEdits } from '../mp4Metadata';

const UNSUPPORTED = { code: 'video_unsupported' };

async function blankMetadata(bytes, chunkBytes = bytes.length) {
    const readRange = async ({ position, length }) => bytes.subarray(position, position + length);
    const edits = await listMetadataEdits({ sizeBytes: bytes.length, readRange });
    const output = Buffer.from(bytes);
    const chunks = Array.from({ length: Math.ceil(bytes.length / chunkBytes) }, (_, index) =>
        output.subarray(index * chunkBytes, (index + 1) * chunkBytes),
    );
    const editedChunks = [];
    for await (const chunk of applyEdits(chunks, edits)) {
        editedChunks.push(chunk);
    }
    return Buffer.concat(editedChunks);
}

/** Returns the display matrix, sample table and samples of each track, as hexadecimal. */
function describeTracks(bytes) {
    const view = createView(bytes);
    const readHex = ({ start, end }) => bytes.toString('hex', start, end);
    const movie = findBox(view, { bodyStart: 0, end: bytes.length }, ['moov']);
    return listChildBoxes(view, movie)
        .filter(box => box.type === 'trak')
        .map(track => {
            const { end } = findBox(view, track, ['tkhd']);
            return {
                matrixAndSize: readHex({ start: end - 44, end }),
                sampleTable: readHex(findBox(view, track, ['mdia', 'minf', 'stbl'])),
                samples: listSampleRanges(view, track).map(readHex),
            };
        });
}

function createBox(type, body) {
    const header = Buffer.from(`size${type}`, 'latin1');
    header.writeUInt32BE(header.length + body.length);
    return Buffer.concat([header, Buffer.from(body)]);
}

test.each([
    ['metadata boxes', readRotatedVideo],
    ['the samples of a metadata track', readVideoWithGpsTrack],
])('a position in %s is removed', async (_description, readVideo) => {
    const { bytes } = readVideo();

    expect(findMetadataMarkers(bytes)).toContain('48.8584');
    expect(findMetadataMarkers(await blankMetadata(bytes))).toEqual([]);
});

test('the rotation and the samples of a video track are unchanged', async () => {
    const { bytes } = readRotatedVideo();

    expect(describeTracks(await blankMetadata(bytes))).toEqual(describeTracks(bytes));
});

test('video and audio interleaved with a metadata track are unchanged', async () => {
    const { bytes } = readVideoWithGpsTrack();

    expect(describeTracks(await blankMetadata(bytes))).toEqual(describeTracks(bytes).slice(0, 2));
});

test('the recording date is removed', async () => {
    const { bytes } = readRotatedVideo();
    const creationTimeOffset = bytes.indexOf('mvhd') + 8;

    expect(bytes.readUInt32BE(creationTimeOffset)).not.toBe(0);
    expect((await blankMetadata(bytes)).readUInt32BE(creationTimeOffset)).toBe(0);
});

test.each([
    ['an unknown top-level box', createBox('sefd', 'position 48.8584')],
    ['a free box', createBox('free', 'position 48.8584')],
    ['a box with a 64-bit size', Buffer.from('\0\0\0\x01uuid\0\0\0\0\0\0\0\x1748.8584', 'latin1')],
    ['a trailer that is not a box', Buffer.from('trailer with position 48.8584')],
])('a position in %s is removed', async (_description, suffix) => {
    expect(findMetadataMarkers(await blankMetadata(Buffer.concat([readRotatedVideo().bytes, suffix])))).toEqual([]);
});

test('a file in another container is refused', async () => {
    await expect(blankMetadata(Buffer.from('\x1aE\xdf\xa3 Matroska header', 'latin1'))).rejects.toMatchObject(
        UNSUPPORTED,
    );
});

test('a fragmented file with a metadata track is refused', async () => {
    const bytes = Buffer.from(readVideoWithGpsTrack().bytes);
    bytes.write('mvex', bytes.lastIndexOf('udta'));

    await expect(blankMetadata(bytes)).rejects.toMatchObject(UNSUPPORTED);
});

test('the result does not depend on the chunk size', async () => {
    const { bytes } = readVideoWithGpsTrack();
    const expectedBytes = await blankMetadata(bytes);

    await fc.assert(
        fc.asyncProperty(fc.integer({ min: 1, max: 2000 }), async chunkBytes => {
            expect((await blankMetadata(bytes, chunkBytes)).equals(expectedBytes)).toBe(true);
        }),
        { seed: 1, numRuns: 50 },
    );
});

test('a damaged file is either refused or keeps its size', async () => {
    const { bytes } = readVideoWithGpsTrack();
    const movieOffset = bytes.indexOf('moov') - 4;
    const offset = fc.oneof(fc.nat(64), fc.integer({ min: movieOffset, max: bytes.length - 1 }));
    const mutations = fc.array(fc.tuple(offset, fc.oneof(fc.constantFrom(0, 1, 255), fc.nat(255))), { maxLength: 30 });

    await fc.assert(
        fc.asyncProperty(mutations, fc.constantFrom(0, 0, 0, 1, 500), async (changes, truncatedBytes) => {
            const damaged = Buffer.from(bytes.subarray(0, bytes.length - truncatedBytes));
            changes.forEach(([index, value]) => (damaged[index] = value));
            const outcome = await blankMetadata(damaged).then(
                result => result.length,
                error => error.code ?? error,
            );
            expect([damaged.length, UNSUPPORTED.code]).toContain(outcome);
        }),
        { seed: 1, numRuns: 3000 },
    );
});
