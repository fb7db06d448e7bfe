import { MAX_ATTACHMENT_BYTES } from '~/global/limits';

import { setUpDeviceFixture } from '../../../../dev/testing/deviceFixture';
import {
    createAcceptedChat,
    createRandomFile,
    listAttachmentMessages,
    listFiles,
    pickDocuments,
    readAttachment,
    sendFiles,
    waitForDraftItems,
    waitForMessage,
    waitUntilNoDeviceFiles,
    waitUntilStored,
} from '../../../../dev/testing/media/attachmentActions';
import { findMetadataMarkers, readRotatedVideo } from '../../../../dev/testing/media/fixtures';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { PLAINTEXT_CHUNK_BYTES } from '../../crypto/attachmentCipher';
import { MAX_AUTOMATIC_DOWNLOAD_BYTES } from '../downloads';

const fixture = setUpDeviceFixture();

async function isOnServer({ content }) {
    return (await fixture.server.query('SELECT id FROM attachments WHERE id = $1', [content.attachment_id])).length > 0;
}

test.each([0, PLAINTEXT_CHUNK_BYTES, MAX_ATTACHMENT_BYTES])(
    'a file of %i bytes arrives byte for byte',
    async sizeBytes => {
        const { alice, bob, chatId } = await createAcceptedChat(fixture);
        const file = createRandomFile(sizeBytes);

        const { key } = await sendFiles(alice, chatId, [file]);
        await waitForMessage(bob, key);
        await bob.messenger.attachments.download(key);

        expect((await readAttachment(bob, await waitUntilStored(bob, key))).equals(file.bytes)).toBe(true);
        await Promise.all([alice, bob].map(device => device.messenger.conversations.remove(chatId)));
        await Promise.all([alice, bob].map(waitUntilNoDeviceFiles));
    },
);

test.each([
    ['known', MAX_ATTACHMENT_BYTES + 1],
    ['unknown to the picker', null],
])('a file over the limit whose size is %s is refused before any encryption', async (_description, sizeBytes) => {
    const { alice, chatId } = await createAcceptedChat(fixture);
    const append = jest.spyOn(alice.adapters.files, 'append');

    await pickDocuments(alice, chatId, [
        { name: 'large.bin', bytes: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1), sizeBytes },
    ]);

    expect(await waitUntil(() => alice.messenger.attachments.listImports()[0].errorCode)).toBe('attachment_too_large');
    expect(append).not.toHaveBeenCalled();
    await waitUntilNoDeviceFiles(alice);
});

test('thirty photos arrive in the order in which they were picked', async () => {
    const { alice, bob, chatId } = await createAcceptedChat(fixture);
    const sizes = Array.from({ length: 30 }, (_, index) => (index % 2 === 0 ? 300_000 : 100) + index);
    alice.adapters.pickers.queueSelection(sizes.map(sizeBytes => createRandomFile(sizeBytes)));

    const fileIds = await alice.messenger.attachments.pickMedia(chatId, 'photo');
    await alice.messenger.attachments.sendDraft(chatId, { fileIds });

    await waitForMessage(bob, (await listAttachmentMessages(alice, chatId)).at(-1).key);
    expect((await listAttachmentMessages(bob, chatId)).map(message => message.content.size_bytes)).toEqual(sizes);
});

test('a thirty-first file is refused', async () => {
    const { alice, chatId } = await createAcceptedChat(fixture);

    const fileIds = await pickDocuments(
        alice,
        chatId,
        Array.from({ length: 31 }, () => createRandomFile(1)),
    );

    expect(fileIds).toHaveLength(30);
    expect(alice.messenger.attachments.listImports().at(-1).errorCode).toBe('too_many_attachments');
});

test('only the first file carries the caption and the reply', async () => {
    const { alice, bob, chatId } = await createAcceptedChat(fixture);
    const { key: replyTo } = await alice.sendText(chatId, 'Which one?');
    await alice.messenger.conversations.updateDraft(chatId, { replyTo });
    const fileIds = await pickDocuments(alice, chatId, [createRandomFile(1), createRandomFile(2)]);

    await alice.messenger.attachments.sendDraft(chatId, { fileIds, caption: ' These two ' });

    await waitForMessage(bob, (await listAttachmentMessages(alice, chatId)).at(-1).key);
    expect((await listAttachmentMessages(bob, chatId)).map(({ content }) => [content.text, content.reply_to])).toEqual([
        ['These two', replyTo],
        [undefined, undefined],
    ]);
});

test('a video arrives without its location, also when it is picked as a file', async () => {
    const { alice, bob, chatId } = await createAcceptedChat(fixture);

    const { key } = await sendFiles(alice, chatId, [readRotatedVideo()]);

    expect(findMetadataMarkers(await readAttachment(bob, await waitUntilStored(bob, key)))).toEqual([]);
});

test.each([
    ['../../secret.txt', '.._.._secret.txt'],
    ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
    ['Re\u0301sume\u0301.pdf', 'Résumé.pdf'],
    [`${'n'.repeat(296)}.pdf`, expect.stringMatching(/^n{200,}.*\.pdf$/)],
])('a peer’s file name %j is readable and never becomes a path', async (fileName, expectedName) => {
    const { alice, bob, chatId } = await createAcceptedChat(fixture);
    await pickDocuments(alice, chatId, [createRandomFile(10)]);
    // Replaces the name in the draft, as a modified app could.
    const [item] = await waitForDraftItems(alice, chatId);
    const attachments = [{ ...item, content: { ...item.content, file_name: fileName } }];
    await alice.messenger.conversations.updateDraft(chatId, { attachments });

    await alice.messenger.attachments.sendDraft(chatId, { fileIds: [item.local.fileId] });
    const message = await waitUntilStored(bob, (await listAttachmentMessages(alice, chatId))[0].key);
    await bob.messenger.attachments.share(message);

    expect(message.content.file_name).toEqual(expectedName);
    expect((await listFiles(bob.adapters.storage.fileDirectory)).sort()).toEqual([
        expect.stringMatching(/\/cache\/plaintext-export\/[0-9a-f-]{36}\/[^/]+\.(txt|exe|pdf)$/),
        expect.stringMatching(/\/documents\/attachments\/[^/]+\/[0-9a-f-]{36}$/),
    ]);
});

test('a file over 10 MB is not downloaded by itself', async () => {
    const { alice, bob, chatId } = await createAcceptedChat(fixture);

    const large = await sendFiles(alice, chatId, [createRandomFile(MAX_AUTOMATIC_DOWNLOAD_BYTES + 1)]);
    const small = await sendFiles(alice, chatId, [createRandomFile(MAX_AUTOMATIC_DOWNLOAD_BYTES)]);
    await waitUntilStored(bob, small.key);

    expect((await waitForMessage(bob, large.key)).local).toEqual({});
});

test('a file in a message request is downloaded only once the request is accepted', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    const { key } = await sendFiles(alice, chatId, [createRandomFile(10)]);
    await waitForMessage(bob, key);
    await bob.messenger.attachments.download(key);
    await bob.restart();
    expect((await waitForMessage(bob, key)).local).toEqual({});

    await bob.messenger.contacts.acceptRequest(chatId);

    await waitUntilStored(bob, key);
});

test('the blob is gone after the last member of a room has confirmed it', async () => {
    const { roomId, admin, members } = await fixture.createRoom({ memberCount: 2 });
    await members[1].stop();
    const confirm = jest.spyOn(members[0].api, 'confirmAttachment');
    const { key } = await sendFiles(admin, roomId, [createRandomFile(10)]);
    const message = await waitUntilStored(members[0], key);
    await waitUntil(() => confirm.mock.results[0]?.value.then(() => true));
    expect(await isOnServer(message)).toBe(true);

    await members[1].start();

    await waitUntil(async () => !(await isOnServer(message)));
    expect((await waitForMessage(members[1], key)).local.isStored).toBe(true);
});

test('the blob is gone after the recipient deletes the message without downloading it', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    const message = await waitForMessage(bob, (await sendFiles(alice, chatId, [createRandomFile(10)])).key);

    await bob.messenger.history.deleteMessage(message.key);

    await waitUntil(async () => !(await isOnServer(message)));
});

test('the sender’s other device gets the file too', async () => {
    const { alice, chatId } = await createAcceptedChat(fixture);
    const secondDevice = await fixture.addDevice(alice);
    const file = createRandomFile(10);

    const { key } = await sendFiles(alice, chatId, [file]);

    expect(await readAttachment(secondDevice, await waitUntilStored(secondDevice, key))).toEqual(file.bytes);
});

test('a forwarded file is uploaded again under a new key and ID', async () => {
    const { alice, bob, chatId } = await createAcceptedChat(fixture);
    const carol = await fixture.createDevice();
    await carol.startChat(bob);
    const file = createRandomFile(PLAINTEXT_CHUNK_BYTES + 5);
    const original = await waitUntilStored(bob, (await sendFiles(alice, chatId, [file])).key);

    const { key } = await bob.messenger.attachments.forward(original.key, await bob.startChat(carol));

    const forwarded = await waitUntilStored(carol, key);
    expect((await readAttachment(carol, forwarded)).equals(file.bytes)).toBe(true);
    expect(forwarded.content.is_forwarded).toBe(true);
    expect(forwarded.content.key).not.toBe(original.content.key);
    expect(forwarded.content.attachment_id).not.toBe(original.content.attachment_id);
});

test('a file that is not downloaded cannot be forwarded', async () => {
    const { alice, bob, chatId } = await fixture.createChat();
    const { key } = await waitForMessage(bob, (await sendFiles(alice, chatId, [createRandomFile(10)])).key);

    await expect(bob.messenger.attachments.forward(key, chatId)).rejects.toMatchObject({
        code: 'attachment_not_downloaded',
    });
});
