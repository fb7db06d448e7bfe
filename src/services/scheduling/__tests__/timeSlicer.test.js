import { createTimeSlicer } from '../timeSlicer';

test('yields before a task exceeds 30 ms of 11 ms steps', async () => {
    let time = 0;
    const yieldTimes = [0];
    const clock = { getMonotonicTime: () => time, yieldToEventLoop: async () => yieldTimes.push(time) };

    await createTimeSlicer(clock).map(Array.from({ length: 100 }), () => (time += 11));

    const taskDurations = [...yieldTimes.slice(1), time].map((endTime, index) => endTime - yieldTimes[index]);
    expect(Math.max(...taskDurations)).toBeLessThanOrEqual(30);
});

test('runs an asynchronous transform for one item at a time', async () => {
    let total = 0;
    const addToTotal = async value => {
        const previousTotal = total;
        await Promise.resolve();
        total = previousTotal + value;
        return total;
    };

    expect(await createTimeSlicer({ getMonotonicTime: () => 0 }).map([1, 2, 3], addToTotal)).toEqual([1, 3, 6]);
});
