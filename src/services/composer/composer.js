import { AppError } from '~/global/errors';
import { normalizeMessageText } from '~/global/validation';

import { generateUuid } from '../crypto/randomUuid';
import { PAYLOAD_VERSION } from '../payloads';
import { isWithinModificationWindow } from '../payloads/modificationWindow';
import { createEditDrafts } from './editDrafts';

const isRoomAdmin = conversation => conversation.room?.role === 'admin';

/** Turns what the user does into payloads. Each is applied locally and queued for sending in one transaction. */
export function createComposer({ records, conversations, history, outbox, identity, adapters }) {
    const { clock, crypto } = adapters;

    /** The outbox adds the recipient fields and `room_key` when it seals the payload. */
    function createPayload(conversation, payloadType, content) {
        return {
            payload_version: PAYLOAD_VERSION,
            payload_type: payloadType,
            message_id: generateUuid(crypto),
            conversation_id: conversation.id,
            sender_account_id: identity.accountId,
            sender_key_id: identity.deviceKeyId,
            sent_at: clock.now(),
            expires_in_seconds: conversation.expiresInSeconds,
            ...(conversation.timerRevision > 0 && { timer_revision: conversation.timerRevision }),
            content,
        };
    }

    async function readOpenConversation(transaction, conversationId) {
        const conversation = await conversations.get(conversationId, transaction);
        if (conversation.closedReason) {
            throw new AppError('conversation_closed');
        }
        return conversation;
    }

    /** Stores the user's own payload without queueing it. Resolves to its message, or to null for a silent one. */
    async function storePayload(transaction, conversation, payload, local) {
        const { message } = await history.applyPayload(transaction, {
            payload,
            senderUsername: identity.username,
            isSenderAdmin: isRoomAdmin(conversation),
            status: 'sending',
            local,
        });
        return message;
    }

    async function submit(transaction, conversation, payloadType, content) {
        const payload = createPayload(conversation, payloadType, content);
        const message = await storePayload(transaction, conversation, payload);
        await outbox.enqueue(transaction, payload);
        return message;
    }

    /** Resolves to the normalised `text`, which may be empty. */
    async function validateCaption(conversationId, text) {
        const normalizedText = normalizeMessageText(text);
        if (crypto.encodeUtf8(normalizedText).length > (await outbox.getMaxTextBytes(conversationId))) {
            throw new AppError('message_too_long');
        }
        return normalizedText;
    }

    async function validateText(conversationId, text) {
        const normalizedText = await validateCaption(conversationId, text);
        if (normalizedText === '') {
            throw new AppError('message_empty');
        }
        return normalizedText;
    }

    /** Returns the stored message. A forwarded text leaves the conversation's draft alone; any other replaces it. */
    function sendText(conversationId, { text, replyTo, isForwarded }) {
        return records.transact(async transaction => {
            const conversation = await readOpenConversation(transaction, conversationId);
            const message = await submit(transaction, conversation, 'text', {
                text: await validateText(conversationId, text),
                ...(replyTo && { reply_to: replyTo }),
                ...(isForwarded && { is_forwarded: true }),
            });
            if (!isForwarded) {
                await conversations.patchDraft(transaction, conversationId, { text: '', replyTo: null });
            }
            return message;
        });
    }

    function submitAmendment(messageKey, payloadType, createContent) {
        return records.transact(async transaction => {
            const message = await history.getMessage(messageKey, transaction);
            if (!message || message.type === 'deleted') {
                throw new AppError('message_not_found');
            }
            const conversation = await readOpenConversation(transaction, message.conversationId);
            await submit(transaction, conversation, payloadType, await createContent(message));
        });
    }

    function canModify(message) {
        const hasContent = message.type === 'text' || message.type === 'attachment';
        return message.isOutgoing && hasContent && isWithinModificationWindow(message, clock.now());
    }

    function assertModifiable(message) {
        if (!canModify(message)) {
            throw new AppError('message_not_modifiable');
        }
    }

    /** A null `emoji` withdraws the user's reaction. */
    function react(messageKey, emoji) {
        return submitAmendment(messageKey, 'reaction', message => ({
            target: messageKey,
            revision: (message.reactionVersions?.[identity.accountId]?.revision ?? 0) + 1,
            emoji,
        }));
    }

    function edit(messageKey, text) {
        return submitAmendment(messageKey, 'edit', async message => {
            assertModifiable(message);
            return {
                target_message_id: message.messageId,
                revision: (message.editVersion?.revision ?? 0) + 1,
                text: await validateText(message.conversationId, text),
            };
        });
    }

    function deleteForEveryone(messageKey) {
        return submitAmendment(messageKey, 'deletion', message => {
            assertModifiable(message);
            return { target_message_id: message.messageId };
        });
    }

    /** A null `expiresInSeconds` turns disappearing messages off. */
    function setTimer(conversationId, expiresInSeconds) {
        return records.transact(async transaction => {
            const conversation = await readOpenConversation(transaction, conversationId);
            if (conversation.kind === 'room' && !isRoomAdmin(conversation)) {
                throw new AppError('timer_admin_only');
            }
            // The clock keeps the revision of a new device, which has seen no earlier one, above those of the others.
            const timerRevision = Math.max(conversation.timerRevision + 1, clock.now());
            await submit(transaction, { ...conversation, expiresInSeconds, timerRevision }, 'timer', {});
        });
    }

    return {
        createPayload,
        readOpenConversation,
        storePayload,
        validateCaption,
        sendText,
        react,
        edit,
        deleteForEveryone,
        setTimer,
        canModify,
        editDrafts: createEditDrafts({ records, conversations, history }),
    };
}
