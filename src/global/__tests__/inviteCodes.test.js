import fc from 'fast-check';

import { findInviteCodes, formatRoomInvite, formatUserInvite, parseInviteCode } from '../inviteCodes';

const PROPERTY_OPTIONS = { seed: 18004 };

const USER = {
    serverUrl: 'https://chat.example.org',
    username: 'river_owl',
    fingerprint: '0123456789abcdef'.repeat(2),
};

const serverUrl = fc.tuple(fc.domain(), fc.constantFrom('', ':8470')).map(([host, port]) => `https://${host}${port}`);

test('formats a user invite as the documented link', () => {
    expect(formatUserInvite(USER)).toBe(
        'tacet://user/river_owl?fingerprint=0123456789abcdef0123456789abcdef&server=https%3A%2F%2Fchat.example.org',
    );
});

test('parses every user invite that it formats', () => {
    const user = fc.record({
        serverUrl,
        username: fc.stringMatching(/^[a-z0-9_]{3,20}$/),
        fingerprint: fc.stringMatching(/^[0-9a-f]{32}$/),
    });
    const property = fc.property(user, fields => {
        expect(parseInviteCode(formatUserInvite(fields))).toEqual({ kind: 'user', ...fields });
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('parses every room invite that it formats', () => {
    const property = fc.property(fc.record({ serverUrl, roomId: fc.uuid({ version: 4 }) }), fields => {
        expect(parseInviteCode(formatRoomInvite(fields))).toEqual({ kind: 'room', ...fields });
    });

    fc.assert(property, PROPERTY_OPTIONS);
});

test('a damaged invite gives null or well-formed fields, and never throws', () => {
    const link = formatUserInvite(USER);
    const property = fc.property(
        fc.nat(link.length),
        fc.nat(5),
        fc.string({ unit: 'binary' }),
        (index, count, text) => {
            const invite = parseInviteCode(link.slice(0, index) + text + link.slice(index + count));
            return (
                invite === null ||
                (/^[0-9a-f]{32}$/.test(invite.fingerprint) && /^https?:[!-~]+$/i.test(invite.serverUrl))
            );
        },
    );

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 });
});

test.each([
    ['the code of another app', 'https://example.org/river_owl'],
    ['a short fingerprint', formatUserInvite({ ...USER, fingerprint: 'abcd' })],
    ['a server that is not HTTP', formatUserInvite({ ...USER, serverUrl: 'file:///etc' })],
    ['a server disguised by a user name', formatUserInvite({ ...USER, serverUrl: 'https://example.org@example.net' })],
    ['a broken percent escape', `${formatUserInvite(USER)}%`],
])('refuses %s', (_description, text) => {
    expect(parseInviteCode(text)).toBeNull();
});

test('finds an invite in a sentence, without the punctuation around it', () => {
    const code = formatUserInvite(USER);

    expect(findInviteCodes(`Add me (${code}).`)).toEqual([{ code, kind: 'user', start: 8, end: 8 + code.length }]);
});

test('finds no invite in a truncated link', () => {
    expect(findInviteCodes('Add me: tacet://user/river_owl?fingerprint=0123')).toEqual([]);
});
