import { AppError } from '~/global/errors';

import { generateUuid } from '../crypto/randomUuid';
import { appendChunks, decryptFromFile, runWithStorageCheck, throwIfAborted } from './fileStreams';
import { getExportFileName, getViewingExtension } from './fileTypes';
import { getAttachmentPaths, getExportDirectory, getViewingDirectory } from './paths';

// On Android the share sheet can return before the chosen app has opened the file.
const EXPORT_GRACE_PERIOD_MS = 60_000;

/**
 * Decrypts stored attachments into temporary files, for as long as a view or another app needs them. An `attachment`
 * is a message or a draft item: `{content, local}`.
 */
export function createPlaintextFiles({ adapters, accountDirectory, runSystemDialog }) {
    const { files, crypto, clock, fileSharing } = adapters;
    const viewingDirectory = getViewingDirectory(files);
    const exportDirectory = getExportDirectory(files);
    const viewedFiles = new Map();
    const decryptions = new Set();
    let latestExport = null;
    let isStopped = false;

    /** Returns `{finished, abortController}`. A failed or aborted decryption leaves no file. */
    function startDecryption({ blobPath, descriptor, directory, path }) {
        const abortController = new AbortController();
        const { signal } = abortController;

        async function decrypt() {
            if (isStopped) {
                throw new AppError('transfer_cancelled');
            }
            try {
                await files.createDirectory(directory);
                await runWithStorageCheck(files, descriptor.size_bytes, () =>
                    appendChunks(files, path, decryptFromFile(adapters, { path: blobPath, descriptor, signal })),
                );
                throwIfAborted(signal);
            } catch (error) {
                await files.remove(path);
                throw error;
            }
        }

        const decryption = { abortController, finished: decrypt().finally(() => decryptions.delete(decryption)) };
        decryptions.add(decryption);
        return decryption;
    }

    function acquireBlob(blobPath, descriptor, extension) {
        if (!viewedFiles.has(blobPath)) {
            const path = `${viewingDirectory}/${generateUuid(crypto)}.${extension}`;
            const decryption = startDecryption({ blobPath, descriptor, directory: viewingDirectory, path });
            viewedFiles.set(blobPath, { ...decryption, path, referenceCount: 0 });
        }
        const file = viewedFiles.get(blobPath);
        file.referenceCount += 1;

        return {
            ready: file.finished.then(() => ({ path: file.path, uri: files.getUri(file.path) })),
            async release() {
                file.referenceCount -= 1;
                if (file.referenceCount === 0) {
                    viewedFiles.delete(blobPath);
                    file.abortController.abort();
                    // `ready` reports a failed decryption, and the lock removes a file that cannot be removed now.
                    await file.finished.then(() => files.remove(file.path)).catch(() => {});
                }
            },
        };
    }

    async function exportFile({ content, local }, openDialog) {
        await files.remove(exportDirectory);
        const directory = `${exportDirectory}/${generateUuid(crypto)}`;
        const fileName = getExportFileName(content.file_name);
        const path = `${directory}/${fileName}`;
        const blobPath = getAttachmentPaths(accountDirectory, local.fileId).blob;
        await startDecryption({ blobPath, descriptor: content, directory, path }).finished;
        const currentExport = { fileId: local.fileId, closedAt: null };
        latestExport = currentExport;
        try {
            return await runSystemDialog(() => openDialog({ path, fileName, mimeType: content.mime_type }));
        } finally {
            currentExport.closedAt = clock.getMonotonicTime();
        }
    }

    function isExportInUse() {
        if (!latestExport) {
            return false;
        }
        const { closedAt } = latestExport;
        return closedAt === null || clock.getMonotonicTime() - closedAt < EXPORT_GRACE_PERIOD_MS;
    }

    return {
        /** Returns `{ready, release}`. `ready` resolves to `{path, uri}`, which is valid until `release()`. */
        acquireFile: ({ content, local }) =>
            acquireBlob(getAttachmentPaths(accountDirectory, local.fileId).blob, content, getViewingExtension(content)),

        acquirePoster: ({ local }) =>
            acquireBlob(getAttachmentPaths(accountDirectory, local.fileId).poster, local.poster, 'jpg'),

        share: attachment => exportFile(attachment, fileSharing.share),

        /** Resolves to false when the user cancels the dialog. */
        async save(attachment) {
            const isSaved = await exportFile(attachment, fileSharing.save);
            latestExport = null;
            await files.remove(exportDirectory);
            return isSaved;
        },

        async removeExport(fileId) {
            if (latestExport?.fileId === fileId) {
                await files.remove(exportDirectory);
            }
        },

        start: () => files.remove(exportDirectory),

        async stop() {
            isStopped = true;
            decryptions.forEach(decryption => decryption.abortController.abort());
            await Promise.allSettled([...decryptions].map(decryption => decryption.finished));
            await files.remove(viewingDirectory);
            if (!isExportInUse()) {
                await files.remove(exportDirectory);
            }
        },
    };
}
