import { getMessageKey, getPayloadType } from '../payloads';
import { isNewerTimer } from '../payloads/timer';
import { readPreferences } from '../storage/preferences';
import { findMessage, readMarker, readMarkers, writeMarker } from './markers';
import { INITIAL_MESSAGE_FIELDS } from './messageWriter';
import { addPendingAmendment, takePendingAmendments } from './pendingAmendments';

// Lower than any revision that a person sets, so a default never overrides a choice made in the chat.
const DEFAULT_TIMER_REVISION = 1;

function amendMessage(message, amendment) {
    const isAmendable = message.type !== 'deleted' && message.conversationId === amendment.payload.conversation_id;
    return isAmendable ? getPayloadType(amendment.payload).amendMessage(message, amendment) : message;
}

/** Applies payloads to the history: received ones and the user's own alike, so that all devices reach one state. */
export function createPayloadApplier({ conversations, writer, identity, clock }) {
    async function setTimer(transaction, conversationId, { expiresInSeconds, timerRevision, username, isOwn }) {
        const previous = await conversations.get(conversationId, transaction);
        await conversations.patch(transaction, conversationId, { expiresInSeconds, timerRevision });
        if (expiresInSeconds !== previous.expiresInSeconds) {
            const notice = { kind: 'timer_changed', username, isOwn, expiresInSeconds };
            await writer.addNotice(transaction, conversationId, notice);
        }
    }

    /** Every payload states its conversation's timer, so a newcomer or a new device learns it from any message. */
    async function applyTimer(transaction, { payload, senderUsername, isSenderAdmin }) {
        const conversation = await conversations.get(payload.conversation_id, transaction);
        const timer = { expiresInSeconds: payload.expires_in_seconds, timerRevision: payload.timer_revision ?? 0 };
        if ((conversation.kind === 'direct' || isSenderAdmin) && isNewerTimer(timer, conversation, clock.now())) {
            const isOwn = payload.sender_account_id === identity.accountId;
            await setTimer(transaction, conversation.id, { ...timer, username: senderUsername, isOwn });
        }
    }

    /** Gives a conversation that the user starts on this device their default timer, unless it has had one. */
    async function applyDefaultTimer(transaction, conversationId) {
        const { defaultExpiresInSeconds } = await readPreferences(transaction);
        const conversation = await conversations.get(conversationId, transaction);
        if (defaultExpiresInSeconds !== null && conversation.timerRevision === 0) {
            await setTimer(transaction, conversationId, {
                expiresInSeconds: defaultExpiresInSeconds,
                timerRevision: DEFAULT_TIMER_REVISION,
                username: identity.username,
                isOwn: true,
            });
        }
    }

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
