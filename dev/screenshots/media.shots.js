import fs from 'node:fs/promises';

import { allowMicrophone, pickFiles, sendFiles, sendPreview, waitForRecordingTime } from '../../e2e/support/media';
import { createPdf, readRotatedVideo } from '../testing/media/fixtures';
import { createTestDevice } from '../testing/testDevice';
import { capture, expect, getButton, getField, getText, goBack, openChat, startChat, test } from './support';
import { drawLandscape } from './support/landscapes';

const BLOB_URL_PATTERN = /\/attachments\/[^/]+$/;
const LONG_FILE_NAME = `${'Minutes of the extraordinary general meeting, '.repeat(5)}final.docx`;

async function openChatWithPeer({ openSignedUpDevice, server }) {
    const peer = await createTestDevice({ serverUrl: server.url, username: 'marsh_fox' });
    await peer.stop();
    const device = await openSignedUpDevice('river_owl');
    await startChat(device, 'marsh_fox');
    return device;
}

async function recordVoiceMessage(device) {
    await allowMicrophone(device);
    await getButton(device, 'Record voice message').click();
    await waitForRecordingTime(device, 3);
    await getButton(device, 'Stop recording').click();
    await getButton(device, 'Send').click();
}

async function openSharedMedia(device, peerName) {
    await device.page.getByRole('button', { name: peerName }).click();
    await getButton(device, /^Shared media/).click();
}

test('attaching', async ({ openSignedUpDevice, server }, testInfo) => {
    const device = await openChatWithPeer({ openSignedUpDevice, server });
    await getButton(device, 'Attach').click();
    await capture(device, 'attach-sheet');
    const chooser = device.page.waitForEvent('filechooser');
    await getButton(device, 'File').click();
    const oversizedPath = testInfo.outputPath('Holiday backup.zip');
    await fs.writeFile(oversizedPath, '');
    await fs.truncate(oversizedPath, 150 * 1024 * 1024);
    await (await chooser).setFiles(oversizedPath);
    await capture(device, 'too-large');
    await getButton(device, 'Dismiss').click();

    await pickFiles(device, 'Photo', await Promise.all([0, 1, 2, 3].map(index => drawLandscape(device, { index }))));
    await getField(device, 'Caption').fill('From the ridge this morning');
    await capture(device, 'preview-photos');
    await goBack(device);
    await capture(device, 'draft-bar');
    await getButton(device, 'Discard attachments').click();
    await capture(device, 'discard-draft');
    await getButton(device, 'Discard').click();

    await pickFiles(device, 'File', [createPdf()]);
    await expect(getText(device, /^PDF · /)).toBeVisible();
    await capture(device, 'preview-file');
    await device.page.route('**/attachments', () => {});
    await sendPreview(device);
    await sendFiles(device, 'Photo', [await drawLandscape(device, { index: 1 })]);
    await capture(device, 'uploading');
    await getButton(device, 'Cancel upload').last().click();
    await expect(getButton(device, 'Retry')).toBeVisible();
    await capture(device, 'upload-stopped');
});

test('camera', async ({ openSignedUpDevice, server }) => {
    const device = await openChatWithPeer({ openSignedUpDevice, server });
    await allowMicrophone(device);
    async function openCamera(permissionStatus) {
        await device.setCameraPermission(permissionStatus);
        await getButton(device, 'Attach').click();
        await getButton(device, 'Camera').click();
    }

    await openCamera('denied');
    await capture(device, 'camera-denied');
    await goBack(device);
    await openCamera('undetermined');
    await capture(device, 'camera-permission');
    await getButton(device, 'Allow camera').click();
    await expect(getButton(device, 'Take photo')).toBeEnabled();
    await capture(device, 'camera');
    await device.page.getByRole('tab', { name: 'Video' }).click();
    await getButton(device, 'Record video').click();
    await capture(device, 'camera-recording');
    await getButton(device, 'Stop recording').click();
    await expect(device.page.getByLabel('Video', { exact: true })).toBeVisible();
    await capture(device, 'preview-video');
});

test('voice', async ({ openSignedUpDevice, server }) => {
    const device = await openChatWithPeer({ openSignedUpDevice, server });
    await getButton(device, 'Record voice message').click();
    await expect(getText(device, 'Microphone access is off')).toBeVisible();
    await capture(device, 'microphone-denied');
    await getButton(device, 'Not now').click();

    await allowMicrophone(device);
    await getButton(device, 'Record voice message').click();
    await waitForRecordingTime(device, 4);
    await capture(device, 'voice-recording');
    await getButton(device, 'Stop recording').click();
    await device.page.getByRole('slider').click();
    await capture(device, 'voice-review');
    await goBack(device);
    await openChat(device, 'marsh_fox');
    await openSharedMedia(device, 'marsh_fox');
    await capture(device, 'shared-empty');
});

test('receiving', async ({ openSignedUpDevice }) => {
    const sender = await openSignedUpDevice('marsh_fox');
    const device = await openSignedUpDevice('river_owl');
    await startChat(sender, 'river_owl');
    await sendFiles(
        sender,
        'Photo',
        [await drawLandscape(sender, { index: 0 })],
        'The view from the hut. Worth every step.',
    );
    await sendFiles(sender, 'File', [createPdf()]);
    await openChat(device, 'marsh_fox');
    await expect(getButton(device, /^Download Lease/)).toBeVisible();
    await capture(device, 'message-request');
    await getButton(device, 'Accept').click();

    await recordVoiceMessage(sender);
    await expect(getButton(device, 'Play voice message')).toBeVisible();
    await recordVoiceMessage(device);
    await device.page.getByRole('slider').first().click();
    await sendFiles(device, 'File', [{ ...createPdf(LONG_FILE_NAME), mimeType: 'application/msword' }]);
    await capture(device, 'files-and-voice');
    await getButton(device, /^Open Minutes/).click();
    await capture(device, 'file-actions');
    await getButton(device, 'Save to files').click();

    await sendFiles(sender, 'Video', [readRotatedVideo()]);
    await expect(getButton(device, 'Open video')).toBeVisible();
    await sendFiles(device, 'Photo', [
        await drawLandscape(device, { index: 1 }),
        await drawLandscape(device, { index: 2, height: 400 }),
    ]);
    await capture(device, 'photos-and-video');

    await device.page.route(
        BLOB_URL_PATTERN,
        route => route.fulfill({ status: 404, headers: { 'Access-Control-Allow-Origin': '*' } }),
        { times: 1 },
    );
    await sendFiles(sender, 'Photo', [await drawLandscape(sender, { index: 3 })]);
    await expect(getText(device, /has expired/)).toBeVisible();
    await sendFiles(sender, 'File', [
        { name: 'Trail maps.zip', mimeType: 'application/zip', bytes: Buffer.alloc(11_000_000) },
    ]);
    await expect(getButton(device, /^Download Trail maps/)).toBeVisible();
    await device.page.route(BLOB_URL_PATTERN, () => {});
    await sendFiles(sender, 'Photo', [await drawLandscape(sender, { index: 6 })]);
    await expect(getButton(device, 'Cancel download')).toBeVisible();
    await capture(device, 'download-states');

    await openSharedMedia(device, 'marsh_fox');
    await capture(device, 'shared-media');
    await getButton(device, 'Open photo').last().click();
    await capture(device, 'viewer-photo');
    await goBack(device);
    await getButton(device, 'Open video').click();
    await capture(device, 'viewer-video');
    await goBack(device);
    await device.page.getByRole('tab', { name: 'Files' }).click();
    await capture(device, 'shared-files');
    await device.page.getByRole('tab', { name: 'Voice' }).click();
    await capture(device, 'shared-voice');
});
