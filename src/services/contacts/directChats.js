import { getDirectConversationId } from '../messaging/conversationIds';

const INITIAL_STATE = { isAccepted: false, deferredNotices: [] };

const getStateName = accountId => `direct-chat/${accountId}`;

/**
 * Creates and updates the direct conversation with a contact. Its own record outlives a deleted chat: an accepted
 * contact does not become a request again, and a key change is still shown when the chat next starts.
 */
export function createDirectChats({ identity, localStore: { conversations, history }, contactStore }) {
    const getConversationId = accountId => getDirectConversationId(identity.accountId, accountId);
    const getState = async (transaction, accountId) =>
        (await transaction.get(getStateName(accountId))) ?? INITIAL_STATE;

    return {
        /**
         * Resolves to the conversation, or to null when the account is not in the key directory. A new conversation
         * is hidden until its first message, and is a request unless the user has accepted the contact.
         */
        async ensureConversation(transaction, accountId, { isAccepted }) {
            const contact = await contactStore.find(transaction, accountId);
            if (contact === null) {
                return null;
            }
            const state = await getState(transaction, accountId);
            const isRequest = !isAccepted && !state.isAccepted;
            const conversation = await conversations.ensure(transaction, {
                id: getConversationId(accountId),
                kind: 'direct',
                peerAccountId: accountId,
                title: contact.username,
                closedReason: contact.isDeleted ? 'account_deleted' : null,
                isHidden: true,
                isRequest,
            });
            if (conversation.isRequest && !isRequest) {
                await conversations.patch(transaction, conversation.id, { isRequest });
            }
            for (const notice of state.deferredNotices) {
                await history.addNotice(transaction, conversation.id, notice);
            }
            if (state.deferredNotices.length > 0 || (isAccepted && !state.isAccepted)) {
                transaction.set(getStateName(accountId), { isAccepted: !isRequest, deferredNotices: [] });
            }
            return conversation;
        },

        /** Adds `notice` to the conversation, now or when it is created. */
        async addNotice(transaction, accountId, notice) {
            const conversationId = getConversationId(accountId);
            if (await conversations.get(conversationId, transaction)) {
                await history.addNotice(transaction, conversationId, notice);
                return;
            }
            const state = await getState(transaction, accountId);
            transaction.set(getStateName(accountId), { ...state, deferredNotices: [...state.deferredNotices, notice] });
        },

        async closeForDeletedAccount(transaction, { accountId, username }) {
            const conversationId = getConversationId(accountId);
            if (await conversations.get(conversationId, transaction)) {
                await conversations.patch(transaction, conversationId, { closedReason: 'account_deleted' });
                await history.addNotice(transaction, conversationId, { kind: 'account_deleted', username });
            }
        },
    };
}
