import pLimit from 'p-limit';

import { getActiveKeys, setKeyTrust } from './pinning';

const toDevice = ({ id, fingerprint, createdAt }) => ({ id, fingerprint, createdAt });

/** The device keys of the user's own account. Emits 'ownDevicesChanged'. */
export function createOwnDevices({ api, identity, events, directory }) {
    const { accountId, username, deviceKeyId } = identity;
    // Serial, so that an older list cannot be pinned after a newer one.
    const runSerially = pLimit(1);

    function syncOwnDevices() {
        return runSerially(async () => {
            await directory.pinProfiles([{ account_id: accountId, username, device_keys: await api.listDeviceKeys() }]);
        });
    }

    events.on('contactRecordChanged', contact => {
        if (contact.accountId === accountId) {
            events.emit('ownDevicesChanged');
        }
    });

    return {
        syncOwnDevices,

        /** Fetches the active devices. Their fingerprints are computed here. */
        async listOwnDevices() {
            await syncOwnDevices();
            const keys = getActiveKeys(await directory.get(accountId));
            return keys.map(key => ({ ...toDevice(key), isCurrent: key.id === deviceKeyId }));
        },

        /** Resolves to the sign-ins that the user has not dismissed, also those whose key is revoked by now. */
        async getNewDeviceAlerts() {
            const keys = (await directory.get(accountId))?.keys ?? [];
            return keys.filter(key => key.trust === 'pending').map(toDevice);
        },

        dismissNewDeviceAlert(keyId) {
            return directory.updateContact(accountId, contact =>
                setKeyTrust(contact, key => key.id === keyId, 'pinned'),
            );
        },
    };
}
