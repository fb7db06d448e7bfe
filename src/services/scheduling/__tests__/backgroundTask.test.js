import { AppError } from '~/global/errors';

import { createFakeClock } from '../../../../dev/testing/fakeClock';
import { createBackgroundTask } from '../backgroundTask';
import { computeBackoff } from '../backoff';

function startTask(run) {
    const clock = createFakeClock();
    const task = createBackgroundTask({ clock, run, onError: () => {} });
    task.trigger();
    return { clock, task };
}

test('triggers during a run cause one more run', async () => {
    const run = jest.fn(async () => {});
    const { clock, task } = startTask(run);

    task.trigger();
    task.trigger();
    await clock.advance(0);

    expect(run).toHaveBeenCalledTimes(2);
});

test('retries a failed run until it succeeds', async () => {
    const run = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
    const { clock } = startTask(run);

    await clock.advance(0);
    await clock.advance(60_000);

    expect(run).toHaveBeenCalledTimes(3);
});

test('waits as long as the server asks', async () => {
    const run = jest.fn().mockRejectedValueOnce(new AppError('rate_limited', { retry_after_seconds: 90 }));
    const { clock } = startTask(run);
    await clock.advance(0);

    await clock.advance(89_999);
    expect(run).toHaveBeenCalledTimes(1);
    await clock.advance(1);
    expect(run).toHaveBeenCalledTimes(2);
});

test('leaves no timer once stopped', async () => {
    const { clock, task } = startTask(jest.fn().mockRejectedValue(new Error()));
    await clock.advance(0);

    task.stop();

    expect(clock.getTimerCount()).toBe(0);
});

test.each([
    [0, 500],
    [3, 4000],
    [2000, 30_000],
])('the backoff after %i failures varies between half of %i ms and all of it', (failureCount, maxDelayMs) => {
    const delays = Array.from({ length: 100 }, () => computeBackoff(failureCount));

    expect(Math.min(...delays)).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(Math.max(...delays)).toBeLessThanOrEqual(maxDelayMs);
    expect(new Set(delays).size).toBeGreaterThan(1);
});
