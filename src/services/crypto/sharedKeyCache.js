import { createBackgroundTask } from '../scheduling/backgroundTask';
import { splitIntoChunks } from '../scheduling/timeSlicer';
import { computeSharedKey } from './box';

const KEYS_PER_TRANSACTION = 50;

/**
 * Computes the box key for each peer public key once, and keeps it in memory and in the encrypted records.
 * Public keys are base64 strings.
 */
export function createSharedKeyCache({ adapters: { clock, crypto }, identity, records, timeSlicer, onError }) {
    const sharedKeys = new Map();
    const scheduledPublicKeys = new Set();
    const preparationTask = createBackgroundTask({ clock, onError, run: loadScheduledKeys });
    let privateKey = identity.privateKey;

    // The records outlive a revoked device key, and what was computed from it is useless to its successor.
    const getRecordName = publicKey => `shared-key/${identity.deviceKeyId}/${publicKey}`;

    function computeMissingKey(publicKey) {
        if (privateKey === null) {
            throw new Error('shared key cache is closed');
        }
        if (!sharedKeys.has(publicKey)) {
            sharedKeys.set(publicKey, computeSharedKey(crypto.decodeBase64(publicKey), privateKey));
        }
        return sharedKeys.get(publicKey);
    }

    async function loadChunk(publicKeys) {
        const storedKeys = await records.getMany(publicKeys.map(getRecordName));
        const missingPublicKeys = publicKeys.filter((_, index) => storedKeys[index] === null);
        storedKeys.forEach((storedKey, index) => {
            if (storedKey !== null && privateKey !== null) {
                sharedKeys.set(publicKeys[index], crypto.decodeBase64(storedKey));
            }
        });
        if (missingPublicKeys.length === 0) {
            return;
        }
        const computedKeys = await timeSlicer.map(missingPublicKeys, computeMissingKey);
        await records.transact(async transaction => {
            computedKeys.forEach((sharedKey, index) => {
                if (sharedKey !== null) {
                    transaction.set(getRecordName(missingPublicKeys[index]), crypto.encodeBase64(sharedKey));
                }
            });
        });
    }

    async function loadKeys(publicKeys) {
        const unloadedPublicKeys = [...new Set(publicKeys.filter(publicKey => !sharedKeys.has(publicKey)))];
        await timeSlicer.map(splitIntoChunks(unloadedPublicKeys, KEYS_PER_TRANSACTION), loadChunk);
    }

    async function loadScheduledKeys() {
        const publicKeys = [...scheduledPublicKeys];
        await loadKeys(publicKeys);
        publicKeys.forEach(publicKey => scheduledPublicKeys.delete(publicKey));
    }

    return {
        /** Resolves to one shared key for each of `publicKeys`, with null for a refused (low-order) public key. */
        async getMany(publicKeys) {
            await loadKeys(publicKeys);
            return publicKeys.map(computeMissingKey);
        },

        /** Makes the keys ready in the background, ahead of their first use. */
        prepare(publicKeys) {
            publicKeys.forEach(publicKey => scheduledPublicKeys.add(publicKey));
            preparationTask.trigger();
        },

        /** Drops the keys. They are not zeroed, because a computation in progress would then use a known key. */
        close() {
            preparationTask.stop();
            privateKey = null;
            sharedKeys.clear();
        },
    };
}
