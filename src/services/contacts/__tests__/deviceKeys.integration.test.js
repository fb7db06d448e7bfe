import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const fixture = setUpDeviceFixture();

const getCode = device => device.messenger.contacts.getOwnCode();
const scanCode = async (scanner, owner) => scanner.messenger.contacts.resolveCode((await getCode(owner)).code);

describe('a peer’s new key', () => {
    test('gets a message that was queued before it existed', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        alice.adapters.network.setOnline(false);
        await alice.sendText(chatId, 'hello');
        const newPhone = await fixture.addDevice(bob, { revokedKeyIds: [bob.identity.deviceKeyId] });

        alice.adapters.network.setOnline(true);

        expect(await newPhone.waitForText(chatId, 'hello')).toBeTruthy();
    });

    test('causes one notice, with its fingerprint', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        const tablet = await fixture.addDevice(bob);

        await alice.sendText(chatId, 'hello');
        await tablet.waitForText(chatId, 'hello');
        await tablet.sendText(chatId, 'reply');
        await alice.waitForText(chatId, 'reply');
        await alice.messenger.contacts.refresh(bob.accountId);

        expect(await alice.listNotices(chatId)).toEqual([
            { kind: 'key_changed', username: bob.username, fingerprints: [(await getCode(tablet)).fingerprint] },
        ]);
    });

    test('has its notice before the first message that is sealed to it', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        await fixture.addDevice(bob);

        await alice.sendText(chatId, 'hello');
        await waitUntil(() => alice.messenger.outbox.isEmpty());

        expect(await alice.listMessages(chatId)).toMatchObject([
            { content: { kind: 'key_changed' } },
            { type: 'text' },
        ]);
    });

    test('has its notice before its first message', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        const tablet = await fixture.addDevice(bob);

        await tablet.sendText(await tablet.startChat(alice), 'hello');
        await alice.waitForText(chatId, 'hello');

        expect(await alice.listMessages(chatId)).toMatchObject([
            { content: { kind: 'key_changed' } },
            { type: 'text' },
        ]);
    });

    test('has its notice before a message that it sent before being revoked', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        await alice.stop();
        const tablet = await fixture.addDevice(bob);
        await tablet.waitForStatus((await tablet.sendText(await tablet.startChat(alice), 'hello')).key, 'sent');
        await bob.api.revokeDeviceKey(tablet.identity.deviceKeyId);

        await alice.start();
        await alice.waitForText(chatId, 'hello');

        expect(await alice.listMessages(chatId)).toMatchObject([
            { content: { kind: 'key_changed' } },
            { type: 'text' },
        ]);
    });

    test('has its notice in a chat that starts after it was pinned', async () => {
        const [alice, bob] = await Promise.all([fixture.createDevice(), fixture.createDevice()]);
        await alice.messenger.contacts.findByUsername(bob.username);
        await fixture.addDevice(bob);

        const chatId = await alice.startChat(bob);

        expect(await alice.listNotices(chatId, 'key_changed')).toHaveLength(1);
    });

    test('fails the message when it is low-order', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        await fixture.replacePublicKey(bob, new Uint8Array(32));
        await alice.messenger.contacts.refresh(bob.accountId);

        const message = await alice.sendText(chatId, 'hello');

        expect(await alice.waitForStatus(message.key, 'failed')).toMatchObject({ failureCode: 'device_key_invalid' });
    });
});

describe('verification', () => {
    test('a scan verifies a contact with one device', async () => {
        const { alice, bob } = await fixture.createChat();

        expect(await scanCode(alice, bob)).toMatchObject({ status: 'verified', contact: { isVerified: true } });
    });

    test('a contact with two devices needs two scans', async () => {
        const { alice, bob } = await fixture.createChat();
        const tablet = await fixture.addDevice(bob);

        expect((await scanCode(alice, bob)).contact.isVerified).toBe(false);
        expect((await scanCode(alice, tablet)).contact.isVerified).toBe(true);
    });

    test('a substituted key is a mismatch, although the server’s fingerprint field matches', async () => {
        const [alice, bob] = await Promise.all([fixture.createDevice(), fixture.createDevice()]);
        await fixture.replacePublicKey(bob, alice.adapters.crypto.generateRandomBytes(32));

        expect(await scanCode(alice, bob)).toMatchObject({ status: 'mismatch', contact: { isVerified: false } });
    });

    async function queueMessageForUnapprovedKey() {
        const { alice, bob, chatId } = await fixture.createChat();
        await scanCode(alice, bob);
        const tablet = await fixture.addDevice(bob);
        await alice.sendText(chatId, 'hello');
        await waitUntil(async () => (await alice.messenger.contacts.listAwaitingApproval(chatId)).length > 0);
        return { alice, bob, tablet, chatId };
    }

    test('nothing is sealed to a verified contact’s new key before approval', async () => {
        const { alice, tablet } = await queueMessageForUnapprovedKey();

        await alice.stop();

        expect(JSON.stringify(alice.socket.listOutgoing('send'))).not.toContain(tablet.identity.deviceKeyId);
    });

    test('accepting the new key releases the waiting message', async () => {
        const { alice, bob, tablet, chatId } = await queueMessageForUnapprovedKey();

        await alice.messenger.contacts.acceptKeys(bob.accountId);

        expect(await tablet.waitForText(chatId, 'hello')).toBeTruthy();
    });

    test('scanning the new key releases the waiting message', async () => {
        const { alice, tablet, chatId } = await queueMessageForUnapprovedKey();

        await scanCode(alice, tablet);

        expect(await tablet.waitForText(chatId, 'hello')).toBeTruthy();
    });
});

describe('signing in again after this device’s key was revoked', () => {
    async function replaceKeyWithQueuedMessage() {
        const { alice, bob, chatId } = await fixture.createChat();
        await alice.waitForStatus((await alice.sendText(chatId, 'old key')).key, 'delivered');
        alice.adapters.network.setOnline(false);
        await alice.sendText(chatId, 'queued');
        await alice.stop();
        const { storage } = alice.adapters;
        const renewedAlice = await fixture.addDevice(alice, { storage, revokedKeyIds: [alice.identity.deviceKeyId] });
        return { renewedAlice, bob, chatId };
    }

    test('sends what was queued under the old key', async () => {
        const { bob, chatId } = await replaceKeyWithQueuedMessage();

        expect(await bob.waitForText(chatId, 'queued')).toBeTruthy();
    });

    test('raises no alert for the device itself', async () => {
        const { contacts } = (await replaceKeyWithQueuedMessage()).renewedAlice.messenger;

        await contacts.listOwnDevices();

        expect(await contacts.getNewDeviceAlerts()).toEqual([]);
    });
});

describe('the user’s own devices', () => {
    const waitForAlert = device => waitUntil(async () => (await device.messenger.contacts.getNewDeviceAlerts())[0]);

    test('a new sign-in raises an alert on the earlier device', async () => {
        const phone = await fixture.createDevice();

        const tablet = await fixture.addDevice(phone);

        expect(await waitForAlert(phone)).toMatchObject({ fingerprint: (await getCode(tablet)).fingerprint });
    });

    test('the new device has no alert for the earlier one', async () => {
        const tablet = await fixture.addDevice(await fixture.createDevice());

        expect(await tablet.messenger.contacts.listOwnDevices()).toHaveLength(2);
        expect(await tablet.messenger.contacts.getNewDeviceAlerts()).toEqual([]);
    });

    test('a dismissed alert does not return', async () => {
        const phone = await fixture.createDevice();
        await fixture.addDevice(phone);

        await phone.messenger.contacts.dismissNewDeviceAlert((await waitForAlert(phone)).id);
        await phone.restart();
        await phone.messenger.contacts.listOwnDevices();

        expect(await phone.messenger.contacts.getNewDeviceAlerts()).toEqual([]);
    });

    test('a revoked device’s socket closes at once', async () => {
        const phone = await fixture.createDevice();
        const tablet = await fixture.addDevice(phone);

        await phone.api.revokeDeviceKey(tablet.identity.deviceKeyId);

        expect(await waitUntil(() => tablet.unauthorizedReasons[0], { timeoutMs: 5000 })).toBe('revoked');
    });

    test('a receipt from the user’s own device is not "delivered"', async () => {
        const { alice, bob, chatId } = await fixture.createChat();
        const tablet = await fixture.addDevice(alice);
        await bob.stop();

        const message = await alice.sendText(chatId, 'hello');
        await tablet.waitForText(chatId, 'hello');
        await fixture.waitUntilDrained(tablet);

        expect(await alice.messenger.history.getMessage(message.key)).toMatchObject({ status: 'sent' });
    });

    test('two devices converge after changing one chat while offline', async () => {
        const { alice: phone, bob, chatId } = await fixture.createChat();
        const tablet = await fixture.addDevice(phone);
        const devices = [phone, tablet, bob];
        const editedMessage = await phone.sendText(chatId, 'original');
        const deletedMessage = await phone.sendText(chatId, 'regretted');
        await tablet.waitForText(chatId, 'regretted');
        [phone, tablet].forEach(device => device.adapters.network.setOnline(false));
        await phone.messenger.composer.edit(editedMessage.key, 'edited on the phone');
        await phone.messenger.composer.react(editedMessage.key, '👍');
        await phone.messenger.composer.edit(deletedMessage.key, 'edited too late');
        await tablet.messenger.composer.edit(editedMessage.key, 'edited on the tablet');
        await tablet.messenger.composer.react(editedMessage.key, '❤️');
        await tablet.messenger.composer.deleteForEveryone(deletedMessage.key);
        await phone.sendText(chatId, 'phone is done');
        await tablet.sendText(chatId, 'tablet is done');

        [phone, tablet].forEach(device => device.adapters.network.setOnline(true));
        const [phoneState, tabletState, bobState] = await Promise.all(
            devices.map(async device => {
                await device.waitForText(chatId, 'phone is done');
                await device.waitForText(chatId, 'tablet is done');
                const { content, reactions } = await device.messenger.history.getMessage(editedMessage.key);
                const { type } = await device.messenger.history.getMessage(deletedMessage.key);
                return { content, reactions, type };
            }),
        );

        expect(phoneState).toMatchObject({ type: 'deleted', reactions: [{ accountId: phone.accountId }] });
        expect([tabletState, bobState]).toEqual([phoneState, phoneState]);
    });
});
