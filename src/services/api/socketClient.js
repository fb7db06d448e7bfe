import { AppError } from '~/global/errors';
import { MAX_SOCKET_FRAME_BYTES, REQUEST_TIMEOUT_MS } from '~/global/limits';

import { parseServerFrame } from './socketFrames';

export const CLOSE_CODES = { unauthorized: 4001, revoked: 4002, replaced: 4003, protocolViolation: 4005 };

const SEND_TIMEOUT_MS = 30_000;

// An answer cannot arrive before the frames written earlier are uploaded, so timeouts allow for this rate (64 kbit/s).
const SLOWEST_UPLOAD_BYTES_PER_MS = 8;

/**
 * One WebSocket, from authentication to close. It closes itself when an expected answer does not arrive, and calls
 * no callback after `onClose` or `close`.
 *
 * @param {object} options
 * @param {() => void} options.onAuthenticated
 * @param {(frame: object) => void} options.onFrame Receives every frame that is not an answer.
 * @param {(code: number | null) => void} options.onClose `code` is null after a timeout.
 */
export function openSocketClient({ clock, network, serverUrl, token, onAuthenticated, onFrame, onClose }) {
    const socket = network.createWebSocket(`${serverUrl.replace(/^http/, 'ws')}/socket`);
    /** Unanswered `send` frames by message ID. */
    const pendingSends = new Map();
    let isClosed = false;
    let silenceTimer = null;

    function startTimeout(timeoutMs) {
        const pendingBytes = [...pendingSends.values()].reduce((total, { frameBytes }) => total + frameBytes, 0);
        return clock.setTimeout(() => handleClose(null), timeoutMs + pendingBytes / SLOWEST_UPLOAD_BYTES_PER_MS);
    }

    function clearSilenceTimer() {
        if (silenceTimer !== null) {
            clock.clearTimeout(silenceTimer);
            silenceTimer = null;
        }
    }

    function close() {
        isClosed = true;
        clearSilenceTimer();
        for (const { timer, reject } of pendingSends.values()) {
            clock.clearTimeout(timer);
            reject(new AppError('network_unreachable'));
        }
        pendingSends.clear();
        socket.close();
    }

    function handleClose(code) {
        if (!isClosed) {
            close();
            onClose(code);
        }
    }

    function resolveSend(answer) {
        const pendingSend = pendingSends.get(answer.message_id);
        if (pendingSend) {
            pendingSends.delete(answer.message_id);
            clock.clearTimeout(pendingSend.timer);
            pendingSend.resolve(answer);
        }
    }

    function handleMessage({ data }) {
        const frame = isClosed ? null : parseServerFrame(data);
        if (frame === null) {
            return;
        }
        clearSilenceTimer();
        if (frame.type === 'authenticated') {
            onAuthenticated();
        } else if (frame.type === 'sent' || frame.type === 'send_refused') {
            resolveSend(frame);
        } else {
            onFrame(frame);
        }
    }

    function writeFrame(frame) {
        if (!isClosed) {
            socket.send(JSON.stringify(frame));
        }
    }

    socket.onopen = () => writeFrame({ type: 'authenticate', token });
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => handleClose(code);
    silenceTimer = startTimeout(REQUEST_TIMEOUT_MS);

    return {
        close,
        sendAck: fields => writeFrame({ type: 'ack', ...fields }),

        /** Reports presence, and closes the socket unless some frame arrives in time. */
        sendHeartbeat() {
            writeFrame({ type: 'presence', is_active: true });
            silenceTimer ??= startTimeout(REQUEST_TIMEOUT_MS);
        },

        /** Resolves to the `sent` or `send_refused` frame. Rejects when the socket closes first. */
        sendMessage(fields) {
            return new Promise((resolve, reject) => {
                // The frame is ASCII, so its length is its size in bytes.
                const text = JSON.stringify({ type: 'send', ...fields });
                if (text.length > MAX_SOCKET_FRAME_BYTES) {
                    resolve({ type: 'send_refused', error_code: 'message_too_large' });
                    return;
                }
                socket.send(text);
                const pendingSend = { resolve, reject, frameBytes: text.length };
                pendingSends.set(fields.message_id, pendingSend);
                pendingSend.timer = startTimeout(SEND_TIMEOUT_MS);
            });
        },
    };
}
