import fs from 'node:fs/promises';

import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import {
    createAcceptedChat,
    createRandomFile,
    listDeviceFiles,
    listFiles,
    pickDocuments,
    readAttachment,
    sendFiles,
    stallNextTransfer,
    waitForMessage,
    waitUntilStored,
} from '../../../../dev/testing/media/attachmentActions';
import { startTestDevice } from '../../../../dev/testing/testDevice';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { SEGMENT_BYTES } from '../blobDownload';

const fixture = setUpDeviceFixture();

/** Sends `file` while the recipient is locked, and resolves once the server has accepted the message. */
async function sendToLockedRecipient(file) {
    const { alice, bob, chatId } = await createAcceptedChat(fixture);
    await bob.stop();
    const { key } = await sendFiles(alice, chatId, [file]);
    return { bob, message: await alice.waitForStatus(key, 'sent') };
}

async function waitForDownloadError(device, messageKey) {
    return (await waitForMessage(device, messageKey, ({ local }) => local.downloadErrorCode)).local.downloadErrorCode;
}

async function findBlobPath({ content }) {
    const [row] = await fixture.server.query('SELECT object_key FROM attachments WHERE id = $1', [
        content.attachment_id,
    ]);
    return (await listFiles(fixture.server.attachmentDirectory)).find(filePath => filePath.endsWith(row.object_key));
}

describe('an upload', () => {
    test('does not hold up a text message', async () => {
        const { alice, bob, chatId } = await createAcceptedChat(fixture);
        const uploadStarted = stallNextTransfer(alice, 'upload');
        await sendFiles(alice, chatId, [createRandomFile(10)]);
        await uploadStarted;

        await alice.sendText(chatId, 'On its way');

        await bob.waitForText(chatId, 'On its way');
    });

    test('continues after a lock', async () => {
        const { alice, bob, chatId } = await createAcceptedChat(fixture);
        const uploadStarted = stallNextTransfer(alice, 'upload');
        const { key } = await sendFiles(alice, chatId, [createRandomFile(10)]);
        await uploadStarted;

        await alice.restart();

        await waitUntilStored(bob, key);
    });

    test('waits while the device is offline', async () => {
        const { alice, bob, chatId } = await createAcceptedChat(fixture);
        alice.adapters.network.setOnline(false);
        const { key } = await sendFiles(alice, chatId, [createRandomFile(10)]);
        expect((await waitUntilStored(alice, key)).status).toBe('sending');

        alice.adapters.network.setOnline(true);

        await waitUntilStored(bob, key);
    });

    test('that the server refuses fails the message, and Retry sends it', async () => {
        const { alice, bob, chatId } = await createAcceptedChat(fixture);
        jest.spyOn(alice.adapters.transfers, 'upload').mockResolvedValueOnce({
            status: 507,
            body: '{"error_code":"storage_full"}',
        });
        const { key } = await sendFiles(alice, chatId, [createRandomFile(10)]);
        expect((await alice.waitForStatus(key, 'failed')).failureCode).toBe('storage_full');

        await alice.messenger.attachments.retry(key);

        await waitUntilStored(bob, key);
    });

    test('that is cancelled fails the message and keeps the file', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        const uploadStarted = stallNextTransfer(alice, 'upload');
        const { key } = await sendFiles(alice, chatId, [createRandomFile(10)]);
        await uploadStarted;

        await alice.messenger.attachments.cancelTransfer(key);

        expect(await alice.waitForStatus(key, 'failed')).toMatchObject({
            failureCode: 'transfer_cancelled',
            local: { isStored: true },
        });
    });

    test('whose blob is gone before the message is sent is repeated by Retry', async () => {
        const { alice, bob, chatId } = await createAcceptedChat(fixture);
        const body = JSON.stringify({ id: crypto.randomUUID() });
        jest.spyOn(alice.adapters.transfers, 'upload').mockResolvedValueOnce({ status: 201, body });
        const { key } = await sendFiles(alice, chatId, [createRandomFile(10)]);
        expect((await alice.waitForStatus(key, 'failed')).failureCode).toBe('attachment_not_found');

        await alice.messenger.attachments.retry(key);

        await waitUntilStored(bob, key);
    });
});

describe('a download', () => {
    test('resumes after a lock from the bytes that it already has', async () => {
        const file = createRandomFile(2 * SEGMENT_BYTES);
        const { bob, message } = await sendToLockedRecipient(file);
        const { transfers } = bob.adapters;
        const originalDownload = transfers.download;
        const secondRequestStarted = new Promise(resolve => {
            transfers.download = options => {
                transfers.download = originalDownload;
                resolve(stallNextTransfer(bob, 'download'));
                return originalDownload(options);
            };
        });
        await bob.start();
        await secondRequestStarted;
        const download = jest.spyOn(transfers, 'download');

        await bob.restart();

        expect((await readAttachment(bob, await waitUntilStored(bob, message.key))).equals(file.bytes)).toBe(true);
        expect(download.mock.calls[0][0].headers.Range).toBe(`bytes=${SEGMENT_BYTES}-${2 * SEGMENT_BYTES - 1}`);
    });

    test('of an expired blob says so', async () => {
        const { bob, message } = await sendToLockedRecipient(createRandomFile(10));
        await fixture.server.query('DELETE FROM attachment_recipients WHERE attachment_id = $1', [
            message.content.attachment_id,
        ]);

        await bob.start();

        expect(await waitForDownloadError(bob, message.key)).toBe('attachment_expired');
    });

    test.each([
        ['truncated', blob => blob.subarray(0, -1)],
        ['altered', blob => blob.reverse()],
    ])('of a %s blob is rejected and leaves no file', async (_description, damageBlob) => {
        const { bob, message } = await sendToLockedRecipient(createRandomFile(10));
        const blobPath = await findBlobPath(message);
        await fs.writeFile(blobPath, damageBlob(await fs.readFile(blobPath)));

        await bob.start();

        expect(await waitForDownloadError(bob, message.key)).toBe('attachment_corrupt');
        expect(await listDeviceFiles(bob)).toEqual([]);
    });

    test('onto a full disk says so, and succeeds once there is room', async () => {
        const { bob, message } = await sendToLockedRecipient(createRandomFile(10));
        const getFreeBytes = jest.spyOn(bob.adapters.files, 'getFreeBytes').mockResolvedValue(0);
        await bob.start();
        expect(await waitForDownloadError(bob, message.key)).toBe('device_storage_full');

        getFreeBytes.mockRestore();
        await bob.messenger.attachments.download(message.key);

        await waitUntilStored(bob, message.key);
    });

    test('that is cancelled does not start again by itself', async () => {
        const { bob, message } = await sendToLockedRecipient(createRandomFile(10));
        const downloadStarted = stallNextTransfer(bob, 'download');
        await bob.start();
        await downloadStarted;

        await bob.messenger.attachments.cancelTransfer(message.key);
        await bob.messenger.attachments.downloadAutomatically(message.key);

        expect(bob.messenger.attachments.getProgressByMessageKey()).toEqual({});
    });
});

describe('an import', () => {
    test('onto a full disk says so', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        jest.spyOn(alice.adapters.files, 'getFreeBytes').mockResolvedValue(0);

        await pickDocuments(alice, chatId, [createRandomFile(10)]);

        expect(await waitUntil(() => alice.messenger.attachments.listImports()[0].errorCode)).toBe(
            'device_storage_full',
        );
    });

    test('that was sent and then ended with the process fails its message', async () => {
        const { alice, chatId } = await createAcceptedChat(fixture);
        jest.spyOn(alice.adapters.pickers, 'copyDocument').mockReturnValue(new Promise(() => {}));
        const { key } = await sendFiles(alice, chatId, [createRandomFile(10)]);
        await alice.stop();

        const relaunched = await startTestDevice(alice);

        const message = await relaunched.waitForStatus(key, 'failed').finally(relaunched.stop);
        expect(message.failureCode).toBe('attachment_import_interrupted');
    });
});
