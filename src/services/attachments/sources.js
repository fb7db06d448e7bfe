import { AppError } from '~/global/errors';
import { MAX_ATTACHMENT_BYTES } from '~/global/limits';
import { normalizeFileName } from '~/global/validation';

import { decryptFromFile, encryptToFile, readChunks } from './fileStreams';
import { normalizeMimeType } from './fileTypes';
import { applyEdits, listMetadataEdits } from './mp4Metadata';
import { createVideoPoster } from './videoPoster';

/**
 * A source is something that can become an attachment: `{content, encrypt({paths, signal, onProgress})}`. `content`
 * holds the payload fields known in advance. `encrypt` writes `paths.blob` and resolves to `{content, poster?}`, where
 * `content` holds the remaining fields.
 */

const PHOTO_MAX_DIMENSION = 3072;
const PHOTO_QUALITY = 0.85;

// Cameras write these formats with a location, so they are cleaned even when they come from the document picker.
const CAMERA_PHOTO_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
const CAMERA_VIDEO_MIME_TYPES = ['video/mp4', 'video/quicktime', 'video/3gpp'];

async function measureFile(files, path) {
    const sizeBytes = await files.getSize(path);
    if (sizeBytes === null) {
        throw new AppError('attachment_unreadable');
    }
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
        throw new AppError('attachment_too_large');
    }
    return sizeBytes;
}

async function encryptFile(adapters, path, { paths, signal, onProgress }, edits = []) {
    return encryptToFile(adapters, {
        path: paths.blob,
        sizeBytes: await measureFile(adapters.files, path),
        plaintextChunks: applyEdits(readChunks(adapters.files, path, { signal, onProgress }), edits),
    });
}

/** The original name is dropped: cameras put the date and time in it. */
function createPhotoSource(adapters, { getPath, mimeType, sizeBytes }) {
    const [format, extension] = mimeType === 'image/png' ? ['png', 'png'] : ['jpeg', 'jpg'];
    return {
        content: {
            kind: 'image',
            file_name: `Photo.${extension}`,
            mime_type: `image/${format}`,
            size_bytes: sizeBytes,
        },
        async encrypt(job) {
            const options = { maxDimension: PHOTO_MAX_DIMENSION, format, quality: PHOTO_QUALITY };
            const { path, width, height } = await adapters.images.reencode(await getPath(), options);
            const thumbhash = await adapters.images.computeThumbhash(path);
            return { content: { width, height, thumbhash, ...(await encryptFile(adapters, path, job)) } };
        },
    };
}

function createVideoSource(adapters, { getPath, mimeType, sizeBytes, durationMs }) {
    const [videoMimeType, extension] = mimeType === 'video/quicktime' ? [mimeType, 'mov'] : ['video/mp4', 'mp4'];
    return {
        content: {
            kind: 'video',
            file_name: `Video.${extension}`,
            mime_type: videoMimeType,
            size_bytes: sizeBytes,
            ...(durationMs && { duration_ms: durationMs }),
        },
        async encrypt(job) {
            const path = await getPath();
            const edits = await listMetadataEdits({
                sizeBytes: await measureFile(adapters.files, path),
                readRange: range => adapters.files.read(path, range),
            });
            const descriptor = await encryptFile(adapters, path, job, edits);
            const frame = await createVideoPoster(adapters, { videoPath: path, posterPath: job.paths.poster });
            const { poster, ...frameFields } = frame ?? {};
            return { content: { ...frameFields, ...descriptor }, poster };
        },
    };
}

export function createDocumentSource(adapters, document) {
    const mimeType = normalizeMimeType(document.mimeType);
    const sizeBytes = document.sizeBytes ?? 0;
    // Media decoders on iOS select the container by file extension.
    const getPathAs = fileName => () => adapters.pickers.copyDocument({ uri: document.uri, fileName });
    if (CAMERA_PHOTO_MIME_TYPES.includes(mimeType)) {
        return createPhotoSource(adapters, { getPath: getPathAs('import.jpg'), mimeType, sizeBytes });
    }
    if (CAMERA_VIDEO_MIME_TYPES.includes(mimeType)) {
        return createVideoSource(adapters, { getPath: getPathAs('import.mp4'), mimeType, sizeBytes });
    }
    const getPath = getPathAs('import');
    return {
        content: {
            kind: 'file',
            file_name: normalizeFileName(document.name),
            mime_type: mimeType,
            size_bytes: sizeBytes,
        },
        encrypt: async job => ({ content: await encryptFile(adapters, await getPath(), job) }),
    };
}

/** `mediaType` is 'photo' or 'video'; `media` is a result of the media picker or the camera. */
export async function createMediaSource(adapters, mediaType, { path, mimeType, durationMs }) {
    const createSource = mediaType === 'video' ? createVideoSource : createPhotoSource;
    const sizeBytes = (await adapters.files.getSize(path)) ?? 0;
    return createSource(adapters, { getPath: () => path, mimeType, sizeBytes, durationMs });
}

export function createVoiceSource(adapters, { path, durationMs, waveform }) {
    return {
        content: {
            kind: 'voice',
            file_name: 'Voice message.m4a',
            mime_type: 'audio/mp4',
            size_bytes: 0,
            duration_ms: durationMs,
            waveform,
        },
        encrypt: async job => ({ content: await encryptFile(adapters, path, job) }),
    };
}

/** Re-encrypts a stored attachment under a new key, so that the server cannot match the two blobs. */
export function createForwardSource(adapters, { content, local, storedPaths }) {
    const { attachment_id: _attachmentId, reply_to: _replyTo, key: _key, sha256: _sha256, ...fileFields } = content;

    function reencrypt(sourcePath, descriptor, { path, signal, onProgress }) {
        const plaintextChunks = decryptFromFile(adapters, { path: sourcePath, descriptor, signal, onProgress });
        return encryptToFile(adapters, { path, sizeBytes: descriptor.size_bytes, plaintextChunks });
    }

    return {
        content: { ...fileFields, is_forwarded: true },
        encrypt: async ({ paths, signal, onProgress }) => ({
            content: await reencrypt(storedPaths.blob, content, { path: paths.blob, signal, onProgress }),
            poster: local.poster && (await reencrypt(storedPaths.poster, local.poster, { path: paths.poster, signal })),
        }),
    };
}
