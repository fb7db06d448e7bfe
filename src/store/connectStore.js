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

/** Replaces a "Can’t reach the server" error with its data when the connection returns. */
function refetchFailedQueriesOnReconnect({ events }, queryClient) {
    function handleConnectionChange(connectionState) {
        if (connectionState === 'online') {
            queryClient.refetchQueries({ type: 'active', predicate: query => query.state.status === 'error' });
        }
    }
    events.on('connectionChanged', handleConnectionChange);
    return () => events.off('connectionChanged', handleConnectionChange);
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
        unsubscribers = [
            ...MESSENGER_SUBSCRIPTIONS.map(subscribe => subscribe(messenger, store)),
            refetchFailedQueriesOnReconnect(messenger, queryClient),
        ];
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
