import { createListeners } from './listeners';

export function createAppStateStandIn() {
    const listeners = createListeners();
    let currentState = 'active';
    return {
        getState: () => currentState,
        subscribe: listeners.subscribe,
        setState(state) {
            currentState = state;
            listeners.notify(state);
        },
    };
}
