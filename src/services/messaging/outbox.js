import { getEnvelopeFields, getMessageKey } from '../payloads';
import { createBackgroundTask, RUN_AGAIN } from '../scheduling/backgroundTask';
import { createOutboxQueue } from './outboxQueue';

const RETRY_PERIOD_MS = 24 * 60 * 60 * 1000;
const FLUSH_TIMEOUT_MS = 5000;

/**
 * Stores outgoing payloads and sends them, in order and one at a time within each conversation. A payload stays
 * queued across restarts until the server answers `sent`, refuses it for good, or 24 hours pass.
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
        if (entry.payload === null) {
            // The message was deleted or delivered while it waited, so nothing remains to be sent.
            await completeEntry(conversationId, entry, { status: 'sent' });
            return RUN_AGAIN;
        }
        const remainingMs = Math.min(RETRY_PERIOD_MS, entry.enqueuedAt + RETRY_PERIOD_MS - clock.now());
        const outcome =
            remainingMs > 0
                ? await payloadSender.sendPayload(entry.payload)
                : { status: 'failed', failureCode: 'send_expired' };
        if (outcome.status === 'waiting') {
            return remainingMs;
        }
        await completeEntry(conversationId, entry, outcome);
        return RUN_AGAIN;
    }

    function completeEntry(conversationId, { messageKey, payload }, { status, failureCode }) {
        return records.transact(async transaction => {
            await queue.shift(transaction, conversationId);
            // A silent payload has no bubble, so nothing could retry it.
            if (status === 'sent' || getEnvelopeFields(payload).is_silent) {
                queue.removePayload(transaction, messageKey);
            }
            await history.setStatus(transaction, messageKey, status, failureCode);
        });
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

    // Deleting an unsent message, or its expiry, cancels it and leaves no plaintext behind.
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
