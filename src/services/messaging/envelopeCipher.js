import { openBox, sealBox } from '../crypto/box';
import { addPadding, removePadding } from '../crypto/padding';
import { getEnvelopeFields, parsePayload } from '../payloads';

const PLACEHOLDER_KEY_ID = '00000000-0000-0000-0000-000000000000';
const RECIPIENT_KEY_ID_OFFSET = '{"recipient_key_id":"'.length;

/**
 * Returns a function that seals `payload` for one device key. The plaintexts differ only in `recipient_key_id`, so
 * the payload is serialised once, with that field first, and the field is overwritten for each recipient.
 */
export function createPayloadSealer(crypto, payload) {
    const json = JSON.stringify({ recipient_key_id: PLACEHOLDER_KEY_ID, ...payload });
    const plaintext = addPadding(crypto.encodeUtf8(json));

    return function sealEnvelope(recipientKeyId, sharedKey) {
        for (let index = 0; index < PLACEHOLDER_KEY_ID.length; index += 1) {
            plaintext[RECIPIENT_KEY_ID_OFFSET + index] = recipientKeyId.charCodeAt(index);
        }
        const { nonce, ciphertext } = sealBox(crypto, sharedKey, plaintext);
        return {
            recipient_key_id: recipientKeyId,
            nonce: crypto.encodeBase64(nonce),
            ciphertext: crypto.encodeBase64(ciphertext),
        };
    };
}

/**
 * Returns the validated payload of `envelope`, or null when its box, padding or schema is invalid or it disagrees
 * with the envelope. The box key is the same in both directions and the server controls the outer fields, so the
 * comparison is what rejects a reflected or re-addressed envelope.
 */
export function openEnvelope(crypto, { envelope, sharedKey, deviceKeyId }) {
    const payload = decryptPayload(crypto, envelope, sharedKey);
    const isValid =
        payload !== null &&
        payload.message_id === envelope.message_id &&
        payload.conversation_id === envelope.conversation_id &&
        payload.sender_account_id === envelope.sender_id &&
        payload.sender_key_id === envelope.sender_key_id &&
        payload.sender_key_id !== deviceKeyId &&
        payload.recipient_key_id === deviceKeyId &&
        envelope.recipient_key_id === deviceKeyId &&
        hasMatchingEnvelopeFields(payload, envelope);
    return isValid ? payload : null;
}

function decryptPayload(crypto, { nonce, ciphertext }, sharedKey) {
    try {
        const box = { nonce: crypto.decodeBase64(nonce), ciphertext: crypto.decodeBase64(ciphertext) };
        const paddedPlaintext = openBox(sharedKey, box);
        const plaintext = paddedPlaintext && removePadding(paddedPlaintext);
        return plaintext && parsePayload(crypto.decodeUtf8(plaintext));
    } catch {
        return null;
    }
}

function hasMatchingEnvelopeFields(payload, envelope) {
    // This version cannot know the outer fields of a payload type from a later one.
    const expectedFields = getEnvelopeFields(payload);
    return (
        expectedFields === null ||
        (expectedFields.kind === envelope.kind &&
            expectedFields.is_silent === envelope.is_silent &&
            expectedFields.attachment_id === envelope.attachment_id)
    );
}
