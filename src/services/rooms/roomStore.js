import { describeMemberChanges, listFormerMembers } from './membership';
import { openRoomName } from './roomName';

const OPEN_ROOM_IDS_NAME = 'rooms/open';

const getRoomRecordName = roomId => `room/${roomId}`;
const getKeyRecordName = roomId => `room-key/${roomId}`;

/**
 * Stores what this device last saw of each room, in one transaction with the notices for what changed and with the
 * room's conversation. Emits 'roomChanged' (roomId).
 */
export function createRoomStore({ adapters: { crypto }, identity, events, localStore, timeSlicer }) {
    const { conversations, history, records } = localStore;

    const findRoom = (transaction, roomId) => transaction.get(getRoomRecordName(roomId));
    const findOpenRoomIds = async transaction => (await transaction.get(OPEN_ROOM_IDS_NAME)) ?? [];

    function setRoom(transaction, room) {
        transaction.set(getRoomRecordName(room.id), room);
        transaction.afterCommit(() => events.emit('roomChanged', room.id));
    }

    function getConversationSummary(summary) {
        return {
            role: summary.role,
            memberCount: summary.member_count,
            pendingRequestCount: summary.pending_request_count,
        };
    }

    /** Lists a room that this device has just created, joined or rejoined. */
    async function openRoom(transaction, snapshot) {
        const { id, members, name_ciphertext: nameCiphertext } = snapshot;
        const roomKey = await transaction.get(getKeyRecordName(id));
        const title = roomKey && openRoomName(crypto, roomKey, nameCiphertext);
        const room = getConversationSummary(snapshot);
        await conversations.ensure(transaction, { id, kind: 'room', title, room });
        await conversations.patch(transaction, id, { room, closedReason: null, isHidden: false });
        // Only the device that creates a room has its key before it has seen the room.
        if (roomKey !== null && members.length === 1) {
            await history.applyDefaultTimer(transaction, id);
        }
        await history.addNotice(transaction, id, { kind: members.length === 1 ? 'room_created' : 'room_joined' });
        transaction.set(OPEN_ROOM_IDS_NAME, [...(await findOpenRoomIds(transaction)), id]);
    }

    async function applySnapshot(transaction, snapshot) {
        const { id } = snapshot;
        const previousRoom = await findRoom(transaction, id);
        const members = snapshot.members.map(({ account_id: accountId, username, role }) => ({
            accountId,
            username,
            role,
        }));
        if (previousRoom?.isOpen) {
            const notices = describeMemberChanges({
                previousMembers: previousRoom.members,
                members,
                removedAccountIds: snapshot.removed_account_ids,
                ownAccountId: identity.accountId,
            });
            await timeSlicer.map(notices, notice => history.addNotice(transaction, id, notice));
            await conversations.patch(transaction, id, { room: getConversationSummary(snapshot) });
        } else {
            await openRoom(transaction, snapshot);
        }
        setRoom(transaction, {
            id,
            nameCiphertext: snapshot.name_ciphertext,
            version: snapshot.version,
            role: snapshot.role,
            hasCodePhrase: snapshot.has_code_phrase,
            isOpen: true,
            members,
            formerMembers: previousRoom ? listFormerMembers(previousRoom, members) : [],
        });
    }

    async function applySummary(transaction, summary) {
        const room = await findRoom(transaction, summary.id);
        const conversation = await conversations.get(summary.id, transaction);
        if (room.hasCodePhrase !== summary.has_code_phrase) {
            setRoom(transaction, { ...room, hasCodePhrase: summary.has_code_phrase });
        }
        if (conversation.room.pendingRequestCount !== summary.pending_request_count) {
            await conversations.patch(transaction, summary.id, { room: getConversationSummary(summary) });
        }
    }

    async function closeRoom(transaction, roomId, closedReason) {
        const room = await findRoom(transaction, roomId);
        if (!room?.isOpen) {
            return;
        }
        const members = room.members.filter(member => member.accountId !== identity.accountId);
        const formerMembers = listFormerMembers(room, members);
        setRoom(transaction, { ...room, role: 'member', isOpen: false, members, formerMembers });
        const openRoomIds = (await findOpenRoomIds(transaction)).filter(id => id !== roomId);
        transaction.set(OPEN_ROOM_IDS_NAME, openRoomIds);
        await conversations.patch(transaction, roomId, {
            closedReason,
            room: { role: 'member', memberCount: members.length, pendingRequestCount: 0 },
        });
        await history.addNotice(transaction, roomId, { kind: closedReason === 'left' ? 'room_left' : 'room_removed' });
    }

    return {
        get: roomId => records.get(getRoomRecordName(roomId)),
        find: findRoom,
        listOpenRoomIds: async () => (await records.get(OPEN_ROOM_IDS_NAME)) ?? [],
        getRoomKey: roomId => records.get(getKeyRecordName(roomId)),

        /** Stores the key of a room that this device is about to create. */
        storeRoomKey: (roomId, roomKey) =>
            records.transact(async transaction => transaction.set(getKeyRecordName(roomId), roomKey)),

        /** Stores a `Room` from the server. Its members must already be in the key directory. */
        storeSnapshot: snapshot => records.transact(transaction => applySnapshot(transaction, snapshot)),

        /** Stores a `RoomSummary` whose `version` equals the stored one. */
        storeSummary: summary => records.transact(transaction => applySummary(transaction, summary)),

        /** @param {'left' | 'removed'} closedReason */
        close: (roomId, closedReason) => records.transact(transaction => closeRoom(transaction, roomId, closedReason)),

        /** Keeps `roomKey` if this device has none for the room and it opens the room's name. */
        async offerRoomKey(transaction, room, roomKey) {
            if ((await transaction.get(getKeyRecordName(room.id))) !== null) {
                return;
            }
            const title = openRoomName(crypto, roomKey, room.nameCiphertext);
            if (title !== null) {
                transaction.set(getKeyRecordName(room.id), roomKey);
                await conversations.patch(transaction, room.id, { title });
            }
        },

        /** Records a sender who joined and departed between two member lists that this device saw. */
        async addUnseenFormerMember(transaction, room, { accountId, username }) {
            const formerMembers = [...room.formerMembers, { accountId, username, role: 'member' }];
            setRoom(transaction, { ...room, formerMembers });
            await history.addNotice(transaction, room.id, { kind: 'member_joined', username, isOwn: false });
            await history.addNotice(transaction, room.id, { kind: 'member_left', username, isOwn: false });
        },

        async addNoticeToSharedRooms(transaction, accountId, notice) {
            for (const roomId of await findOpenRoomIds(transaction)) {
                const { members } = await findRoom(transaction, roomId);
                if (members.some(member => member.accountId === accountId)) {
                    await history.addNotice(transaction, roomId, notice);
                }
            }
        },
    };
}
