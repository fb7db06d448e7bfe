/** Every file is stored under a generated ID. Only `cacheDirectory` ever holds plaintext. */

export function getAccountDirectory(files, databaseName) {
    return `${files.documentDirectory}/attachments/${databaseName}`;
}

/** Holds ciphertext from the end of an import until a draft or message refers to it. */
export function getStagingDirectory(files) {
    return `${files.documentDirectory}/attachment-staging`;
}

export function getViewingDirectory(files) {
    return `${files.cacheDirectory}/plaintext-viewing`;
}

export function getExportDirectory(files) {
    return `${files.cacheDirectory}/plaintext-export`;
}

/** Returns the paths of all files that one attachment can own in `directory`. */
export function getAttachmentPaths(directory, fileId) {
    const blob = `${directory}/${fileId}`;
    return { blob, poster: `${blob}.poster`, partial: `${blob}.partial`, segment: `${blob}.segment` };
}

export async function removeAttachmentFiles(files, directory, fileId) {
    await Promise.all(Object.values(getAttachmentPaths(directory, fileId)).map(path => files.remove(path)));
}
