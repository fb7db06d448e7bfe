import fs from 'node:fs/promises';
import { expect } from '@playwright/test';

import { getButton, getField } from './actions';

/** Opens the attach sheet, taps `option`, and picks `selection`: a path, or a list of `{name, mimeType, bytes}`. */
export async function pickFiles(device, option, selection) {
    await getButton(device, 'Attach').click();
    const chooser = device.page.waitForEvent('filechooser');
    await getButton(device, option).click();
    const convertFile = ({ name, mimeType, bytes }) => ({ name, mimeType, buffer: bytes });
    await (await chooser).setFiles(Array.isArray(selection) ? selection.map(convertFile) : selection);
}

/** From the preview back to the chat. */
export async function sendPreview(device, caption = '') {
    await getField(device, 'Caption').fill(caption);
    await getButton(device, 'Send').click();
    await expect(device.page.getByPlaceholder('Add a caption')).toHaveCount(0);
}

export async function sendFiles(device, option, selection, caption) {
    await pickFiles(device, option, selection);
    await sendPreview(device, caption);
}

/** Taps a button that passes a file to the system, which the preview does with a download. */
export async function exportFile(device, buttonName) {
    const pendingDownload = device.page.waitForEvent('download');
    await getButton(device, buttonName).click();
    const download = await pendingDownload;
    return { name: download.suggestedFilename(), bytes: await fs.readFile(await download.path()) };
}

export function allowMicrophone({ page }) {
    return page.context().grantPermissions(['microphone', 'camera']);
}

export function waitForRecordingTime({ page }, seconds) {
    return expect(page.getByRole('timer')).toHaveText(new RegExp(`0:(0[${seconds}-9]|[1-5]\\d)`));
}
