import { randomUUID } from 'node:crypto';

import { openTestLocalStore } from '../../../../dev/testing/testLocalStore';
import { createTimeSlicer } from '../../scheduling/timeSlicer';
import { createRoomStore } from '../roomStore';

function createSnapshot(accounts) {
    const members = accounts.map(({ accountId, username }) => ({ account_id: accountId, username, role: 'member' }));
    return { id: randomUUID(), version: 1, role: 'member', member_count: members.length, members };
}

test('a notice reaches 1,000 shared rooms in one transaction', async () => {
    const store = await openTestLocalStore();
    const roomStore = createRoomStore({ ...store, localStore: store, timeSlicer: createTimeSlicer(store.clock) });
    const snapshots = Array.from({ length: 1000 }, () => createSnapshot([store.identity, store.peer]));
    await Promise.all(snapshots.map(roomStore.storeSnapshot));

    await store.records.transact(transaction =>
        roomStore.addNoticeToSharedRooms(transaction, store.peer.accountId, { kind: 'key_changed' }),
    );

    const { history } = await store.reopen();
    const timelines = await Promise.all(snapshots.map(({ id }) => history.loadLatest(id)));
    expect(timelines.filter(({ messages }) => messages.at(-1).content.kind === 'key_changed')).toHaveLength(1000);
});
