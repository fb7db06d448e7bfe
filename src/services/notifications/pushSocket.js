import * as v from 'valibot';

import { REQUEST_TIMEOUT_MS } from '~/global/limits';

import { CLOSE_CODES } from '../api/socketClient';
import { uuidSchema } from '../payloads/schemas';

// The server sends a heartbeat every 4 minutes. It does so, not the app, because a sleeping phone runs no timer.
export const SILENCE_TIMEOUT_MS = 5 * 60_000;

const frameSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.variant('type', [
        v.object({ type: v.literal('push'), conversation_id: uuidSchema }),
        v.object({ type: v.picklist(['caught_up', 'heartbeat']) }),
    ]),
);

/**
 * Reads the push socket until it closes or `signal` aborts. Each push is acknowledged after `onPush` has resolved,
 * so the server repeats one that was not shown.
 *
 * @param {boolean} options.closesWhenCaughtUp Read only the pushes that are already waiting.
 * @returns {Promise<{ isUnauthorized: boolean, hasCaughtUp: boolean }>}
 */
export function readPushSocket({ network, clock, registration, signal, closesWhenCaughtUp = false, onPush }) {
    return new Promise(resolve => {
        const socket = network.createWebSocket(`${registration.serverUrl.replace(/^http/, 'ws')}/push`);
        let silenceTimer = clock.setTimeout(close, REQUEST_TIMEOUT_MS);
        let frameQueue = Promise.resolve();
        let hasCaughtUp = false;

        function close({ code } = {}) {
            clock.clearTimeout(silenceTimer);
            signal?.removeEventListener('abort', close);
            // On Android, `close` does nothing to a socket that is still connecting.
            socket.onopen = () => socket.close();
            socket.onmessage = null;
            socket.onclose = null;
            socket.close();
            resolve({ isUnauthorized: code === CLOSE_CODES.unauthorized, hasCaughtUp });
        }

        async function handleFrame(frame) {
            if (frame.type === 'push') {
                await onPush(frame.conversation_id);
                socket.send(JSON.stringify({ type: 'ack', conversation_id: frame.conversation_id }));
            } else if (frame.type === 'caught_up') {
                hasCaughtUp = true;
                if (closesWhenCaughtUp) {
                    close();
                }
            }
        }

        socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token: registration.token }));
        socket.onclose = close;
        socket.onmessage = ({ data }) => {
            clock.clearTimeout(silenceTimer);
            silenceTimer = clock.setTimeout(close, SILENCE_TIMEOUT_MS);
            const { success, output } = v.safeParse(frameSchema, data);
            if (success) {
                frameQueue = frameQueue.then(() => handleFrame(output)).catch(() => close());
            }
        };
        signal?.addEventListener('abort', close);
    });
}
