import { SETTINGS_DATABASE_NAME } from '../settings/createSettings';

const RECORD_NAME = 'pushRegistration';
const RANDOM_VALUE_BYTES = 32;

/**
 * All that the background receiver may know: `{ serverUrl, token, salt, mutedHashes }`. It is in the non-secret
 * settings because it must be readable while the phone is locked, so it names no account or conversation.
 */
export function createPushRegistrationStore({ keyValueStorage, crypto }) {
    const database = keyValueStorage.open(SETTINGS_DATABASE_NAME);
    const generateRandomValue = () => crypto.encodeBase64(crypto.generateRandomBytes(RANDOM_VALUE_BYTES));

    function hashConversationId({ salt }, conversationId) {
        const digest = crypto.computeHmacSha256(crypto.decodeBase64(salt), crypto.encodeUtf8(conversationId));
        return crypto.encodeBase64(digest);
    }

    function isMuted(registration, conversationId) {
        return registration.mutedHashes.includes(hashConversationId(registration, conversationId));
    }

    /** Returns `registration` with the mute state of each of `conversations`. */
    function applyMuteStates(registration, conversations) {
        const mutedHashes = new Set(registration.mutedHashes);
        for (const conversation of conversations) {
            const hash = hashConversationId(registration, conversation.id);
            if (conversation.isMuted) {
                mutedHashes.add(hash);
            } else {
                mutedHashes.delete(hash);
            }
        }
        return { ...registration, mutedHashes: [...mutedHashes] };
    }

    return {
        generate: serverUrl => ({
            serverUrl,
            token: generateRandomValue(),
            salt: generateRandomValue(),
            mutedHashes: [],
        }),
        read: async () => JSON.parse((await database.getMany([RECORD_NAME]))[RECORD_NAME]),
        write: registration => database.setMany({ [RECORD_NAME]: JSON.stringify(registration) }),
        remove: () => database.removeMany([RECORD_NAME]),
        isMuted,
        applyMuteStates,
    };
}
