import { REQUEST_TIMEOUT_MS } from '~/global/limits';

/**
 * Finds what a pressed notification refers to: 'conversation', 'joinRequest' (a rejected one has no conversation) or
 * null. A first message creates its conversation only after the unlock, so this waits for it for a limited time.
 */
export function findPressTarget({ messenger, clock, conversationId }) {
    const { events, conversations, rooms } = messenger;

    return new Promise(resolve => {
        const timer = clock.setTimeout(() => finish(null), REQUEST_TIMEOUT_MS);

        function finish(target) {
            clock.clearTimeout(timer);
            events.off('conversationChanged', checkConversation);
            resolve(target);
        }

        function checkConversation(conversation) {
            if (conversation?.id === conversationId && !conversation.isHidden) {
                finish('conversation');
            }
        }

        async function checkExistingTargets() {
            const conversation = await conversations.get(conversationId);
            const isOpen = conversation && !conversation.isHidden && !conversation.closedReason;
            const requests = isOpen ? [] : await rooms.listOwnRequests();
            if (requests.some(request => request.roomId === conversationId && request.status === 'rejected')) {
                finish('joinRequest');
            }
            checkConversation(conversation);
        }

        events.on('conversationChanged', checkConversation);
        // Offline, the requests are unknown; the conversation can still arrive before the timeout.
        checkExistingTargets().catch(() => {});
    });
}
