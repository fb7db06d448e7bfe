import { useCallback, useEffect } from 'react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';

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

/** Returns a list's `onViewableItemsChanged`, which marks messages read as the user scrolls past them. */
export function useMarkViewedRead(conversationId) {
    const store = useStore();
    const navigation = useNavigation();
    const { conversations } = useMessenger();

    return useCallback(
        ({ viewableItems }) => {
            const sequences = viewableItems.map(({ item }) => item?.sequence).filter(Number.isInteger);
            const hasUnread = selectConversation(store.getState(), conversationId)?.unreadCount > 0;
            if (hasUnread && sequences.length > 0 && navigation.isFocused()) {
                conversations.markReadThrough(conversationId, Math.max(...sequences)).catch(showErrorToast);
            }
        },
        [store, navigation, conversations, conversationId],
    );
}
