const UUID_V4_SOURCE = '[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}';
const USER_CODE_PATTERN = /^tacet:\/\/user\/([a-z0-9_]{3,20})\?fingerprint=([0-9a-f]{32})&server=([^&#\s]+)$/i;
const ROOM_CODE_PATTERN = new RegExp(`^tacet://room/(${UUID_V4_SOURCE})\\?server=([^&#\\s]+)$`, 'i');
// The last character is a letter or a digit, which leaves out the punctuation of a surrounding sentence.
const LINK_CANDIDATE_PATTERN = /tacet:\/\/[\w/?=&%.~-]*[a-z0-9]/gi;

// Printable ASCII with no user information, so that the address shown to the user is the one contacted.
const SERVER_URL_PATTERN = /^https?:\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w.~/-]*)?$/i;

/** Returns the `tacet://` link of a device key. Its QR code holds the same text. */
export function formatUserInvite({ serverUrl, username, fingerprint }) {
    return `tacet://user/${username}?fingerprint=${fingerprint}&server=${encodeURIComponent(serverUrl)}`;
}

/** Returns the `tacet://` link of a room. Its QR code holds the same text. */
export function formatRoomInvite({ serverUrl, roomId }) {
    return `tacet://room/${roomId}?server=${encodeURIComponent(serverUrl)}`;
}

/**
 * Parses scanned QR text or an opened link. Never throws.
 *
 * @returns {{kind: 'user', serverUrl: string, username: string, fingerprint: string}
 *     | {kind: 'room', serverUrl: string, roomId: string} | null}
 */
export function parseInviteCode(text) {
    const code = text.trim();
    return parseUserCode(code) ?? parseRoomCode(code);
}

/**
 * Finds the well-formed invite links in a message or in pasted text.
 *
 * @returns {{code: string, kind: 'user' | 'room', start: number, end: number}[]}
 */
export function findInviteCodes(text) {
    return [...text.matchAll(LINK_CANDIDATE_PATTERN)].flatMap(({ 0: code, index }) => {
        const invite = parseInviteCode(code);
        return invite ? [{ code, kind: invite.kind, start: index, end: index + code.length }] : [];
    });
}

function parseUserCode(code) {
    const match = code.match(USER_CODE_PATTERN);
    const serverUrl = match && decodeServerUrl(match[3]);
    return serverUrl
        ? { kind: 'user', serverUrl, username: match[1].toLowerCase(), fingerprint: match[2].toLowerCase() }
        : null;
}

function parseRoomCode(code) {
    const match = code.match(ROOM_CODE_PATTERN);
    const serverUrl = match && decodeServerUrl(match[2]);
    return serverUrl ? { kind: 'room', serverUrl, roomId: match[1].toLowerCase() } : null;
}

function decodeServerUrl(encodedUrl) {
    try {
        const serverUrl = decodeURIComponent(encodedUrl);
        return SERVER_URL_PATTERN.test(serverUrl) ? serverUrl : null;
    } catch {
        return null;
    }
}
