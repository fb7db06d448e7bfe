import { AppError } from '~/global/errors';

import { createDocumentSource, createMediaSource, createVoiceSource } from './sources';
import { recordVoice } from './voiceRecording';

const MAX_DRAFT_ATTACHMENT_COUNT = 30;

/**
 * Adds picked, captured and recorded files to a conversation's draft. From the moment a picker or recorder opens, only
 * the importer is used, so its result is kept even when the app locks in between.
 */
export function createDrafts({ adapters, identity, records, conversations, runSystemDialog, importer, fileDeletions }) {
    const { pickers, audio } = adapters;
    const { databaseName } = identity;
    const recordingStoppers = new Set();

    function listDraftEntries(conversationId) {
        return importer
            .listEntries(databaseName)
            .filter(entry => entry.conversationId === conversationId && !entry.messageKey);
    }

    async function countFreeSlots(conversationId) {
        const { draft } = await conversations.get(conversationId);
        const importingEntries = listDraftEntries(conversationId).filter(entry => !entry.errorCode);
        return MAX_DRAFT_ATTACHMENT_COUNT - (draft?.attachments?.length ?? 0) - importingEntries.length;
    }

    /** Resolves to the IDs of the accepted files as soon as they are queued for encryption. */
    async function addSources(conversationId, getSources) {
        const freeSlotCount = await countFreeSlots(conversationId);
        if (freeSlotCount <= 0) {
            throw new AppError('too_many_attachments');
        }
        const target = { databaseName, conversationId };
        return importer.runWithLibraryCopies(async () => {
            const sources = await getSources(freeSlotCount);
            const entries = sources.slice(0, freeSlotCount).map(source => importer.addSource(target, source));
            if (sources.length > freeSlotCount) {
                importer.addRefusedSource(target, sources[freeSlotCount], 'too_many_attachments');
            }
            return entries.filter(entry => !entry.errorCode).map(entry => entry.fileId);
        });
    }

    /** `mediaType` is 'photo' or 'video'. */
    function pickMedia(conversationId, mediaType) {
        return addSources(conversationId, async selectionLimit => {
            const selection = await runSystemDialog(() => pickers.pickMedia({ mediaType, selectionLimit }));
            return Promise.all(selection.map(media => createMediaSource(adapters, mediaType, media)));
        });
    }

    function pickDocuments(conversationId) {
        return addSources(conversationId, async () => {
            const documents = await runSystemDialog(() => pickers.pickDocuments());
            return documents.map(document => createDocumentSource(adapters, document));
        });
    }

    /** `capture` operates the camera and resolves to `{path, mimeType?, durationMs?}`. */
    function captureMedia(conversationId, mediaType, capture) {
        return addSources(conversationId, async () => [await createMediaSource(adapters, mediaType, await capture())]);
    }

    /**
     * Returns `{stop, discard, finished}`. `finished` resolves like `addSources`, to no ID for a discarded or too short
     * recording. The lock stops a recording and keeps it in the draft.
     */
    function startVoiceRecording(conversationId, { onProgress }) {
        let isDiscarded = false;
        let stop;
        const stopRequest = new Promise(resolve => {
            stop = () => resolve();
        });
        recordingStoppers.add(stop);
        const finished = addSources(conversationId, async () => {
            const recording = await recordVoice(adapters, { stopRequest, onProgress });
            return recording && !isDiscarded ? [createVoiceSource(adapters, recording)] : [];
        }).finally(() => recordingStoppers.delete(stop));

        function discard() {
            isDiscarded = true;
            stop();
        }

        return { stop, discard, finished };
    }

    /** Resolves to 'granted', 'undetermined' or 'denied'. */
    async function requestMicrophone() {
        const status = await audio.getMicrophoneStatus();
        return status === 'undetermined' ? runSystemDialog(() => audio.requestMicrophone()) : status;
    }

    /** Removes draft items, unfinished imports or import errors. */
    async function removeFromDraft(conversationId, fileIds) {
        listDraftEntries(conversationId)
            .filter(entry => fileIds.includes(entry.fileId))
            .forEach(entry => importer.removeEntry(entry.fileId));
        await records.transact(async transaction => {
            const storedItems = (await conversations.get(conversationId, transaction)).draft?.attachments ?? [];
            const isRemoved = item => fileIds.includes(item.local.fileId);
            for (const item of storedItems.filter(isRemoved)) {
                await fileDeletions.add(transaction, item.local.fileId);
            }
            const attachments = storedItems.filter(item => !isRemoved(item));
            const hasItems = attachments.length > 0 || listDraftEntries(conversationId).some(entry => !entry.errorCode);
            await conversations.patchDraft(transaction, conversationId, {
                attachments,
                ...(!hasItems && { caption: '' }),
            });
        });
    }

    /** `conversation` is the state of a deleted conversation just before its deletion. */
    function deleteDraftFiles(conversation) {
        listDraftEntries(conversation.id).forEach(entry => importer.removeEntry(entry.fileId));
        return records.transact(async transaction => {
            for (const item of conversation.draft?.attachments ?? []) {
                await fileDeletions.add(transaction, item.local.fileId);
            }
        });
    }

    return {
        actions: { pickMedia, pickDocuments, captureMedia, startVoiceRecording, requestMicrophone, removeFromDraft },
        deleteDraftFiles,
        stopRecordings: () => recordingStoppers.forEach(stop => stop()),
    };
}
