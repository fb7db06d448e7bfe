import pLimit from 'p-limit';

import { AppError, ignoreErrorCode } from '~/global/errors';

import { isRoomId } from '../messaging/conversationIds';
import { createBackgroundTask } from '../scheduling/backgroundTask';

// A node that may have missed hints sends `account_changed` in their place.
const SYNC_HINT_TYPES = ['room_changed', 'join_request', 'join_decision', 'account_changed'];

/** Resolves to the result of `request`, or to null when the room does not exist for this account. */
const ignoreMissingRoom = request => ignoreErrorCode(request, 'room_not_found');

/**
 * Keeps the stored rooms current. The server does not queue its hints, so a sync also follows every connection.
 * Emits 'joinRequestsChanged' after each sync.
 */
export function createRoomSync({ adapters: { clock }, api, events, connection, directory, roomStore, onError }) {
    // Each fetch is stored before the next begins, so an older state never overwrites a newer one.
    const runSerially = pLimit(1);
    const syncTask = createBackgroundTask({ clock, onError, run: () => runSerially(syncRooms) });
    let requestedSyncCount = 0;
    /** The value of `requestedSyncCount` when the last successful sync began. */
    let satisfiedSyncCount = 0;

    async function closeRoom(roomId) {
        if ((await roomStore.get(roomId))?.isOpen) {
            const preview = await ignoreMissingRoom(api.getRoomPreview(roomId));
            await roomStore.close(roomId, preview?.was_removed ? 'removed' : 'left');
        }
    }

    async function storeSnapshot(roomId, snapshot) {
        if (snapshot.id !== roomId || !isRoomId(roomId)) {
            throw new AppError('unexpected_response');
        }
        await directory.pinProfiles(snapshot.members);
        await roomStore.storeSnapshot(snapshot);
    }

    async function fetchRoom(roomId) {
        const snapshot = await ignoreMissingRoom(api.getRoom(roomId));
        await (snapshot === null ? closeRoom(roomId) : storeSnapshot(roomId, snapshot));
    }

    async function syncRoom(summary) {
        const room = await roomStore.get(summary.id);
        if (!room?.isOpen || room.version !== summary.version) {
            await fetchRoom(summary.id);
            return;
        }
        await roomStore.storeSummary(summary);
        await directory.prepareSharedKeys(room.members.map(member => member.accountId));
    }

    async function syncRooms() {
        const initialRequestedSyncCount = requestedSyncCount;
        const summaries = (await api.listRooms()).filter(summary => isRoomId(summary.id));
        for (const roomId of await roomStore.listOpenRoomIds()) {
            if (!summaries.some(summary => summary.id === roomId)) {
                await closeRoom(roomId);
            }
        }
        for (const summary of summaries) {
            await syncRoom(summary);
        }
        satisfiedSyncCount = initialRequestedSyncCount;
        events.emit('joinRequestsChanged');
    }

    function scheduleSync() {
        requestedSyncCount += 1;
        syncTask.trigger();
    }

    SYNC_HINT_TYPES.forEach(type => connection.addFrameListener(type, scheduleSync));
    events.on('connectionChanged', state => state === 'online' && scheduleSync());

    return {
        scheduleSync,
        /** Resolves when the stored room reflects every hint received so far. Rejects if it cannot be fetched. */
        ensureRoomCurrent: roomId => runSerially(() => satisfiedSyncCount < requestedSyncCount && fetchRoom(roomId)),
        stop: syncTask.stop,
        refreshRoom: roomId => runSerially(() => fetchRoom(roomId)),

        createRoom: body => runSerially(async () => storeSnapshot(body.id, await api.createRoom(body))),

        leaveRoom: (roomId, accountId) =>
            runSerially(async () => {
                await ignoreMissingRoom(api.removeRoomMember(roomId, accountId));
                await roomStore.close(roomId, 'left');
            }),
    };
}
