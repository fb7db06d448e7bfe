import { connectionChanged, sessionChanged } from './reducers/session';
import { settingsChanged } from './reducers/settings';
import { subscribeToConversations } from './subscriptions/conversations';
import { subscribeToTimeline } from './subscriptions/timeline';
import { subscribeToTransfers } from './subscriptions/transfers';

function subscribeToConnection({ connection, events }, { dispatch }) {
    const publishState = connectionState => dispatch(connectionChanged(connectionState));
    publishState(connection.getState());
    events.on('connectionChanged', publishState);
    return () => events.off('connectionChanged', publishState);
}

const MESSENGER_SUBSCRIPTIONS = [
    subscribeToConnection,
    subscribeToConversations,
    subscribeToTimeline,
    subscribeToTransfers,
];

/**
 * Keeps the store in step with the services, and empties the query cache at each lock.
 *
 * @returns {() => void} Disconnects them.
 */
export function connectStore({ services, store, queryClient }) {
    let unsubscribers = [];

    function subscribeToMessenger(messenger) {
        unsubscribers = MESSENGER_SUBSCRIPTIONS.map(subscribe => subscribe(messenger, store));
    }

    function unsubscribeFromMessenger() {
        unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
        queryClient.clear();
    }

    const listeners = Object.entries({
        sessionChanged: session => store.dispatch(sessionChanged(session)),
        settingsChanged: settings => store.dispatch(settingsChanged(settings)),
        messengerStarted: subscribeToMessenger,
        messengerStopped: unsubscribeFromMessenger,
    });
    listeners.forEach(([name, listener]) => services.events.on(name, listener));

    const runningMessenger = services.getMessenger();
    if (runningMessenger) {
        subscribeToMessenger(runningMessenger);
    }

    return () => {
        listeners.forEach(([name, listener]) => services.events.off(name, listener));
        unsubscribeFromMessenger();
    };
}
