import { hasErrorCode } from '~/global/errors';
import { normalizePassword } from '~/global/validation';

import { createApi } from '../api/createApi';
import { createPasswordVerifier } from '../lock/passwordVerifier';

/** What a signed-in user can do to the account, and to its data on this device. */
export function createAccountManagement({ adapters, secrets, session, localData }) {
    const { crypto, network } = adapters;

    async function changePassword({ currentPassword, newPassword }) {
        const { api, identity } = session.getMessenger();
        const verifier = await createPasswordVerifier(crypto, normalizePassword(newPassword));
        await api.changePassword({
            current_password: normalizePassword(currentPassword),
            new_password: normalizePassword(newPassword),
        });
        await secrets.set(identity.databaseName, 'verifier', verifier);
    }

    /**
     * Works while locked and while offline: the device signs out first, and then tells the server.
     *
     * @param {{shouldErase: boolean}} options Erasing deletes the key and the history, and revokes the key.
     * @returns {Promise<{isServerNotified: boolean}>}
     */
    async function signOut({ shouldErase }) {
        const { serverUrl } = session.getState();
        const namespace = session.getNamespace();
        const token = await secrets.get(namespace, 'token');
        const keys = await secrets.get(namespace, 'keys');
        await session.end({ cleanUp: shouldErase ? localData.erase : undefined });

        const api = createApi({ serverUrl, token, httpAdapter: network.httpAdapter });
        try {
            await (shouldErase ? api.revokeDeviceKey(keys.deviceKeyId) : api.deleteSession());
            return { isServerNotified: true };
        } catch (error) {
            // With its session already ended, a device has nothing left to end, but cannot revoke its key.
            return { isServerNotified: !shouldErase && hasErrorCode(error, 'unauthorized') };
        }
    }

    /** Local data goes only after the server has confirmed the deletion. */
    function deleteAccount(password) {
        const { api } = session.getMessenger();
        return session.end({ prepare: () => api.deleteAccount(normalizePassword(password)), cleanUp: localData.erase });
    }

    return { changePassword, signOut, deleteAccount };
}
