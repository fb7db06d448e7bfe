import { Buffer } from 'node:buffer';
import nodeCrypto from 'node:crypto';

import { createCryptoFunctions } from '../cryptoFunctions';

const crypto = createCryptoFunctions({ cryptoModule: nodeCrypto, Buffer });
const formatHex = bytes => Buffer.from(bytes).toString('hex');
const key = new Uint8Array(32);
const nonce = new Uint8Array(12);

test('AES-GCM output is the ciphertext and tag of test case 14 in the GCM specification', () => {
    const ciphertext = crypto.encryptAesGcm({ key, nonce, plaintext: new Uint8Array(16) });

    expect(formatHex(ciphertext)).toBe('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919');
});

test('AES-GCM encrypts only the bytes within a view', () => {
    const plaintext = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);

    const ciphertext = crypto.encryptAesGcm({ key, nonce, plaintext });

    expect([...crypto.decryptAesGcm({ key, nonce, ciphertext })]).toEqual([2, 3]);
});

test('AES-GCM refuses different associated data', () => {
    const ciphertext = crypto.encryptAesGcm({ key, nonce, plaintext: key, associatedData: Uint8Array.of(1) });

    expect(() => crypto.decryptAesGcm({ key, nonce, ciphertext, associatedData: Uint8Array.of(2) })).toThrow();
});

test('AES-GCM refuses a truncated tag', () => {
    const tag = crypto.encryptAesGcm({ key, nonce, plaintext: new Uint8Array(0) });

    expect(() => crypto.decryptAesGcm({ key, nonce, ciphertext: tag.subarray(0, 12) })).toThrow('fewer than');
});

test('scrypt matches the vector in RFC 7914', async () => {
    const derivedKey = await crypto.deriveScryptKey({
        password: 'password',
        salt: crypto.encodeUtf8('NaCl'),
        cost: 1024,
        blockSize: 8,
        parallelization: 16,
        keyLength: 16,
    });

    expect(formatHex(derivedKey)).toBe('fdbabe1c9d3472007856e7190d01e9fe');
});

test('HMAC-SHA-256 matches test case 2 in RFC 4231', () => {
    const mac = crypto.computeHmacSha256(crypto.encodeUtf8('Jefe'), crypto.encodeUtf8('what do ya want for nothing?'));

    expect(formatHex(mac)).toBe('5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843');
});
