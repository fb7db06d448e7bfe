import { getAccountDirectory, getExportDirectory, getStagingDirectory, getViewingDirectory } from './paths';

export async function removeLibraryCopies(files) {
    await Promise.all((await files.listLibraryCopies()).map(path => files.remove(path)));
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
