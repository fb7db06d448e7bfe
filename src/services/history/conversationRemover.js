import { removePageIndex } from './pageRanges';
import { getPageIndex, MESSAGES_PER_PAGE, readPage, removeFromPage } from './pages';

const PURGE_QUEUE = 'purge-queue';

/**
 * Deletes a chat in two steps: one transaction hides it and queues its pages, then each page is purged in a
 * transaction of its own. The queue is stored, so an interrupted purge continues at the next unlock.
 */
export function createConversationRemover({ records, conversations, writer, events }) {
    /** Returns false if the queue is empty. */
    async function purgeNextPage(transaction) {
        const [purge, ...laterPurges] = (await transaction.get(PURGE_QUEUE)) ?? [];
        if (!purge) {
            return false;
        }
        const [[pageIndex]] = purge.pageRanges;
        for (const message of await readPage(transaction, purge.conversationId, pageIndex)) {
            await writer.runRemovalHooks(transaction, message);
            await removeFromPage(transaction, message);
        }
        const pageRanges = removePageIndex(purge.pageRanges, pageIndex);
        transaction.set(PURGE_QUEUE, pageRanges.length > 0 ? [{ ...purge, pageRanges }, ...laterPurges] : laterPurges);
        return true;
    }

    async function purgePages() {
        let hasPurged = true;
        while (hasPurged) {
            hasPurged = await records.transact(purgeNextPage);
        }
    }

    async function hideConversation(transaction, conversationId) {
        const conversation = await conversations.get(conversationId, transaction);
        const { pageRanges } = conversation;
        if (pageRanges.length > 0) {
            const purges = (await transaction.get(PURGE_QUEUE)) ?? [];
            transaction.set(PURGE_QUEUE, [...purges, { conversationId, pageRanges }]);
        }
        // Later messages start on a new page, which the purge does not touch.
        const nextSequence = (getPageIndex(conversation.nextSequence) + 1) * MESSAGES_PER_PAGE;
        await conversations.patch(transaction, conversationId, {
            isHidden: true,
            isPinned: false,
            draft: null,
            lastMessage: null,
            unreadCount: 0,
            firstUnreadSequence: nextSequence,
            lastReaderNoticeSequence: 0,
            nextSequence,
            pageRanges: [],
        });
        transaction.afterCommit(() => events.emit('conversationRemoved', conversationId, conversation));
    }

    async function removeConversation(conversationId) {
        await records.transact(transaction => hideConversation(transaction, conversationId));
        await purgePages();
    }

    return { removeConversation, purgePages };
}
