import * as ExpoCrypto from 'expo-crypto';

import { createCrypto } from '../crypto';

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: jest.fn(async () => Uint8Array.of(7).buffer),
    getRandomValues: bytes => bytes.fill(9),
}));

jest.mock('react-native-quick-crypto', () => {
    const { Buffer } = require('node:buffer');
    return {
        Buffer,
        toArrayBuffer: bytes => bytes.slice().buffer,
        bufferToString: (arrayBuffer, encoding) => Buffer.from(arrayBuffer).toString(encoding),
        stringToBuffer: (text, encoding) => Uint8Array.from(Buffer.from(text, encoding)).buffer,
    };
});

const crypto = createCrypto();

test('random bytes come from getRandomValues', () => {
    expect(crypto.generateRandomBytes(3)).toEqual(Uint8Array.of(9, 9, 9));
});

test('digestSha256 passes bytes to expo-crypto and returns bytes', async () => {
    expect(await crypto.digestSha256(Uint8Array.of(1))).toEqual(Uint8Array.of(7));
    expect(ExpoCrypto.digest).toHaveBeenCalledWith('SHA-256', Uint8Array.of(1));
});

test('text survives a UTF-8 round trip', () => {
    expect(crypto.decodeUtf8(crypto.encodeUtf8('naïve 🦉'))).toBe('naïve 🦉');
});

test('base64 uses the standard alphabet with padding', () => {
    expect(crypto.encodeBase64(Uint8Array.of(251, 255))).toBe('+/8=');
});
