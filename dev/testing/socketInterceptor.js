/**
 * Sits between a device and its server, to record frames and to act as a faulty network or a hostile server.
 * Install it before the device starts. A filter returns the frame to pass on, or null to drop it.
 */
export function interceptSockets(adapters) {
    const { createWebSocket } = adapters.network;
    let currentSocket = null;

    const interceptor = {
        outgoingFrames: [],
        incomingFrames: [],
        filterOutgoing: frame => frame,
        filterIncoming: frame => frame,
        listOutgoing: type => interceptor.outgoingFrames.filter(frame => frame.type === type),
        listIncoming: type => interceptor.incomingFrames.filter(frame => frame.type === type),
        /** Delivers `frame` to the device as if the server had sent it. */
        injectFrame: frame => currentSocket.onmessage({ data: JSON.stringify(frame) }),
    };

    adapters.network.createWebSocket = url => {
        const realSocket = createWebSocket(url);
        const socket = {
            close: () => realSocket.close(),
            send(text) {
                interceptor.outgoingFrames.push(JSON.parse(text));
                const frame = interceptor.filterOutgoing(JSON.parse(text));
                if (frame !== null) {
                    realSocket.send(JSON.stringify(frame));
                }
            },
        };
        realSocket.onopen = () => socket.onopen();
        realSocket.onclose = event => socket.onclose(event);
        realSocket.onmessage = ({ data }) => {
            interceptor.incomingFrames.push(JSON.parse(data));
            const frame = interceptor.filterIncoming(JSON.parse(data));
            if (frame !== null) {
                socket.onmessage({ data: JSON.stringify(frame) });
            }
        };
        currentSocket = socket;
        return socket;
    };

    return interceptor;
}

/** Returns a filter that drops every frame of `type`. */
export function dropFrames(type) {
    return frame => (frame.type === type ? null : frame);
}
