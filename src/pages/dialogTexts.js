import { getConversationName } from '~/global/formatting';

/** The ConfirmDialog texts for deleting a conversation from this device. */
export const DELETE_CHAT_DIALOG = {
    title: 'Delete this chat?',
    message: 'Its messages and files are deleted from this device. This can’t be undone.',
    confirmLabel: 'Delete',
};

export function describeBlocking(conversation) {
    return `${getConversationName(conversation)} won’t be able to find you or message you, even in rooms, and isn’t told.`;
}
