/** Senders choose their own message IDs, so a message is identified by sender and ID together. */
export function getMessageKey(senderAccountId, messageId) {
    return `${senderAccountId}:${messageId}`;
}
