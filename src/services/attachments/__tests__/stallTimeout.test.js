import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { runWithStallTimeout, STALL_TIMEOUT_MS } from '../stallTimeout';

/** Starts a request that ends only when it is aborted or `finish` is called. `outcome` is 'finished' or an error code. */
function startRequest({ maxBytes } = {}) {
    const clock = createFakeClock();
    const abortController = new AbortController();
    const request = { clock, cancel: () => abortController.abort() };
    const options = { clock, maxBytes, signal: abortController.signal, onProgress: () => {} };
    request.outcome = runWithStallTimeout(options, ({ signal, onProgress }) => {
        request.reportProgress = onProgress;
        return new Promise((resolve, reject) => {
            request.finish = () => resolve('finished');
            signal.addEventListener('abort', () => reject(new Error('aborted')));
        });
    }).catch(error => error.code);
    return request;
}

test('a request with no progress times out', async () => {
    const request = startRequest();

    await request.clock.advance(STALL_TIMEOUT_MS);

    expect(await request.outcome).toBe('timeout');
});

test('a slow request that keeps making progress does not time out', async () => {
    const request = startRequest();

    for (let byteCount = 1; byteCount <= 100; byteCount++) {
        await request.clock.advance(STALL_TIMEOUT_MS - 1);
        request.reportProgress(byteCount);
    }
    request.finish();

    expect(await request.outcome).toBe('finished');
});

test('a response longer than expected is aborted', async () => {
    const request = startRequest({ maxBytes: 10 });

    request.reportProgress(11);

    expect(await request.outcome).toBe('attachment_corrupt');
});

test('a cancelled request leaves no timer', async () => {
    const request = startRequest();

    request.cancel();

    expect(await request.outcome).toBe('transfer_cancelled');
    expect(request.clock.getTimerCount()).toBe(0);
});
