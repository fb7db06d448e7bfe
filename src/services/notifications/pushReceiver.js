import { NIL as TEST_CONVERSATION_ID } from 'uuid';

import { computeBackoff } from '../scheduling/backoff';
import { createPushRegistrationStore } from './pushRegistration';
import { readPushSocket } from './pushSocket';

/** Turns pushes into notifications while the app is locked or closed. It has no access to keys or messages. */
export function createPushReceiver({ network, clock, crypto, keyValueStorage, notifications }) {
    const registrationStore = createPushRegistrationStore({ keyValueStorage, crypto });

    async function showNotification(conversationId) {
        const registration = await registrationStore.read();
        if (registration && !registrationStore.isMuted(registration, conversationId)) {
            const body = conversationId === TEST_CONVERSATION_ID ? 'This is a test. Notifications work.' : undefined;
            await notifications.display({ conversationId, title: 'New message', body });
        }
    }

    function readSocket(registration, options) {
        return readPushSocket({ network, clock, registration, onPush: showNotification, ...options });
    }

    function waitForDelay(delayMs, signal) {
        return new Promise(resolve => {
            const timer = clock.setTimeout(resolve, delayMs);
            signal.addEventListener('abort', () => {
                clock.clearTimeout(timer);
                resolve();
            });
        });
    }

    /** The task of the Android foreground service. It ends when `signal` aborts or the server refuses the token. */
    async function listen(signal) {
        let attempt = new AbortController();
        const abortAttempt = () => attempt.abort();
        // A socket does not survive a change of network, and nothing else would reveal that for minutes.
        const unsubscribe = network.subscribe(abortAttempt);
        signal.addEventListener('abort', abortAttempt);

        try {
            for (let failureCount = 0; !signal.aborted; failureCount += 1) {
                const registration = await registrationStore.read();
                if (!registration || signal.aborted) {
                    return;
                }
                attempt = new AbortController();
                const { isUnauthorized, hasCaughtUp } = await readSocket(registration, { signal: attempt.signal });
                if (isUnauthorized) {
                    return;
                }
                if (hasCaughtUp) {
                    failureCount = 0;
                }
                if (!attempt.signal.aborted) {
                    await waitForDelay(computeBackoff(failureCount), attempt.signal);
                }
            }
        } finally {
            unsubscribe();
        }
    }

    /**
     * Shows the waiting pushes, unless the service is already reading them.
     *
     * As the periodic task, it must not start the service. Expo destroys a JavaScript runtime that it started for a
     * task when the task ends, which would leave a service that reads nothing and that a later start cannot replace.
     */
    async function checkOnce() {
        const registration = await registrationStore.read();
        if (registration && !notifications.isServiceRunning()) {
            await readSocket(registration, { closesWhenCaughtUp: true });
        }
    }

    return { listen, checkOnce };
}

/** Call this when the bundle loads: the system can run either task with no screen. */
export function registerPushTasks(adapters) {
    const receiver = createPushReceiver(adapters);
    adapters.notifications.registerService(receiver.listen);
    adapters.backgroundTask.define(receiver.checkOnce);
}
