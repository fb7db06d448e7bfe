import { createListeners } from './listeners';

/** Records what the app hands to the system in `calls`, as `{name, value}`. */
export function createLinkingStandIn({ initialUrl = null } = {}) {
    const listeners = createListeners();
    const callListeners = createListeners();
    const calls = [];
    const createRecorder = name => async value => {
        calls.push({ name, value });
        callListeners.notify({ name, value });
    };
    return {
        getInitialUrl: async () => initialUrl,
        subscribe: listeners.subscribe,
        openUrl: createRecorder('openUrl'),
        openSettings: createRecorder('openSettings'),
        shareText: createRecorder('shareText'),
        receiveUrl: listeners.notify,
        calls,
        subscribeToCalls: callListeners.subscribe,
    };
}
