import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
    // By default NetInfo polls a Google address on iOS, and Tacet contacts no host but its server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        // `isConnected` is null while unknown, and then a connection is worth trying.
        subscribe: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
        createWebSocket: url => new WebSocket(url),
        httpAdapter: 'xhr',
    };
}
