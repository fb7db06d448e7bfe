import { AppError } from '~/global/errors';

import { getBlobSize } from '../crypto/attachmentCipher';
import { getAttachmentPaths } from './paths';
import { runWithStallTimeout } from './stallTimeout';
import { createTransferQueue } from './transferQueue';

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

function parseAttachmentId({ status, body }) {
    const json = parseJson(body);
    if (status === 201 && typeof json?.id === 'string') {
        return json.id;
    }
    if (status === 408) {
        throw new AppError('timeout');
    }
    // Without the server's error shape, the response came from a proxy or a captive portal.
    throw new AppError(json?.error_code ?? (status >= 500 ? 'server_busy' : 'unexpected_response'), { status });
}

/** Uploads the blob of each outgoing attachment message, and then passes its payload to the outbox. */
export function createUploads({
    adapters,
    api,
    identity,
    records,
    history,
    outbox,
    importer,
    accountDirectory,
    onProgress,
}) {
    const { clock, files, transfers } = adapters;

    async function uploadBlob({ content, local }, { signal, onProgress: reportFraction }) {
        if (!local.isStored) {
            throw new AppError('attachment_import_interrupted');
        }
        const path = getAttachmentPaths(accountDirectory, local.fileId).blob;
        if ((await files.getSize(path)) === null) {
            throw new AppError('attachment_missing');
        }
        const reportBytes = byteCount => reportFraction(Math.min(1, byteCount / getBlobSize(content.size_bytes)));
        const response = await runWithStallTimeout({ clock, signal, onProgress: reportBytes }, options =>
            transfers.upload({
                ...options,
                url: api.getAttachmentUploadUrl(),
                headers: { Authorization: api.getAuthorizationHeader() },
                fieldName: 'file',
                path,
            }),
        );
        return parseAttachmentId(response);
    }

    async function runJob({ messageKey }, options) {
        const attachmentId = await uploadBlob(await history.getMessage(messageKey), options);
        await records.transact(async transaction => {
            if (await queue.remove(transaction, messageKey)) {
                const message = await history.getMessage(messageKey, transaction);
                const content = { ...message.content, attachment_id: attachmentId };
                await history.patchMessage(transaction, messageKey, { content });
                // The device key differs from the header's when the user signed in again after a revocation.
                const header = { ...message.local.payloadHeader, sender_key_id: identity.deviceKeyId };
                await outbox.enqueue(transaction, { ...header, content });
            }
        });
    }

    const queue = createTransferQueue({
        recordName: 'attachments/uploads',
        records,
        clock,
        runJob,
        failJob: (transaction, job, errorCode) => history.setStatus(transaction, job.messageKey, 'failed', errorCode),
        isReady: job => importer.getEntry(job.fileId) === null,
        onProgress,
    });

    /** Photos of one conversation keep their order, and do not wait for its videos or files. */
    function enqueue(transaction, { key, conversationId, content, local }) {
        const orderingKey = `${conversationId}/${content.kind}`;
        return queue.add(transaction, { messageKey: key, orderingKey, fileId: local.fileId });
    }

    async function fail(transaction, messageKey, errorCode) {
        if (await queue.remove(transaction, messageKey)) {
            await history.setStatus(transaction, messageKey, 'failed', errorCode);
        }
    }

    /** Sends a failed message again. Its blob is uploaded again unless the server may still have it. */
    async function retry(messageKey) {
        const message = await history.getMessage(messageKey);
        if (message?.status !== 'failed') {
            return;
        }
        if (!message.local.isStored) {
            throw new AppError(message.failureCode);
        }
        const { attachment_id: attachmentId, ...content } = message.content;
        if (attachmentId && message.failureCode !== 'attachment_not_found') {
            await outbox.retry(messageKey);
            return;
        }
        await records.transact(async transaction => {
            if ((await history.getMessage(messageKey, transaction))?.status === 'failed') {
                await history.patchMessage(transaction, messageKey, { content });
                await history.setStatus(transaction, messageKey, 'sending');
                await enqueue(transaction, message);
            }
        });
    }

    return { queue, enqueue, fail, retry };
}
