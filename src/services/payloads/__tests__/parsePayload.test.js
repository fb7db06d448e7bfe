import fc from 'fast-check';
import { ValiError } from 'valibot';

import { getEnvelopeFields, parsePayload } from '..';

const UUID = '0f8fad5b-d9cb-469f-a165-70867728950e';

const TEXT_PAYLOAD = {
    payload_version: 1,
    payload_type: 'text',
    message_id: UUID,
    conversation_id: UUID,
    sender_account_id: UUID,
    sender_key_id: UUID,
    recipient_key_id: UUID,
    sent_at: 1_700_000_000_000,
    expires_in_seconds: null,
    content: { text: 'hello' },
};

const parseWith = fields => parsePayload(JSON.stringify({ ...TEXT_PAYLOAD, ...fields }));

test('any text survives a round trip', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary', minLength: 1 }), text => {
            expect(parseWith({ content: { text } }).content.text).toBe(text);
        }),
        { seed: 1 },
    );
});

test('unknown fields are dropped', () => {
    expect(parseWith({ extra: 1, content: { text: 'hello', extra: 1 } })).toEqual(TEXT_PAYLOAD);
});

test.each([
    ['an empty text', { content: { text: '' } }],
    ['an oversized text', { content: { text: 'a'.repeat(16_385) } }],
    ['a text that is not a string', { content: { text: {} } }],
    ['a malformed ID', { message_id: '../secret' }],
    ['a time that no date can hold', { sent_at: 9e15 }],
    ['a timer of one second', { expires_in_seconds: 1 }],
    ['a room key that is not 32 bytes of base64', { room_key: '%' }],
    [
        'a reaction of several characters',
        { payload_type: 'reaction', content: { target: `${UUID}:${UUID}`, revision: 1, emoji: 'hello' } },
    ],
])('%s is rejected', (_title, fields) => {
    expect(() => parseWith(fields)).toThrow(ValiError);
});

test.each([{ payload_type: 'poll' }, { payload_type: 'constructor' }, { payload_version: 2 }])(
    '%j parses as an unknown type',
    fields => {
        expect(getEnvelopeFields(parseWith(fields))).toBeNull();
    },
);

test('an unknown type whose content is too deeply nested to store is rejected', () => {
    const json = JSON.stringify({ ...TEXT_PAYLOAD, payload_type: 'poll', content: 'CONTENT' });

    expect(() => parsePayload(json.replace('"CONTENT"', '['.repeat(20_000) + ']'.repeat(20_000)))).toThrow(ValiError);
});

test('any value in any field gives a stable payload or a validation error', () => {
    const payloadTypes = fc.constantFrom('text', 'attachment', 'reaction', 'edit', 'deletion', 'timer', 'room_key');
    const fieldNames = fc.constantFrom(...Object.keys(TEXT_PAYLOAD), 'room_key', 'timer_revision');

    function isHandled(fields) {
        try {
            const json = JSON.stringify(parseWith(fields));
            return JSON.stringify(parsePayload(json)) === json;
        } catch (error) {
            return error instanceof ValiError;
        }
    }

    fc.assert(
        fc.property(payloadTypes, fieldNames, fc.jsonValue(), (payloadType, fieldName, value) =>
            isHandled({ payload_type: payloadType, [fieldName]: value }),
        ),
        { seed: 1, numRuns: 2000 },
    );
});
