import pLimit from 'p-limit';

const RECORD_NAME = 'blocked-accounts';

/** The device's copy of the server's block list. Emits 'blockChanged' (accountId) for each difference. */
export function createBlockList({ api, events, records }) {
    // Serial, so that a list fetched before a change cannot be stored after it.
    const runSerially = pLimit(1);

    const list = async () => (await records.get(RECORD_NAME)) ?? [];
    const getAccountIds = async () => new Set((await list()).map(account => account.accountId));

    async function storeAccounts(accounts) {
        const previousIds = await getAccountIds();
        const nextIds = new Set(accounts.map(account => account.accountId));
        const changedIds = [...previousIds, ...nextIds].filter(id => previousIds.has(id) !== nextIds.has(id));
        if (changedIds.length > 0) {
            await records.transact(async transaction => transaction.set(RECORD_NAME, accounts));
            changedIds.forEach(accountId => events.emit('blockChanged', accountId));
        }
    }

    async function listOthers(accountId) {
        return (await list()).filter(account => account.accountId !== accountId);
    }

    return {
        list,
        getAccountIds,

        sync: () =>
            runSerially(async () => {
                const blocks = await api.listBlocks();
                await storeAccounts(blocks.map(({ account_id: accountId, username }) => ({ accountId, username })));
            }),

        block: ({ accountId, username }) =>
            runSerially(async () => {
                await api.blockAccount(accountId);
                await storeAccounts([...(await listOthers(accountId)), { accountId, username }]);
            }),

        unblock: accountId =>
            runSerially(async () => {
                await api.unblockAccount(accountId);
                await storeAccounts(await listOthers(accountId));
            }),
    };
}
