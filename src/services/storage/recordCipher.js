const NONCE_BYTES = 12;
const STORED_NAME_BYTES = 18;

/** Hashes record names and encrypts record values with two keys derived from `storageKey`. */
export function createRecordCipher({ crypto, storageKey }) {
    const nameKey = crypto.computeHmacSha256(storageKey, crypto.encodeUtf8('record names'));
    const valueKey = crypto.computeHmacSha256(storageKey, crypto.encodeUtf8('record values'));

    function hashName(name) {
        const digest = crypto.computeHmacSha256(nameKey, crypto.encodeUtf8(name));
        return crypto.encodeBase64(digest.subarray(0, STORED_NAME_BYTES));
    }

    /** Returns base64 of nonce, ciphertext and tag. `name` is associated data, so records cannot be swapped. */
    function encryptValue(name, json) {
        const nonce = crypto.generateRandomBytes(NONCE_BYTES);
        const ciphertext = crypto.encryptAesGcm({
            key: valueKey,
            nonce,
            plaintext: crypto.encodeUtf8(json),
            associatedData: crypto.encodeUtf8(name),
        });
        const bytes = new Uint8Array(NONCE_BYTES + ciphertext.length);
        bytes.set(nonce);
        bytes.set(ciphertext, NONCE_BYTES);
        return crypto.encodeBase64(bytes);
    }

    function decryptValue(name, storedValue) {
        const bytes = crypto.decodeBase64(storedValue);
        const plaintext = crypto.decryptAesGcm({
            key: valueKey,
            nonce: bytes.subarray(0, NONCE_BYTES),
            ciphertext: bytes.subarray(NONCE_BYTES),
            associatedData: crypto.encodeUtf8(name),
        });
        return crypto.decodeUtf8(plaintext);
    }

    function eraseKeys() {
        nameKey.fill(0);
        valueKey.fill(0);
    }

    return { hashName, encryptValue, decryptValue, eraseKeys };
}
