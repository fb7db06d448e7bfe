const FINGERPRINT_BYTES = 16;

/** Resolves to the first 16 bytes of SHA-256(`publicKey`) as 32 lowercase hexadecimal characters. */
export async function computeFingerprint(crypto, publicKey) {
    const digest = await crypto.digestSha256(publicKey);
    return Array.from(digest.subarray(0, FINGERPRINT_BYTES), byte => byte.toString(16).padStart(2, '0')).join('');
}
