import { createBackgroundTask } from '../scheduling/backgroundTask';

/** Refetches the user's own devices and blocks after each connection, and whenever the server reports a change. */
export function createAccountSync({ adapters: { clock }, events, connection, blockList, syncOwnDevices, onError }) {
    const syncTask = createBackgroundTask({
        clock,
        onError,
        async run() {
            await Promise.all([syncOwnDevices(), blockList.sync()]);
        },
    });

    connection.addFrameListener('account_changed', syncTask.trigger);
    events.on('connectionChanged', state => state === 'online' && syncTask.trigger());

    return { stop: syncTask.stop };
}
