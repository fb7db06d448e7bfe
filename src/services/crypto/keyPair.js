import nacl from 'tweetnacl';

/** Generates the X25519 key pair of one device. */
export function generateKeyPair(crypto) {
    const { publicKey, secretKey } = nacl.box.keyPair.fromSecretKey(
        crypto.generateRandomBytes(nacl.box.secretKeyLength),
    );
    return { publicKey, privateKey: secretKey };
}
