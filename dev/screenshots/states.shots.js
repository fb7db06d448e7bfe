// States that need a slow or broken device, or a slow server.
import { getMessage } from '../../e2e/support/conversation';
import { startChatWithPeer, test } from '../../e2e/support/peers';
import { capture, expect, getButton, getText, openChat, openSetting, unlock, waitForChats } from './support';

const MESSAGE_TEXT = 'Stored before the failure';

/** Cold-starts `device` at Lock with a message store whose reads `setStorageMode` controls. */
async function launchWithFaultyStorage(device) {
    await device.launch();
    await device.page.evaluate(() => {
        const { keyValueStorage } = window.preview.adapters;
        const { open } = keyValueStorage;
        keyValueStorage.open = databaseName => {
            const database = open(databaseName);
            const readers = {
                normal: names => database.getMany(names),
                stalled: () => new Promise(() => {}),
                failing: () => Promise.reject(new Error('Storage read failed')),
                empty: async () => ({}),
            };
            return { ...database, getMany: names => readers[window.storageMode ?? 'normal'](names) };
        };
    });
}

const setStorageMode = ({ page }, mode) => page.evaluate(value => (window.storageMode = value), mode);

async function openDeviceWithChat({ openSignedUpDevice, openPeer }) {
    const [device, peer] = await Promise.all([openSignedUpDevice('river_owl'), openPeer('marsh_fox')]);
    const conversationId = await startChatWithPeer(device, peer);
    await peer.sendText(conversationId, MESSAGE_TEXT);
    await expect(getMessage(device, MESSAGE_TEXT)).toBeVisible();
    return { device, peer, conversationId };
}

async function expectAndCapture(device, expectedText, name) {
    await expect(getText(device, expectedText)).toBeVisible();
    await capture(device, name);
}

test('start-up failure', async ({ openDevice }) => {
    const device = await openDevice('first');
    await device.page.addInitScript(() => {
        Storage.prototype.getItem = Storage.prototype.removeItem = () => {
            throw new Error('Storage access failed');
        };
    });
    await device.launch();
    await expectAndCapture(device, 'Tacet couldn’t start', 'start-up-failed');
});

test('render error', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    // Settings reads the version while it renders.
    await device.page.evaluate(() => {
        Object.defineProperty(window.preview.adapters.config, 'appVersion', {
            get() {
                throw new Error('Version read failed');
            },
        });
    });
    await getButton(device, 'Settings').click();
    await expectAndCapture(device, 'Your chats are safe on this device.', 'render-failed');

    await getButton(device, 'Retry').click();
    await waitForChats(device);
});

test('unreadable chat list', async ({ openSignedUpDevice, openPeer }) => {
    const { device } = await openDeviceWithChat({ openSignedUpDevice, openPeer });
    await device.launch();
    await device.page.evaluate(() => {
        const { crypto } = window.preview.adapters;
        const { decryptAesGcm } = crypto;
        crypto.decryptAesGcm = options => {
            if (new TextDecoder().decode(options.associatedData).includes('conversations/recent')) {
                throw new Error('Authentication tag mismatch');
            }
            return decryptAesGcm(options);
        };
    });
    await unlock(device);
    await expectAndCapture(device, 'Your chats didn’t open', 'chats-failed');
});

test('slow chat list', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    await launchWithFaultyStorage(device);
    await device.page.evaluate(() => {
        const { crypto } = window.preview.adapters;
        const { computeHmacSha256 } = crypto;
        crypto.computeHmacSha256 = (key, recordName) => {
            if (new TextDecoder().decode(recordName) === 'conversations/recent') {
                window.storageMode = 'stalled';
            }
            return computeHmacSha256(key, recordName);
        };
    });
    await unlock(device);
    await expect(device.page.getByRole('progressbar').first()).toBeVisible();
    await capture(device, 'chats-loading');
});

test('unreadable and slow messages', async ({ openSignedUpDevice, openPeer }) => {
    const { device } = await openDeviceWithChat({ openSignedUpDevice, openPeer });
    await launchWithFaultyStorage(device);
    await unlock(device);
    await expect(getText(device, MESSAGE_TEXT)).toBeVisible();

    await setStorageMode(device, 'failing');
    await openChat(device, 'marsh_fox');
    await expectAndCapture(device, 'Your messages didn’t load', 'messages-failed');

    await setStorageMode(device, 'stalled');
    await getButton(device, 'Retry').click();
    await expect(device.page.getByRole('progressbar')).toBeVisible();
    await capture(device, 'messages-loading');
});

test('chat removed while locked', async ({ openSignedUpDevice, openPeer }) => {
    const { device } = await openDeviceWithChat({ openSignedUpDevice, openPeer });
    await launchWithFaultyStorage(device);
    await unlock(device);
    await openChat(device, 'marsh_fox');
    await expect(getMessage(device, MESSAGE_TEXT)).toBeVisible();

    await device.setAppState('background');
    await setStorageMode(device, 'empty');
    await device.setAppState('active');
    await unlock(device);
    await expectAndCapture(device, 'This chat is gone', 'chat-gone');
});

test('damaged message', async ({ openSignedUpDevice, openPeer, server }) => {
    const { device, peer, conversationId } = await openDeviceWithChat({ openSignedUpDevice, openPeer });
    await device.setOnline(false);
    await peer.waitForStatus((await peer.sendText(conversationId, 'Damaged on the way')).key, 'sent');
    await server.query('UPDATE envelopes SET ciphertext = set_byte(ciphertext, 0, 255 - get_byte(ciphertext, 0))');
    await device.setOnline(true);
    await expectAndCapture(device, 'damaged or altered', 'undecryptable');
});

test('slow server', async ({ openSignedUpDevice }) => {
    const device = await openSignedUpDevice('river_owl');
    // A request that no handler answers stays pending.
    await device.page.route('**/device-keys', () => {});
    await openSetting(device, 'Devices');
    await expect(device.page.getByRole('progressbar')).toBeVisible();
    await capture(device, 'devices-loading');
});
