import { generateUuid } from '../crypto/randomUuid';
import { getExpiryTime, scheduleExpiry } from './expiryIndex';
import { findMessage, writeMarker } from './markers';
import { addPageIndex, findPageIndexAtOrBefore, removePageIndex } from './pageRanges';
import { appendToPage, getPageIndex, readPage, removeFromPage, replaceInPage } from './pages';
import { createPreview, isUnread } from './summary';

const NEXT_STATUSES = {
    sending: ['sent', 'delivered', 'failed'],
    failed: ['sending', 'sent', 'delivered'],
    sent: ['delivered'],
    delivered: [],
};

/** The notices that announce a new reader of the conversation. */
const READER_NOTICE_KINDS = ['member_joined', 'key_changed'];

export const INITIAL_MESSAGE_FIELDS = {
    senderAccountId: null,
    senderUsername: null,
    isOutgoing: false,
    status: null,
    failureCode: null,
    expiresAt: null,
    isEdited: false,
    reactions: [],
    local: {},
};

const isReaderNotice = message => message.type === 'notice' && READER_NOTICE_KINDS.includes(message.content.kind);

/** Changes a message together with its page, marker, expiry and conversation summary, in the caller's transaction. */
export function createMessageWriter({ conversations, events, clock, crypto }) {
    const removalHooks = [];

    async function runRemovalHooks(transaction, message) {
        for (const hook of removalHooks) {
            await hook(transaction, message);
        }
    }

    /** Makes the sweep read the expiry index again once `transaction` has committed. */
    function announceExpiry(transaction) {
        transaction.afterCommit(() => events.emit('expiryScheduled'), 'expiryScheduled');
    }

    async function schedulePageExpiry(transaction, message) {
        const expiresAt = getExpiryTime(message);
        if (expiresAt !== null) {
            const entryName = `page/${getPageIndex(message.sequence)}`;
            await scheduleExpiry(transaction, { conversationId: message.conversationId, entryName, expiresAt });
            announceExpiry(transaction);
        }
    }

    async function appendMessage(transaction, fields) {
        const conversation = await conversations.get(fields.conversationId, transaction);
        const sequence = conversation.nextSequence;
        const message = { ...fields, sequence };
        const isCounted = isUnread(conversation, message);

        await appendToPage(transaction, message);
        // Nothing refers to a notice by its key.
        if (message.type !== 'notice') {
            writeMarker(transaction, message.key, { conversationId: conversation.id, sequence });
        }
        await schedulePageExpiry(transaction, message);
        transaction.afterCommit(() => events.emit('messageAdded', message));
        await conversations.patch(transaction, conversation.id, {
            nextSequence: sequence + 1,
            pageRanges: addPageIndex(conversation.pageRanges, getPageIndex(sequence)),
            lastMessage: createPreview(message),
            unreadCount: conversation.unreadCount + Number(isCounted),
            ...(isCounted && conversation.unreadCount === 0 && { firstUnreadSequence: sequence }),
            // A notice neither moves a conversation up the list nor brings back a deleted one.
            ...(message.type !== 'notice' && { lastMessageAt: message.storedAt, isHidden: false }),
            ...(isReaderNotice(message) && { lastReaderNoticeSequence: sequence }),
        });
        return message;
    }

    function addNotice(transaction, conversationId, content) {
        const messageId = generateUuid(crypto);
        return appendMessage(transaction, {
            ...INITIAL_MESSAGE_FIELDS,
            key: `notice:${messageId}`,
            conversationId,
            messageId,
            type: 'notice',
            content,
            sentAt: clock.now(),
            storedAt: clock.now(),
        });
    }

    async function replaceMessage(transaction, previous, message) {
        const conversation = await conversations.get(message.conversationId, transaction);
        const unreadChange = Number(isUnread(conversation, message)) - Number(isUnread(conversation, previous));

        await replaceInPage(transaction, message);
        await schedulePageExpiry(transaction, message);
        transaction.afterCommit(() => events.emit('messageChanged', message));
        await conversations.patch(transaction, conversation.id, {
            unreadCount: conversation.unreadCount + unreadChange,
            ...(conversation.lastMessage?.key === message.key && { lastMessage: createPreview(message) }),
        });
        return message;
    }

    /** Returns the patched message, or null if it no longer exists. */
    async function patchMessage(transaction, messageKey, fields) {
        const message = await findMessage(transaction, messageKey);
        return message && replaceMessage(transaction, message, { ...message, ...fields });
    }

    /** Ignores a status that would be a regression, and a key with no outgoing message. */
    async function setStatus(transaction, messageKey, status, failureCode = null) {
        const message = await findMessage(transaction, messageKey);
        if (NEXT_STATUSES[message?.status]?.includes(status)) {
            await replaceMessage(transaction, message, { ...message, status, failureCode });
        }
    }

    async function readLastPreview(transaction, conversationId, pageRanges) {
        const pageIndex = findPageIndexAtOrBefore(pageRanges, Infinity);
        if (pageIndex === null) {
            return null;
        }
        const messages = await readPage(transaction, conversationId, pageIndex);
        return createPreview(messages[messages.length - 1]);
    }

    async function removeFromTimeline(transaction, message) {
        const remainingCount = await removeFromPage(transaction, message);
        const conversation = await conversations.get(message.conversationId, transaction);
        const pageRanges =
            remainingCount === 0
                ? removePageIndex(conversation.pageRanges, getPageIndex(message.sequence))
                : conversation.pageRanges;

        await conversations.patch(transaction, conversation.id, {
            pageRanges,
            unreadCount: conversation.unreadCount - Number(isUnread(conversation, message)),
            ...(conversation.lastMessage?.key === message.key && {
                lastMessage: await readLastPreview(transaction, conversation.id, pageRanges),
            }),
        });
    }

    async function removeMessage(transaction, messageKey) {
        const message = await findMessage(transaction, messageKey);
        if (message) {
            await runRemovalHooks(transaction, message);
            transaction.afterCommit(() => events.emit('messageRemoved', message));
            await removeFromTimeline(transaction, message);
        }
    }

    /**
     * Makes the message the latest of its conversation: `messageMoved` has its old sequence, and `messageAdded` its
     * new one. Ignores a key with no message.
     */
    async function moveToEnd(transaction, messageKey) {
        const message = await findMessage(transaction, messageKey);
        if (message) {
            transaction.afterCommit(() => events.emit('messageMoved', message));
            await removeFromTimeline(transaction, message);
            await appendMessage(transaction, { ...message, storedAt: clock.now() });
        }
    }

    return {
        appendMessage,
        addNotice,
        replaceMessage,
        patchMessage,
        setStatus,
        removeMessage,
        moveToEnd,
        runRemovalHooks,
        announceExpiry,
        /** `hook(transaction, message)` runs whenever a message's content is deleted, for whatever reason. */
        addRemovalHook: hook => void removalHooks.push(hook),
    };
}
