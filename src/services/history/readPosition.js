import { isUnread } from './summary';

export function createReadPosition({ records, conversations, reader }) {
    async function countUnreadThrough(conversation, sequence) {
        let count = 0;
        let cursor = conversation.firstUnreadSequence - 1;
        while (cursor !== null && cursor < sequence) {
            const { messages, newerCursor } = await reader.loadAfter(conversation.id, cursor);
            count += messages.filter(message => message.sequence <= sequence && isUnread(conversation, message)).length;
            cursor = newerCursor;
        }
        return count;
    }

    /** Marks the messages up to and including `sequence` as read. The read position never moves back. */
    function markReadThrough(id, sequence) {
        return records.transact(async transaction => {
            const conversation = await conversations.get(id, transaction);
            if (conversation && sequence >= conversation.firstUnreadSequence) {
                const unreadCount = conversation.unreadCount - (await countUnreadThrough(conversation, sequence));
                await conversations.patch(transaction, id, { unreadCount, firstUnreadSequence: sequence + 1 });
            }
        });
    }

    return { markReadThrough };
}
