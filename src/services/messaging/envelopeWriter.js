import { getMessageKey } from '../payloads';
import { findMember } from '../rooms/membership';
import { getDirectConversationId, isRoomId } from './conversationIds';

/** Decides which conversation each opened envelope belongs to, and stores a batch in one transaction. */
export function createEnvelopeWriter({ identity, localStore, directChats, roomStore, timeSlicer }) {
    const { conversations, history, records } = localStore;
    const ownAccountId = identity.accountId;

    /** Resolves to `{isSenderAdmin}`, or to null when the sender cannot post in the room. */
    async function prepareRoom(transaction, { envelope, sender, payload }) {
        const room = await roomStore.find(transaction, envelope.conversation_id);
        if (room === null) {
            return null;
        }
        const member = findMember(room, sender.accountId);
        if (payload === null) {
            return member && { isSenderAdmin: false };
        }
        if (member === null) {
            await roomStore.addUnseenFormerMember(transaction, room, sender);
        }
        if (payload.room_key) {
            await roomStore.offerRoomKey(transaction, room, payload.room_key);
        }
        return { isSenderAdmin: member?.role === 'admin' };
    }

    /** Resolves to `{isSenderAdmin}`, or to null when the conversation is not between the sender and the user. */
    async function prepareDirectChat(transaction, { envelope, sender, payload }) {
        const isOwn = sender.accountId === ownAccountId;
        const peerAccountId = isOwn ? payload?.recipient_account_id : sender.accountId;
        if (!peerAccountId || getDirectConversationId(ownAccountId, peerAccountId) !== envelope.conversation_id) {
            return null;
        }
        const conversation = await directChats.ensureConversation(transaction, peerAccountId, { isAccepted: isOwn });
        return conversation && { isSenderAdmin: false };
    }

    async function addUndecryptableNotice(transaction, { envelope, sender }) {
        // The marker keeps a redelivery from adding a second notice.
        const markerName = `rejected-envelope/${envelope.id}`;
        if ((await transaction.get(markerName)) === null) {
            transaction.set(markerName, true);
            const notice = { kind: 'undecryptable', username: sender.username };
            await history.addNotice(transaction, envelope.conversation_id, notice);
            await conversations.patch(transaction, envelope.conversation_id, { isHidden: false });
        }
    }

    /** Everything that `prepareRoom` and `prepareDirectChat` read, so that equal keys share one preparation. */
    function getPreparationKey({ envelope, payload }) {
        const payloadFields = payload && `${payload.recipient_account_id}:${payload.room_key}`;
        return `${envelope.conversation_id}:${envelope.sender_id}:${payloadFields}`;
    }

    async function storeBatch(transaction, openedEnvelopes) {
        const preparations = new Map();
        const storedEnvelopeIds = new Set();
        // One read caches the batch's duplicate markers, which `applyPayload` would read one by one.
        const messageKeys = openedEnvelopes.map(({ envelope }) =>
            getMessageKey(envelope.sender_id, envelope.message_id),
        );
        await history.hasPayloads(transaction, messageKeys);

        await timeSlicer.map(openedEnvelopes, async openedEnvelope => {
            const { envelope, sender, payload } = openedEnvelope;
            const preparationKey = getPreparationKey(openedEnvelope);
            if (!preparations.has(preparationKey)) {
                const prepare = isRoomId(envelope.conversation_id) ? prepareRoom : prepareDirectChat;
                preparations.set(preparationKey, await prepare(transaction, openedEnvelope));
            }
            const preparation = preparations.get(preparationKey);
            if (preparation === null) {
                return;
            }
            if (payload === null) {
                await addUndecryptableNotice(transaction, openedEnvelope);
                return;
            }
            await history.applyPayload(transaction, {
                payload,
                senderUsername: sender.username,
                isSenderAdmin: preparation.isSenderAdmin,
            });
            storedEnvelopeIds.add(envelope.id);
        });
        return storedEnvelopeIds;
    }

    return {
        /**
         * @param {{envelope: object, sender: object, payload: object | null}[]} openedEnvelopes
         * @returns {Promise<Set<string>>} The IDs of the envelopes whose payload is now stored, duplicates included.
         */
        storeEnvelopes: openedEnvelopes => records.transact(transaction => storeBatch(transaction, openedEnvelopes)),
    };
}
