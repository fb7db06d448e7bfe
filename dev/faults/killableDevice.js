import { createDeviceStorage, createNodeAdapters } from '../testing/nodeAdapters';
import { startTestDevice } from '../testing/testDevice';

/** Sends each request and socket to a random node, as a load balancer with no sticky routing does. */
function balanceAcrossNodes(network, { nodes, random }) {
    const { createWebSocket, httpAdapter } = network;
    const drawNodeUrl = () => random.drawItem(nodes).getUrl();
    network.createWebSocket = url =>
        createWebSocket(Object.assign(new URL(url), { port: new URL(drawNodeUrl()).port }));
    network.httpAdapter = request => httpAdapter({ ...request, baseURL: drawNodeUrl() });
}

/** Passes every database write through `guardWrite(write)`. */
function guardWrites(keyValueStorage, guardWrite) {
    const { open } = keyValueStorage;
    keyValueStorage.open = databaseName => {
        const database = open(databaseName);
        return {
            ...database,
            setMany: entries => guardWrite(() => database.setMany(entries)),
            removeMany: names => guardWrite(() => database.removeMany(names)),
        };
    };
}

/**
 * A device whose process can die at a storage write. A dead process writes and sends nothing more, and its
 * successor has only what reached storage.
 *
 * @param {(adapters: object) => Promise<object>} options.register Creates the test device for the first process.
 */
export async function createKillableDevice({ nodes, random, register }) {
    const storage = createDeviceStorage();
    let scheduledKill = null;
    let killCount = 0;
    let currentDevice = null;

    function createProcessAdapters() {
        const adapters = createNodeAdapters({ storage });
        let isDead = false;

        async function guardWrite(write) {
            if (isDead) {
                throw new Error('device process is dead');
            }
            if (scheduledKill === null) {
                return write();
            }
            const isWriteApplied = scheduledKill.isAfterWrite;
            scheduledKill = null;
            isDead = true;
            killCount += 1;
            adapters.network.setOnline(false);
            const lastWrite = isWriteApplied ? write() : null;
            currentDevice = replaceProcess(currentDevice);
            await lastWrite;
            throw new Error('device process is dead');
        }

        balanceAcrossNodes(adapters.network, { nodes, random });
        guardWrites(adapters.keyValueStorage, guardWrite);
        return adapters;
    }

    async function replaceProcess(devicePromise) {
        const deadDevice = await devicePromise;
        await deadDevice.stop();
        return startTestDevice({ adapters: createProcessAdapters(), identity: deadDevice.identity });
    }

    /** Resolves to the test device of the living process. */
    async function getDevice() {
        const devicePromise = currentDevice;
        const device = await devicePromise;
        return devicePromise === currentDevice ? device : getDevice();
    }

    currentDevice = register(createProcessAdapters());
    const { accountId, identity } = await currentDevice;

    return {
        accountId,
        deviceKeyId: identity.deviceKeyId,
        getDevice,
        getKillCount: () => killCount,

        /** Kills the process at its next write, just before that write is applied or just after. */
        async scheduleKill({ isAfterWrite }) {
            await getDevice();
            scheduledKill = { isAfterWrite };
        },

        cancelKill() {
            scheduledKill = null;
        },
    };
}
