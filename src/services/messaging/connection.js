import EventEmitter from 'eventemitter3';

import { AppError } from '~/global/errors';

import { CLOSE_CODES, openSocketClient } from '../api/socketClient';
import { addJitter, computeBackoff, MAX_BACKOFF_MS } from '../scheduling/backoff';

const HEARTBEAT_INTERVAL_MS = 15_000;

/** Keeps one authenticated socket open, and emits 'connectionChanged' with 'connecting', 'online' or 'offline'. */
export function createConnection({ adapters: { appState, clock, network }, identity, events, onUnauthorized }) {
    const frameEvents = new EventEmitter();
    let state = 'connecting';
    let socketClient = null;
    let failureCount = 0;
    /** The next heartbeat while online, and the next connection attempt while offline. */
    let timer = null;
    let isHeartbeatEnabled = true;
    let unsubscribeFunctions = [];

    function setState(nextState) {
        if (state !== nextState) {
            state = nextState;
            events.emit('connectionChanged', state);
        }
    }

    function cancelTimer() {
        if (timer !== null) {
            clock.clearTimeout(timer);
            timer = null;
        }
    }

    function sendHeartbeat() {
        cancelTimer();
        if (isHeartbeatEnabled && appState.getState() !== 'background') {
            socketClient.sendHeartbeat();
            timer = clock.setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
        }
    }

    function connect() {
        cancelTimer();
        socketClient = openSocketClient({
            clock,
            network,
            serverUrl: identity.serverUrl,
            token: identity.token,
            onAuthenticated() {
                failureCount = 0;
                sendHeartbeat();
                setState('online');
            },
            onFrame: frame => frameEvents.emit(frame.type, frame),
            onClose: handleClose,
        });
        setState('connecting');
    }

    function disconnect({ retryDelayMs }) {
        cancelTimer();
        socketClient?.close();
        socketClient = null;
        if (retryDelayMs !== null) {
            timer = clock.setTimeout(connect, retryDelayMs);
        }
        setState('offline');
    }

    function stop() {
        unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
        disconnect({ retryDelayMs: null });
    }

    function handleClose(code) {
        if (code === CLOSE_CODES.unauthorized || code === CLOSE_CODES.revoked) {
            stop();
            onUnauthorized(code === CLOSE_CODES.revoked ? 'revoked' : 'unauthorized');
        } else if (code === CLOSE_CODES.replaced || code === CLOSE_CODES.protocolViolation) {
            // Both follow a successful authentication, which resets the backoff, so a prompt retry would loop.
            disconnect({ retryDelayMs: addJitter(MAX_BACKOFF_MS) });
        } else {
            failureCount += 1;
            disconnect({ retryDelayMs: computeBackoff(failureCount - 1) });
        }
    }

    /** A change of network or a suspension can leave a socket open but dead, which the heartbeat detects. */
    function reconnectOrProbe() {
        if (state === 'offline') {
            failureCount = 0;
            connect();
        } else if (state === 'online') {
            sendHeartbeat();
        }
    }

    function handleNetworkChange(isOnline) {
        if (isOnline) {
            reconnectOrProbe();
        } else {
            // The platform's report can be wrong, so attempts continue.
            handleClose(null);
        }
    }

    function handleAppStateChange(nextAppState) {
        if (nextAppState === 'active') {
            reconnectOrProbe();
        }
    }

    return {
        getState: () => state,

        /** Calls `listener` with each frame of `type` from the server. */
        addFrameListener(type, listener) {
            frameEvents.on(type, listener);
        },

        /** Resolves to the server's `sent` or `send_refused` frame. Rejects when there is no answer. */
        async sendMessage(fields) {
            if (state !== 'online') {
                throw new AppError('network_unreachable');
            }
            return socketClient.sendMessage(fields);
        },

        /** Does nothing while offline: the server delivers what is unacknowledged again. */
        sendAck({ envelopeIds = [], rejectedEnvelopeIds = [], receiptMessageIds = [] }) {
            if (state === 'online') {
                socketClient.sendAck({
                    envelope_ids: envelopeIds,
                    rejected_envelope_ids: rejectedEnvelopeIds,
                    receipt_message_ids: receiptMessageIds,
                });
            }
        },

        start() {
            connect();
            unsubscribeFunctions = [network.subscribe(handleNetworkChange), appState.subscribe(handleAppStateChange)];
        },

        stopHeartbeat() {
            isHeartbeatEnabled = false;
        },

        stop,
    };
}
