import fc from 'fast-check';
import { ValiError } from 'valibot';

import { parseProfile, parseServerFrame } from '../socketFrames';

const PROPERTY_OPTIONS = { seed: 6455, numRuns: 500 };

const ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const ENVELOPE = {
    type: 'envelope',
    id: ID,
    message_id: ID,
    conversation_id: ID,
    sender_id: ID,
    sender_key_id: ID,
    recipient_key_id: ID,
    ciphertext: 'AAAA',
    nonce: 'AAAA',
    kind: 'text',
    is_silent: false,
    attachment_id: null,
};

test('drops the fields of a frame that the app does not know', () => {
    expect(parseServerFrame(JSON.stringify({ ...ENVELOPE, priority: 1 }))).toEqual(ENVELOPE);
});

test.each(['typing', 'constructor', '__proto__'])('ignores a frame of type %s', type => {
    expect(parseServerFrame(JSON.stringify({ type }))).toBeNull();
});

test('gives null for arbitrary text and JSON', () => {
    const property = fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), text => {
        expect(parseServerFrame(text)).toBeNull();
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('an envelope with a replaced field is refused or keeps that field’s type', () => {
    const fieldName = fc.constantFrom(...Object.keys(ENVELOPE).filter(name => name !== 'attachment_id'));
    const property = fc.property(fieldName, fc.jsonValue(), (name, value) => {
        const frame = parseServerFrame(JSON.stringify({ ...ENVELOPE, [name]: value }));
        return frame === null || typeof frame[name] === typeof ENVELOPE[name];
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test.each([{ public_key: '%' }, { created_at: 'never' }])('a profile whose key has %j is refused', fields => {
    const deviceKey = { id: ID, public_key: `${'A'.repeat(43)}=`, created_at: '2027-01-01T00:00:00Z', revoked: false };
    const parseWithKey = key => parseProfile({ account_id: ID, username: 'river_owl', device_keys: [key] });
    expect(parseWithKey(deviceKey).device_keys).toEqual([deviceKey]);

    expect(() => parseWithKey({ ...deviceKey, ...fields })).toThrow(ValiError);
});
