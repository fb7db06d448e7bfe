import { isNewerVersion } from '../payloads/version';
import { readEntryTimes, rescheduleExpiry, scheduleExpiry } from './expiryIndex';

// An amendment (a reaction, edit or deletion) can arrive before its target, for example while the target is still
// uploading. It waits here for as long as the server could still deliver the target, or until its own timer ends.

const MAX_WAIT_SECONDS = 30 * 24 * 60 * 60;

// Every waiting target has an entry in one expiry record, which a peer could otherwise grow past the row limit.
export const MAX_PENDING_TARGET_COUNT = 500;
const ENTRY_PREFIX = 'amendments/';

const getEntryName = targetKey => ENTRY_PREFIX + targetKey;
const getRecordName = (conversationId, targetKey) => `amendments/${conversationId}/${targetKey}`;
const getVersion = ({ payload }) => ({ revision: payload.content.revision, senderKeyId: payload.sender_key_id });

async function evictOldestTarget(transaction, conversationId) {
    const entryNames = Object.keys(await readEntryTimes(transaction, conversationId)).filter(name =>
        name.startsWith(ENTRY_PREFIX),
    );
    if (entryNames.length > MAX_PENDING_TARGET_COUNT) {
        await takePendingAmendments(transaction, conversationId, entryNames[0].slice(ENTRY_PREFIX.length));
    }
}

/** Keeps only the newest amendment of each type from each sender. `amendment` is `{ payload, senderUsername }`. */
export async function addPendingAmendment(transaction, { targetKey, amendment, now }) {
    const { payload } = amendment;
    const conversationId = payload.conversation_id;
    const recordName = getRecordName(conversationId, targetKey);
    const amendments = { ...(await transaction.get(recordName)) };
    const slot = `${payload.payload_type}/${payload.sender_account_id}`;

    if (!amendments[slot] || isNewerVersion(getVersion(amendment), getVersion(amendments[slot]))) {
        transaction.set(recordName, { ...amendments, [slot]: amendment });
    }
    const expiresAt = now + 1000 * (payload.expires_in_seconds ?? MAX_WAIT_SECONDS);
    await scheduleExpiry(transaction, { conversationId, entryName: getEntryName(targetKey), expiresAt });
    await evictOldestTarget(transaction, conversationId);
}

/** Removes and returns the amendments that wait for `targetKey`. */
export async function takePendingAmendments(transaction, conversationId, targetKey) {
    const entryName = getEntryName(targetKey);
    // The expiry index is usually cached, which saves a storage read for every message.
    if (!(entryName in (await readEntryTimes(transaction, conversationId)))) {
        return [];
    }
    const recordName = getRecordName(conversationId, targetKey);
    const amendments = await transaction.get(recordName);
    transaction.remove(recordName);
    await rescheduleExpiry(transaction, { conversationId, entryName, expiresAt: null });
    return Object.values(amendments);
}
