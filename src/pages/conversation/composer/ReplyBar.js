import { showErrorToast } from '~/components/toast';
import { useMessenger } from '~/store/hooks';

import { useConversationContext } from '../ConversationContext';
import { useQuotedMessage } from '../hooks/useQuotedMessage';
import ComposerContextBar from './ComposerContextBar';

export default function ReplyBar({ messageKey }) {
    const { conversations } = useMessenger();
    const { conversationId } = useConversationContext();
    const message = useQuotedMessage(messageKey);

    function cancelReply() {
        conversations.updateDraft(conversationId, { replyTo: null }).catch(showErrorToast);
    }

    if (message === undefined) {
        return null;
    }
    const name = message?.isOutgoing ? 'yourself' : message?.senderUsername;
    return (
        <ComposerContextBar
            icon="reply"
            title={message ? `Replying to ${name}` : 'Replying to a deleted message'}
            message={message}
            cancelLabel="Cancel reply"
            onCancel={cancelReply}
        />
    );
}
