import { getMessageKey, getPayloadType } from '../payloads';
import { findMessage, readMarker, readMarkers, writeMarker } from './markers';
import { INITIAL_MESSAGE_FIELDS } from './messageWriter';
import { addPendingAmendment, takePendingAmendments } from './pendingAmendments';
import { createTimerApplier } from './timerApplier';

function amendMessage(message, amendment) {
    const isAmendable = message.type !== 'deleted' && message.conversationId === amendment.payload.conversation_id;
    return isAmendable ? getPayloadType(amendment.payload).amendMessage(message, amendment) : message;
}

/** Applies payloads to the history: received ones and the user's own alike, so that all devices reach one state. */
export function createPayloadApplier({ conversations, writer, identity, clock }) {
    const { applyTimer, applyDefaultTimer } = createTimerApplier({ conversations, writer, identity, clock });

    async function addMessage(transaction, messageKey, { payload, senderUsername, status, local = {} }) {
        const isKnownType = getPayloadType(payload) !== null;
        const isOutgoing = payload.sender_account_id === identity.accountId;
        const storedAt = clock.now();
        const original = {
            ...INITIAL_MESSAGE_FIELDS,
            key: messageKey,
            conversationId: payload.conversation_id,
            messageId: payload.message_id,
            senderAccountId: payload.sender_account_id,
            senderUsername,
            isOutgoing,
            type: isKnownType ? payload.payload_type : 'unsupported',
            content: isKnownType ? payload.content : { payload },
            status: isOutgoing ? (status ?? 'sent') : null,
            sentAt: payload.sent_at,
            storedAt,
            expiresAt: payload.expires_in_seconds === null ? null : storedAt + 1000 * payload.expires_in_seconds,
            local,
        };

        const amendments = await takePendingAmendments(transaction, payload.conversation_id, messageKey);
        const message = amendments.reduce(amendMessage, original);
        if (message.type === 'deleted') {
            await writer.runRemovalHooks(transaction, original);
        }
        return writer.appendMessage(transaction, message);
    }

    async function applyAmendment(transaction, targetKey, amendment) {
        if (!(await readMarker(transaction, targetKey))) {
            await addPendingAmendment(transaction, { targetKey, amendment, now: clock.now() });
            writer.announceExpiry(transaction);
            return;
        }
        const target = await findMessage(transaction, targetKey);
        const amended = target && amendMessage(target, amendment);
        if (amended !== target) {
            if (amended.type === 'deleted') {
                await writer.runRemovalHooks(transaction, target);
            }
            await writer.replaceMessage(transaction, target, amended);
        }
    }

    /** The payload's conversation must exist. Returns `{ isDuplicate, message }`; only a bubble has a message. */
    async function applyPayload(transaction, delivery) {
        const { payload, senderUsername } = delivery;
        const messageKey = getMessageKey(payload.sender_account_id, payload.message_id);
        if (await readMarker(transaction, messageKey)) {
            return { isDuplicate: true, message: null };
        }
        await applyTimer(transaction, delivery);

        const payloadType = getPayloadType(payload);
        if (!payloadType?.isSilent) {
            return { isDuplicate: false, message: await addMessage(transaction, messageKey, delivery) };
        }
        writeMarker(transaction, messageKey);
        if (payloadType.amendMessage) {
            await applyAmendment(transaction, payloadType.getTargetKey(payload), { payload, senderUsername });
        }
        return { isDuplicate: false, message: null };
    }

    /** Returns one boolean per key with one storage read, which also caches the markers for `applyPayload`. */
    async function hasPayloads(reader, messageKeys) {
        return (await readMarkers(reader, messageKeys)).map(marker => marker !== null);
    }

    return { applyPayload, applyDefaultTimer, hasPayloads };
}
