import { createDecipheriv, createHash, randomBytes } from 'node:crypto';
import fc from 'fast-check';

import { MAX_ATTACHMENT_BYTES } from '~/global/limits';

import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import {
    CIPHERTEXT_CHUNK_BYTES,
    decryptAttachment,
    encryptAttachment,
    getBlobSize,
    getPaddedSize,
    PLAINTEXT_CHUNK_BYTES,
} from '../attachmentCipher';

const SERVER_MAX_BLOB_BYTES = MAX_ATTACHMENT_BYTES + 65_536;
const CORRUPT = { code: 'attachment_corrupt' };

const { crypto } = createNodeAdapters();

function splitBytes(bytes, chunkBytes) {
    const chunkCount = Math.ceil(bytes.length / chunkBytes);
    return Array.from({ length: chunkCount }, (_, index) =>
        bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes),
    );
}

async function encrypt(plaintext, sizeBytes = plaintext.length) {
    const parts = [];
    const plaintextChunks = splitBytes(plaintext, PLAINTEXT_CHUNK_BYTES);
    const descriptor = await encryptAttachment({
        crypto,
        sizeBytes,
        plaintextChunks,
        writeBytes: bytes => parts.push(bytes),
    });
    const blob = Buffer.concat(parts);
    return { descriptor, blob, chunks: splitBytes(blob, CIPHERTEXT_CHUNK_BYTES) };
}

async function decrypt(descriptor, blob) {
    const chunks = [];
    const ciphertextChunks = splitBytes(blob, CIPHERTEXT_CHUNK_BYTES);
    for await (const chunk of decryptAttachment({ crypto, descriptor, ciphertextChunks })) {
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
}

/** Decrypts with a digest that matches `blob`, so that only the chunk authentication can reject it. */
function decryptWithMatchingDigest(descriptor, blob) {
    return decrypt({ ...descriptor, sha256: createHash('sha256').update(blob).digest('base64') }, blob);
}

test.each([0, 1, PLAINTEXT_CHUNK_BYTES - 1, PLAINTEXT_CHUNK_BYTES, PLAINTEXT_CHUNK_BYTES + 1])(
    'a file of %i bytes decrypts to the same bytes',
    async sizeBytes => {
        const plaintext = randomBytes(sizeBytes);
        const { descriptor, blob } = await encrypt(plaintext);

        expect((await decrypt(descriptor, blob)).equals(plaintext)).toBe(true);
    },
);

test('a file whose padding fills a whole chunk decrypts to the same bytes', async () => {
    const plaintext = randomBytes(64 * PLAINTEXT_CHUNK_BYTES + 1);
    const { descriptor, chunks, blob } = await encrypt(plaintext);

    expect(chunks).toHaveLength(66);
    expect((await decrypt(descriptor, blob)).equals(plaintext)).toBe(true);
});

test('the last chunk opens with the documented nonce', async () => {
    const { descriptor, chunks } = await encrypt(Buffer.alloc(PLAINTEXT_CHUNK_BYTES + 3, 'a'));
    const nonce = Buffer.from('000000000000000000000101', 'hex');
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(descriptor.key, 'base64'), nonce);
    decipher.setAuthTag(chunks[1].subarray(-16));

    const plaintext = Buffer.concat([decipher.update(chunks[1].subarray(0, -16)), decipher.final()]);

    expect(plaintext.subarray(0, 5).toString()).toBe('aaa\0\0');
});

test('every encryption uses a new key', async () => {
    const plaintext = randomBytes(10);

    expect((await encrypt(plaintext)).descriptor.key).not.toBe((await encrypt(plaintext)).descriptor.key);
});

test('files of similar size have blobs of the same size', async () => {
    expect((await encrypt(randomBytes(300_000))).blob).toHaveLength((await encrypt(randomBytes(302_000))).blob.length);
});

test('every legal size is padded by at most 6.25% and fits the server limit', () => {
    fc.assert(
        fc.property(fc.integer({ min: 4096, max: MAX_ATTACHMENT_BYTES }), sizeBytes => {
            expect(getPaddedSize(sizeBytes)).toBeGreaterThanOrEqual(sizeBytes);
            expect(getPaddedSize(sizeBytes)).toBeLessThanOrEqual(sizeBytes * 1.0625);
            expect(getBlobSize(sizeBytes)).toBeLessThanOrEqual(SERVER_MAX_BLOB_BYTES);
        }),
        { seed: 1, numRuns: 2000, examples: [[MAX_ATTACHMENT_BYTES]] },
    );
});

test('a source that is shorter than its declared size is refused', async () => {
    await expect(encrypt(randomBytes(10), 11)).rejects.toThrow(RangeError);
});

describe('a blob of three chunks', () => {
    let descriptor;
    let chunks;

    beforeAll(async () => {
        ({ descriptor, chunks } = await encrypt(randomBytes(3 * PLAINTEXT_CHUNK_BYTES)));
    });

    test.each([
        ['empty', []],
        ['truncated at a chunk boundary', [0, 1]],
        ['reordered', [1, 0, 2]],
        ['extended with a repeated chunk', [0, 1, 2, 2]],
    ])('is rejected when %s', async (_description, chunkIndexes) => {
        const blob = Buffer.concat(chunkIndexes.map(index => chunks[index]));

        await expect(decryptWithMatchingDigest(descriptor, blob)).rejects.toMatchObject(CORRUPT);
    });

    test('is rejected when truncated together with its declared size', async () => {
        const shortened = { ...descriptor, size_bytes: 2 * PLAINTEXT_CHUNK_BYTES };

        await expect(decryptWithMatchingDigest(shortened, Buffer.concat(chunks.slice(0, 2)))).rejects.toMatchObject(
            CORRUPT,
        );
    });

    test('is rejected when its digest differs from the payload', async () => {
        const sha256 = randomBytes(32).toString('base64');

        await expect(decrypt({ ...descriptor, sha256 }, Buffer.concat(chunks))).rejects.toMatchObject(CORRUPT);
    });
});

test('a blob with any one bit altered is rejected', async () => {
    const { descriptor, blob } = await encrypt(randomBytes(100));

    await fc.assert(
        fc.asyncProperty(fc.nat(blob.length - 1), fc.nat(7), async (offset, bit) => {
            const altered = Buffer.from(blob);
            altered[offset] ^= 1 << bit;
            await expect(decryptWithMatchingDigest(descriptor, altered)).rejects.toMatchObject(CORRUPT);
        }),
        { seed: 1, numRuns: 300 },
    );
});

test('a blob truncated at any length is rejected', async () => {
    const { descriptor, blob } = await encrypt(randomBytes(100));

    await fc.assert(
        fc.asyncProperty(fc.nat(blob.length - 1), async length => {
            await expect(decryptWithMatchingDigest(descriptor, blob.subarray(0, length))).rejects.toMatchObject(
                CORRUPT,
            );
        }),
        { seed: 1, numRuns: 300 },
    );
});
