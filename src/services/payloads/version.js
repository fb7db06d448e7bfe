/** Orders concurrent edits or reactions alike on every device: by revision, then by sender key ID. */
export function isNewerVersion(version, currentVersion) {
    if (!currentVersion) {
        return true;
    }
    return version.revision === currentVersion.revision
        ? version.senderKeyId > currentVersion.senderKeyId
        : version.revision > currentVersion.revision;
}
