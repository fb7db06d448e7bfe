// Derives a conversation's preview and unread count from its messages.

const MAX_PREVIEW_CODE_POINTS = 160;

export function isUnread(conversation, message) {
    const isCounted = !message.isOutgoing && message.type !== 'notice' && message.type !== 'deleted';
    return isCounted && message.sequence >= conversation.firstUnreadSequence;
}

function truncateText(text) {
    return [...text.slice(0, 2 * MAX_PREVIEW_CODE_POINTS)].slice(0, MAX_PREVIEW_CODE_POINTS).join('');
}

/** Returns the copy of `message` that the conversation record keeps: one of bounded size. */
export function createPreview(message) {
    const content = message.type === 'unsupported' ? {} : message.content;
    return {
        ...message,
        content: content.text ? { ...content, text: truncateText(content.text) } : content,
        reactions: [],
        reactionVersions: {},
    };
}
