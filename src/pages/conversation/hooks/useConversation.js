import { shallowEqual, useSelector } from 'react-redux';

import { selectConversation } from '~/store/reducers/conversations';

/**
 * The fields of a conversation that describe it, or null if it is not listed. The draft, the unread count and
 * the last message are left out, so typing and receipts do not re-render the caller.
 */
export function useConversation(conversationId) {
    return useSelector(state => {
        const conversation = selectConversation(state, conversationId);
        if (!conversation || conversation.isHidden) {
            return null;
        }
        const { id, kind, peerAccountId, title, nickname, isMuted, isRequest, closedReason, expiresInSeconds } =
            conversation;
        return {
            id,
            kind,
            peerAccountId,
            title,
            nickname,
            isMuted,
            isRequest,
            closedReason,
            expiresInSeconds,
            editedMessageKey: conversation.editDraft?.messageKey,
            role: conversation.room?.role,
            memberCount: conversation.room?.memberCount,
            pendingRequestCount: conversation.room?.pendingRequestCount,
        };
    }, shallowEqual);
}
