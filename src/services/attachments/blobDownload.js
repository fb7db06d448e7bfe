import { AppError } from '~/global/errors';

import { getBlobSize } from '../crypto/attachmentCipher';
import { appendChunks, readChunks, runWithStorageCheck, throwIfAborted, verifyFile } from './fileStreams';
import { runWithStallTimeout } from './stallTimeout';

// iOS discards the body of an interrupted request, so a blob is fetched in ranges, and only the last one can be lost.
export const SEGMENT_BYTES = 4 * 1024 * 1024;

const ERROR_CODES_BY_STATUS = {
    401: 'unauthorized',
    404: 'attachment_expired',
    416: 'attachment_corrupt',
    429: 'rate_limited',
};

function createStatusError(status) {
    return new AppError(ERROR_CODES_BY_STATUS[status] ?? (status >= 500 ? 'server_busy' : 'unexpected_response'));
}

async function appendSegment({ files, transfers, clock }, { api, content, paths, signal, onProgress }, start) {
    const blobBytes = getBlobSize(content.size_bytes);
    const length = Math.min(SEGMENT_BYTES, blobBytes - start);
    const reportBytes = byteCount => onProgress((start + byteCount) / blobBytes);

    await files.remove(paths.segment);
    const { errorStatus } = await runWithStallTimeout(
        { clock, signal, onProgress: reportBytes, maxBytes: SEGMENT_BYTES },
        options =>
            transfers.download({
                ...options,
                url: api.getAttachmentDownloadUrl(content.attachment_id),
                headers: { Authorization: api.getAuthorizationHeader(), Range: `bytes=${start}-${start + length - 1}` },
                path: paths.segment,
            }),
    );
    if (errorStatus !== null) {
        throw createStatusError(errorStatus);
    }
    if ((await files.getSize(paths.segment)) !== length) {
        throw new AppError('attachment_corrupt');
    }
    if (start === 0) {
        await files.remove(paths.partial);
        await files.move(paths.segment, paths.partial);
    } else {
        await appendChunks(files, paths.partial, readChunks(files, paths.segment));
    }
}

/**
 * Downloads what `paths.partial` still lacks, authenticates the whole blob, and moves it to `paths.blob`.
 *
 * @param {{api, content, paths, signal, onProgress}} download
 */
export async function downloadBlob(adapters, download) {
    const { files } = adapters;
    const { content, paths, signal } = download;
    const blobBytes = getBlobSize(content.size_bytes);
    const getDownloadedBytes = async () => (await files.getSize(paths.partial)) ?? 0;

    try {
        await runWithStorageCheck(files, blobBytes - (await getDownloadedBytes()), async () => {
            for (let start = await getDownloadedBytes(); start < blobBytes; start = await getDownloadedBytes()) {
                await appendSegment(adapters, download, start);
            }
        });
        await verifyFile(adapters, { path: paths.partial, descriptor: content, signal });
        throwIfAborted(signal);
        await files.move(paths.partial, paths.blob);
    } catch (error) {
        if (error.code === 'attachment_corrupt' || error.code === 'attachment_expired') {
            await files.remove(paths.partial);
        }
        throw error;
    } finally {
        await files.remove(paths.segment);
    }
}
