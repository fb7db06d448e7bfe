const CONVERSATION_INDEX_NAME = 'outbox/conversations';
const EMPTY_RANGE = { headIndex: 0, tailIndex: 0 };

const getRangeName = conversationId => `outbox/range/${conversationId}`;
const getEntryName = (conversationId, index) => `outbox/entry/${conversationId}/${index}`;
const getPayloadName = messageKey => `outbox/payload/${messageKey}`;

/**
 * The stored form of the outbox: one FIFO of `{messageKey, enqueuedAt}` per conversation, with one record per entry,
 * so that adding or removing one does not depend on the queue's length. A payload has its own record, which
 * outlives its entry while the message is failed.
 */
export function createOutboxQueue({ records }) {
    async function updateConversationIndex(transaction, update) {
        transaction.set(CONVERSATION_INDEX_NAME, update((await transaction.get(CONVERSATION_INDEX_NAME)) ?? []));
    }

    return {
        /** Resolves to the IDs of the conversations whose queue is not empty. */
        listConversationIds: async () => (await records.get(CONVERSATION_INDEX_NAME)) ?? [],

        /** Resolves to the oldest entry with its `payload` (null once that is removed), or to null. */
        async peek(conversationId) {
            const range = await records.get(getRangeName(conversationId));
            if (range === null) {
                return null;
            }
            const entry = await records.get(getEntryName(conversationId, range.headIndex));
            return { ...entry, payload: await records.get(getPayloadName(entry.messageKey)) };
        },

        /** Resolves to the message key of each entry, oldest first. */
        async listMessageKeys(transaction, conversationId) {
            const { headIndex, tailIndex } = (await transaction.get(getRangeName(conversationId))) ?? EMPTY_RANGE;
            const entryNames = Array.from({ length: tailIndex - headIndex }, (_, offset) =>
                getEntryName(conversationId, headIndex + offset),
            );
            return (await transaction.getMany(entryNames)).map(entry => entry.messageKey);
        },

        /** Appends `entry`, and resolves to true when the queue was empty. */
        async push(transaction, conversationId, entry) {
            const range = await transaction.get(getRangeName(conversationId));
            const { headIndex, tailIndex } = range ?? EMPTY_RANGE;
            transaction.set(getEntryName(conversationId, tailIndex), entry);
            transaction.set(getRangeName(conversationId), { headIndex, tailIndex: tailIndex + 1 });
            if (range === null) {
                await updateConversationIndex(transaction, conversationIds => [...conversationIds, conversationId]);
            }
            return range === null;
        },

        /** Removes the oldest entry. */
        async shift(transaction, conversationId) {
            const { headIndex, tailIndex } = await transaction.get(getRangeName(conversationId));
            transaction.remove(getEntryName(conversationId, headIndex));
            if (headIndex + 1 < tailIndex) {
                transaction.set(getRangeName(conversationId), { headIndex: headIndex + 1, tailIndex });
                return;
            }
            transaction.remove(getRangeName(conversationId));
            await updateConversationIndex(transaction, ids => ids.filter(id => id !== conversationId));
        },

        getPayload: (transaction, messageKey) => transaction.get(getPayloadName(messageKey)),
        setPayload: (transaction, messageKey, payload) => transaction.set(getPayloadName(messageKey), payload),
        removePayload: (transaction, messageKey) => transaction.remove(getPayloadName(messageKey)),
    };
}
