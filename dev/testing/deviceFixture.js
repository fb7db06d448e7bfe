import { createNodeAdapters } from './nodeAdapters';
import { interceptSockets } from './socketInterceptor';
import { addTestDevice, createTestDevice, joinTestRoom } from './testDevice';
import { startTestServer } from './testServer';
import { waitUntil } from './waitUntil';

/**
 * Registers the Jest hooks for one real server per test file, and for stopping each test's devices. Every device
 * has a `socket` interceptor.
 */
export function setUpDeviceFixture({ environment } = {}) {
    const devices = [];

    async function trackDevice({ clock, storage }, createDevice) {
        const adapters = createNodeAdapters({ clock, storage });
        const socket = interceptSockets(adapters);
        const device = Object.assign(await createDevice(adapters), { socket });
        devices.push(device);
        return device;
    }

    const fixture = {
        server: null,

        createDevice: (options = {}) =>
            trackDevice(options, adapters => createTestDevice({ ...options, serverUrl: fixture.server.url, adapters })),

        addDevice: (existingDevice, options = {}) =>
            trackDevice(options, adapters => addTestDevice(existingDevice, { ...options, adapters })),

        /** Two accounts, of which `alice` has started the chat. */
        async createChat({ aliceClock, bobClock } = {}) {
            const alice = await fixture.createDevice({ clock: aliceClock });
            const bob = await fixture.createDevice({ clock: bobClock });
            return { alice, bob, chatId: await alice.startChat(bob) };
        },

        /** A room whose members have all seen each other. */
        async createRoom({ memberCount = 1, name = 'Reading group' } = {}) {
            const admin = await fixture.createDevice();
            const roomId = await admin.messenger.rooms.create({ name });
            const members = [];
            while (members.length < memberCount) {
                members.push(await fixture.createDevice());
                await joinTestRoom({ roomId, admin, member: members.at(-1) });
            }
            await Promise.all(members.map(member => member.messenger.rooms.refresh(roomId)));
            return { roomId, admin, members };
        },

        /** Acts as a server that substitutes `publicKey` for the key of `device`. */
        replacePublicKey: (device, publicKey) =>
            fixture.server.query('UPDATE device_keys SET public_key = $1 WHERE id = $2', [
                Buffer.from(publicKey),
                device.identity.deviceKeyId,
            ]),

        async countPendingEnvelopes(device) {
            const sql = 'SELECT count(*)::int FROM envelopes WHERE recipient_key_id = $1';
            return (await fixture.server.query(sql, [device.identity.deviceKeyId]))[0].count;
        },

        waitUntilDrained: device => waitUntil(async () => (await fixture.countPendingEnvelopes(device)) === 0),
    };

    beforeAll(async () => {
        fixture.server = await startTestServer({ environment });
    });

    afterEach(() =>
        Promise.all(
            devices.splice(0).map(device => {
                // Being offline keeps `stop` from waiting for an answer that a test's filter dropped.
                device.adapters.network.setOnline(false);
                return device.stop();
            }),
        ),
    );

    afterAll(() => fixture.server.stop());

    return fixture;
}
