import { Buffer } from 'node:buffer';
import nodeCrypto from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { WebSocket } from 'ws';

import { createCryptoFunctions } from '~/adapters/cryptoFunctions';

import { createCommonStandIns } from '../standIns/commonStandIns';
import { createNodeMediaStandIns } from '../standIns/media/node';
import { createNetworkStandIn } from '../standIns/network';
import { createDeviceStorage, createMemoryKeyValueStorage, createMemorySecureStorage } from './deviceStorage';

export { createDeviceStorage };

function createNodeClock() {
    return {
        now: () => Date.now(),
        getMonotonicTime: () => performance.now(),
        setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
        clearTimeout: handle => clearTimeout(handle),
        yieldToEventLoop: () => setImmediate(),
    };
}

function createNodeCrypto() {
    return {
        ...createCryptoFunctions({ cryptoModule: nodeCrypto, Buffer }),
        generateRandomBytes: count => nodeCrypto.randomFillSync(new Uint8Array(count)),
        digestSha256: async bytes => new Uint8Array(nodeCrypto.createHash('sha256').update(bytes).digest()),
    };
}

function openSocket(url) {
    const socket = new WebSocket(url);
    // An 'error' event with no listener throws in Node, and is ignored on a phone.
    socket.on('error', () => {});
    return socket;
}

/**
 * The adapters of one device that runs in Node. The result also carries its `storage`; passing that
 * to a second call restarts the same device.
 */
export function createNodeAdapters({ clock = createNodeClock(), storage = createDeviceStorage(), config } = {}) {
    return {
        ...createCommonStandIns(),
        ...createNodeMediaStandIns({ directory: storage.fileDirectory }),
        storage,
        clock,
        crypto: createNodeCrypto(),
        secureStorage: createMemorySecureStorage(storage),
        keyValueStorage: createMemoryKeyValueStorage(storage),
        network: createNetworkStandIn({
            httpAdapterName: 'http',
            openSocket,
            dropSocket: socket => socket.terminate(),
        }),
        QrScanner: () => null,
        config: {
            defaultServerUrl: 'http://127.0.0.1:8470',
            allowsInsecureServer: true,
            appVersion: '1.0.0',
            platform: 'android',
            ...config,
        },
    };
}
