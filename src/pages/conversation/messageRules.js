import { formatTime } from '~/global/formatting';
import { getDisplayTime } from '~/store/reducers/timeline';

export function hasContent(message) {
    return message.type === 'text' || message.type === 'attachment';
}

/** Whether a reply or a reaction makes sense: the others have, or will get, this message. */
export function canRespondTo(message) {
    return hasContent(message) && message.status !== 'failed';
}

/** The text or the caption, or '' if the message has neither. */
export function getMessageText(message) {
    return hasContent(message) ? (message.content.text ?? '') : '';
}

export function getSenderName(message) {
    return message.isOutgoing ? 'You' : message.senderUsername;
}

export function formatMessageTime(message) {
    return formatTime(getDisplayTime(message));
}
