import { createListeners } from './listeners';

/** Records notifications in `displayed` and runs the foreground service's task in this process. */
export function createNotificationsStandIn() {
    const pressListeners = createListeners();
    const deviceState = { hasPermission: false, grantsPermission: true, isBatteryRestricted: false };
    let displayed = [];
    let runServiceTask = null;
    let serviceController = null;

    async function stopService() {
        serviceController?.abort();
        serviceController = null;
    }

    async function startService() {
        if (!serviceController && runServiceTask) {
            const controller = new AbortController();
            serviceController = controller;
            runServiceTask(controller.signal).finally(() => serviceController === controller && stopService());
        }
    }

    async function cancel(conversationId) {
        displayed = displayed.filter(notification => notification.conversationId !== conversationId);
    }

    return {
        registerService: runTask => void (runServiceTask = runTask),
        startService,
        stopService,
        isServiceRunning: () => serviceController !== null,
        subscribeToPresses: pressListeners.subscribe,
        display: async notification => void displayed.push(notification),
        cancel,
        cancelAll: async () => void (displayed = []),
        hasPermission: async () => deviceState.hasPermission,
        requestPermission: async () => (deviceState.hasPermission = deviceState.grantsPermission),
        openSettings: async () => void Object.assign(deviceState, { hasPermission: true, grantsPermission: true }),
        isBatteryRestricted: async () => deviceState.isBatteryRestricted,
        openBatterySettings: async () => void (deviceState.isBatteryRestricted = false),

        getDisplayed: () => displayed,
        press: pressListeners.notify,
        setDeviceState: patch => void Object.assign(deviceState, patch),
    };
}

/** Runs the periodic task only when `run` is called. */
export function createBackgroundTaskStandIn() {
    let runTask = null;
    let isScheduled = false;
    return {
        define: task => void (runTask = task),
        schedule: async () => void (isScheduled = true),
        cancel: async () => void (isScheduled = false),
        run: async () => isScheduled && runTask(),
    };
}
