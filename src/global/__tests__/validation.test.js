import { Buffer } from 'node:buffer';
import fastCheck from 'fast-check';

import {
    countUtf8Bytes,
    normalizeCodePhrase,
    normalizeFileName,
    normalizePassword,
    normalizeRoomName,
    normalizeServerUrl,
    normalizeUsername,
    validateCodePhrase,
    validatePassword,
    validateRoomName,
    validateServerUrl,
    validateUsername,
} from '../validation';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('a username is trimmed, lowercased and loses a leading @', () => {
    expect(normalizeUsername(' @River_Owl ')).toBe('river_owl');
});

test.each(['abc', 'a'.repeat(20), '@River_9 '])('the username "%s" is valid', username => {
    expect(validateUsername(username)).toBeUndefined();
});

test.each(['', 'ab', 'a'.repeat(21), 'river owl', 'rivér', '@@river'])('the username "%s" is invalid', username => {
    expect(validateUsername(username)).toBeDefined();
});

test('a password is composed and never trimmed', () => {
    expect(normalizePassword(' cafe\u0301 ')).toBe(' caf\u00e9 ');
});

test.each([
    ['password', validatePassword, 12, 256],
    ['code phrase', validateCodePhrase, 4, 64],
    ['room name', validateRoomName, 1, 40],
])('the length of a %s counts graphemes', (_, validate, minLength, maxLength) => {
    const isValid = length => validate(FAMILY_EMOJI.repeat(length)) === undefined;

    expect([minLength - 1, minLength, maxLength, maxLength + 1].map(isValid)).toEqual([false, true, true, false]);
});

test('a code phrase ignores case and extra whitespace', () => {
    expect(normalizeCodePhrase(' Blue \t Kettle ')).toBe('blue kettle');
});

test('a code phrase has the same quotation marks from every keyboard', () => {
    expect(normalizeCodePhrase('it’s “late”')).toBe(`it's "late"`);
});

test('a room name loses bidi controls and line breaks', () => {
    expect(normalizeRoomName('\u2067Book\nclub\u2069')).toBe('Book club');
});

test.each([
    ['photo\u202egpj.exe', 'photogpj.exe'],
    ['../secret', '.._secret'],
    [null, 'File'],
    ['\u202e ', 'File'],
])('the file name %j is displayed as %j', (fileName, expected) => {
    expect(normalizeFileName(fileName)).toBe(expected);
});

test('countUtf8Bytes agrees with Buffer', () => {
    fastCheck.assert(
        fastCheck.property(
            fastCheck.string({ unit: 'binary' }),
            text => countUtf8Bytes(text) === Buffer.byteLength(text),
        ),
    );
});

test('a long file name is truncated before its extension', () => {
    expect(normalizeFileName(`${'x'.repeat(300)}.pdf`)).toBe(`${'x'.repeat(251)}.pdf`);
});

test.each([
    [' Chat.Example.org ', 'https://chat.example.org'],
    ['https://chat.example.org:443/', 'https://chat.example.org'],
    ['chat.example.org:8443', 'https://chat.example.org:8443'],
    ['https://user@chat.example.org', null],
    ['https://chat.example.org/path', null],
    ['ftp://chat.example.org', null],
    ['', null],
])('the server address %j has the origin %j', (address, expected) => {
    expect(normalizeServerUrl(address)).toBe(expected);
});

test('an HTTP server address is valid only where the build allows it', () => {
    expect(validateServerUrl('http://chat.example.org', { allowsInsecureServer: true })).toBeUndefined();
    expect(validateServerUrl('http://chat.example.org', { allowsInsecureServer: false })).toBeDefined();
});
