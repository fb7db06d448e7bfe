import { ROOM_NAME_MAX_LENGTH } from '~/global/limits';
import { normalizeRoomName, truncateGraphemes } from '~/global/validation';

import { BOX_KEY_BYTES, BOX_NONCE_BYTES, openBox, sealBox } from '../crypto/box';
import { addPadding, removePadding } from '../crypto/padding';

/** Returns a random room key as base64. */
export function generateRoomKey(crypto) {
    return crypto.encodeBase64(crypto.generateRandomBytes(BOX_KEY_BYTES));
}

/** Returns base64 of the nonce followed by the secretbox of the padded `name`. */
export function sealRoomName(crypto, roomKey, name) {
    const { nonce, ciphertext } = sealBox(crypto, crypto.decodeBase64(roomKey), addPadding(crypto.encodeUtf8(name)));
    return crypto.encodeBase64(Uint8Array.from([...nonce, ...ciphertext]));
}

/** Returns the name as display text, or null when `roomKey` does not open `nameCiphertext`. */
export function openRoomName(crypto, roomKey, nameCiphertext) {
    const bytes = crypto.decodeBase64(nameCiphertext);
    const paddedName = openBox(crypto.decodeBase64(roomKey), {
        nonce: bytes.subarray(0, BOX_NONCE_BYTES),
        ciphertext: bytes.subarray(BOX_NONCE_BYTES),
    });
    const nameBytes = paddedName && removePadding(paddedName);
    // The creator's app may not have applied the rules for names.
    return nameBytes && truncateGraphemes(normalizeRoomName(crypto.decodeUtf8(nameBytes)), ROOM_NAME_MAX_LENGTH);
}
