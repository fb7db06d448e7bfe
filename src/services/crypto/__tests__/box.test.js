import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { computeSharedKey, openBox, sealBox } from '../box';
import { computeFingerprint } from '../fingerprint';
import { generateKeyPair } from '../keyPair';

const { crypto } = createNodeAdapters();

const decodeHex = text => Uint8Array.from(Buffer.from(text, 'hex'));
const encodeHex = bytes => Buffer.from(bytes).toString('hex');

// The key pairs of RFC 7748, section 6.1, which NaCl's own box test also uses.
const ALICE_PRIVATE_KEY = decodeHex('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a');
const ALICE_PUBLIC_KEY = decodeHex('8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a');
const BOB_PRIVATE_KEY = decodeHex('5dab087e624a8a4b79e17f8b83800ee66f3bb1292618b6fd1c2f8b27ff88e0eb');
const BOB_PUBLIC_KEY = decodeHex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f');
const SHARED_KEY = decodeHex('1b27556473e985d462cd51197a9a46c76009549eac6474f206c4ee0844f68389');

test('derives the public key of the fixed vector', () => {
    const { publicKey } = generateKeyPair({ generateRandomBytes: () => ALICE_PRIVATE_KEY });

    expect(encodeHex(publicKey)).toBe(encodeHex(ALICE_PUBLIC_KEY));
});

test('derives the shared key of the fixed vector in both directions', () => {
    expect(encodeHex(computeSharedKey(BOB_PUBLIC_KEY, ALICE_PRIVATE_KEY))).toBe(encodeHex(SHARED_KEY));
    expect(encodeHex(computeSharedKey(ALICE_PUBLIC_KEY, BOB_PRIVATE_KEY))).toBe(encodeHex(SHARED_KEY));
});

test.each([
    ['zero', '00'.repeat(32)],
    ['one', '01' + '00'.repeat(31)],
    ['a point of order 8', 'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800'],
    ['p - 1', 'ec' + 'ff'.repeat(30) + '7f'],
    ['a key of 31 bytes', '09'.repeat(31)],
])('refuses %s as a public key', (_description, publicKey) => {
    expect(computeSharedKey(decodeHex(publicKey), ALICE_PRIVATE_KEY)).toBeNull();
});

test('opens what it sealed', () => {
    const box = sealBox(crypto, SHARED_KEY, crypto.encodeUtf8('hello'));

    expect(crypto.decodeUtf8(openBox(SHARED_KEY, box))).toBe('hello');
});

test('uses a new nonce for every box', () => {
    const sealHello = () => sealBox(crypto, SHARED_KEY, crypto.encodeUtf8('hello'));

    expect(sealHello().nonce).not.toEqual(sealHello().nonce);
});

test('does not open an altered box', () => {
    const box = sealBox(crypto, SHARED_KEY, crypto.encodeUtf8('hello'));
    box.ciphertext[box.ciphertext.length - 1] ^= 1;

    expect(openBox(SHARED_KEY, box)).toBeNull();
});

test('a fingerprint is the first 16 bytes of SHA-256', async () => {
    expect(await computeFingerprint(crypto, new Uint8Array(32))).toBe('66687aadf862bd776c8fc18b8e9f8e20');
});
