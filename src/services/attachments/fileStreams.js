import { AppError } from '~/global/errors';

import {
    CIPHERTEXT_CHUNK_BYTES,
    decryptAttachment,
    encryptAttachment,
    getBlobSize,
    PLAINTEXT_CHUNK_BYTES,
} from '../crypto/attachmentCipher';

// Left free for the message database.
const RESERVED_FREE_BYTES = 8 * 1024 * 1024;

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal) {
    if (signal?.aborted) {
        throw new AppError('transfer_cancelled');
    }
}

/** Runs `operation`, which writes `requiredBytes`, and reports a lack of space as device_storage_full. */
export async function runWithStorageCheck(files, requiredBytes, operation) {
    async function requireFreeBytes(byteCount) {
        if ((await files.getFreeBytes()) < byteCount + RESERVED_FREE_BYTES) {
            throw new AppError('device_storage_full');
        }
    }

    await requireFreeBytes(requiredBytes);
    try {
        return await operation();
    } catch (error) {
        // The platforms share no error code for a full disk, so the free space is measured again.
        await requireFreeBytes(0);
        throw error;
    }
}

/** Yields a file in chunks. `onProgress` receives the fraction that has been consumed. */
export async function* readChunks(files, path, { chunkBytes = PLAINTEXT_CHUNK_BYTES, signal, onProgress } = {}) {
    const sizeBytes = await files.getSize(path);
    if (sizeBytes === null) {
        throw new AppError('attachment_missing');
    }
    for (let position = 0; position < sizeBytes; position += chunkBytes) {
        throwIfAborted(signal);
        const length = Math.min(chunkBytes, sizeBytes - position);
        yield await files.read(path, { position, length });
        onProgress?.((position + length) / sizeBytes);
    }
}

export async function appendChunks(files, path, chunks) {
    // Creates the file even when there is no chunk.
    await files.append(path, new Uint8Array(0));
    for await (const chunk of chunks) {
        await files.append(path, chunk);
    }
}

/** Writes the blob to `path` and resolves to its descriptor, `{key, sha256, size_bytes}`. */
export async function encryptToFile({ files, crypto }, { path, sizeBytes, plaintextChunks }) {
    await files.remove(path);
    return runWithStorageCheck(files, getBlobSize(sizeBytes), () =>
        encryptAttachment({ crypto, sizeBytes, plaintextChunks, writeBytes: bytes => files.append(path, bytes) }),
    );
}

/** Returns the plaintext chunks of the blob at `path`. */
export function decryptFromFile({ files, crypto }, { path, descriptor, signal, onProgress }) {
    const ciphertextChunks = readChunks(files, path, { chunkBytes: CIPHERTEXT_CHUNK_BYTES, signal, onProgress });
    return decryptAttachment({ crypto, descriptor, ciphertextChunks });
}

/** Rejects with attachment_corrupt unless the whole blob authenticates. Writes no plaintext. */
export async function verifyFile(adapters, options) {
    const plaintextChunks = decryptFromFile(adapters, options);
    let result;
    do {
        result = await plaintextChunks.next();
    } while (!result.done);
}
