import { AppError, hasErrorCode } from '~/global/errors';
import { normalizePassword, normalizeUsername } from '~/global/validation';

import { computeFingerprint } from '../crypto/fingerprint';
import { generateKeyPair } from '../crypto/keyPair';
import { createPasswordVerifier } from '../lock/passwordVerifier';

const DEVICE_SECRET_BYTES = 32;
const STORAGE_KEY_BYTES = 32;

/**
 * @typedef {{username: string, password: string}} Credentials As typed.
 * @typedef {{id: string, fingerprint: string, createdAt: number}} Device
 * @typedef {{status: 'signed_in'} | {status: 'new_device', hasHistory: boolean, devices: Device[]}} SignInResult
 */

function normalizeCredentials({ username, password }) {
    return { username: normalizeUsername(username), password: normalizePassword(password) };
}

/** Sign-up and sign-in. Nothing is stored on the device until the server has created a session. */
export function createAuthentication({ adapters, secrets, session, lockout, serverAddress }) {
    const { crypto, keyValueStorage } = adapters;

    /**
     * Device keys that were sent but not confirmed, by server and username. The server treats a request that repeats
     * one as a retry, so a lost response neither takes the username nor publishes a second key.
     */
    const pendingKeys = new Map();
    const getPendingKeyName = (api, username) => `${username}@${api.serverUrl}`;

    function getPendingKeys(api, username) {
        const name = getPendingKeyName(api, username);
        if (!pendingKeys.has(name)) {
            const { publicKey, privateKey } = generateKeyPair(crypto);
            pendingKeys.set(name, {
                publicKey: crypto.encodeBase64(publicKey),
                privateKey: crypto.encodeBase64(privateKey),
                deviceSecret: crypto.encodeBase64(crypto.generateRandomBytes(DEVICE_SECRET_BYTES)),
            });
        }
        return pendingKeys.get(name);
    }

    /** The storage key outlives a revoked device key, and with it the history. */
    async function getStorageKey(namespace) {
        const keys = await secrets.get(namespace, 'keys');
        if (keys) {
            return keys.storageKey;
        }
        // Records that an interrupted erase left behind have lost their key.
        await keyValueStorage.open(namespace).clear();
        return crypto.encodeBase64(crypto.generateRandomBytes(STORAGE_KEY_BYTES));
    }

    async function beginSession(api, { username, password }, response, deviceKeys) {
        const profile = { serverUrl: api.serverUrl, accountId: response.account.id, username };
        const namespace = await secrets.computeNamespace(profile);
        const storageKey = await getStorageKey(namespace);
        await session.begin(namespace, {
            profile,
            keys: { ...deviceKeys, deviceKeyId: response.device_key.id, storageKey },
            verifier: await createPasswordVerifier(crypto, password),
            token: response.token,
        });
        pendingKeys.clear();
    }

    /** @returns {Promise<Device[]>} */
    function describeDevices(deviceKeys) {
        return Promise.all(
            deviceKeys.map(async deviceKey => ({
                id: deviceKey.id,
                fingerprint: await computeFingerprint(crypto, crypto.decodeBase64(deviceKey.public_key)),
                createdAt: Date.parse(deviceKey.created_at),
            })),
        );
    }

    /** Where the device holds data of this account, a sign-in is a password attempt like those on Lock. */
    async function runPasswordAttempt(namespace, sendRequest) {
        return namespace === null ? sendRequest() : lockout.runAttempt(namespace, sendRequest);
    }

    /** Also true for a username that an unanswered sign-up from this device may have taken. */
    async function isUsernameAvailable(text) {
        const api = serverAddress.createPublicApi();
        const username = normalizeUsername(text);
        if (pendingKeys.has(getPendingKeyName(api, username))) {
            return true;
        }
        return (await api.getUsernameAvailability(username)).is_available;
    }

    /** @param {Credentials} input */
    async function signUp(input) {
        const api = serverAddress.createPublicApi();
        const credentials = normalizeCredentials(input);
        const keys = getPendingKeys(api, credentials.username);
        try {
            const body = { ...credentials, public_key: keys.publicKey, device_secret: keys.deviceSecret };
            await beginSession(api, credentials, await api.createAccount(body), keys);
        } catch (error) {
            if (hasErrorCode(error, 'username_unavailable')) {
                pendingKeys.delete(getPendingKeyName(api, credentials.username));
            }
            throw error;
        }
    }

    /**
     * Signs in with the key that this device holds. If it has no active key, the caller warns the user and then calls
     * `addDevice`.
     *
     * @param {Credentials} input
     * @returns {Promise<SignInResult>}
     */
    async function signIn(input) {
        const api = serverAddress.createPublicApi();
        const credentials = normalizeCredentials(input);
        const { phase, username: lockedUsername } = session.getState();
        if (phase === 'locked' && credentials.username !== lockedUsername) {
            throw new AppError('other_account_signed_in');
        }
        const namespace = await secrets.findNamespace({ serverUrl: api.serverUrl, username: credentials.username });
        const keys = namespace && (await secrets.get(namespace, 'keys'));

        const { response, refusal } = await runPasswordAttempt(namespace, async () => {
            try {
                const body = { ...credentials, device_key_id: keys?.deviceKeyId, device_secret: keys?.deviceSecret };
                return { response: await api.createSession(body) };
            } catch (error) {
                if (hasErrorCode(error, 'device_key_required')) {
                    return { refusal: error.details };
                }
                throw error;
            }
        });

        if (refusal) {
            const accountId = refusal.account_id;
            const hasHistory = namespace === (await secrets.computeNamespace({ serverUrl: api.serverUrl, accountId }));
            return { status: 'new_device', hasHistory, devices: await describeDevices(refusal.device_keys) };
        }
        await beginSession(api, credentials, response, keys);
        return { status: 'signed_in' };
    }

    /**
     * Publishes a new device key and signs in with it.
     *
     * @param {Credentials & {revokedDeviceIds: string[]}} input
     * @throws {AppError} `device_limit_reached`, with the current `devices` in its details.
     */
    async function addDevice({ revokedDeviceIds, ...input }) {
        const api = serverAddress.createPublicApi();
        const credentials = normalizeCredentials(input);
        const namespace = await secrets.findNamespace({ serverUrl: api.serverUrl, username: credentials.username });
        const keys = getPendingKeys(api, credentials.username);
        try {
            const response = await runPasswordAttempt(namespace, () =>
                api.createDeviceKey({
                    ...credentials,
                    public_key: keys.publicKey,
                    device_secret: keys.deviceSecret,
                    revoke_key_ids: revokedDeviceIds,
                }),
            );
            await beginSession(api, credentials, response, keys);
        } catch (error) {
            if (hasErrorCode(error, 'device_limit_reached')) {
                throw new AppError(error.code, { devices: await describeDevices(error.details.device_keys) });
            }
            throw error;
        }
    }

    return { isUsernameAvailable, signUp, signIn, addDevice };
}
