import { createClock } from '../clock';

afterEach(() => jest.useRealTimers());

test('yielding resolves while timers are paused', async () => {
    jest.useFakeTimers({ doNotFake: ['requestIdleCallback'] });
    globalThis.requestIdleCallback = callback => callback({ didTimeout: false });

    await expect(createClock().yieldToEventLoop()).resolves.toBeUndefined();
});
