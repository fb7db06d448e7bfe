import { readFirstScreenIds, readListedIds, updateConversationIndex } from './conversationIndex';

const LOAD_CHUNK_SIZE = 50;

const INITIAL_FIELDS = {
    peerAccountId: null,
    title: null,
    nickname: null,
    isPinned: false,
    isMuted: false,
    isRequest: false,
    isHidden: false,
    closedReason: null,
    room: null,
    draft: null,
    expiresInSeconds: null,
    timerRevision: 0,
    isTimerConfirmed: false,
    lastMessage: null,
    unreadCount: 0,
    firstUnreadSequence: 0,
    lastReaderNoticeSequence: 0,
    nextSequence: 0,
    pageRanges: [],
};

const getRecordName = id => `conversation/${id}`;

function isDraftEmpty(draft) {
    return !draft.text && !draft.replyTo && !draft.attachments?.length && !draft.caption?.trim();
}

/** Conversation summaries: one record each, with everything that a row of the chat list shows. */
export function createConversations({ records, events, clock }) {
    /** Pass a transaction as `reader` to see its staged writes. */
    function get(id, reader = records) {
        return reader.get(getRecordName(id));
    }

    async function write(transaction, previous, conversation) {
        const name = getRecordName(conversation.id);
        transaction.set(name, conversation);
        await updateConversationIndex(transaction, previous, conversation);
        transaction.afterCommit(() => events.emit('conversationChanged', conversation), name);
        return conversation;
    }

    /** Creates the conversation from `fields`, or returns the existing one unchanged. */
    async function ensure(transaction, fields) {
        const existing = await get(fields.id, transaction);
        return existing ?? write(transaction, null, { ...INITIAL_FIELDS, lastMessageAt: clock.now(), ...fields });
    }

    async function patch(transaction, id, fields) {
        const previous = await get(id, transaction);
        if (!previous) {
            throw new Error('Cannot patch a conversation that does not exist');
        }
        const hasChanges = Object.keys(fields).some(field => fields[field] !== previous[field]);
        return hasChanges ? write(transaction, previous, { ...previous, ...fields }) : previous;
    }

    async function patchDraft(transaction, id, fields) {
        const conversation = await get(id, transaction);
        const draft = { text: '', ...conversation.draft, ...fields };
        return patch(transaction, id, { draft: isDraftEmpty(draft) ? null : draft });
    }

    function markRead(id) {
        return records.transact(async transaction => {
            const { nextSequence } = await get(id, transaction);
            return patch(transaction, id, { unreadCount: 0, firstUnreadSequence: nextSequence });
        });
    }

    async function loadListed(ids) {
        const conversations = await records.getMany(ids.map(getRecordName));
        return conversations.filter(conversation => !conversation.isHidden);
    }

    async function loadRecent() {
        return loadListed(await readFirstScreenIds(records));
    }

    /** Returns every listed conversation, and passes each chunk to `onChunk` as it is read. */
    async function loadAll(onChunk) {
        const ids = await readListedIds(records);
        const conversations = [];
        for (let offset = 0; offset < ids.length; offset += LOAD_CHUNK_SIZE) {
            await clock.yieldToEventLoop();
            const chunk = await loadListed(ids.slice(offset, offset + LOAD_CHUNK_SIZE));
            conversations.push(...chunk);
            onChunk?.(chunk);
        }
        return conversations;
    }

    return {
        get,
        loadRecent,
        loadAll,
        ensure,
        patch,
        patchDraft,
        markRead,
        update: (id, fields) => records.transact(transaction => patch(transaction, id, fields)),
        updateDraft: (id, fields) => records.transact(transaction => patchDraft(transaction, id, fields)),
    };
}
