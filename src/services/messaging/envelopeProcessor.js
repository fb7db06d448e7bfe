import { findKey } from '../contacts/pinning';
import { findMember } from '../rooms/membership';
import { isRoomId } from './conversationIds';
import { openEnvelope } from './envelopeCipher';

const listDistinct = values => [...new Set(values)];

/**
 * Turns a batch of envelopes into stored messages. Everything that needs the network happens first, so the notice
 * for a new key or a new member is stored before the message that revealed it.
 */
export function createEnvelopeProcessor(dependencies) {
    const { adapters, identity, blockList, directory, envelopeWriter, roomStore, roomSync, sharedKeys, timeSlicer } =
        dependencies;
    const { accountId: ownAccountId, deviceKeyId } = identity;

    async function getBlockedAccountIds(envelopes) {
        const accountIds = await blockList.getAccountIds();
        if (!envelopes.some(envelope => accountIds.has(envelope.sender_id))) {
            return accountIds;
        }
        // Dropping is irreversible, and another device may have lifted the block.
        await blockList.sync();
        return blockList.getAccountIds();
    }

    async function refreshSenderRooms(envelopes) {
        for (const roomId of listDistinct(envelopes.map(envelope => envelope.conversation_id)).filter(isRoomId)) {
            // A hint that preceded these envelopes may be a join, whose notice belongs before what the newcomer reads.
            await roomSync.ensureRoomCurrent(roomId);
            const room = await roomStore.get(roomId);
            const memberIds = new Set(room?.isOpen ? room.members.map(member => member.accountId) : []);
            if (envelopes.some(envelope => envelope.conversation_id === roomId && !memberIds.has(envelope.sender_id))) {
                await roomSync.refreshRoom(roomId);
            }
        }
    }

    /** Resolves to the senders' contacts by account ID, with null for an account that is unknown and deleted. */
    async function resolveSenders(envelopes) {
        const accountIds = listDistinct(envelopes.map(envelope => envelope.sender_id));
        const contacts = await directory.getMany(accountIds);
        const senders = new Map(accountIds.map((accountId, index) => [accountId, contacts[index]]));
        const unpinnedEnvelopes = envelopes.filter(envelope => !findSenderKey(senders, envelope));
        const requiredKeyIds = unpinnedEnvelopes.map(envelope => envelope.sender_key_id);
        for (const accountId of listDistinct(unpinnedEnvelopes.map(envelope => envelope.sender_id))) {
            senders.set(accountId, await directory.refresh(accountId, { requiredKeyIds }));
        }
        return senders;
    }

    function findSenderKey(senders, envelope) {
        const sender = senders.get(envelope.sender_id);
        return sender && findKey(sender, envelope.sender_key_id);
    }

    /** Resolves to `{envelope, sender, payload}` for each envelope, with a null payload where it is invalid. */
    async function openEnvelopes(envelopes, senders) {
        const findPublicKey = envelope => findSenderKey(senders, envelope)?.publicKey;
        const publicKeys = listDistinct(envelopes.map(findPublicKey)).filter(Boolean);
        const keys = await sharedKeys.getMany(publicKeys);
        const sharedKeysByPublicKey = new Map(publicKeys.map((publicKey, index) => [publicKey, keys[index]]));
        return timeSlicer.map(envelopes, envelope => {
            const sharedKey = sharedKeysByPublicKey.get(findPublicKey(envelope));
            const payload = sharedKey ? openEnvelope(adapters.crypto, { envelope, sharedKey, deviceKeyId }) : null;
            return { envelope, sender: senders.get(envelope.sender_id), payload };
        });
    }

    /** A direct message from the user's other device can name a peer that this device has never seen. */
    async function resolveRecipients(payloads) {
        const ownPayloads = payloads.filter(payload => payload.sender_account_id === ownAccountId);
        for (const accountId of listDistinct(ownPayloads.map(payload => payload.recipient_account_id))) {
            if (accountId && (await directory.get(accountId)) === null) {
                await directory.refresh(accountId);
            }
        }
    }

    /** An approving admin's `room_key` can overtake the server's hint, so any `room_key` counts as a hint. */
    async function refreshRoomsWithApprovals(payloads) {
        const roomKeyPayloads = payloads.filter(({ payload_type: type }) => type === 'room_key');
        const roomIds = listDistinct(roomKeyPayloads.map(payload => payload.conversation_id)).filter(isRoomId);
        if (roomIds.length > 0) {
            roomSync.scheduleSync();
            await Promise.all(roomIds.map(roomSync.ensureRoomCurrent));
        }
    }

    /** Only an admin sets a room's timer, and this device may not have seen the promotion yet. */
    async function refreshRoomsWithTimerChanges(payloads) {
        const staleRoomIds = new Set();
        for (const payload of payloads.filter(({ payload_type: type }) => type === 'timer')) {
            const room = await roomStore.get(payload.conversation_id);
            if (room && findMember(room, payload.sender_account_id)?.role !== 'admin') {
                staleRoomIds.add(room.id);
            }
        }
        for (const roomId of staleRoomIds) {
            await roomSync.refreshRoom(roomId);
        }
    }

    return {
        /**
         * Resolves, after the commit, to what to acknowledge. Rejects on a network or storage error, and then
         * nothing may be acknowledged.
         *
         * @returns {Promise<{envelopeIds: string[], rejectedEnvelopeIds: string[]}>}
         */
        async processEnvelopes(envelopes) {
            const blockedAccountIds = await getBlockedAccountIds(envelopes);
            const allowedEnvelopes = envelopes.filter(envelope => !blockedAccountIds.has(envelope.sender_id));
            await refreshSenderRooms(allowedEnvelopes);
            const openedEnvelopes = await openEnvelopes(allowedEnvelopes, await resolveSenders(allowedEnvelopes));
            const payloads = openedEnvelopes.map(({ payload }) => payload).filter(Boolean);
            await resolveRecipients(payloads);
            await refreshRoomsWithApprovals(payloads);
            await refreshRoomsWithTimerChanges(payloads);

            const storedIds = await envelopeWriter.storeEnvelopes(openedEnvelopes.filter(({ sender }) => sender));
            return {
                envelopeIds: [...storedIds],
                rejectedEnvelopeIds: envelopes.map(envelope => envelope.id).filter(id => !storedIds.has(id)),
            };
        },
    };
}
