// Two lists of conversation IDs: all listed ones, and a short one that fills the first screen without reading them all.

const RECENT_CONVERSATION_COUNT = 12;

const LISTED_IDS = 'conversations/listed';
const PINNED_IDS = 'conversations/pinned';
const RECENT_IDS = 'conversations/recent';

async function updateIds(transaction, name, id, { isIncluded, maxCount }) {
    const otherIds = ((await transaction.get(name)) ?? []).filter(otherId => otherId !== id);
    transaction.set(name, (isIncluded ? [id, ...otherIds] : otherIds).slice(0, maxCount));
}

/** `previous` is null for a new conversation. */
export async function updateConversationIndex(transaction, previous, conversation) {
    const wasListed = previous !== null && !previous.isHidden;
    const isListed = !conversation.isHidden;

    if (isListed !== wasListed) {
        await updateIds(transaction, LISTED_IDS, conversation.id, { isIncluded: isListed });
    }
    if (conversation.isPinned !== (previous?.isPinned ?? false)) {
        await updateIds(transaction, PINNED_IDS, conversation.id, { isIncluded: conversation.isPinned });
    }
    if (isListed !== wasListed || conversation.lastMessageAt !== previous?.lastMessageAt) {
        await updateIds(transaction, RECENT_IDS, conversation.id, {
            isIncluded: isListed,
            maxCount: RECENT_CONVERSATION_COUNT,
        });
    }
}

export async function readListedIds(reader) {
    return (await reader.get(LISTED_IDS)) ?? [];
}

export async function readFirstScreenIds(reader) {
    const [pinnedIds, recentIds] = await reader.getMany([PINNED_IDS, RECENT_IDS]);
    return [...new Set([...(pinnedIds ?? []), ...(recentIds ?? [])])];
}
