import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTask } from '../backgroundTask';

jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1 },
    registerTaskAsync: jest.fn(),
    unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const backgroundTask = createBackgroundTask();
const runTask = jest.fn();
backgroundTask.define(runTask);
const [[taskName, executeTask]] = defineTask.mock.calls;

test('the defined task is scheduled every 15 minutes', async () => {
    await backgroundTask.schedule();

    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('cancel unregisters the defined task', async () => {
    await backgroundTask.cancel();

    expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('the system runs the task and gets its result', async () => {
    expect(await executeTask()).toBe(1);
    expect(runTask).toHaveBeenCalledTimes(1);
});
