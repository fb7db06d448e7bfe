import { useEffect, useRef } from 'react';

import ConversationAvatar from '~/components/ConversationAvatar';
import { hideToast, showMessageToast } from '~/components/toast';
import { describeMessage, getConversationName } from '~/global/formatting';
import { findPressTarget } from '~/services/notifications/pressTarget';
import { useMessenger, useMessengerEvent, useServices } from '~/store/hooks';

function getOpenConversationId(navigationRef) {
    const route = navigationRef.getCurrentRoute();
    return route?.name === 'Conversation' ? route.params.conversationId : null;
}

/** Opens `route` above Chats, so that Back leads to the list. */
function openRoute(navigationRef, route) {
    navigationRef.reset({ index: 1, routes: [{ name: 'Chats' }, route] });
}

const createConversationRoute = conversationId => ({ name: 'Conversation', params: { conversationId } });

function useNotificationPresses(navigationRef, isReady) {
    const { notifications, events, adapters } = useServices();
    const messenger = useMessenger();

    useEffect(() => {
        if (!isReady) {
            return undefined;
        }
        async function openPressedConversation() {
            const conversationId = notifications.takePressedConversationId();
            if (!conversationId) {
                return;
            }
            const initialRouteKey = navigationRef.getCurrentRoute().key;
            const target = await findPressTarget({ messenger, clock: adapters.clock, conversationId });
            // The wait can take seconds, in which the user may have gone elsewhere or locked the app.
            if (target && navigationRef.isReady() && navigationRef.getCurrentRoute().key === initialRouteKey) {
                openRoute(
                    navigationRef,
                    target === 'joinRequest' ? { name: 'Rooms' } : createConversationRoute(conversationId),
                );
            }
        }
        openPressedConversation();
        events.on('notificationPressed', openPressedConversation);
        return () => events.off('notificationPressed', openPressedConversation);
    }, [isReady, navigationRef, notifications, events, adapters, messenger]);
}

function useNotificationClearing(navigationRef, isReady) {
    const { notifications } = useServices();

    useEffect(() => {
        if (!isReady) {
            return undefined;
        }
        function clearOpenConversation() {
            const conversationId = getOpenConversationId(navigationRef);
            if (conversationId) {
                notifications.clearConversation(conversationId);
            }
        }
        clearOpenConversation();
        return navigationRef.addListener('state', clearOpenConversation);
    }, [isReady, navigationRef, notifications]);
}

/** Chats needs no banner: the list itself shows the new message. */
function useMessageBanners(navigationRef, isReady) {
    const { conversations } = useMessenger();
    const bannerConversationIdRef = useRef(null);

    useEffect(() => {
        function hideBannerOfOpenConversation() {
            const conversationId = getOpenConversationId(navigationRef);
            if (conversationId && conversationId === bannerConversationIdRef.current) {
                hideToast();
            }
        }
        return navigationRef.addListener('state', hideBannerOfOpenConversation);
    }, [navigationRef]);

    useMessengerEvent('messageAdded', async message => {
        const isAnnounced = !message.isOutgoing && message.type !== 'notice' && message.type !== 'deleted';
        if (!isReady || !isAnnounced || navigationRef.getCurrentRoute().name === 'Chats') {
            return;
        }
        if (getOpenConversationId(navigationRef) === message.conversationId) {
            return;
        }
        const conversation = await conversations.get(message.conversationId);
        if (!conversation.isMuted && navigationRef.isReady()) {
            const senderPrefix = conversation.kind === 'room' ? `${message.senderUsername}: ` : '';
            bannerConversationIdRef.current = conversation.id;
            showMessageToast({
                title: getConversationName(conversation),
                text: senderPrefix + describeMessage(message),
                avatar: <ConversationAvatar conversation={conversation} size={40} />,
                onPress: () => openRoute(navigationRef, createConversationRoute(conversation.id)),
                onHide: () => (bannerConversationIdRef.current = null),
            });
        }
    });
}

/** Connects notifications to the navigator of the unlocked app. */
export function useNotificationRouting(navigationRef, isReady) {
    useNotificationPresses(navigationRef, isReady);
    useNotificationClearing(navigationRef, isReady);
    useMessageBanners(navigationRef, isReady);
}
