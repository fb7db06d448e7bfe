import { findMessage } from './markers';
import { findPageIndexAtOrAfter, findPageIndexAtOrBefore } from './pageRanges';
import { getPageIndex, readPage } from './pages';
import { isUnread } from './summary';

const MIN_WINDOW_SIZE = 30;

/**
 * Reads windows of a timeline: `{ messages, olderCursor, newerCursor }`, oldest message first. A cursor is a
 * message's sequence number, and is null where the window reaches that end of the timeline.
 */
export function createMessageReader({ records, conversations }) {
    async function readPageRanges(conversationId) {
        return (await conversations.get(conversationId))?.pageRanges ?? [];
    }

    /** Reads the messages that precede `cursor`. */
    async function loadBefore(conversationId, cursor) {
        const ranges = await readPageRanges(conversationId);
        const messages = [];
        let pageIndex = findPageIndexAtOrBefore(ranges, getPageIndex(cursor - 1));
        while (pageIndex !== null && messages.length < MIN_WINDOW_SIZE) {
            const page = await readPage(records, conversationId, pageIndex);
            messages.unshift(...page.filter(message => message.sequence < cursor));
            pageIndex = findPageIndexAtOrBefore(ranges, pageIndex - 1);
        }
        return {
            messages,
            olderCursor: pageIndex === null ? null : messages[0].sequence,
            newerCursor: cursor === Infinity ? null : cursor - 1,
        };
    }

    /** Reads the messages that follow `cursor`. */
    async function loadAfter(conversationId, cursor) {
        const ranges = await readPageRanges(conversationId);
        const messages = [];
        let pageIndex = findPageIndexAtOrAfter(ranges, getPageIndex(cursor + 1));
        while (pageIndex !== null && messages.length < MIN_WINDOW_SIZE) {
            const page = await readPage(records, conversationId, pageIndex);
            messages.push(...page.filter(message => message.sequence > cursor));
            pageIndex = findPageIndexAtOrAfter(ranges, pageIndex + 1);
        }
        return {
            messages,
            olderCursor: cursor + 1,
            newerCursor: pageIndex === null ? null : messages[messages.length - 1].sequence,
        };
    }

    function loadLatest(conversationId) {
        return loadBefore(conversationId, Infinity);
    }

    async function loadAroundSequence(conversationId, sequence) {
        const older = await loadBefore(conversationId, sequence);
        const newer = await loadAfter(conversationId, sequence - 1);
        return {
            messages: [...older.messages, ...newer.messages],
            olderCursor: older.olderCursor,
            newerCursor: newer.newerCursor,
        };
    }

    /** Reads the latest window instead if the conversation no longer holds the message. */
    async function loadAround(conversationId, messageKey) {
        const message = await findMessage(records, messageKey);
        return message?.conversationId === conversationId
            ? loadAroundSequence(conversationId, message.sequence)
            : loadLatest(conversationId);
    }

    /** Reads the window around the first unread message, or the latest one, and adds `firstUnreadKey`. */
    async function loadFirstUnread(conversationId) {
        const conversation = await conversations.get(conversationId);
        if (!conversation?.unreadCount) {
            return { ...(await loadLatest(conversationId)), firstUnreadKey: null };
        }
        const window = await loadAroundSequence(conversationId, conversation.firstUnreadSequence);
        const firstUnread = window.messages.find(message => isUnread(conversation, message));
        return { ...window, firstUnreadKey: firstUnread?.key ?? null };
    }

    /** Yields the whole timeline in batches, newest message first. */
    async function* scanMessages(conversationId) {
        let cursor = Infinity;
        while (cursor !== null) {
            const { messages, olderCursor } = await loadBefore(conversationId, cursor);
            yield messages.reverse();
            cursor = olderCursor;
        }
    }

    return {
        loadLatest,
        loadBefore,
        loadAfter,
        loadAround,
        loadFirstUnread,
        scanMessages,
        /** Pass a transaction as `reader` to see its staged writes. */
        getMessage: (messageKey, reader = records) => findMessage(reader, messageKey),
    };
}
