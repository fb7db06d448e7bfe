import { AppError, isTransientError } from '~/global/errors';
import { MAX_SOCKET_FRAME_BYTES, MAX_TEXT_BYTES } from '~/global/limits';

import { getActiveKeys, needsKeyApproval } from '../contacts/pinning';
import { BOX_KEY_BYTES } from '../crypto/box';
import { getEnvelopeFields } from '../payloads';
import { isRoomId } from './conversationIds';
import { createPayloadSealer } from './envelopeCipher';

const MAX_SEAL_ATTEMPT_COUNT = 3;
const LARGE_FRAME_ENVELOPE_COUNT = 100;

// The payload's other fields, a full padding block, the box's tag, and the envelope's own JSON.
const ENVELOPE_OVERHEAD_BYTES = 1536;
const BASE64_EXPANSION = 4 / 3;

const SENT = { status: 'sent' };
const WAITING = { status: 'waiting' };

const createFailure = failureCode => ({ status: 'failed', failureCode });

/** Seals a payload to the pinned keys of its conversation's members, and sends it. */
export function createPayloadSender(dependencies) {
    const { adapters, identity, connection, directory, participants, roomStore, roomSync, sharedKeys, timeSlicer } =
        dependencies;
    const { crypto } = adapters;

    function getRecipientKeys(contacts) {
        return contacts.flatMap(getActiveKeys).filter(key => key.id !== identity.deviceKeyId);
    }

    async function sealAndSend(payload, prepareSend) {
        const { conversation_id: conversationId, recipient_account_id: peerAccountId } = payload;
        const peerAccountIds = peerAccountId ? [peerAccountId] : await participants.listPeerIds(conversationId);
        const [ownContact, ...peers] = await directory.getMany([identity.accountId, ...peerAccountIds]);
        if (peers.some(needsKeyApproval)) {
            return null;
        }
        const recipientKeys = getRecipientKeys(ownContact ? [ownContact, ...peers] : peers);
        const recipientSharedKeys = await sharedKeys.getMany(recipientKeys.map(key => key.publicKey));
        if (peerAccountId && recipientSharedKeys.includes(null)) {
            return { type: 'send_refused', error_code: 'device_key_invalid' };
        }
        const roomKey = peerAccountId ? null : await roomStore.getRoomKey(conversationId);
        const sealEnvelope = createPayloadSealer(crypto, {
            ...payload,
            // The payload may have been queued under a key that has since been revoked and replaced.
            sender_key_id: identity.deviceKeyId,
            ...(roomKey && { room_key: roomKey }),
        });

        // The server demands an envelope for every key. A refused key gets one that nobody can open, so that one
        // member cannot stop a room by publishing a low-order key.
        const envelopes = await timeSlicer.map([...recipientKeys.keys()], index =>
            sealEnvelope(
                recipientKeys[index].id,
                recipientSharedKeys[index] ?? crypto.generateRandomBytes(BOX_KEY_BYTES),
            ),
        );
        await prepareSend();
        if (envelopes.length > LARGE_FRAME_ENVELOPE_COUNT) {
            // Serialising the frame is one long step, so it gets a task of its own.
            await adapters.clock.yieldToEventLoop();
        }
        return connection.sendMessage({
            message_id: payload.message_id,
            conversation_id: conversationId,
            recipient_account_id: peerAccountId ?? null,
            ...getEnvelopeFields(payload),
            envelopes,
        });
    }

    async function updateKeySet({ conversation_id: conversationId, recipient_account_id: peerAccountId }, members) {
        if (isRoomId(conversationId)) {
            // `members` has no roles or removals, which the membership notices need.
            await roomSync.refreshRoom(conversationId);
            return;
        }
        const accountIds = [identity.accountId, peerAccountId];
        await directory.pinProfiles(members.filter(member => accountIds.includes(member.account_id)));
    }

    async function handleRefusal(payload, refusal) {
        const error = new AppError(refusal.error_code, refusal);
        if (isTransientError(error)) {
            throw error;
        }
        if (error.code === 'account_not_found' && payload.recipient_account_id) {
            await directory.markDeleted(payload.recipient_account_id);
        } else if (error.code === 'not_a_member') {
            roomSync.scheduleSync();
        }
        return createFailure(error.code);
    }

    return {
        /**
         * Rejects when a later attempt can succeed. 'waiting' means that the device is offline, or that the user
         * must first approve a verified contact's new key. Each attempt awaits `prepareSend()` before it writes its frame.
         *
         * @returns {Promise<{status: 'sent' | 'waiting' | 'failed', failureCode?: string}>}
         */
        async sendPayload(payload, prepareSend) {
            if (connection.getState() !== 'online') {
                return WAITING;
            }
            if (isRoomId(payload.conversation_id)) {
                // A member removed while this device was offline must not be sealed to, even in a refused frame.
                await roomSync.ensureRoomCurrent(payload.conversation_id);
            }
            for (let attemptCount = 0; attemptCount < MAX_SEAL_ATTEMPT_COUNT; attemptCount += 1) {
                const answer = await sealAndSend(payload, prepareSend);
                if (answer === null) {
                    return WAITING;
                }
                if (answer.type === 'sent') {
                    return SENT;
                }
                if (answer.error_code !== 'key_set_mismatch') {
                    return handleRefusal(payload, answer);
                }
                await updateKeySet(payload, answer.members ?? []);
            }
            throw new AppError('key_set_mismatch');
        },

        /** Resolves to the longest text, in UTF-8 bytes, whose envelopes fit in one frame. */
        async getMaxTextBytes(conversationId) {
            const accountIds = [identity.accountId, ...(await participants.listPeerIds(conversationId))];
            const keyCount = getRecipientKeys((await directory.getMany(accountIds)).filter(Boolean)).length;
            const plaintextBytes = MAX_SOCKET_FRAME_BYTES / Math.max(1, keyCount) / BASE64_EXPANSION;
            return Math.min(MAX_TEXT_BYTES, Math.floor(plaintextBytes) - ENVELOPE_OVERHEAD_BYTES);
        },
    };
}
