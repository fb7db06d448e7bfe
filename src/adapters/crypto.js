import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import QuickCrypto from 'react-native-quick-crypto';

import { createCryptoFunctions } from './cryptoFunctions';

export function createCrypto() {
    return {
        ...createCryptoFunctions({ cryptoModule: QuickCrypto, Buffer: QuickCrypto.Buffer }),
        generateRandomBytes: count => getRandomValues(new Uint8Array(count)),
        digestSha256: async bytes => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

        // quick-crypto's Buffer converts text in JavaScript; these functions convert it natively.
        encodeBase64: bytes => QuickCrypto.bufferToString(QuickCrypto.toArrayBuffer(bytes), 'base64'),
        encodeUtf8: text => new Uint8Array(QuickCrypto.stringToBuffer(text, 'utf8')),
        decodeUtf8: bytes => QuickCrypto.bufferToString(QuickCrypto.toArrayBuffer(bytes), 'utf8'),
    };
}
