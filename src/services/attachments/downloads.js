import { generateUuid } from '../crypto/randomUuid';
import { downloadBlob } from './blobDownload';
import { throwIfAborted } from './fileStreams';
import { getAttachmentPaths } from './paths';
import { createTransferQueue } from './transferQueue';
import { createVideoPoster } from './videoPoster';

export const MAX_AUTOMATIC_DOWNLOAD_BYTES = 10 * 1024 * 1024;

// IDs of the message requests that hold an attachment which is downloaded once the request is accepted.
const DEFERRED_CONVERSATIONS = 'attachments/deferred-conversations';

function isDownloadable(message) {
    return message?.type === 'attachment' && Boolean(message.content.attachment_id) && !message.local.isStored;
}

/** A download that was started once, and then failed or was cancelled, starts again only on a tap. */
export function isAutomaticDownload(message) {
    return (
        isDownloadable(message) && !message.local.fileId && message.content.size_bytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES
    );
}

/** Downloads the blobs of received attachment messages, including those sent from the user's other devices. */
export function createDownloads(dependencies) {
    const { adapters, api, records, history, conversations, accountDirectory } = dependencies;
    const { importer, plaintextFiles, confirmations, onProgress } = dependencies;
    const { files, crypto, clock } = adapters;

    async function patchLocal(transaction, messageKey, fields) {
        const { local } = await history.getMessage(messageKey, transaction);
        await history.patchMessage(transaction, messageKey, { local: { ...local, ...fields } });
    }

    /** Resolves to undefined when the video cannot be decoded or there is no room to decrypt it. */
    async function createPoster(message, posterPath) {
        const video = plaintextFiles.acquireFile(message);
        try {
            const { path } = await video.ready;
            const createFromVideo = () => createVideoPoster(adapters, { videoPath: path, posterPath });
            return (await importer.runWithLibraryCopies(createFromVideo))?.poster;
        } catch {
            return undefined;
        } finally {
            await video.release();
        }
    }

    async function runJob({ messageKey }, options) {
        const message = await history.getMessage(messageKey);
        const { content } = message;
        const paths = getAttachmentPaths(accountDirectory, message.local.fileId);
        if ((await files.getSize(paths.blob)) === null) {
            await downloadBlob(adapters, { ...options, api, content, paths });
        }
        const poster = content.kind === 'video' ? await createPoster(message, paths.poster) : undefined;
        throwIfAborted(options.signal);
        await records.transact(async transaction => {
            if (await queue.remove(transaction, messageKey)) {
                await patchLocal(transaction, messageKey, { isStored: true, poster });
                await confirmations.add(transaction, content.attachment_id);
            }
        });
    }

    const queue = createTransferQueue({
        recordName: 'attachments/downloads',
        records,
        clock,
        runJob,
        failJob: (transaction, job, downloadErrorCode) =>
            patchLocal(transaction, job.messageKey, { downloadErrorCode }),
        onProgress,
    });

    async function enqueue(transaction, { key, local }) {
        await patchLocal(transaction, key, { fileId: local.fileId ?? generateUuid(crypto), downloadErrorCode: null });
        await queue.add(transaction, { messageKey: key, orderingKey: key });
    }

    async function setDeferred(transaction, conversationId, isDeferred) {
        const ids = (await transaction.get(DEFERRED_CONVERSATIONS)) ?? [];
        if (ids.includes(conversationId) !== isDeferred) {
            const otherIds = ids.filter(id => id !== conversationId);
            transaction.set(DEFERRED_CONVERSATIONS, isDeferred ? [...otherIds, conversationId] : otherIds);
        }
    }

    function enqueueIf(isEligible, messageKey) {
        return records.transact(async transaction => {
            const message = await history.getMessage(messageKey, transaction);
            if (!isEligible(message)) {
                return;
            }
            const conversation = await conversations.get(message.conversationId, transaction);
            if (conversation.isRequest) {
                await setDeferred(transaction, conversation.id, true);
            } else {
                await enqueue(transaction, message);
            }
        });
    }

    /** Starts the automatic downloads of a conversation that was a message request when they arrived. */
    async function startDeferredDownloads({ id, isRequest }) {
        if (isRequest || !(await records.get(DEFERRED_CONVERSATIONS))?.includes(id)) {
            return;
        }
        await records.transact(transaction => setDeferred(transaction, id, false));
        for await (const messages of history.scanMessages(id)) {
            for (const message of messages.filter(isAutomaticDownload)) {
                await enqueueIf(isAutomaticDownload, message.key);
            }
        }
    }

    return {
        queue,
        startDeferredDownloads,
        download: messageKey => enqueueIf(isDownloadable, messageKey),
        downloadAutomatically: messageKey => enqueueIf(isAutomaticDownload, messageKey),
    };
}
