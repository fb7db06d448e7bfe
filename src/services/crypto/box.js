import nacl from 'tweetnacl';

export const BOX_KEY_BYTES = nacl.box.sharedKeyLength;
export const BOX_NONCE_BYTES = nacl.box.nonceLength;
export const BOX_OVERHEAD_BYTES = nacl.box.overheadLength;

// What `nacl.box.before` derives from an all-zero X25519 secret, which every low-order public key produces.
// Comparing with it avoids a second scalar multiplication.
const ZERO_SECRET_SHARED_KEY = Uint8Array.from(
    '351f86faa3b988468a850122b65b0acece9c4826806aeee63de9c0da2bd7f91e'.match(/../g),
    hexByte => parseInt(hexByte, 16),
);

/** Returns the box key shared with the owner of `publicKey`, or null when `publicKey` is malformed or low-order. */
export function computeSharedKey(publicKey, privateKey) {
    if (publicKey.length !== nacl.box.publicKeyLength) {
        return null;
    }
    const sharedKey = nacl.box.before(publicKey, privateKey);
    return nacl.verify(sharedKey, ZERO_SECRET_SHARED_KEY) ? null : sharedKey;
}

/** Encrypts and authenticates `plaintext` under `key` with a random nonce. */
export function sealBox(crypto, key, plaintext) {
    const nonce = crypto.generateRandomBytes(BOX_NONCE_BYTES);
    return { nonce, ciphertext: nacl.box.after(plaintext, nonce, key) };
}

/** Returns the plaintext, or null when the box does not authenticate under `key`. */
export function openBox(key, { nonce, ciphertext }) {
    if (key.length !== BOX_KEY_BYTES || nonce.length !== BOX_NONCE_BYTES) {
        return null;
    }
    return nacl.box.open.after(ciphertext, nonce, key);
}
