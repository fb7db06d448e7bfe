import pLimit from 'p-limit';

import { AppError } from '~/global/errors';

import { getMessageKey } from '../payloads';
import { getAttachmentPaths, getStagingDirectory } from './paths';
import { createForwardSource } from './sources';

/**
 * Turns imports into draft items, and both into messages. A draft item is `{content, local}`, like a message. An import
 * can be sent before it has finished: its message then shows the encryption progress and is completed by `storeEntry`.
 */
export function createSender(dependencies) {
    const { adapters, identity, records, history, conversations, composer, accountDirectory } = dependencies;
    const { importer, uploads, fileDeletions } = dependencies;
    const { files } = adapters;
    const runSerially = pLimit(1);

    const listEntries = () => importer.listEntries(identity.databaseName);

    /** Idempotent, because a lock can come between the move and the commit. */
    async function moveOutOfStaging(fileId) {
        const stagingPaths = getAttachmentPaths(getStagingDirectory(files), fileId);
        const accountPaths = getAttachmentPaths(accountDirectory, fileId);
        for (const name of ['blob', 'poster']) {
            if ((await files.getSize(stagingPaths[name])) !== null) {
                await files.move(stagingPaths[name], accountPaths[name]);
            }
        }
    }

    async function storeResult(transaction, { fileId, conversationId, messageKey, content, result }) {
        const local = { fileId, isStored: true, poster: result.poster };
        const conversation = await conversations.get(conversationId, transaction);
        const message = messageKey && (await history.getMessage(messageKey, transaction));
        if (message?.type === 'attachment') {
            await history.patchMessage(transaction, messageKey, {
                content: { ...message.content, ...result.content },
                local: { ...message.local, ...local },
            });
        } else if (conversation && !messageKey) {
            const item = { content: { ...content, ...result.content }, local };
            const attachments = [...(conversation.draft?.attachments ?? []), item];
            await conversations.patchDraft(transaction, conversationId, { attachments });
        } else {
            // The message was deleted, or the account's data was erased, during the import.
            await fileDeletions.add(transaction, fileId);
        }
    }

    async function storeEntry(fileId) {
        await moveOutOfStaging(fileId);
        await records.transact(async transaction => {
            const entry = importer.getEntry(fileId);
            if (!entry) {
                await fileDeletions.add(transaction, fileId);
            } else if (entry.errorCode) {
                await uploads.fail(transaction, entry.messageKey, entry.errorCode);
            } else {
                await storeResult(transaction, entry);
            }
            transaction.afterCommit(() => {
                importer.removeEntry(fileId);
                uploads.queue.startReadyJobs();
            });
        });
    }

    /** Stores every finished import. A failed one with no message stays in the importer until the user dismisses it. */
    function storeSettledEntries() {
        return runSerially(async () => {
            for (const { fileId, result, errorCode, messageKey } of listEntries()) {
                if (result || (errorCode && messageKey)) {
                    await storeEntry(fileId);
                }
            }
        });
    }

    async function addMessage(transaction, conversation, payload, local) {
        const { content: _content, ...payloadHeader } = payload;
        const message = await composer.storePayload(transaction, conversation, payload, { ...local, payloadHeader });
        await uploads.enqueue(transaction, message);
        return message;
    }

    /** Sends the draft items and unfinished imports among `fileIds`, in order. The first carries caption and reply. */
    async function sendDraft(conversationId, { fileIds, caption = '' }) {
        const text = await composer.validateCaption(conversationId, caption);
        await records.transact(async transaction => {
            const conversation = await composer.readOpenConversation(transaction, conversationId);
            const { attachments: storedItems = [], replyTo } = conversation.draft ?? {};
            const importingItems = listEntries()
                .filter(entry => !entry.messageKey && !entry.errorCode)
                .map(({ content, fileId }) => ({ content, local: { fileId, isStored: false } }));
            const isSelected = item => fileIds.includes(item.local.fileId);
            const firstItemFields = { ...(text && { text }), ...(replyTo && { reply_to: replyTo }) };

            for (const [index, { content, local }] of [...storedItems, ...importingItems]
                .filter(isSelected)
                .entries()) {
                const fullContent = index === 0 ? { ...content, ...firstItemFields } : content;
                const payload = composer.createPayload(conversation, 'attachment', fullContent);
                const message = await addMessage(transaction, conversation, payload, local);
                transaction.afterCommit(() => importer.assignMessage(local.fileId, message.key));
            }
            await conversations.patchDraft(transaction, conversationId, {
                attachments: storedItems.filter(item => !isSelected(item)),
                replyTo: null,
                ...(text && { caption: '' }),
            });
        });
        // An import can have failed between being selected and being assigned its message.
        await storeSettledEntries();
    }

    function forward(messageKey, conversationId) {
        return records.transact(async transaction => {
            const original = await history.getMessage(messageKey, transaction);
            if (original?.type !== 'attachment') {
                throw new AppError('message_not_found');
            }
            if (!original.local.isStored) {
                throw new AppError('attachment_not_downloaded');
            }
            const conversation = await composer.readOpenConversation(transaction, conversationId);
            const storedPaths = getAttachmentPaths(accountDirectory, original.local.fileId);
            const source = createForwardSource(adapters, { ...original, storedPaths });
            const payload = composer.createPayload(conversation, 'attachment', source.content);
            const forwardedKey = getMessageKey(identity.accountId, payload.message_id);
            const target = { databaseName: identity.databaseName, conversationId, messageKey: forwardedKey };
            const { fileId } = importer.addSource(target, source);
            return addMessage(transaction, conversation, payload, { fileId, isStored: false });
        });
    }

    return { storeSettledEntries, sendDraft, forward };
}
