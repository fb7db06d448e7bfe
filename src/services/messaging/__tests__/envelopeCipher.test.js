import { randomUUID } from 'node:crypto';

import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { getDirectConversationId } from '../conversationIds';
import { createPayloadSealer, openEnvelope } from '../envelopeCipher';

const { crypto } = createNodeAdapters();

const sharedKey = crypto.generateRandomBytes(32);
const deviceKeyId = randomUUID();
const PAYLOAD = {
    payload_version: 1,
    payload_type: 'text',
    message_id: randomUUID(),
    conversation_id: randomUUID(),
    sender_account_id: randomUUID(),
    sender_key_id: randomUUID(),
    sent_at: 1_700_000_000_000,
    expires_in_seconds: null,
    content: { text: 'héllo 👋' },
};

function createEnvelope(payloadFields, recipientKeyId = deviceKeyId) {
    return {
        message_id: PAYLOAD.message_id,
        conversation_id: PAYLOAD.conversation_id,
        sender_id: PAYLOAD.sender_account_id,
        sender_key_id: PAYLOAD.sender_key_id,
        kind: 'text',
        is_silent: false,
        attachment_id: null,
        ...createPayloadSealer(crypto, { ...PAYLOAD, ...payloadFields })(recipientKeyId, sharedKey),
    };
}

const openAtDevice = envelope => openEnvelope(crypto, { envelope, sharedKey, deviceKeyId });

test('opens to the payload with its recipient key ID', () => {
    expect(openAtDevice(createEnvelope())).toEqual({ ...PAYLOAD, recipient_key_id: deviceKeyId });
});

test('short texts of different lengths have ciphertexts of one length', () => {
    const shortEnvelope = createEnvelope({ content: { text: 'no' } });
    const longEnvelope = createEnvelope({ content: { text: 'yes, and see you at the usual time' } });

    expect(longEnvelope.ciphertext).toHaveLength(shortEnvelope.ciphertext.length);
});

test.each([
    ['message_id', randomUUID()],
    ['conversation_id', randomUUID()],
    ['sender_id', randomUUID()],
    ['sender_key_id', randomUUID()],
    ['recipient_key_id', randomUUID()],
    ['kind', 'image'],
    ['is_silent', true],
    ['attachment_id', randomUUID()],
    ['nonce', 'AAAA'],
    ['ciphertext', ''],
])('rejects an envelope whose %s was changed', (fieldName, value) => {
    expect(openAtDevice({ ...createEnvelope(), [fieldName]: value })).toBeNull();
});

test('rejects a payload that was sealed for another key', () => {
    expect(openAtDevice({ ...createEnvelope({}, randomUUID()), recipient_key_id: deviceKeyId })).toBeNull();
});

test('rejects a payload that fails its schema', () => {
    expect(openAtDevice(createEnvelope({ content: { text: 7 } }))).toBeNull();
});

test('opens a payload of an unknown type', () => {
    expect(openAtDevice(createEnvelope({ payload_type: 'poll' }))).toMatchObject({ payload_type: 'poll' });
});

test('both accounts derive the direct conversation ID of the fixed vector', () => {
    const accountIds = ['00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001'];
    const expectedId = '55bcdcaf-6ef5-5987-8692-43fff9a321a2';

    expect(getDirectConversationId(accountIds[0], accountIds[1])).toBe(expectedId);
    expect(getDirectConversationId(accountIds[1], accountIds[0])).toBe(expectedId);
});
