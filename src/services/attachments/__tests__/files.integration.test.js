import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import {
    createAcceptedChat,
    createRandomFile,
    listDeviceFiles,
    pickDocuments,
    readAttachment,
    sendFiles,
    waitForDraftItems,
    waitUntilNoDeviceFiles,
    waitUntilStored,
} from '../../../../dev/testing/media/attachmentActions';
import { readRotatedVideo } from '../../../../dev/testing/media/fixtures';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { clearTemporaryFiles, eraseAttachmentFiles } from '../temporaryFiles';

const fixture = setUpDeviceFixture();

/** Resolves once both devices have stored `file`. `message` is the recipient's. */
async function deliverFile(file = createRandomFile(100)) {
    const chat = await createAcceptedChat(fixture);
    const { key } = await sendFiles(chat.alice, chat.chatId, [file]);
    return { ...chat, file, message: await waitUntilStored(chat.bob, key) };
}

function createDeferred() {
    const deferred = {};
    deferred.promise = new Promise(resolve => (deferred.resolve = resolve));
    return deferred;
}

const waitUntilNoPlaintext = (device, file) =>
    waitUntil(async () => (await listDeviceFiles(device, file.bytes)).length === 0);

describe('plaintext', () => {
    test('is on neither device after a delivery', async () => {
        const { alice, bob, file } = await deliverFile();

        expect([...(await listDeviceFiles(alice, file.bytes)), ...(await listDeviceFiles(bob, file.bytes))]).toEqual(
            [],
        );
    });

    test('of a viewed file is removed when its last view closes', async () => {
        const { bob, file, message } = await deliverFile();
        const views = [1, 2].map(() => bob.messenger.attachments.acquireFile(message));
        await views[0].ready;

        await views[0].release();
        expect(await listDeviceFiles(bob, file.bytes)).toHaveLength(1);
        await views[1].release();

        expect(await listDeviceFiles(bob, file.bytes)).toEqual([]);
    });

    test('of a viewed file is removed by the lock', async () => {
        const { bob, file, message } = await deliverFile();
        await bob.messenger.attachments.acquireFile(message).ready;

        await bob.stop();

        expect(await listDeviceFiles(bob, file.bytes)).toEqual([]);
    });

    test('is not left by a decryption that the lock interrupts', async () => {
        const { bob, file, message } = await deliverFile(createRandomFile(8_000_000));
        const outcome = bob.messenger.attachments.acquireFile(message).ready.catch(error => error.code);

        await bob.stop();

        expect(await outcome).toBe('transfer_cancelled');
        expect(await listDeviceFiles(bob, file.bytes.subarray(0, 100))).toEqual([]);
    });

    test('just passed to another app survives the lock and is removed by the next unlock', async () => {
        const { bob, file, message } = await deliverFile();
        await bob.messenger.attachments.share(message);

        await bob.stop();
        expect(await listDeviceFiles(bob, file.bytes)).toHaveLength(1);
        await bob.start();

        expect(await listDeviceFiles(bob, file.bytes)).toEqual([]);
    });

    test('passed to another app over a minute ago is removed by the lock', async () => {
        const { bob, file, message } = await deliverFile();
        await bob.messenger.attachments.share(message);
        jest.spyOn(bob.adapters.clock, 'getMonotonicTime').mockImplementation(() => performance.now() + 60_000);

        await bob.stop();

        expect(await listDeviceFiles(bob, file.bytes)).toEqual([]);
    });

    test('being imported survives the lock and is removed when the import ends', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        const file = createRandomFile(100);
        const copy = createDeferred();
        alice.adapters.pickers.copyDocument = ({ uri }) => copy.promise.then(() => uri);
        await pickDocuments(alice, chatId, [file]);

        await alice.stop();
        expect(await listDeviceFiles(alice, file.bytes)).toHaveLength(1);
        copy.resolve();

        await waitUntilNoPlaintext(alice, file);
    });

    test('left by a killed process is removed at launch', async () => {
        const { bob, file, message } = await deliverFile();
        await bob.messenger.attachments.acquireFile(message).ready;
        await bob.messenger.attachments.share(message);
        bob.adapters.pickers.queueSelection([file]);
        await bob.adapters.pickers.pickDocuments();
        expect(await listDeviceFiles(bob, file.bytes)).toHaveLength(3);

        await clearTemporaryFiles(bob.adapters);

        expect(await listDeviceFiles(bob, file.bytes)).toEqual([]);
    });
});

describe('the draft', () => {
    test('holds a file that was picked while the app was locked, which was encrypted at once', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        const file = createRandomFile(100);
        const selection = createDeferred();
        const picking = pickDocuments(alice, chatId, selection.promise);
        await alice.stop();
        selection.resolve([file]);
        await picking;
        await waitUntilNoPlaintext(alice, file);

        await alice.start();

        const [item] = await waitForDraftItems(alice, chatId);
        expect(await readAttachment(alice, item)).toEqual(file.bytes);
    });

    test('keeps a caption that was typed while its file was being encrypted', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        const copy = createDeferred();
        alice.adapters.pickers.copyDocument = ({ uri }) => copy.promise.then(() => uri);
        await pickDocuments(alice, chatId, [createRandomFile(10)]);

        await alice.messenger.conversations.updateDraft(chatId, { caption: 'The lease' });
        copy.resolve();
        await waitForDraftItems(alice, chatId);

        expect((await alice.messenger.conversations.get(chatId)).draft.caption).toBe('The lease');
    });

    test('loses its caption with its last file', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        const fileIds = await pickDocuments(alice, chatId, [createRandomFile(10)]);
        await waitForDraftItems(alice, chatId);
        await alice.messenger.conversations.updateDraft(chatId, { caption: 'The lease' });

        await alice.messenger.attachments.removeFromDraft(chatId, fileIds);

        expect((await alice.messenger.conversations.get(chatId)).draft).toBeNull();
    });

    test('holds a voice recording that the lock stopped', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        let durationMs = 0;
        alice.messenger.attachments.startVoiceRecording(chatId, {
            onProgress: progress => ({ durationMs } = progress),
        });
        await waitUntil(() => durationMs > 500);

        await alice.restart();

        expect(await waitForDraftItems(alice, chatId)).toMatchObject([{ content: { kind: 'voice' } }]);
    });
});

describe('no file remains after', () => {
    test('a message is deleted', async () => {
        const { bob, message } = await deliverFile(readRotatedVideo());
        expect(await listDeviceFiles(bob)).toHaveLength(2);

        await bob.messenger.history.deleteMessage(message.key);

        await waitUntilNoDeviceFiles(bob);
    });

    test('a message is deleted for everyone', async () => {
        const { alice, bob, message } = await deliverFile();

        await alice.messenger.composer.deleteForEveryone(message.key);

        await Promise.all([alice, bob].map(waitUntilNoDeviceFiles));
    });

    test('a message disappears while the app is closed', async () => {
        const { alice, bob, chatId } = await createAcceptedChat(fixture);
        await alice.messenger.composer.setTimer(chatId, 300);
        await waitUntilStored(bob, (await sendFiles(alice, chatId, [createRandomFile(10)])).key);
        await bob.stop();

        jest.spyOn(bob.adapters.clock, 'now').mockImplementation(() => Date.now() + 300_000);
        await bob.start();

        await waitUntilNoDeviceFiles(bob);
    });

    test('a message is cancelled during its encryption', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        const copy = createDeferred();
        alice.adapters.pickers.copyDocument = ({ uri }) => copy.promise.then(() => uri);
        const { key } = await sendFiles(alice, chatId, [createRandomFile(10)]);

        await alice.messenger.attachments.cancelTransfer(key);
        copy.resolve();

        await waitUntilNoDeviceFiles(alice);
    });

    test('a file is removed from the draft', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        const fileIds = await pickDocuments(alice, chatId, [createRandomFile(10)]);
        await waitForDraftItems(alice, chatId);

        await alice.messenger.attachments.removeFromDraft(chatId, fileIds);

        await waitUntilNoDeviceFiles(alice);
    });

    test('a chat with a message and a draft is deleted', async () => {
        const { bob, chatId } = await deliverFile();
        await pickDocuments(bob, chatId, [createRandomFile(10)]);
        await waitForDraftItems(bob, chatId);

        await bob.messenger.conversations.remove(chatId);

        await waitUntilNoDeviceFiles(bob);
    });

    test('the account is erased', async () => {
        const { bob } = await deliverFile();
        await bob.stop();

        await eraseAttachmentFiles(bob.adapters, bob.identity.databaseName);

        expect(await listDeviceFiles(bob)).toEqual([]);
    });
});
