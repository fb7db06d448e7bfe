/**
 * Each `normalize*` function returns the form that is stored or sent. Each `validate*` function takes raw input and
 * returns the text to show at the field, or `undefined` for valid input, as formik expects.
 */
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import {
    CODE_PHRASE_MAX_LENGTH,
    CODE_PHRASE_MIN_LENGTH,
    FILE_NAME_MAX_LENGTH,
    PASSWORD_MAX_LENGTH,
    PASSWORD_MIN_LENGTH,
    ROOM_NAME_MAX_LENGTH,
    USERNAME_MAX_LENGTH,
    USERNAME_MIN_LENGTH,
} from './limits';

const USERNAME_PATTERN = /^[a-z0-9_]*$/;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;
const BIDI_CONTROL_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const CONTROL_CHARACTER_PATTERN = /\p{Cc}/gu;
const URL_SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;
const FILE_EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
const DEFAULT_FILE_NAME = 'File';

export { countGraphemes };

export function countUtf8Bytes(text) {
    let byteCount = 0;
    for (const character of text) {
        const codePoint = character.codePointAt(0);
        byteCount += 1 + Number(codePoint > 0x7f) + Number(codePoint > 0x7ff) + Number(codePoint > 0xffff);
    }
    return byteCount;
}

export function truncateGraphemes(text, maxLength) {
    return text.length <= maxLength ? text : [...splitGraphemes(text)].slice(0, maxLength).join('');
}

function collapseWhitespace(text) {
    return text.replace(/\s+/g, ' ').trim();
}

/** Bidi controls can make "photo\u202egpj.exe" display as "photoexe.jpg". */
function normalizeDisplayName(text) {
    const visibleText = text.replace(BIDI_CONTROL_PATTERN, '').replace(CONTROL_CHARACTER_PATTERN, ' ');
    return collapseWhitespace(visibleText).normalize('NFC');
}

export function normalizeUsername(text) {
    return text.trim().toLowerCase().replace(/^@/, '');
}

export function validateUsername(text) {
    const username = normalizeUsername(text);
    if (username === '') {
        return 'Enter a username';
    }
    if (!USERNAME_PATTERN.test(username)) {
        return 'Use only a–z, 0–9 and underscores';
    }
    if (username.length < USERNAME_MIN_LENGTH || username.length > USERNAME_MAX_LENGTH) {
        return `Use ${USERNAME_MIN_LENGTH} to ${USERNAME_MAX_LENGTH} characters`;
    }
    return undefined;
}

export function normalizePassword(text) {
    return text.normalize('NFC');
}

export function validatePassword(text) {
    const length = countGraphemes(normalizePassword(text));
    if (length < PASSWORD_MIN_LENGTH) {
        return `Use at least ${PASSWORD_MIN_LENGTH} characters`;
    }
    return length > PASSWORD_MAX_LENGTH ? `Use at most ${PASSWORD_MAX_LENGTH} characters` : undefined;
}

export function validateRepeatedPassword(text, password) {
    return normalizePassword(text) === normalizePassword(password) ? undefined : 'Passwords don’t match';
}

/** For a field that asks for an existing password, where only the server or the verifier can judge it. */
export function validateCurrentPassword(text) {
    return text === '' ? 'Enter your password' : undefined;
}

/** Phone keyboards capitalise, append spaces and curl quotation marks, so none of that is significant. */
export function normalizeCodePhrase(text) {
    return collapseWhitespace(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').toLowerCase().normalize('NFC');
}

/** An empty phrase is invalid: skip the call where the phrase is optional and blank. */
export function validateCodePhrase(text) {
    const length = countGraphemes(normalizeCodePhrase(text));
    const isInRange = length >= CODE_PHRASE_MIN_LENGTH && length <= CODE_PHRASE_MAX_LENGTH;
    return isInRange ? undefined : `Use ${CODE_PHRASE_MIN_LENGTH} to ${CODE_PHRASE_MAX_LENGTH} characters`;
}

export function normalizeRoomName(text) {
    return normalizeDisplayName(text);
}

export function validateRoomName(text) {
    const length = countGraphemes(normalizeRoomName(text));
    if (length === 0) {
        return 'Enter a room name';
    }
    return length > ROOM_NAME_MAX_LENGTH ? `Use at most ${ROOM_NAME_MAX_LENGTH} characters` : undefined;
}

/** @returns {string | null} The first UUID in `text`, in lowercase. */
export function parseRoomId(text) {
    return text.match(UUID_PATTERN)?.[0].toLowerCase() ?? null;
}

export function validateRoomId(text) {
    return parseRoomId(text) ? undefined : 'Enter the room ID that an admin sent you';
}

/** Returns display text, never a path. Pickers can report `null` as the name. */
export function normalizeFileName(text) {
    const fileName = normalizeDisplayName(text ?? '').replace(/[/\\]/g, '_');
    const extension = fileName.match(FILE_EXTENSION_PATTERN)?.[0] ?? '';
    const stem = fileName.slice(0, fileName.length - extension.length);
    return truncateGraphemes(stem, FILE_NAME_MAX_LENGTH - extension.length) + extension || DEFAULT_FILE_NAME;
}

export function normalizeMessageText(text) {
    return text.trim();
}

/** @returns {string | null} The HTTP(S) origin that `text` names. The scheme defaults to HTTPS. */
export function normalizeServerUrl(text) {
    const address = text.trim();
    try {
        const url = new URL(URL_SCHEME_PATTERN.test(address) ? address : `https://${address}`);
        const isHttp = url.protocol === 'https:' || url.protocol === 'http:';
        return isHttp && url.href === `${url.origin}/` ? url.origin : null;
    } catch {
        return null;
    }
}

export function validateServerUrl(text, { allowsInsecureServer }) {
    const serverUrl = normalizeServerUrl(text);
    if (serverUrl === null) {
        return 'Enter an address like chat.example.org';
    }
    return serverUrl.startsWith('https:') || allowsInsecureServer ? undefined : 'The address must start with https://';
}
