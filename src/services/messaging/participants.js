import { isRoomId } from './conversationIds';

/** Tells who else reads a conversation, from what this device last saw. */
export function createParticipants({ identity, localStore: { conversations }, roomStore }) {
    return {
        /** Resolves to the account IDs of the other participants. All of them are in the key directory. */
        async listPeerIds(conversationId) {
            if (!isRoomId(conversationId)) {
                const conversation = await conversations.get(conversationId);
                return conversation ? [conversation.peerAccountId] : [];
            }
            const room = await roomStore.get(conversationId);
            const members = room?.isOpen ? room.members : [];
            return members.map(member => member.accountId).filter(accountId => accountId !== identity.accountId);
        },
    };
}
