import { AppError, ignoreErrorCode } from '~/global/errors';
import { formatUserInvite, parseInviteCode } from '~/global/inviteCodes';
import { normalizeServerUrl, normalizeUsername, validateUsername } from '~/global/validation';

import { computeFingerprint } from '../crypto/fingerprint';
import { getActiveKeys, isVerified, needsKeyApproval, setKeyTrust } from './pinning';

/**
 * @typedef {object} Contact
 * @property {string} accountId
 * @property {string} username
 * @property {{id: string, fingerprint: string, createdAt: number, isVerified: boolean}[]} keys The active keys.
 * @property {boolean} isVerified Every active key is scanned, or accepted after a scan.
 * @property {boolean} needsKeyApproval Sends to this contact wait for `acceptKeys` or a scan.
 * @property {boolean} isBlocked
 * @property {boolean} isDeleted
 */
function toContact(record, blockedAccountIds) {
    return {
        accountId: record.accountId,
        username: record.username,
        keys: getActiveKeys(record).map(({ id, fingerprint, createdAt, trust }) => ({
            id,
            fingerprint,
            createdAt,
            isVerified: trust === 'scanned',
        })),
        isVerified: isVerified(record),
        needsKeyApproval: needsKeyApproval(record),
        isBlocked: blockedAccountIds.has(record.accountId),
        isDeleted: record.isDeleted,
    };
}

/** Finds, verifies and blocks other accounts. Emits 'contactChanged' (contact). */
export function createContacts(dependencies) {
    const { adapters, api, identity, events, localStore, blockList, directChats, directory, participants, onError } =
        dependencies;
    const { conversations, history, records } = localStore;

    async function getContact(accountId) {
        const record = await directory.get(accountId);
        return record && toContact(record, await blockList.getAccountIds());
    }

    async function emitContactChanged(accountId) {
        const contact = await getContact(accountId);
        if (contact !== null && accountId !== identity.accountId) {
            events.emit('contactChanged', contact);
        }
    }

    /** Resolves to the contact with exactly this username, or to null. */
    async function findByUsername(text) {
        if (validateUsername(text) !== undefined) {
            return null;
        }
        const username = normalizeUsername(text);
        const profile = await ignoreErrorCode(api.findUser(username), 'user_not_found');
        if (profile === null) {
            return null;
        }
        await directory.pinProfiles([profile]);
        const contact = await getContact(profile.account_id);
        if (contact.username !== username) {
            throw new AppError('unexpected_response');
        }
        return contact;
    }

    function updateKeyTrust(accountId, predicate, trust) {
        return directory.updateContact(accountId, record => setKeyTrust(record, predicate, trust));
    }

    async function verifyUserCode({ username, fingerprint }) {
        if (username === identity.username) {
            return { status: 'own' };
        }
        const contact = await findByUsername(username);
        if (contact === null) {
            return { status: 'unknown_user' };
        }
        if (!contact.keys.some(key => key.fingerprint === fingerprint)) {
            return { status: 'mismatch', contact };
        }
        await updateKeyTrust(contact.accountId, key => key.fingerprint === fingerprint, 'scanned');
        return { status: 'verified', contact: await getContact(contact.accountId) };
    }

    events.on('contactRecordChanged', (record, { isFirstUse }) => {
        // Joining a room pins up to 1,000 accounts, none of which a view can be showing yet.
        if (!isFirstUse) {
            emitContactChanged(record.accountId).catch(onError);
        }
    });
    events.on('blockChanged', accountId => emitContactChanged(accountId).catch(onError));

    return {
        findByUsername,
        get: getContact,
        listBlocked: blockList.list,
        unblock: blockList.unblock,

        async block(accountId) {
            await blockList.block(await directory.get(accountId));
        },

        /** Checks the server for changed keys and for a deleted account. */
        async refresh(accountId) {
            await directory.refresh(accountId);
            return getContact(accountId);
        },

        /** Lists the conversation with `contact` in Chats, and resolves to its ID. */
        async startChat({ accountId }) {
            if (accountId === identity.accountId) {
                throw new AppError('own_account');
            }
            return records.transact(async transaction => {
                const { id, isHidden } = await directChats.ensureConversation(transaction, accountId, {
                    isAccepted: true,
                });
                if (isHidden) {
                    await history.applyDefaultTimer(transaction, id);
                    await conversations.patch(transaction, id, { isHidden: false });
                }
                return id;
            });
        },

        async acceptRequest(conversationId) {
            await records.transact(async transaction => {
                const { peerAccountId } = await conversations.get(conversationId, transaction);
                await directChats.ensureConversation(transaction, peerAccountId, { isAccepted: true });
            });
        },

        /** Approves a verified contact's new keys without a scan, which releases the waiting messages. */
        acceptKeys: accountId => updateKeyTrust(accountId, key => key.trust === 'pending', 'accepted'),

        /** Resolves to the participants whose new key holds up the conversation's outgoing messages. */
        async listAwaitingApproval(conversationId) {
            const peers = await directory.getMany(await participants.listPeerIds(conversationId));
            const blockedAccountIds = await blockList.getAccountIds();
            return peers.filter(needsKeyApproval).map(record => toContact(record, blockedAccountIds));
        },

        async getOwnCode() {
            const { serverUrl, username, publicKey } = identity;
            const fingerprint = await computeFingerprint(adapters.crypto, publicKey);
            const inviteLink = formatUserInvite({ serverUrl, username, fingerprint });
            return { code: inviteLink, inviteLink, username, fingerprint };
        },

        /**
         * Interprets a scanned code or an opened link. A matching fingerprint marks that key as verified.
         *
         * @returns {Promise<{status: 'verified' | 'mismatch' | 'own' | 'unknown_user' | 'foreign' | 'other_server'
         *     | 'room', contact?: Contact, roomId?: string, serverUrl?: string}>}
         */
        async resolveCode(text) {
            const invite = parseInviteCode(text);
            if (invite === null) {
                return { status: 'foreign' };
            }
            if (normalizeServerUrl(invite.serverUrl) !== normalizeServerUrl(identity.serverUrl)) {
                return { status: 'other_server', serverUrl: invite.serverUrl };
            }
            return invite.kind === 'room' ? { status: 'room', roomId: invite.roomId } : verifyUserCode(invite);
        },
    };
}
