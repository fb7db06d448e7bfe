import { addTestDevice, createTestDevice, joinTestRoom } from '../testing/testDevice';
import { createKillableDevice } from './killableDevice';
import { createRandom } from './random';

const ROOM_MEMBER_COUNT = 5;

/** One device in five is a second device of another's account. */
const DEVICES_PER_SECOND_DEVICE = 5;

/** Signs up `deviceCount` devices, and adds each to `devices` at once so that the caller can stop it. */
export async function createDevices({ devices, deviceCount, nodes, seed }) {
    for (let index = 0; index < deviceCount; index += 1) {
        const isSecondDevice = (index + 1) % DEVICES_PER_SECOND_DEVICE === 0;
        const register = async adapters =>
            isSecondDevice
                ? addTestDevice(await devices[index - 1].getDevice(), { adapters })
                : createTestDevice({ serverUrl: nodes[0].getUrl(), adapters });
        devices.push(await createKillableDevice({ nodes, random: createRandom(seed, `routing ${index}`), register }));
    }
}

async function createDirectChat(firstAccount, secondAccount) {
    const startChats = async (account, peerAccount) => {
        const peer = await peerAccount[0].getDevice();
        return Promise.all(account.map(async device => (await device.getDevice()).startChat(peer)));
    };
    const [id] = await startChats(firstAccount, secondAccount);
    await startChats(secondAccount, firstAccount);
    return { id, devices: [...firstAccount, ...secondAccount] };
}

async function createRoom(accounts) {
    const [admin, ...members] = await Promise.all(accounts.map(([device]) => device.getDevice()));
    const roomId = await admin.messenger.rooms.create({ name: 'Fault test' });
    for (const member of members) {
        await joinTestRoom({ roomId, admin, member });
    }
    const devices = accounts.flat();
    await Promise.all(devices.map(async device => (await device.getDevice()).messenger.rooms.refresh(roomId)));
    return { id: roomId, devices };
}

/**
 * Gives every account a chat with the next one, and puts every account in at least one room.
 *
 * @returns {Promise<{id: string, devices: object[]}[]>}
 */
export async function createConversations(devices) {
    const accountIds = [...new Set(devices.map(device => device.accountId))];
    const accounts = accountIds.map(accountId => devices.filter(device => device.accountId === accountId));
    const getAccount = index => accounts[index % accounts.length];
    const conversations = [];
    for (const index of accounts.keys()) {
        conversations.push(await createDirectChat(getAccount(index), getAccount(index + 1)));
        if (index % (ROOM_MEMBER_COUNT - 1) === 0) {
            const members = Array.from({ length: ROOM_MEMBER_COUNT }, (_, offset) => getAccount(index + offset));
            conversations.push(await createRoom(members));
        }
    }
    return conversations;
}
