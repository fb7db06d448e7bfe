import { AppError } from '~/global/errors';

import { openTestLocalStore } from '../../../../dev/testing/testLocalStore';
import { createTransferQueue, MAX_OFFLINE_WAIT_MS, RETRY_DELAYS_MS } from '../transferQueue';

const TOTAL_RETRY_DELAY_MS = RETRY_DELAYS_MS.reduce((sum, delayMs) => sum + delayMs);

/** Jobs run until they are aborted, or fail at once with `errorCode`. */
async function startQueue({ errorCode, isOnline = true } = {}) {
    const { records, clock } = await openTestLocalStore();
    const startedKeys = [];
    const failures = [];
    const queue = createTransferQueue({
        recordName: 'queue',
        records,
        clock,
        async runJob({ messageKey }, { signal }) {
            startedKeys.push(messageKey);
            if (errorCode) {
                throw new AppError(errorCode);
            }
            await new Promise(resolve => signal.addEventListener('abort', resolve));
        },
        failJob: async (_transaction, _job, failureCode) => failures.push(failureCode),
        onProgress: () => {},
    });
    queue.setOnline(isOnline);
    await queue.start();

    async function commit(update) {
        await records.transact(update);
        await clock.advance(0);
    }

    return {
        queue,
        clock,
        startedKeys,
        failures,
        add: (messageKey, orderingKey = messageKey) =>
            commit(transaction => queue.add(transaction, { messageKey, orderingKey })),
        remove: messageKey => commit(transaction => queue.remove(transaction, messageKey)),
    };
}

test('a job waits for earlier jobs with its ordering key, and for no others', async () => {
    const { add, remove, startedKeys } = await startQueue();

    await add('first photo', 'photos');
    await add('second photo', 'photos');
    await add('video', 'videos');
    await remove('first photo');

    expect(startedKeys).toEqual(['first photo', 'video', 'second photo']);
});

test('at most three jobs run at once', async () => {
    const { add, startedKeys } = await startQueue();

    await Promise.all(['a', 'b', 'c', 'd'].map(messageKey => add(messageKey)));

    expect(startedKeys).toEqual(['a', 'b', 'c']);
});

test('a transient failure is retried three times and then fails the job', async () => {
    const { add, clock, startedKeys, failures } = await startQueue({ errorCode: 'timeout' });

    await add('a');
    await clock.advance(TOTAL_RETRY_DELAY_MS);

    expect(startedKeys).toHaveLength(4);
    expect(failures).toEqual(['timeout']);
});

test('a refusal fails the job with no retry', async () => {
    const { add, clock, startedKeys, failures } = await startQueue({ errorCode: 'storage_full' });

    await add('a');
    await clock.advance(TOTAL_RETRY_DELAY_MS);

    expect(startedKeys).toHaveLength(1);
    expect(failures).toEqual(['storage_full']);
});

test('a job queued offline starts when the device comes online', async () => {
    const { queue, add, clock, startedKeys } = await startQueue({ isOnline: false });
    await add('a');
    await clock.advance(MAX_OFFLINE_WAIT_MS - 1);
    expect(startedKeys).toEqual([]);

    queue.setOnline(true);

    expect(startedKeys).toEqual(['a']);
});

test('a job fails after 24 hours offline', async () => {
    const { add, clock, failures } = await startQueue({ isOnline: false });

    await add('a');
    await clock.advance(MAX_OFFLINE_WAIT_MS);

    expect(failures).toEqual(['network_unreachable']);
});

test('a stopped queue leaves no timer', async () => {
    const { queue, add, clock } = await startQueue({ errorCode: 'timeout' });
    await add('a');

    await queue.stop();

    expect(clock.getTimerCount()).toBe(0);
});
