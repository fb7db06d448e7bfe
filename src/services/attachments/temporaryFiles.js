import { getAccountDirectory, getExportDirectory, getStagingDirectory, getViewingDirectory } from './paths';

/** A path that cannot be removed is skipped: on iOS the list also holds temporary files that the system owns. */
export async function removeLibraryCopies(files) {
    await Promise.allSettled((await files.listLibraryCopies()).map(path => files.remove(path)));
}

/** Removes all plaintext and unfinished imports of the previous process. Call it at launch, before any import. */
export async function clearTemporaryFiles({ files }) {
    await Promise.all([
        removeLibraryCopies(files),
        files.remove(getViewingDirectory(files)),
        files.remove(getExportDirectory(files)),
        files.remove(getStagingDirectory(files)),
    ]);
}

/** Removes every attachment of one account, and all plaintext. */
export async function eraseAttachmentFiles({ files }, databaseName) {
    await Promise.all([files.remove(getAccountDirectory(files, databaseName)), clearTemporaryFiles({ files })]);
}
