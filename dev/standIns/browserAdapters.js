import { createKeyValueStorage } from '~/adapters/keyValueStorage';

import { version } from '../../package.json';
import { createBrowserCrypto } from './browserCrypto';
import { createCommonStandIns } from './commonStandIns';
import { createBrowserMediaStandIns } from './media/browser';
import { createNetworkStandIn } from './network';

function createBrowserClock() {
    return {
        now: () => Date.now(),
        getMonotonicTime: () => performance.now(),
        setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
        clearTimeout: handle => clearTimeout(handle),
        // A message, unlike a timer, is not throttled in a hidden tab.
        yieldToEventLoop: () =>
            new Promise(resolve => {
                const { port1, port2 } = new MessageChannel();
                port1.onmessage = () => resolve();
                port2.postMessage(null);
            }),
    };
}

function createBrowserSecureStorage(deviceName) {
    return {
        get: async name => localStorage.getItem(`${deviceName}:${name}`),
        set: async (name, value) => localStorage.setItem(`${deviceName}:${name}`, value),
        remove: async name => localStorage.removeItem(`${deviceName}:${name}`),
    };
}

/** The adapters of one preview device. Devices with different names share no storage. */
export function createBrowserAdapters({ deviceName, serverUrl, platform, initialUrl, QrScanner }) {
    const keyValueStorage = createKeyValueStorage();
    return {
        ...createCommonStandIns({ initialUrl }),
        ...createBrowserMediaStandIns({ deviceName }),
        clock: createBrowserClock(),
        crypto: createBrowserCrypto(),
        secureStorage: createBrowserSecureStorage(deviceName),
        keyValueStorage: { open: databaseName => keyValueStorage.open(`${deviceName}:${databaseName}`) },
        network: createNetworkStandIn({
            httpAdapterName: 'xhr',
            openSocket: url => new WebSocket(url),
            dropSocket: socket => socket.close(),
        }),
        QrScanner,
        config: { defaultServerUrl: serverUrl, allowsInsecureServer: true, appVersion: version, platform },
    };
}
