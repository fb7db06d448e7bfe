import axios, { AxiosError } from 'axios';

import { createListeners } from './listeners';

/**
 * The real network behind an airplane-mode switch.
 *
 * @param {object} options
 * @param {'http'|'xhr'} options.httpAdapterName The axios adapter that sends requests while online.
 * @param {(url: string) => WebSocket} options.openSocket
 * @param {(socket: WebSocket) => void} options.dropSocket Ends a connecting or open socket.
 */
export function createNetworkStandIn({ httpAdapterName, openSocket, dropSocket }) {
    const listeners = createListeners();
    const openSockets = new Set();
    let isOnline = true;

    function dropSockets() {
        [...openSockets].forEach(dropSocket);
    }

    return {
        subscribe: listeners.subscribe,
        createWebSocket(url) {
            const socket = openSocket(url);
            openSockets.add(socket);
            socket.addEventListener('close', () => openSockets.delete(socket));
            if (!isOnline) {
                dropSocket(socket);
            }
            return socket;
        },
        async httpAdapter(request) {
            if (!isOnline) {
                throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
            }
            return axios.getAdapter(httpAdapterName)({ ...request, proxy: false });
        },
        isOnline: () => isOnline,
        setOnline(value) {
            isOnline = value;
            if (!isOnline) {
                dropSockets();
            }
            listeners.notify(isOnline);
        },
        dropSockets,
    };
}
