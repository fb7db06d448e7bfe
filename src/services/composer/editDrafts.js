/**
 * The unsaved edit of a message, as the conversation's `editDraft`: `{messageKey, text}` or null. It starts as a
 * copy of the message's text, so it is removed with the message.
 */
export function createEditDrafts({ records, conversations, history }) {
    async function replaceIfEditing(transaction, message, editDraft) {
        const conversation = await conversations.get(message.conversationId, transaction);
        if (conversation.editDraft?.messageKey === message.key) {
            await conversations.patch(transaction, message.conversationId, { editDraft });
        }
    }

    history.addRemovalHook((transaction, message) => replaceIfEditing(transaction, message, null));

    return {
        start: message =>
            conversations.update(message.conversationId, {
                editDraft: { messageKey: message.key, text: message.content.text },
            }),

        /** Does nothing once the edit of `message` has ended. */
        saveText: (message, text) =>
            records.transact(transaction => replaceIfEditing(transaction, message, { messageKey: message.key, text })),

        end: conversationId => conversations.update(conversationId, { editDraft: null }),
    };
}
