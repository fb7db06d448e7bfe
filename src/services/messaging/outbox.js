import { getMessageKey, getPayloadType } from '../payloads';
import { createBackgroundTask, RUN_AGAIN } from '../scheduling/backgroundTask';
import { createOutboxQueue } from './outboxQueue';

const RETRY_PERIOD_MS = 24 * 60 * 60 * 1000;
const FLUSH_TIMEOUT_MS = 5000;

/**
 * Stores outgoing payloads and sends them, in order and one at a time within each conversation. A payload stays
 * queued across restarts until the server answers `sent`, refuses it for good, or 24 hours pass. A silent payload
 * has no bubble with Retry, so it has no time limit, and its refusal becomes a notice.
 */
export function createOutbox({ adapters: { clock }, events, localStore, connection, payloadSender, onError }) {
    const { conversations, history, records } = localStore;
    const queue = createOutboxQueue({ records });
    /** One task for each conversation that has had a queued payload since the start. */
    const sendTasks = new Map();
    let isStopped = false;

    function triggerConversation(conversationId) {
        if (isStopped) {
            return;
        }
        if (!sendTasks.has(conversationId)) {
            const run = () => sendOldestEntry(conversationId);
            sendTasks.set(conversationId, createBackgroundTask({ clock, onError, run }));
        }
        sendTasks.get(conversationId).trigger();
    }

    function triggerAllConversations() {
        sendTasks.forEach(task => task.trigger());
    }

    async function sendOldestEntry(conversationId) {
        const entry = await queue.peek(conversationId);
        if (entry === null) {
            return undefined;
        }
        if (!(await needsSending(entry))) {
            await completeEntry(conversationId, entry, { status: 'sent' });
            return RUN_AGAIN;
        }
        const remainingMs = Math.min(RETRY_PERIOD_MS, entry.enqueuedAt + RETRY_PERIOD_MS - clock.now());
        if (remainingMs <= 0) {
            await expireEntry(conversationId, entry);
            return RUN_AGAIN;
        }
        const outcome = await payloadSender.sendPayload(entry.payload, () =>
            records.transact(transaction => moveAfterReaderNotice(transaction, conversationId, entry.messageKey)),
        );
        if (outcome.status === 'waiting') {
            return remainingMs;
        }
        await completeEntry(conversationId, entry, outcome);
        return RUN_AGAIN;
    }

    /** False for a message that was deleted or delivered while it waited, and for an edit of a deleted message. */
    async function needsSending({ payload }) {
        if (payload?.payload_type !== 'edit') {
            return payload !== null;
        }
        const target = await history.getMessage(getPayloadType(payload).getTargetKey(payload));
        return target?.type !== 'deleted';
    }

    function expireEntry(conversationId, entry) {
        if (!getPayloadType(entry.payload).isSilent) {
            return completeEntry(conversationId, entry, { status: 'failed', failureCode: 'send_expired' });
        }
        // At the back of the queue, it does not keep the messages behind it from failing on time.
        return records.transact(async transaction => {
            await queue.shift(transaction, conversationId);
            await pushEntry(transaction, conversationId, entry.messageKey);
        });
    }

    function completeEntry(conversationId, { messageKey, payload }, { status, failureCode }) {
        return records.transact(async transaction => {
            await queue.shift(transaction, conversationId);
            await history.setStatus(transaction, messageKey, status, failureCode);
            if (status === 'sent') {
                queue.removePayload(transaction, messageKey);
            } else if (getPayloadType(payload).isSilent) {
                queue.removePayload(transaction, messageKey);
                await addRefusalNotice(transaction, payload);
            }
        });
    }

    /**
     * A message that was written before a new member or key was announced, and is sent afterwards, reaches that reader.
     * It moves after the notice, with the rest of the queue, which keeps its order.
     */
    async function moveAfterReaderNotice(transaction, conversationId, oldestMessageKey) {
        const message = await history.getMessage(oldestMessageKey, transaction);
        const { lastReaderNoticeSequence = 0 } = await conversations.get(conversationId, transaction);
        if (message?.status !== 'sending' || message.sequence >= lastReaderNoticeSequence) {
            return;
        }
        for (const messageKey of await queue.listMessageKeys(transaction, conversationId)) {
            await history.moveToEnd(transaction, messageKey);
        }
    }

    async function addRefusalNotice(transaction, { conversation_id: conversationId, payload_type: payloadType }) {
        // The user did not ask for a room key to be sent, and the next payload repeats it.
        if (payloadType !== 'room_key') {
            await history.addNotice(transaction, conversationId, { kind: 'change_not_sent', payloadType });
        }
    }

    async function pushEntry(transaction, conversationId, messageKey) {
        const wasEmpty = await queue.push(transaction, conversationId, { messageKey, enqueuedAt: clock.now() });
        if (wasEmpty) {
            transaction.afterCommit(() => triggerConversation(conversationId));
        }
    }

    async function isEmpty() {
        return (await queue.listConversationIds()).length === 0;
    }

    async function isFlushing() {
        if (connection.getState() === 'connecting') {
            return !(await isEmpty());
        }
        return connection.getState() === 'online' && [...sendTasks.values()].some(task => task.isRunning());
    }

    function removeUnsentPayload(transaction, message) {
        if (message.status === 'sending' || message.status === 'failed') {
            queue.removePayload(transaction, message.key);
        }
    }

    // Deleting an unsent message cancels it and leaves no plaintext behind.
    history.addRemovalHook(removeUnsentPayload);
    events.on('connectionChanged', state => state === 'online' && triggerAllConversations());
    // The change may be the approval of a key for which a conversation waits.
    events.on('contactRecordChanged', triggerAllConversations);

    return {
        /** Queues `payload` in `transaction`. A failed payload with the same message ID is replaced. */
        async enqueue(transaction, payload) {
            const messageKey = getMessageKey(payload.sender_account_id, payload.message_id);
            const { kind, peerAccountId } = await conversations.get(payload.conversation_id, transaction);
            const addressedPayload = kind === 'direct' ? { ...payload, recipient_account_id: peerAccountId } : payload;
            queue.setPayload(transaction, messageKey, addressedPayload);
            await pushEntry(transaction, payload.conversation_id, messageKey);
        },

        /** Queues a failed message again, for another 24 hours. Does nothing for any other message. */
        retry(messageKey) {
            return records.transact(async transaction => {
                const payload = await queue.getPayload(transaction, messageKey);
                if (payload !== null && (await history.getMessage(messageKey, transaction))?.status === 'failed') {
                    await history.setStatus(transaction, messageKey, 'sending');
                    await pushEntry(transaction, payload.conversation_id, messageKey);
                }
            });
        },

        /** Applies a receipt. It proves that the server has the message, also when `sent` was lost. */
        async markDelivered(transaction, messageKey) {
            const message = await history.getMessage(messageKey, transaction);
            if (message !== null) {
                removeUnsentPayload(transaction, message);
                await history.setStatus(transaction, messageKey, 'delivered');
            }
        },

        isEmpty,
        getMaxTextBytes: payloadSender.getMaxTextBytes,

        async start() {
            (await queue.listConversationIds()).forEach(triggerConversation);
        },

        /** Waits, for at most 5 seconds, until nothing more can be sent. */
        async flush() {
            // Android pauses timers in the background, where this runs, so the deadline is polled.
            const deadline = clock.getMonotonicTime() + FLUSH_TIMEOUT_MS;
            while ((await isFlushing()) && clock.getMonotonicTime() < deadline) {
                await clock.yieldToEventLoop();
            }
        },

        stop() {
            isStopped = true;
            sendTasks.forEach(task => task.stop());
        },
    };
}
