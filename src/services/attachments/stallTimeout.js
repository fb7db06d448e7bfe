import { AppError } from '~/global/errors';

import { throwIfAborted } from './fileStreams';

export const STALL_TIMEOUT_MS = 30_000;

/**
 * Runs one request of the `transfers` adapter, and aborts it when it reports no progress for `STALL_TIMEOUT_MS`. There
 * is no limit on its total duration, but there is one on its size: a response longer than `maxBytes` is aborted.
 *
 * @param {({signal, onProgress}) => Promise<object>} sendRequest
 * @throws {AppError} transfer_cancelled, timeout, attachment_corrupt or network_unreachable
 */
export async function runWithStallTimeout({ clock, signal, onProgress, maxBytes = Infinity }, sendRequest) {
    throwIfAborted(signal);
    const requestController = new AbortController();
    let errorCode = 'network_unreachable';
    let isSettled = false;
    let timer = startTimer();

    function abortRequest(abortErrorCode) {
        errorCode = abortErrorCode;
        requestController.abort();
    }

    function startTimer() {
        return clock.setTimeout(() => abortRequest('timeout'), STALL_TIMEOUT_MS);
    }

    function handleProgress(byteCount) {
        if (byteCount > maxBytes) {
            abortRequest('attachment_corrupt');
        } else if (!isSettled) {
            clock.clearTimeout(timer);
            timer = startTimer();
            onProgress(byteCount);
        }
    }

    const handleCancellation = () => abortRequest('transfer_cancelled');
    signal.addEventListener('abort', handleCancellation);
    try {
        return await sendRequest({ signal: requestController.signal, onProgress: handleProgress });
    } catch {
        throw new AppError(errorCode);
    } finally {
        isSettled = true;
        clock.clearTimeout(timer);
        signal.removeEventListener('abort', handleCancellation);
    }
}
