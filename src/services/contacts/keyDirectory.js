import { AppError, ignoreErrorCode } from '~/global/errors';

import { parseProfile } from '../api/socketFrames';
import { computeFingerprint } from '../crypto/fingerprint';
import { splitIntoChunks } from '../scheduling/timeSlicer';
import {
    applyKeyChanges,
    createContactRecord,
    findNewKeys,
    findRevokedKeys,
    getActiveKeys,
    getTrustForNewKey,
} from './pinning';

const PROFILES_PER_TRANSACTION = 50;

/**
 * The only way by which a public key from the server becomes usable. It pins an account's keys on first use, and
 * commits each later change together with its notices.
 */
export function createKeyDirectory(dependencies) {
    const { adapters, api, identity, records, contactStore, directChats, roomStore, sharedKeys, timeSlicer } =
        dependencies;
    const { crypto } = adapters;

    /** A pending key of the user's own account is a sign-in alert. On first use, only later sign-ins raise one. */
    function getTrustForOwnKey(deviceKey, profile, { isFirstUse }) {
        const currentKey = profile.device_keys.find(key => key.id === identity.deviceKeyId);
        const isEarlier = Date.parse(deviceKey.created_at) <= Date.parse(currentKey?.created_at);
        return deviceKey === currentKey || (isFirstUse && isEarlier) ? 'pinned' : 'pending';
    }

    async function createPinnedKey(deviceKey, trust) {
        return {
            id: deviceKey.id,
            publicKey: deviceKey.public_key,
            fingerprint: await computeFingerprint(crypto, crypto.decodeBase64(deviceKey.public_key)),
            createdAt: Date.parse(deviceKey.created_at),
            isActive: !deviceKey.revoked,
            trust,
        };
    }

    async function pinProfile(transaction, profile, requiredKeyIds) {
        const storedContact = await contactStore.find(transaction, profile.account_id);
        const isFirstUse = storedContact === null;
        const isOwn = profile.account_id === identity.accountId;
        const contact = storedContact ?? createContactRecord(profile);
        const addedKeys = await Promise.all(
            findNewKeys(contact, profile, requiredKeyIds).map(deviceKey =>
                createPinnedKey(
                    deviceKey,
                    isOwn ? getTrustForOwnKey(deviceKey, profile, { isFirstUse }) : getTrustForNewKey(contact),
                ),
            ),
        );
        const revokedKeys = findRevokedKeys(contact, profile);
        contactStore.set(transaction, applyKeyChanges(contact, { addedKeys, revokedKeys }));

        if (!isFirstUse && !isOwn && addedKeys.length > 0) {
            const fingerprints = addedKeys.map(key => key.fingerprint);
            const notice = { kind: 'key_changed', username: contact.username, fingerprints };
            await directChats.addNotice(transaction, contact.accountId, notice);
            await roomStore.addNoticeToSharedRooms(transaction, contact.accountId, notice);
        }
    }

    function isPinnedAlready(contact, profile, requiredKeyIds) {
        return (
            contact !== null &&
            findNewKeys(contact, profile, requiredKeyIds).length === 0 &&
            findRevokedKeys(contact, profile).length === 0
        );
    }

    async function prepareSharedKeys(accountIds) {
        const keys = (await contactStore.getMany(accountIds)).filter(Boolean).flatMap(getActiveKeys);
        sharedKeys.prepare(keys.filter(key => key.id !== identity.deviceKeyId).map(key => key.publicKey));
    }

    /** `requiredKeyIds` names the revoked keys to pin as well, because an envelope came from them. */
    async function pinProfiles(profileBodies, { requiredKeyIds = [] } = {}) {
        const profiles = await timeSlicer.map(profileBodies, parseProfile);
        const accountIds = profiles.map(profile => profile.account_id);
        const contacts = await contactStore.getMany(accountIds);
        const changedProfiles = profiles.filter(
            (profile, index) => !isPinnedAlready(contacts[index], profile, requiredKeyIds),
        );
        for (const chunk of splitIntoChunks(changedProfiles, PROFILES_PER_TRANSACTION)) {
            await records.transact(transaction =>
                timeSlicer.map(chunk, profile => pinProfile(transaction, profile, requiredKeyIds)),
            );
        }
        await prepareSharedKeys(accountIds);
    }

    function markDeleted(accountId) {
        return records.transact(async transaction => {
            const contact = await contactStore.find(transaction, accountId);
            if (contact !== null && !contact.isDeleted) {
                const revokedContact = applyKeyChanges(contact, { addedKeys: [], revokedKeys: contact.keys });
                contactStore.set(transaction, { ...revokedContact, isDeleted: true });
                await directChats.closeForDeletedAccount(transaction, contact);
            }
        });
    }

    return {
        get: contactStore.get,
        getMany: contactStore.getMany,
        pinProfiles,
        prepareSharedKeys,
        markDeleted,

        /** Pins the account's current keys. Resolves to its record, or to null when it is unknown and deleted. */
        async refresh(accountId, options) {
            const profile = await ignoreErrorCode(api.getProfile(accountId), 'account_not_found');
            if (profile === null) {
                await markDeleted(accountId);
            } else if (profile.account_id === accountId) {
                await pinProfiles([profile], options);
            } else {
                throw new AppError('unexpected_response');
            }
            return contactStore.get(accountId);
        },

        /** Replaces the record of a pinned account with `update(record)`. */
        updateContact(accountId, update) {
            return records.transact(async transaction => {
                contactStore.set(transaction, update(await contactStore.find(transaction, accountId)));
            });
        },
    };
}
