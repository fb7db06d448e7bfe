const AES_GCM_ALGORITHM = 'aes-256-gcm';
const AES_GCM_TAG_LENGTH = 16;
const SCRYPT_BLOCK_LENGTH = 128;

function toUint8Array(buffer) {
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

function concatenateBytes(parts) {
    const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
}

/** In GCM mode `final` returns no bytes, so the output of `update` normally needs no copy. */
function runCipher(cipher, input) {
    const output = cipher.update(input);
    const finalOutput = cipher.final();
    return finalOutput.length === 0 ? toUint8Array(output) : concatenateBytes([output, finalOutput]);
}

/**
 * Translates the `node:crypto` API into the crypto adapter's functions. react-native-quick-crypto
 * implements the same API, so the tests run this file with Node's module.
 */
export function createCryptoFunctions({ cryptoModule, Buffer }) {
    const toBuffer = bytes => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

    /** Returns `{ciphertext, tag}`, which saves copying a large ciphertext only to append its tag. */
    function encryptAesGcmDetached({ key, nonce, plaintext, associatedData }) {
        const cipher = cryptoModule.createCipheriv(AES_GCM_ALGORITHM, toBuffer(key), toBuffer(nonce));
        if (associatedData) {
            cipher.setAAD(toBuffer(associatedData));
        }
        const ciphertext = runCipher(cipher, toBuffer(plaintext));
        return { ciphertext, tag: toUint8Array(cipher.getAuthTag()) };
    }

    return {
        encryptAesGcmDetached,

        /** Returns the ciphertext followed by the 16-byte tag. */
        encryptAesGcm(options) {
            const { ciphertext, tag } = encryptAesGcmDetached(options);
            return concatenateBytes([ciphertext, tag]);
        },

        /** Throws if the tag does not authenticate `ciphertext` and `associatedData`. */
        decryptAesGcm({ key, nonce, ciphertext, associatedData }) {
            const tagOffset = ciphertext.length - AES_GCM_TAG_LENGTH;
            if (tagOffset < 0) {
                throw new Error(`ciphertext has ${ciphertext.length} bytes, fewer than the AES-GCM tag`);
            }
            const decipher = cryptoModule.createDecipheriv(AES_GCM_ALGORITHM, toBuffer(key), toBuffer(nonce));
            if (associatedData) {
                decipher.setAAD(toBuffer(associatedData));
            }
            decipher.setAuthTag(toBuffer(ciphertext.subarray(tagOffset)));
            return runCipher(decipher, toBuffer(ciphertext.subarray(0, tagOffset)));
        },

        computeHmacSha256(key, bytes) {
            return toUint8Array(cryptoModule.createHmac('sha256', toBuffer(key)).update(toBuffer(bytes)).digest());
        },

        createSha256() {
            const hash = cryptoModule.createHash('sha256');
            return {
                update(bytes) {
                    hash.update(toBuffer(bytes));
                },
                digest: () => toUint8Array(hash.digest()),
            };
        },

        /** `password` is a string or bytes. */
        deriveScryptKey({ password, salt, cost, blockSize, parallelization, keyLength }) {
            // The default `maxmem` of 32 MiB refuses a cost of 2^15 and above.
            const maxmem = 2 * SCRYPT_BLOCK_LENGTH * blockSize * (cost + parallelization);
            const options = { N: cost, r: blockSize, p: parallelization, maxmem };
            return new Promise((resolve, reject) => {
                cryptoModule.scrypt(Buffer.from(password), toBuffer(salt), keyLength, options, (error, key) =>
                    error ? reject(error) : resolve(toUint8Array(key)),
                );
            });
        },

        encodeBase64: bytes => toBuffer(bytes).toString('base64'),
        decodeBase64: text => toUint8Array(Buffer.from(text, 'base64')),
        encodeUtf8: text => toUint8Array(Buffer.from(text, 'utf8')),
        decodeUtf8: bytes => toBuffer(bytes).toString('utf8'),
    };
}
