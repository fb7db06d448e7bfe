import { describeMessage, getMessageIcon } from '~/global/formatting';

const MAX_PREVIEW_LENGTH = 160;

const toSingleLine = text => text.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');

function getSenderPrefix({ kind, lastMessage }) {
    if (kind !== 'room' || lastMessage.type === 'notice') {
        return null;
    }
    return lastMessage.isOutgoing ? 'You:' : `${lastMessage.senderUsername}:`;
}

/**
 * Returns the second line of a row of Chats. A draft takes precedence over the last message.
 *
 * @returns {{text: string, prefix?: string | null, prefixColor?: string, icon?: string | null, status?: string | null}}
 */
export function getConversationPreview(conversation) {
    const { draft, lastMessage, unreadCount } = conversation;
    if (draft && unreadCount === 0 && !conversation.closedReason) {
        const fallbackText = draft.attachments?.length || draft.caption ? 'Attachment' : 'Reply';
        return { prefix: 'Draft:', prefixColor: 'accent', text: toSingleLine(draft.text || fallbackText) };
    }
    if (!lastMessage) {
        return { text: 'No messages yet' };
    }
    return {
        prefix: getSenderPrefix(conversation),
        prefixColor: 'text',
        icon: getMessageIcon(lastMessage),
        text: toSingleLine(describeMessage(lastMessage)),
        status: lastMessage.type === 'deleted' ? null : lastMessage.status,
    };
}
