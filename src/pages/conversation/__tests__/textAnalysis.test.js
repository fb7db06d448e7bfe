import { formatRoomInvite, formatUserInvite } from '~/global/inviteCodes';

import { FINGERPRINT, ROOM_ID } from '../../../../dev/testing/screenData';
import { getLinkDestination, isRightToLeft, isShortEmojiText, splitLinks } from '../bubble/textAnalysis';

describe('isShortEmojiText', () => {
    test.each(['👍', '❤️', '🇧🇷', '👨‍👩‍👧‍👦', '👍🏽 🎉 🔥', '1️⃣'])('accepts %s', text => {
        expect(isShortEmojiText(text)).toBe(true);
    });

    test.each(['', '42', '©', 'ok 👍', '👍👍👍👍'])('rejects "%s"', text => {
        expect(isShortEmojiText(text)).toBe(false);
    });
});

describe('isRightToLeft', () => {
    test.each([
        ['שלום world', true],
        ['12. مرحبا', true],
        ['hello مرحبا', false],
        ['привет', false],
        ['123', false],
    ])('follows the first letter of "%s"', (text, expected) => {
        expect(isRightToLeft(text)).toBe(expected);
    });

    test('is true for text with a right-to-left override', () => {
        expect(isRightToLeft('hello \u202Eworld')).toBe(true);
    });
});

describe('splitLinks', () => {
    test('separates a web address from the text around it', () => {
        expect(splitLinks('see example.org/map, then call')).toEqual([
            { text: 'see ', url: null },
            { text: 'example.org/map', url: 'https://example.org/map' },
            { text: ', then call', url: null },
        ]);
    });

    test('separates a room invite as one link', () => {
        const code = formatRoomInvite({ serverUrl: 'https://chat.example.org', roomId: ROOM_ID });

        expect(splitLinks(`Join: ${code}`)).toEqual([
            { text: 'Join: ', url: null },
            { text: code, url: code },
        ]);
    });

    test('leaves a user invite as text, including its server address', () => {
        const user = { serverUrl: 'https://chat.example.org', username: 'river_owl', fingerprint: FINGERPRINT };
        const text = formatUserInvite(user);

        expect(splitLinks(text)).toEqual([{ text, url: null }]);
    });

    test.each(['file:///etc/passwd', 'javascript:alert(1)', 'ftp://example.org'])('leaves %s as text', text => {
        expect(splitLinks(text)).toEqual([{ text, url: null }]);
    });
});

describe('getLinkDestination', () => {
    test('ignores user information that imitates a host', () => {
        expect(getLinkDestination('https://bank.example@other.example/login').host).toBe('other.example');
    });

    test('ends the host at a backslash, as browsers do', () => {
        expect(getLinkDestination('https://other.example\\@bank.example').host).toBe('other.example');
    });

    test('flags a host with non-ASCII letters', () => {
        expect(getLinkDestination('https://b\u0430nk.example').hasNonAsciiHost).toBe(true);
    });

    test('percent-encodes bidi controls', () => {
        expect(getLinkDestination('https://example.org/\u202Efdp.exe').address).toBe(
            'https://example.org/%E2%80%AEfdp.exe',
        );
    });
});
