import { AppError, isTransientError } from '~/global/errors';

const MAX_CONCURRENT_JOB_COUNT = 3;
export const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];
export const MAX_OFFLINE_WAIT_MS = 24 * 60 * 60 * 1000;

/**
 * A durable queue of uploads or downloads. A job is `{messageKey, orderingKey, queuedAt}`; jobs with one `orderingKey`
 * run one after another, in order. Jobs wait while the device is offline, for up to `MAX_OFFLINE_WAIT_MS`.
 *
 * @param {(job, {signal, onProgress}) => Promise<void>} options.runJob Must commit `remove` for the job on success.
 * @param {(transaction, job, errorCode) => Promise<void>} options.failJob Records a permanent failure.
 * @param {(job) => boolean} [options.isReady] A job that is not ready also holds back those ordered after it.
 * @param {(messageKey, progress: number | null) => void} options.onProgress Receives null when a job leaves the queue.
 */
export function createTransferQueue({ recordName, records, clock, runJob, failJob, isReady = () => true, onProgress }) {
    const runningJobs = new Map();
    const retryStates = new Map();
    let jobs = [];
    let isStarted = false;
    let isOnline = false;
    let expiryTimer = null;

    const loadJobs = async transaction => (await transaction.get(recordName)) ?? [];

    function saveJobs(transaction, updatedJobs) {
        transaction.set(recordName, updatedJobs);
        transaction.afterCommit(() => {
            jobs = updatedJobs;
        });
    }

    async function add(transaction, fields) {
        const storedJobs = await loadJobs(transaction);
        if (storedJobs.some(job => job.messageKey === fields.messageKey)) {
            return;
        }
        saveJobs(transaction, [...storedJobs, { ...fields, queuedAt: clock.now() }]);
        transaction.afterCommit(() => {
            onProgress(fields.messageKey, 0);
            startReadyJobs();
        });
    }

    /** Aborts the job if it is running. Resolves to false when it was not queued, because it was removed earlier. */
    async function remove(transaction, messageKey) {
        const storedJobs = await loadJobs(transaction);
        const remainingJobs = storedJobs.filter(job => job.messageKey !== messageKey);
        if (remainingJobs.length === storedJobs.length) {
            return false;
        }
        saveJobs(transaction, remainingJobs);
        transaction.afterCommit(() => {
            runningJobs.get(messageKey)?.abortController.abort();
            clock.clearTimeout(retryStates.get(messageKey)?.timer);
            retryStates.delete(messageKey);
            onProgress(messageKey, null);
            startReadyJobs();
        });
        return true;
    }

    function failPermanently(job, errorCode) {
        return records.transact(async transaction => {
            if (await remove(transaction, job.messageKey)) {
                await failJob(transaction, job, errorCode);
            }
        });
    }

    function scheduleRetry(messageKey, failureCount) {
        const delayMs = RETRY_DELAYS_MS[failureCount - 1] ?? RETRY_DELAYS_MS.at(-1);
        const timer = clock.setTimeout(() => {
            retryStates.set(messageKey, { failureCount, timer: null });
            startReadyJobs();
        }, delayMs);
        retryStates.set(messageKey, { failureCount, timer });
    }

    async function handleFailure(job, error) {
        const failureCount = (retryStates.get(job.messageKey)?.failureCount ?? 0) + 1;
        if (isTransientError(error) && failureCount <= RETRY_DELAYS_MS.length) {
            scheduleRetry(job.messageKey, failureCount);
            return;
        }
        try {
            await failPermanently(job, error instanceof AppError ? error.code : 'transfer_failed');
        } catch {
            // Storage refused the write, so the job is still queued.
            scheduleRetry(job.messageKey, failureCount);
        }
    }

    function startJob(job) {
        const abortController = new AbortController();
        const { signal } = abortController;
        const reportProgress = progress => !signal.aborted && onProgress(job.messageKey, progress);
        const finished = runJob(job, { signal, onProgress: reportProgress })
            .catch(error => !signal.aborted && handleFailure(job, error))
            .finally(() => {
                runningJobs.delete(job.messageKey);
                startReadyJobs();
            });
        runningJobs.set(job.messageKey, { abortController, finished });
    }

    function scheduleOfflineExpiry() {
        const [oldestJob] = jobs;
        const delayMs = Math.max(RETRY_DELAYS_MS.at(-1), oldestJob.queuedAt + MAX_OFFLINE_WAIT_MS - clock.now());
        expiryTimer = clock.setTimeout(async () => {
            const expiredJobs = jobs.filter(job => clock.now() - job.queuedAt >= MAX_OFFLINE_WAIT_MS);
            await Promise.allSettled(expiredJobs.map(job => failPermanently(job, 'network_unreachable')));
            startReadyJobs();
        }, delayMs);
    }

    function startReadyJobs() {
        clock.clearTimeout(expiryTimer);
        if (!isStarted || jobs.length === 0) {
            return;
        }
        if (!isOnline) {
            scheduleOfflineExpiry();
            return;
        }
        const occupiedOrderingKeys = new Set();
        for (const job of jobs) {
            const isWaiting = !runningJobs.has(job.messageKey) && !retryStates.get(job.messageKey)?.timer;
            const hasCapacity = runningJobs.size < MAX_CONCURRENT_JOB_COUNT;
            if (isWaiting && hasCapacity && !occupiedOrderingKeys.has(job.orderingKey) && isReady(job)) {
                startJob(job);
            }
            occupiedOrderingKeys.add(job.orderingKey);
        }
    }

    function clearRetryStates() {
        retryStates.forEach(({ timer }) => clock.clearTimeout(timer));
        retryStates.clear();
    }

    return {
        add,
        remove,
        startReadyJobs,

        /** Resolves when every job that was removed while running has stopped writing its files. */
        waitForAbortedJobs() {
            const abortedJobs = [...runningJobs.values()].filter(job => job.abortController.signal.aborted);
            return Promise.all(abortedJobs.map(job => job.finished));
        },

        /** Only failures within one online period count towards the retry limit. */
        setOnline(nextIsOnline) {
            isOnline = nextIsOnline;
            clearRetryStates();
            startReadyJobs();
        },

        async start() {
            await records.transact(async transaction => {
                jobs = await loadJobs(transaction);
            });
            jobs.forEach(job => onProgress(job.messageKey, 0));
            isStarted = true;
            startReadyJobs();
        },

        /** Interrupted jobs stay queued and run again after the next `start`. */
        async stop() {
            isStarted = false;
            clock.clearTimeout(expiryTimer);
            runningJobs.forEach(({ abortController }) => abortController.abort());
            await Promise.all([...runningJobs.values()].map(({ finished }) => finished));
            clearRetryStates();
        },
    };
}
