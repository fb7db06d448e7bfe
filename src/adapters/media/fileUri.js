/** Services use absolute paths; most native libraries use percent-encoded `file://` URIs. */
export function convertPathToUri(path) {
    return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri) {
    return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}
