import { isTransientError } from '~/global/errors';

import { createDownloads, isAutomaticDownload } from './downloads';
import { createDrafts } from './drafts';
import { createAttachmentImporter } from './importer';
import { getAccountDirectory, removeAttachmentFiles } from './paths';
import { createPlaintextFiles } from './plaintextFiles';
import { createSender } from './sender';
import { createTaskList } from './taskList';
import { createUploads } from './uploads';

/**
 * Attachments of one unlocked account. docs/attachments.md describes their life cycle and the `local` message fields.
 *
 * Emits 'transferChanged' ({messageKey, progress}), where `progress` is a fraction or null for a finished transfer, and
 * 'importsChanged' (imports), with the result of `listImports`.
 */
export function createAttachments({ attachmentImporter, ...dependencies }) {
    const { adapters, api, identity, events, records, history, runSystemDialog } = dependencies;
    const importer = attachmentImporter ?? createAttachmentImporter({ adapters });
    const accountDirectory = getAccountDirectory(adapters.files, identity.databaseName);
    const progressByMessageKey = new Map();

    function onProgress(messageKey, progress) {
        if (progress === null) {
            progressByMessageKey.delete(messageKey);
        } else {
            progressByMessageKey.set(messageKey, progress);
        }
        events.emit('transferChanged', { messageKey, progress });
    }

    async function deleteFiles(fileId) {
        importer.removeEntry(fileId);
        await downloads.queue.waitForAbortedJobs();
        await plaintextFiles.removeExport(fileId);
        await removeAttachmentFiles(adapters.files, accountDirectory, fileId);
    }

    async function confirmDownload(attachmentId) {
        try {
            await api.confirmAttachment(attachmentId);
        } catch (error) {
            if (isTransientError(error)) {
                throw error;
            }
        }
    }

    const plaintextFiles = createPlaintextFiles({ adapters, accountDirectory, runSystemDialog });
    const fileDeletions = createTaskList({ recordName: 'attachments/file-deletions', records, runTask: deleteFiles });
    const confirmations = createTaskList({
        recordName: 'attachments/confirmations',
        records,
        runTask: confirmDownload,
    });
    const shared = { ...dependencies, importer, accountDirectory, fileDeletions, onProgress };
    const uploads = createUploads(shared);
    const downloads = createDownloads({ ...shared, plaintextFiles, confirmations });
    const sender = createSender({ ...shared, uploads });
    const drafts = createDrafts(shared);

    history.addRemovalHook(async (transaction, { type, key, content, local }) => {
        if (type !== 'attachment') {
            return;
        }
        await uploads.queue.remove(transaction, key);
        await downloads.queue.remove(transaction, key);
        if (local.fileId) {
            await fileDeletions.add(transaction, local.fileId);
        }
        // Lets the server delete a blob that this device will now never download.
        if (content.attachment_id && !local.isStored) {
            await confirmations.add(transaction, content.attachment_id);
        }
    });

    /** Entries hold file keys in `result`, which views do not need. */
    function listImports() {
        return importer.listEntries(identity.databaseName).map(({ result: _result, ...entry }) => entry);
    }

    function handleConnectionChanged(state) {
        const isOnline = state === 'online';
        uploads.queue.setOnline(isOnline);
        downloads.queue.setOnline(isOnline);
        if (isOnline) {
            confirmations.flush();
        }
    }

    // These handlers fail only when the store does. An import is then stored at the next unlock, and a download is
    // requested again when its message is shown.
    const ignoreFailure = promise => promise.catch(() => {});
    const subscriptions = [
        [events, 'connectionChanged', handleConnectionChanged],
        [
            events,
            'messageAdded',
            message => isAutomaticDownload(message) && ignoreFailure(downloads.downloadAutomatically(message.key)),
        ],
        [events, 'conversationChanged', conversation => ignoreFailure(downloads.startDeferredDownloads(conversation))],
        [events, 'conversationRemoved', (_id, conversation) => ignoreFailure(drafts.deleteDraftFiles(conversation))],
        [importer.events, 'changed', () => events.emit('importsChanged', listImports())],
        [importer.events, 'settled', () => ignoreFailure(sender.storeSettledEntries())],
    ];
    subscriptions.forEach(([emitter, name, listener]) => emitter.on(name, listener));

    /** An upload becomes a failed message, with Retry. A message that is still being encrypted is deleted. */
    async function cancelTransfer(messageKey) {
        const message = await history.getMessage(messageKey);
        if (message?.status === 'sending' && !message.local.isStored) {
            await history.deleteMessage(messageKey);
            return;
        }
        await records.transact(async transaction => {
            await uploads.fail(transaction, messageKey, 'transfer_cancelled');
            await downloads.queue.remove(transaction, messageKey);
        });
    }

    async function start() {
        await plaintextFiles.start();
        await adapters.files.createDirectory(accountDirectory);
        await ignoreFailure(sender.storeSettledEntries());
        await uploads.queue.start();
        await downloads.queue.start();
        fileDeletions.flush();
    }

    /** Resolves when no plaintext is left but a file being imported or one just passed to another app. */
    async function stop() {
        subscriptions.forEach(([emitter, name, listener]) => emitter.off(name, listener));
        drafts.stopRecordings();
        fileDeletions.stop();
        confirmations.stop();
        await Promise.all([plaintextFiles.stop(), uploads.queue.stop(), downloads.queue.stop()]);
        await importer.clearLibraryCopies();
    }

    return {
        ...drafts.actions,
        sendDraft: sender.sendDraft,
        forward: sender.forward,
        retry: uploads.retry,
        download: downloads.download,
        downloadAutomatically: downloads.downloadAutomatically,
        cancelTransfer,
        acquireFile: plaintextFiles.acquireFile,
        acquirePoster: plaintextFiles.acquirePoster,
        share: plaintextFiles.share,
        save: plaintextFiles.save,
        listImports,
        getProgressByMessageKey: () => Object.fromEntries(progressByMessageKey),
        start,
        stop,
    };
}
