import { getMessageKey } from '../payloads';
import { createBackgroundTask, RUN_AGAIN } from '../scheduling/backgroundTask';

const BATCH_LENGTH = 100;

/**
 * Queues envelopes and receipts from the socket, stores each batch in one transaction, and only then acknowledges
 * it. Whatever is unacknowledged when the socket closes is dropped here, because the server delivers it again.
 */
export function createInbox(dependencies) {
    const { adapters, identity, events, records, connection, envelopeProcessor, outbox, timeSlicer, onError } =
        dependencies;
    const { clock } = adapters;
    const envelopeTask = createBackgroundTask({ clock, onError, run: ingestEnvelopes });
    const receiptTask = createBackgroundTask({ clock, onError, run: ingestReceipts });
    let pending = createPendingFrames();
    let isStopped = false;

    function createPendingFrames() {
        return { envelopes: [], receiptMessageIds: [] };
    }

    function acknowledge(ack) {
        if (!isStopped) {
            connection.sendAck(ack);
        }
    }

    /** Ingests `envelopes`, and adds the conversations for which that fails to `errorsByConversationId`. */
    async function ingestBatch(envelopes, errorsByConversationId) {
        try {
            acknowledge(await envelopeProcessor.processEnvelopes(envelopes));
        } catch (error) {
            const conversationIds = [...new Set(envelopes.map(envelope => envelope.conversation_id))];
            if (conversationIds.length === 1 || isStopped || connection.getState() !== 'online') {
                conversationIds.forEach(conversationId => errorsByConversationId.set(conversationId, error));
                return;
            }
            for (const conversationId of conversationIds) {
                const conversationEnvelopes = envelopes.filter(envelope => envelope.conversation_id === conversationId);
                await ingestBatch(conversationEnvelopes, errorsByConversationId);
            }
        }
    }

    /** A conversation that fails keeps its envelopes, in order, for a retry, and does not hold up the others. */
    async function ingestEnvelopes() {
        const frames = pending;
        const errorsByConversationId = new Map();
        const hasFailed = envelope => errorsByConversationId.has(envelope.conversation_id);
        const retainedEnvelopes = [];
        while (frames === pending && frames.envelopes.length > 0) {
            const batch = frames.envelopes.splice(0, BATCH_LENGTH);
            const attemptedEnvelopes = batch.filter(envelope => !hasFailed(envelope));
            if (attemptedEnvelopes.length > 0) {
                await ingestBatch(attemptedEnvelopes, errorsByConversationId);
            }
            retainedEnvelopes.push(...batch.filter(hasFailed));
        }
        frames.envelopes = retainedEnvelopes;
        if (retainedEnvelopes.length > 0) {
            throw errorsByConversationId.get(retainedEnvelopes[0].conversation_id);
        }
    }

    async function ingestReceipts() {
        const frames = pending;
        const receiptMessageIds = frames.receiptMessageIds.slice(0, BATCH_LENGTH);
        if (receiptMessageIds.length === 0) {
            return undefined;
        }
        await records.transact(transaction =>
            timeSlicer.map(receiptMessageIds, messageId =>
                outbox.markDelivered(transaction, getMessageKey(identity.accountId, messageId)),
            ),
        );
        frames.receiptMessageIds.splice(0, receiptMessageIds.length);
        acknowledge({ receiptMessageIds });
        return RUN_AGAIN;
    }

    connection.addFrameListener('envelope', envelope => {
        pending.envelopes.push(envelope);
        envelopeTask.trigger();
    });
    connection.addFrameListener('receipt', receipt => {
        pending.receiptMessageIds.push(receipt.message_id);
        receiptTask.trigger();
    });
    events.on('connectionChanged', () => {
        pending = createPendingFrames();
    });

    return {
        /** Stops storing and acknowledging, so that the server notifies the user of what arrives from now on. */
        stop() {
            isStopped = true;
            pending = createPendingFrames();
            envelopeTask.stop();
            receiptTask.stop();
        },
    };
}
