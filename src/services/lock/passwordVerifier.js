import nacl from 'tweetnacl';

/** 32 MiB of memory. Each verifier stores its parameters, so these can change without locking anyone out. */
const SCRYPT_PARAMETERS = { cost: 2 ** 15, blockSize: 8, parallelization: 1, keyLength: 32 };
const SALT_BYTES = 16;

function deriveHash(crypto, password, salt, parameters) {
    return crypto.deriveScryptKey({ password: crypto.encodeUtf8(password), salt, ...parameters });
}

/** Returns the JSON value against which Lock checks a normalised `password` offline. */
export async function createPasswordVerifier(crypto, password) {
    const salt = crypto.generateRandomBytes(SALT_BYTES);
    const hash = await deriveHash(crypto, password, salt, SCRYPT_PARAMETERS);
    return { parameters: SCRYPT_PARAMETERS, salt: crypto.encodeBase64(salt), hash: crypto.encodeBase64(hash) };
}

export async function verifyPassword(crypto, password, verifier) {
    const hash = await deriveHash(crypto, password, crypto.decodeBase64(verifier.salt), verifier.parameters);
    return nacl.verify(hash, crypto.decodeBase64(verifier.hash));
}
