import { AppError } from '~/global/errors';

/** Chunked AES-256-GCM for attachments. docs/attachments.md specifies the blob format. */

export const PLAINTEXT_CHUNK_BYTES = 1024 * 1024;
const TAG_BYTES = 16;
export const CIPHERTEXT_CHUNK_BYTES = PLAINTEXT_CHUNK_BYTES + TAG_BYTES;

const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const NONCE_INDEX_OFFSET = 7;
const NONCE_FINAL_FLAG_OFFSET = 11;
const MIN_PADDED_BYTES = 4096;

function getBitLength(value) {
    return 32 - Math.clz32(value);
}

/** Rounds `sizeBytes` up to its Padmé bucket, which adds at most 6.25% above `MIN_PADDED_BYTES`. */
export function getPaddedSize(sizeBytes) {
    if (sizeBytes <= MIN_PADDED_BYTES) {
        return MIN_PADDED_BYTES;
    }
    const exponent = getBitLength(sizeBytes) - 1;
    const bucketBytes = 2 ** (exponent - getBitLength(exponent));
    return Math.ceil(sizeBytes / bucketBytes) * bucketBytes;
}

function getChunkCount(sizeBytes) {
    return Math.ceil(getPaddedSize(sizeBytes) / PLAINTEXT_CHUNK_BYTES);
}

export function getBlobSize(sizeBytes) {
    return getPaddedSize(sizeBytes) + getChunkCount(sizeBytes) * TAG_BYTES;
}

/** Returns how many of the first `totalBytes` bytes fall into chunk `chunkIndex`. */
function getChunkLength(totalBytes, chunkIndex) {
    return Math.max(0, Math.min(PLAINTEXT_CHUNK_BYTES, totalBytes - chunkIndex * PLAINTEXT_CHUNK_BYTES));
}

function createNonce(chunkIndex, chunkCount) {
    const nonce = new Uint8Array(NONCE_BYTES);
    new DataView(nonce.buffer).setUint32(NONCE_INDEX_OFFSET, chunkIndex);
    nonce[NONCE_FINAL_FLAG_OFFSET] = chunkIndex === chunkCount - 1 ? 1 : 0;
    return nonce;
}

function padChunk(chunk, paddedLength) {
    if (chunk.length === paddedLength) {
        return chunk;
    }
    const paddedChunk = new Uint8Array(paddedLength);
    paddedChunk.set(chunk);
    return paddedChunk;
}

/**
 * Encrypts under a new random key.
 *
 * @param {AsyncIterable<Uint8Array>} options.plaintextChunks `sizeBytes` bytes, in chunks of `PLAINTEXT_CHUNK_BYTES`.
 * @param {(bytes: Uint8Array) => Promise<void>} options.writeBytes Receives the blob in order.
 * @returns {Promise<{key: string, sha256: string, size_bytes: number}>} The payload fields that open the blob.
 */
export async function encryptAttachment({ crypto, sizeBytes, plaintextChunks, writeBytes }) {
    const key = crypto.generateRandomBytes(KEY_BYTES);
    const hash = crypto.createSha256();
    const chunkCount = getChunkCount(sizeBytes);
    let chunkIndex = 0;

    async function encryptChunk(chunk) {
        const expectedLength = getChunkLength(sizeBytes, chunkIndex);
        if (chunk.length !== expectedLength) {
            throw new RangeError(`Plaintext chunk ${chunkIndex} has ${chunk.length} bytes, expected ${expectedLength}`);
        }
        const plaintext = padChunk(chunk, getChunkLength(getPaddedSize(sizeBytes), chunkIndex));
        const { ciphertext, tag } = crypto.encryptAesGcmDetached({
            key,
            nonce: createNonce(chunkIndex, chunkCount),
            plaintext,
        });
        chunkIndex += 1;
        for (const bytes of [ciphertext, tag]) {
            hash.update(bytes);
            await writeBytes(bytes);
        }
    }

    for await (const chunk of plaintextChunks) {
        await encryptChunk(chunk);
    }
    while (chunkIndex < chunkCount) {
        await encryptChunk(new Uint8Array(0));
    }
    return { key: crypto.encodeBase64(key), sha256: crypto.encodeBase64(hash.digest()), size_bytes: sizeBytes };
}

/**
 * Yields the plaintext in chunks of `PLAINTEXT_CHUNK_BYTES`. Truncation and a wrong digest are detected only at the
 * end, so the output is valid only when the iteration completes.
 *
 * @param {{key: string, sha256: string, size_bytes: number}} options.descriptor
 * @param {AsyncIterable<Uint8Array>} options.ciphertextChunks The blob, in chunks of `CIPHERTEXT_CHUNK_BYTES`.
 * @throws {AppError} attachment_corrupt
 */
export async function* decryptAttachment({ crypto, descriptor, ciphertextChunks }) {
    const key = crypto.decodeBase64(descriptor.key);
    const hash = crypto.createSha256();
    const chunkCount = getChunkCount(descriptor.size_bytes);
    let chunkIndex = 0;
    let blobBytes = 0;

    function decryptChunk(ciphertext) {
        try {
            return crypto.decryptAesGcm({ key, nonce: createNonce(chunkIndex, chunkCount), ciphertext });
        } catch {
            throw new AppError('attachment_corrupt');
        }
    }

    for await (const ciphertext of ciphertextChunks) {
        hash.update(ciphertext);
        const plaintext = decryptChunk(ciphertext).subarray(0, getChunkLength(descriptor.size_bytes, chunkIndex));
        blobBytes += ciphertext.length;
        chunkIndex += 1;
        if (plaintext.length > 0) {
            yield plaintext;
        }
    }
    if (blobBytes !== getBlobSize(descriptor.size_bytes) || crypto.encodeBase64(hash.digest()) !== descriptor.sha256) {
        throw new AppError('attachment_corrupt');
    }
}
