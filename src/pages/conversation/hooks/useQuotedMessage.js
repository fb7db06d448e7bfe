import { useConversationContext } from '../ConversationContext';
import { useStoredMessage } from './useStoredMessage';
import { useTimelineMessage } from './useTimelineMessage';

/**
 * The message that `messageKey` quotes: undefined while it loads, null if it is gone. A key is chosen by the
 * sender, so one that points into another conversation counts as gone.
 */
export function useQuotedMessage(messageKey) {
    const { conversationId } = useConversationContext();
    const timelineMessage = useTimelineMessage(messageKey);
    const storedMessage = useStoredMessage(messageKey);
    const message = timelineMessage ?? storedMessage;

    if (message === undefined) {
        return undefined;
    }
    return message?.conversationId === conversationId && message.type !== 'deleted' ? message : null;
}
