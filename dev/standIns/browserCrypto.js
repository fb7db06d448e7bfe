import { gcm } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
// The trailing slash selects the npm package instead of Node's module.
import { Buffer } from 'buffer/';

/** The adapter is synchronous and has scrypt, so Web Crypto cannot stand in for it. */
export function createBrowserCrypto() {
    const textEncoder = new TextEncoder();
    const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });
    return {
        generateRandomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
        encryptAesGcm: ({ key, nonce, plaintext, associatedData }) =>
            gcm(key, nonce, associatedData).encrypt(plaintext),
        encryptAesGcmDetached({ key, nonce, plaintext, associatedData }) {
            const output = gcm(key, nonce, associatedData).encrypt(plaintext);
            return { ciphertext: output.subarray(0, plaintext.length), tag: output.subarray(plaintext.length) };
        },
        decryptAesGcm: ({ key, nonce, ciphertext, associatedData }) =>
            gcm(key, nonce, associatedData).decrypt(ciphertext),
        computeHmacSha256: (key, bytes) => hmac(sha256, key, bytes),
        createSha256: () => sha256.create(),
        digestSha256: async bytes => sha256(bytes),
        deriveScryptKey: ({ password, salt, cost, blockSize, parallelization, keyLength }) =>
            scryptAsync(password, salt, { N: cost, r: blockSize, p: parallelization, dkLen: keyLength }),
        encodeBase64: bytes => Buffer.from(bytes).toString('base64'),
        decodeBase64: text => new Uint8Array(Buffer.from(text, 'base64')),
        encodeUtf8: text => textEncoder.encode(text),
        decodeUtf8: bytes => textDecoder.decode(bytes),
    };
}
