import EventEmitter from 'eventemitter3';
import pLimit from 'p-limit';

import { AppError } from '~/global/errors';
import { MAX_ATTACHMENT_BYTES } from '~/global/limits';

import { generateUuid } from '../crypto/randomUuid';
import { throwIfAborted } from './fileStreams';
import { getAttachmentPaths, getStagingDirectory, removeAttachmentFiles } from './paths';
import { removeLibraryCopies } from './temporaryFiles';

/**
 * Encrypts sources (see sources.js) into the staging directory, one at a time and in order.
 *
 * One importer lives as long as the app. It needs no account key, so a file that is picked while the app is locked is
 * encrypted at once, and its entry waits here until an unlocked messenger stores it.
 *
 * An entry is `{fileId, databaseName, conversationId, messageKey, content, progress, result, errorCode}`. `messageKey`
 * is null until the entry is sent. `events` emits 'changed' for every change and 'settled' for a result or an error.
 */
export function createAttachmentImporter({ adapters }) {
    const { files, crypto } = adapters;
    const stagingDirectory = getStagingDirectory(files);
    const events = new EventEmitter();
    const runSerially = pLimit(1);
    const entries = new Map();
    const abortControllers = new Map();
    let libraryCopyUserCount = 0;
    let libraryCopyRemoval = Promise.resolve();

    function updateEntry(fileId, patch) {
        if (entries.has(fileId)) {
            entries.set(fileId, { ...entries.get(fileId), ...patch });
            events.emit('changed');
        }
    }

    /** Does nothing while a picker, recording or import still needs its copy; the last of them calls it again. */
    function clearLibraryCopies() {
        if (libraryCopyUserCount === 0) {
            // A copy that cannot be removed now is tried again after the next import, and at lock and launch.
            libraryCopyRemoval = libraryCopyRemoval.then(() => removeLibraryCopies(files)).catch(() => {});
        }
        return libraryCopyRemoval;
    }

    /** Runs an operation during which native libraries create plaintext copies, and removes them afterwards. */
    async function runWithLibraryCopies(operation) {
        libraryCopyUserCount += 1;
        try {
            await libraryCopyRemoval;
            return await operation();
        } finally {
            libraryCopyUserCount -= 1;
            await clearLibraryCopies();
        }
    }

    /** Never rejects: the staging directory holds only ciphertext, and is also cleared at launch. */
    function removeStagedFiles(fileId) {
        return removeAttachmentFiles(files, stagingDirectory, fileId).catch(() => {});
    }

    async function encryptSource(fileId, source, signal) {
        try {
            throwIfAborted(signal);
            await files.createDirectory(stagingDirectory);
            const paths = getAttachmentPaths(stagingDirectory, fileId);
            const result = await source.encrypt({
                paths,
                signal,
                onProgress: progress => updateEntry(fileId, { progress }),
            });
            throwIfAborted(signal);
            updateEntry(fileId, { result });
        } catch (error) {
            await removeStagedFiles(fileId);
            updateEntry(fileId, { errorCode: error instanceof AppError ? error.code : 'attachment_unreadable' });
        }
        abortControllers.delete(fileId);
        events.emit('settled');
    }

    function addEntry(target, content, errorCode) {
        const fileId = generateUuid(crypto);
        entries.set(fileId, { fileId, messageKey: null, ...target, content, progress: 0, result: null, errorCode });
        events.emit('changed');
        return entries.get(fileId);
    }

    return {
        events,
        clearLibraryCopies,
        runWithLibraryCopies,

        /** `target` is `{databaseName, conversationId, messageKey?}`. Returns the new entry. */
        addSource(target, source) {
            if (source.content.size_bytes > MAX_ATTACHMENT_BYTES) {
                return addEntry(target, source.content, 'attachment_too_large');
            }
            const entry = addEntry(target, source.content, null);
            const abortController = new AbortController();
            abortControllers.set(entry.fileId, abortController);
            runWithLibraryCopies(() => runSerially(() => encryptSource(entry.fileId, source, abortController.signal)));
            return entry;
        },

        addRefusedSource: (target, source, errorCode) => addEntry(target, source.content, errorCode),

        getEntry: fileId => entries.get(fileId) ?? null,

        listEntries: databaseName => [...entries.values()].filter(entry => entry.databaseName === databaseName),

        assignMessage: (fileId, messageKey) => updateEntry(fileId, { messageKey }),

        /** Cancels the import if it is running, and deletes whatever it left in the staging directory. */
        removeEntry(fileId) {
            if (entries.delete(fileId)) {
                abortControllers.get(fileId)?.abort();
                events.emit('changed');
                removeStagedFiles(fileId);
            }
        },
    };
}
