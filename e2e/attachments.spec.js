import fs from 'node:fs/promises';

import { createPdf, findMetadataMarkers, readRotatedPhoto, readRotatedVideo } from '../dev/testing/media/fixtures';
import { expect, getButton, getText, goBack, openChat, startChat, test, unlock } from './support';
import { allowMicrophone, exportFile, pickFiles, sendFiles, sendPreview, waitForRecordingTime } from './support/media';

/** Returns a sender with the chat open, and a recipient that has started the same chat. */
async function openChatOnBothDevices(openSignedUpDevice) {
    const sender = await openSignedUpDevice('river_owl');
    const recipient = await openSignedUpDevice('marsh_fox');
    await startChat(sender, 'marsh_fox');
    await startChat(recipient, 'river_owl');
    return { sender, recipient };
}

/** Returns the size of an image or video element, and whether its top edge is lighter than its bottom edge. */
function describePicture(locator) {
    return locator.evaluate(async element => {
        const bitmap = await createImageBitmap(element);
        const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
        context.drawImage(bitmap, 0, 0);
        const getRed = y => context.getImageData(10, y, 1, 1).data[0];
        return { width: bitmap.width, height: bitmap.height, isSkyOnTop: getRed(10) > getRed(bitmap.height - 10) + 30 };
    });
}

test('acceptance 8: a 150 MB file is refused and nothing is uploaded', async ({
    openSignedUpDevice,
    server,
}, testInfo) => {
    const { sender } = await openChatOnBothDevices(openSignedUpDevice);
    const path = testInfo.outputPath('backup.zip');
    await fs.writeFile(path, '');
    await fs.truncate(path, 150 * 1024 * 1024);

    await pickFiles(sender, 'File', path);

    await expect(getText(sender, 'File too large (max 100 MB)')).toBeVisible();
    expect(sender.requestedUrls.filter(url => url.includes('/attachments'))).toEqual([]);
    expect(await server.query('SELECT id FROM attachments')).toEqual([]);
});

test('a photo, a video and a PDF reach another device', async ({ openSignedUpDevice, server }) => {
    const { sender, recipient } = await openChatOnBothDevices(openSignedUpDevice);

    await test.step('the photo arrives upright, with its caption and without its location', async () => {
        await sendFiles(sender, 'Photo', [readRotatedPhoto()], 'Sunset from the ferry');
        await expect(getText(recipient, 'Sunset from the ferry')).toBeVisible();
        await expect(recipient.page.getByTestId('attachment-image')).toBeAttached();
        await getButton(recipient, 'Open photo').click();
        const photo = recipient.page.getByRole('img', { name: 'Photo', exact: true }).last();
        await expect(async () =>
            expect(await describePicture(photo)).toEqual({ width: 360, height: 480, isSkyOnTop: true }),
        ).toPass();
        expect(findMetadataMarkers((await exportFile(recipient, 'Save')).bytes)).toEqual([]);
        await goBack(recipient);
    });

    await test.step('the video plays upright, without its location', async () => {
        await sendFiles(sender, 'Video', [readRotatedVideo()]);
        await expect(getText(recipient, '0:03')).toBeVisible();
        await expect(recipient.page.getByTestId('attachment-image')).toHaveCount(2);
        await getButton(recipient, 'Open video').click();
        const video = recipient.page.locator('video');
        await expect.poll(() => video.evaluate(element => element.currentTime)).toBeGreaterThan(0.5);
        await expect(getButton(recipient, 'Play video')).toBeVisible();
        await recipient.page.getByRole('slider', { name: 'Playback position' }).click();
        await expect.poll(() => video.evaluate(element => element.currentTime)).toBeCloseTo(1.5, 0);
        expect(await describePicture(video)).toEqual({ width: 360, height: 640, isSkyOnTop: true });
        expect(findMetadataMarkers((await exportFile(recipient, 'Save')).bytes)).toEqual([]);
        await goBack(recipient);
    });

    await test.step('the PDF arrives byte for byte', async () => {
        const pdf = createPdf();
        await sendFiles(sender, 'File', [pdf]);
        await getButton(recipient, /^Open Lease agreement\.pdf, PDF/).click();
        const { name, bytes } = await exportFile(recipient, 'Open in another app');
        expect(name).toBe(pdf.name);
        expect(bytes.equals(pdf.bytes)).toBe(true);
    });

    await expect.poll(() => server.query('SELECT id FROM attachments')).toEqual([]);
});

test('a photo from the in-app camera reaches another device', async ({ openSignedUpDevice }) => {
    const { sender, recipient } = await openChatOnBothDevices(openSignedUpDevice);
    await allowMicrophone(sender);
    await sender.setCameraPermission('granted');

    await getButton(sender, 'Attach').click();
    await getButton(sender, 'Camera').click();
    await getButton(sender, 'Take photo').click();
    await sendPreview(sender);

    await expect(recipient.page.getByTestId('attachment-image')).toBeAttached();
    await expect(getButton(sender, 'Open photo')).toBeVisible();
});

test('attached files are still in the draft after a restart', async ({ openSignedUpDevice }) => {
    const { sender, recipient } = await openChatOnBothDevices(openSignedUpDevice);
    await pickFiles(sender, 'File', [createPdf()]);
    await expect(getText(sender, /^PDF · /)).toBeVisible();

    await sender.launch();
    await unlock(sender);
    await openChat(sender, 'marsh_fox');
    await getButton(sender, 'Review 1 file').click();
    await sendPreview(sender);

    await expect(getButton(recipient, /^Open Lease agreement\.pdf, PDF/)).toBeVisible();
});

test('voice: a recording is reviewed, sent, played and sought on another device', async ({ openSignedUpDevice }) => {
    const { sender, recipient } = await openChatOnBothDevices(openSignedUpDevice);
    await allowMicrophone(sender);

    await getButton(sender, 'Record voice message').click();
    await waitForRecordingTime(sender, 4);
    await getButton(sender, 'Stop recording').click();
    await getButton(sender, 'Play voice message').click();
    await expect(getButton(sender, 'Pause voice message')).toBeVisible();
    await getButton(sender, 'Send').click();

    const seekBar = recipient.page.getByRole('slider', { name: 'Playback position' });
    await expect(getButton(recipient, 'Play voice message')).toBeVisible();
    await seekBar.click();
    await expect(seekBar).toHaveAttribute('aria-valuenow', /^[2-9]/);
    await getButton(recipient, 'Play voice message').click();
    await expect(getButton(recipient, 'Pause voice message')).toBeVisible();
    await expect(seekBar).toHaveAttribute('aria-valuenow', '0');
});

test('voice: holding the button records until it is released', async ({ openSignedUpDevice }) => {
    const { sender, recipient } = await openChatOnBothDevices(openSignedUpDevice);
    await allowMicrophone(sender);

    await getButton(sender, 'Record voice message').hover();
    await sender.page.mouse.down();
    await waitForRecordingTime(sender, 1);
    await sender.page.mouse.up();
    await expect(getButton(sender, 'Play voice message')).toBeEnabled();
    await getButton(sender, 'Send').click();

    await expect(getButton(recipient, 'Play voice message')).toBeVisible();
});

test('the viewer zooms, pages to the next photo, and returns to it after a lock', async ({ openSignedUpDevice }) => {
    const { sender } = await openChatOnBothDevices(openSignedUpDevice);
    await sendFiles(sender, 'Photo', [readRotatedPhoto()], 'First');
    await sendFiles(sender, 'Photo', [readRotatedPhoto()], 'Second');
    await getButton(sender, 'Open photo').first().click();
    const photo = sender.page.getByRole('img', { name: 'Photo', exact: true });
    const getPhotoWidth = async () => Math.round((await photo.boundingBox()).width);
    const { width } = sender.page.viewportSize();

    await photo.dblclick();
    await expect.poll(getPhotoWidth).toBeGreaterThan(2 * width);
    await sender.page.mouse.dblclick(width / 2, 400);
    await expect.poll(getPhotoWidth).toBe(width);

    await expect(async () => {
        await sender.page.mouse.wheel(width, 0);
        await expect(getText(sender, 'Second')).toBeVisible({ timeout: 1000 });
    }).toPass();

    await sender.setAppState('background');
    await sender.setAppState('active');
    await unlock(sender);
    await expect(photo).toBeInViewport();
    await expect(getText(sender, 'Second')).toBeVisible();
});
