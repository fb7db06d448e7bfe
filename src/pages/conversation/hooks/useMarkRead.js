import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { showErrorToast } from '~/components/toast';
import { useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';

/** Marks the conversation read while its latest message is on screen. Returns the unread count. */
export function useMarkRead(conversationId, isLatestVisible) {
    const { conversations } = useMessenger();
    const isFocused = useIsFocused();
    const unreadCount = useSelector(state => selectConversation(state, conversationId)?.unreadCount ?? 0);

    useEffect(() => {
        if (isFocused && isLatestVisible && unreadCount > 0) {
            conversations.markRead(conversationId).catch(showErrorToast);
        }
    }, [conversations, conversationId, isFocused, isLatestVisible, unreadCount]);

    return unreadCount;
}
