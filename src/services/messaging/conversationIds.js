import { v5 as createUuidV5 } from 'uuid';

const DIRECT_CONVERSATION_NAMESPACE = '6f1d7c52-3b0e-5a49-9c84-7e2a5d10b3f6';
const UUID_VERSION_INDEX = 14;

/** Returns the UUIDv5 that both accounts and the server derive for a direct conversation. */
export function getDirectConversationId(firstAccountId, secondAccountId) {
    return createUuidV5([firstAccountId, secondAccountId].sort().join(':'), DIRECT_CONVERSATION_NAMESPACE);
}

/** Room IDs are UUIDv4, so a room can never take the ID of a direct conversation. */
export function isRoomId(conversationId) {
    return conversationId[UUID_VERSION_INDEX] === '4';
}
