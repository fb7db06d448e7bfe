import { createFakeClock } from '../fakeClock';

test('timers run in the order in which they are due', async () => {
    const clock = createFakeClock();
    const firedTimes = [];
    clock.setTimeout(() => firedTimes.push(clock.getMonotonicTime()), 20);
    clock.setTimeout(() => firedTimes.push(clock.getMonotonicTime()), 10);

    await clock.advance(30);

    expect(firedTimes).toEqual([10, 20]);
});

test("a timer set by another timer's promise runs in the same advance", async () => {
    const clock = createFakeClock();
    const callback = jest.fn();
    clock.setTimeout(() => Promise.resolve().then(() => clock.setTimeout(callback, 10)), 10);

    await clock.advance(20);

    expect(callback).toHaveBeenCalled();
});

test('setting the wall time leaves monotonic time unchanged', () => {
    const clock = createFakeClock();

    clock.setWallTime(5000);

    expect([clock.now(), clock.getMonotonicTime()]).toEqual([5000, 0]);
});
