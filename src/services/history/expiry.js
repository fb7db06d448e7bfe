import {
    findEarliestTime,
    getExpiryTime,
    readConversationTimes,
    readEntryTimes,
    rescheduleExpiry,
} from './expiryIndex';
import { readPage } from './pages';
import { takePendingAmendments } from './pendingAmendments';

// Bounds the effect of a clock change on a running timer, and is the retry delay after a storage error.
const MAX_SWEEP_DELAY_MS = 60_000;

function findDueKey(times, now) {
    return Object.keys(times).find(key => times[key] <= now);
}

/** Deletes disappearing messages when they are due, one page per transaction. */
export function createExpiry({ records, writer, events, clock }) {
    let timer = null;
    let isRunning = false;

    async function expirePage(transaction, conversationId, pageIndex, now) {
        const remainingTimes = [];
        for (const message of await readPage(transaction, conversationId, pageIndex)) {
            const expiresAt = getExpiryTime(message);
            if (expiresAt !== null && expiresAt <= now) {
                await writer.removeMessage(transaction, message.key);
            } else {
                remainingTimes.push(expiresAt);
            }
        }
        const expiresAt = findEarliestTime(remainingTimes);
        await rescheduleExpiry(transaction, { conversationId, entryName: `page/${pageIndex}`, expiresAt });
    }

    /** Returns false if nothing is due. */
    async function expireNextEntry(transaction) {
        const now = clock.now();
        const conversationId = findDueKey(await readConversationTimes(transaction), now);
        if (!conversationId) {
            return false;
        }
        const [entryKind, entryId] = findDueKey(await readEntryTimes(transaction, conversationId), now).split('/');
        if (entryKind === 'page') {
            await expirePage(transaction, conversationId, Number(entryId), now);
        } else {
            await takePendingAmendments(transaction, conversationId, entryId);
        }
        return true;
    }

    function setSweepTimer(delay) {
        clock.clearTimeout(timer);
        if (isRunning) {
            timer = clock.setTimeout(sweepInBackground, Math.min(delay, MAX_SWEEP_DELAY_MS));
        }
    }

    async function scheduleSweep() {
        const earliestTime = findEarliestTime(Object.values(await readConversationTimes(records)));
        if (earliestTime !== null) {
            setSweepTimer(Math.max(earliestTime - clock.now(), 0));
        }
    }

    async function sweep() {
        while (isRunning && (await records.transact(expireNextEntry))) {
            await clock.yieldToEventLoop();
        }
        await scheduleSweep();
    }

    const retryLater = () => setSweepTimer(MAX_SWEEP_DELAY_MS);
    const sweepInBackground = () => sweep().catch(retryLater);
    const handleExpiryScheduled = () => scheduleSweep().catch(retryLater);

    /** Resolves once everything that is already due has been deleted. */
    async function start() {
        isRunning = true;
        events.on('expiryScheduled', handleExpiryScheduled);
        await sweepInBackground();
    }

    function stop() {
        isRunning = false;
        events.off('expiryScheduled', handleExpiryScheduled);
        clock.clearTimeout(timer);
    }

    return { start, stop };
}
