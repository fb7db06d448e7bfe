// Stored objects for the tests of the list, connect and room screens.

export const ROOM_ID = '22222222-2222-4222-8222-222222222222';

export const FINGERPRINT = '0123456789abcdef0123456789abcdef';

export function createDirectConversation(username, fields) {
    return {
        id: `chat-${username}`,
        kind: 'direct',
        peerAccountId: `account-${username}`,
        title: username,
        nickname: null,
        isPinned: false,
        isMuted: false,
        isRequest: false,
        isHidden: false,
        closedReason: null,
        room: null,
        draft: null,
        expiresInSeconds: null,
        unreadCount: 0,
        lastMessage: null,
        lastMessageAt: 0,
        ...fields,
    };
}

export function createRoomConversation(fields) {
    const room = { role: 'member', memberCount: 3, pendingRequestCount: 0, ...fields?.room };
    return createDirectConversation('Allotment', { id: ROOM_ID, kind: 'room', peerAccountId: null, ...fields, room });
}

export function createTextMessage(text, fields) {
    return {
        key: `key-${text}`,
        type: 'text',
        content: { text },
        senderUsername: 'marsh_fox',
        isOutgoing: false,
        status: null,
        sentAt: 0,
        ...fields,
    };
}

/** Returns the `preloadedState` of a store that has loaded `conversations`. */
export function createConversationsState(conversations) {
    const byId = Object.fromEntries(conversations.map(conversation => [conversation.id, conversation]));
    return { conversations: { loadStatus: 'ready', byId } };
}
