/**
 * The rules for pinned device keys, as pure functions of a contact record.
 *
 * @typedef {object} PinnedKey
 * @property {string} id
 * @property {string} publicKey Base64.
 * @property {string} fingerprint Computed on this device.
 * @property {number} createdAt
 * @property {boolean} isActive False once revoked. The key stays, so that what it sent can be opened.
 * @property {'pinned' | 'scanned' | 'accepted' | 'pending'} trust 'pinned' is trust on first use, and 'pending'
 *     waits for the user.
 *
 * @typedef {object} ContactRecord
 * @property {string} accountId
 * @property {string} username
 * @property {PinnedKey[]} keys
 * @property {boolean} wasScanned Whether any key of this account was ever verified by its code.
 * @property {boolean} isDeleted
 */

export function createContactRecord({ account_id: accountId, username }) {
    return { accountId, username, keys: [], wasScanned: false, isDeleted: false };
}

export function getActiveKeys(contact) {
    return contact.keys.filter(key => key.isActive);
}

export function findKey(contact, keyId) {
    return contact.keys.find(key => key.id === keyId) ?? null;
}

export function isVerified(contact) {
    const activeKeys = getActiveKeys(contact);
    return activeKeys.length > 0 && activeKeys.every(key => key.trust === 'scanned' || key.trust === 'accepted');
}

export function needsKeyApproval(contact) {
    return contact.keys.some(key => key.isActive && key.trust === 'pending');
}

/** Returns the trust of a key that `contact` gains. Revoking every key first does not escape the approval. */
export function getTrustForNewKey(contact) {
    return contact.wasScanned && getActiveKeys(contact).every(key => key.trust !== 'pinned') ? 'pending' : 'pinned';
}

function isSameKey(pinnedKey, deviceKey) {
    return pinnedKey.id === deviceKey.id && pinnedKey.publicKey === deviceKey.public_key;
}

/**
 * Returns the keys of `profile` that count as a change: an active key that is not pinned as active, so also one
 * that was replaced under its ID or brought back, and an unknown revoked key listed in `requiredKeyIds`.
 */
export function findNewKeys(contact, profile, requiredKeyIds) {
    return profile.device_keys.filter(deviceKey =>
        deviceKey.revoked
            ? requiredKeyIds.includes(deviceKey.id) && findKey(contact, deviceKey.id) === null
            : !contact.keys.some(key => key.isActive && isSameKey(key, deviceKey)),
    );
}

/** Returns the active pinned keys that `profile` no longer lists as active. */
export function findRevokedKeys(contact, profile) {
    return getActiveKeys(contact).filter(
        key => !profile.device_keys.some(deviceKey => !deviceKey.revoked && isSameKey(key, deviceKey)),
    );
}

export function applyKeyChanges(contact, { addedKeys, revokedKeys }) {
    const keptKeys = contact.keys
        .filter(key => !addedKeys.some(addedKey => addedKey.id === key.id))
        .map(key => (revokedKeys.includes(key) ? { ...key, isActive: false } : key));
    return { ...contact, keys: [...keptKeys, ...addedKeys] };
}

/** Returns `contact` with the keys that satisfy `predicate` set to `trust`. */
export function setKeyTrust(contact, predicate, trust) {
    return {
        ...contact,
        keys: contact.keys.map(key => (predicate(key) ? { ...key, trust } : key)),
        wasScanned: contact.wasScanned || (trust === 'scanned' && contact.keys.some(predicate)),
    };
}
