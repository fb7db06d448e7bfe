import { splitIntoChunks } from '../scheduling/timeSlicer';

const RECORDS_PER_READ = 100;

const getRecordName = accountId => `contact/${accountId}`;

/**
 * Stores one `ContactRecord` per account, the user's own included. Records stay in memory once read, because a send
 * to a room reads those of all its members. Each commit emits 'contactRecordChanged' (record, {isFirstUse}).
 */
export function createContactStore({ events, records, timeSlicer }) {
    const contacts = new Map();

    async function loadChunk(accountIds) {
        const storedContacts = await records.getMany(accountIds.map(getRecordName));
        accountIds.forEach((accountId, index) => {
            // A commit during the read has put a newer record in the map.
            if (!contacts.has(accountId)) {
                contacts.set(accountId, storedContacts[index]);
            }
        });
    }

    async function getMany(accountIds) {
        const unloadedIds = accountIds.filter(accountId => !contacts.has(accountId));
        await timeSlicer.map(splitIntoChunks(unloadedIds, RECORDS_PER_READ), loadChunk);
        return accountIds.map(accountId => contacts.get(accountId));
    }

    return {
        getMany,
        get: async accountId => (await getMany([accountId]))[0],
        find: (transaction, accountId) => transaction.get(getRecordName(accountId)),

        set(transaction, contact) {
            transaction.set(getRecordName(contact.accountId), contact);
            transaction.afterCommit(() => {
                const isFirstUse = contacts.get(contact.accountId) === null;
                contacts.set(contact.accountId, contact);
                events.emit('contactRecordChanged', contact, { isFirstUse });
            });
        },
    };
}
