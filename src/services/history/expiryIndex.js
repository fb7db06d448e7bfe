// When stored content is due for deletion, in two levels so that no record lists single messages: the earliest time
// per conversation, and within a conversation the earliest time per entry. An entry is `page/INDEX` or
// `amendments/MESSAGE_KEY`. A time may be too early, after a message was deleted, but is never too late.

const CONVERSATION_TIMES = 'expiry';
const getEntryTimesName = conversationId => `expiry/${conversationId}`;

/** An unsent message does not expire until it is sent, since it would otherwise vanish undelivered and unnoticed. */
export function getExpiryTime(message) {
    return message.status === 'sending' || message.status === 'failed' ? null : message.expiresAt;
}

/** Returns the least of `times`, or null if there is none. */
export function findEarliestTime(times) {
    return times.reduce((earliest, time) => (time !== null && time < (earliest ?? Infinity) ? time : earliest), null);
}

export async function readConversationTimes(reader) {
    return (await reader.get(CONVERSATION_TIMES)) ?? {};
}

export async function readEntryTimes(reader, conversationId) {
    return (await reader.get(getEntryTimesName(conversationId))) ?? {};
}

/** Returns the record's remaining times. */
async function writeTime(transaction, recordName, key, time) {
    const times = { ...(await transaction.get(recordName)), [key]: time };
    if (time === null) {
        delete times[key];
    }
    transaction.set(recordName, times);
    return Object.values(times);
}

/** Sets the entry's time, or removes the entry if `expiresAt` is null. */
export async function rescheduleExpiry(transaction, { conversationId, entryName, expiresAt }) {
    const entryTimes = await writeTime(transaction, getEntryTimesName(conversationId), entryName, expiresAt);
    await writeTime(transaction, CONVERSATION_TIMES, conversationId, findEarliestTime(entryTimes));
}

/** Sets the entry's time unless it already has an earlier one. */
export async function scheduleExpiry(transaction, entry) {
    const entryTimes = await readEntryTimes(transaction, entry.conversationId);
    if (entry.expiresAt < (entryTimes[entry.entryName] ?? Infinity)) {
        await rescheduleExpiry(transaction, entry);
    }
}
