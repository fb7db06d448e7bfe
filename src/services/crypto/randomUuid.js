import { v4 as createUuidV4 } from 'uuid';

const UUID_BYTES = 16;

export function generateUuid(crypto) {
    return createUuidV4({ random: crypto.generateRandomBytes(UUID_BYTES) });
}
