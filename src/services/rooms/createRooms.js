import { formatRoomInvite } from '~/global/inviteCodes';
import { normalizeCodePhrase, normalizeRoomName, parseRoomId } from '~/global/validation';

import { computeFingerprint } from '../crypto/fingerprint';
import { generateUuid } from '../crypto/randomUuid';
import { generateRoomKey, sealRoomName } from './roomName';

function toOwnRequest({ id, room_id: roomId, status, created_at: createdAt }) {
    return { id, roomId, status, createdAt: Date.parse(createdAt) };
}

/** Returns the phrase to send, or null when it is absent or blank. */
function normalizeOptionalPhrase(codePhrase) {
    return normalizeCodePhrase(codePhrase ?? '') || null;
}

/** Creating, joining and administering rooms. A room's ID is also the ID of its conversation. */
export function createRooms(dependencies) {
    const { adapters, api, identity, events, localStore, composer, outbox, roomStore, roomSync, onError } =
        dependencies;
    const { crypto } = adapters;
    const { conversations, records } = localStore;
    /** The last `create` that got no answer. Repeating it reuses the ID, so a lost response makes no second room. */
    let unconfirmedCreation = null;

    async function prepareCreation(name, codePhrase) {
        const id = generateUuid(crypto);
        const roomKey = generateRoomKey(crypto);
        await roomStore.storeRoomKey(id, roomKey);
        return { name, body: { id, name_ciphertext: sealRoomName(crypto, roomKey, name), code_phrase: codePhrase } };
    }

    /** The outbox adds the room key to every room payload, so this one needs no content. */
    function sendRoomKey(roomId) {
        return records.transact(async transaction => {
            const conversation = await conversations.get(roomId, transaction);
            await outbox.enqueue(transaction, composer.createPayload(conversation, 'room_key', {}));
        });
    }

    /** The change is already made on the server, so a failure to read it back is left to the next sync. */
    async function refreshAfterChange(roomId) {
        try {
            await roomSync.refreshRoom(roomId);
        } catch (error) {
            onError(error);
            roomSync.scheduleSync();
        }
    }

    async function getRoom(roomId) {
        const room = await roomStore.get(roomId);
        return room && { id: room.id, role: room.role, hasCodePhrase: room.hasCodePhrase, members: room.members };
    }

    async function toPendingRequest({ id, requester }) {
        const fingerprints = await Promise.all(
            requester.device_keys.map(key => computeFingerprint(crypto, crypto.decodeBase64(key.public_key))),
        );
        return { id, accountId: requester.account_id, username: requester.username, fingerprints };
    }

    return {
        parseRoomId,
        get: getRoom,

        /** Resolves to the new room's ID. */
        async create(fields) {
            const name = normalizeRoomName(fields.name);
            const codePhrase = normalizeOptionalPhrase(fields.codePhrase);
            if (unconfirmedCreation?.name !== name || unconfirmedCreation.body.code_phrase !== codePhrase) {
                unconfirmedCreation = await prepareCreation(name, codePhrase);
            }
            const { body } = unconfirmedCreation;
            await roomSync.createRoom(body);
            unconfirmedCreation = null;
            // The user's other devices need the key to show the name.
            await sendRoomKey(body.id);
            return body.id;
        },

        async refresh(roomId) {
            await roomSync.refreshRoom(roomId);
            return getRoom(roomId);
        },

        getInvite(roomId) {
            const inviteLink = formatRoomInvite({ serverUrl: identity.serverUrl, roomId });
            return { code: inviteLink, inviteLink };
        },

        async preview(roomId) {
            return { hasCodePhrase: (await api.getRoomPreview(roomId)).has_code_phrase };
        },

        async requestJoin(roomId, codePhrase) {
            const request = await api.createJoinRequest(roomId, normalizeOptionalPhrase(codePhrase));
            events.emit('joinRequestsChanged');
            return toOwnRequest(request);
        },

        /** Resolves to the user's pending requests, and the decided ones that are not yet dismissed. */
        listOwnRequests: async () => (await api.listOwnJoinRequests()).map(toOwnRequest),

        /** Cancels a pending request, or dismisses a decided one. */
        async cancelRequest(requestId) {
            await api.deleteJoinRequest(requestId);
            events.emit('joinRequestsChanged');
        },

        /** Resolves to the room's pending requests. Admins only. */
        listRequests: async roomId => Promise.all((await api.listRoomJoinRequests(roomId)).map(toPendingRequest)),

        /** @param {'approved' | 'rejected'} status */
        async decide(roomId, requestIds, status) {
            await api.decideJoinRequests(roomId, requestIds, status);
            if (status === 'approved') {
                await sendRoomKey(roomId);
            }
            await refreshAfterChange(roomId);
            events.emit('joinRequestsChanged');
        },

        async removeMember(roomId, accountId) {
            await api.removeRoomMember(roomId, accountId);
            await refreshAfterChange(roomId);
        },

        async promoteMember(roomId, accountId) {
            await api.promoteRoomMember(roomId, accountId);
            await refreshAfterChange(roomId);
        },

        /** A null or blank `codePhrase` clears it. */
        async setCodePhrase(roomId, codePhrase) {
            await api.setRoomCodePhrase(roomId, normalizeOptionalPhrase(codePhrase));
            await refreshAfterChange(roomId);
        },

        leave: roomId => roomSync.leaveRoom(roomId, identity.accountId),
    };
}
