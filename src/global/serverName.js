/** The address as users see it. Only the secure scheme is left out. */
export function formatServerName(serverUrl) {
    return serverUrl.replace(/^https:\/\//, '');
}
