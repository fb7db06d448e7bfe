import { getPageIndex, readPage } from './pages';

// Each applied payload leaves a marker under its message key. The marker holds no content and outlives the message,
// so a redelivered or replayed payload is recognised even after deletion. It also locates the message.

const getMarkerName = messageKey => `marker/${messageKey}`;

/** `location` is `{ conversationId, sequence }`, and is omitted for a payload that has no bubble. */
export function writeMarker(transaction, messageKey, location = {}) {
    transaction.set(getMarkerName(messageKey), location);
}

export function readMarker(reader, messageKey) {
    return reader.get(getMarkerName(messageKey));
}

export function readMarkers(reader, messageKeys) {
    return reader.getMany(messageKeys.map(getMarkerName));
}

export async function findMessage(reader, messageKey) {
    const marker = await readMarker(reader, messageKey);
    if (!marker?.conversationId) {
        return null;
    }
    const messages = await readPage(reader, marker.conversationId, getPageIndex(marker.sequence));
    return messages.find(message => message.key === messageKey) ?? null;
}
