import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'push-check';

// The shortest period that Android allows. iOS treats it as a lower bound and picks its own times.
const MINIMUM_INTERVAL_MINUTES = 15;

/** The app's one periodic task. The schedule survives a restart of the app and of the phone. */
export function createBackgroundTask() {
    return {
        define(runTask) {
            defineTask(TASK_NAME, async () => {
                await runTask();
                return BackgroundTaskResult.Success;
            });
        },
        schedule: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
        cancel: () => unregisterTaskAsync(TASK_NAME),
    };
}
