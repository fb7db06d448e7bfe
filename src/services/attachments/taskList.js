import pLimit from 'p-limit';

/**
 * A durable list of side effects that must follow a commit, such as deleting a file. A task is a string, and
 * `runTask` must be idempotent. When it rejects, that task and the later ones stay in the list until the next `flush`.
 */
export function createTaskList({ recordName, records, runTask }) {
    const runSerially = pLimit(1);
    let isStopped = false;

    async function runStoredTasks() {
        const finishedTasks = new Set();
        try {
            for (const task of (await records.get(recordName)) ?? []) {
                if (isStopped) {
                    return;
                }
                await runTask(task);
                finishedTasks.add(task);
            }
        } finally {
            if (finishedTasks.size > 0 && !isStopped) {
                await records.transact(async transaction => {
                    const storedTasks = await transaction.get(recordName);
                    const remainingTasks = storedTasks.filter(task => !finishedTasks.has(task));
                    transaction.set(recordName, remainingTasks);
                });
            }
        }
    }

    /** Never rejects. */
    function flush() {
        return runSerially(runStoredTasks).catch(() => {});
    }

    return {
        flush,

        async add(transaction, task) {
            transaction.set(recordName, [...((await transaction.get(recordName)) ?? []), task]);
            transaction.afterCommit(flush, recordName);
        },

        stop() {
            isStopped = true;
        },
    };
}
