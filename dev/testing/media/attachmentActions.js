import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { waitUntil } from '../waitUntil';

// What integration tests do with attachments. A `device` comes from testDevice.js.

export function createRandomFile(sizeBytes, name = 'data.bin') {
    return { name, mimeType: 'application/octet-stream', bytes: randomBytes(sizeBytes) };
}

export async function listAttachmentMessages(device, conversationId) {
    return (await device.listMessages(conversationId)).filter(message => message.type === 'attachment');
}

/** Picks `selection` with the document picker, and resolves to the file IDs without waiting for their encryption. */
export function pickDocuments(device, conversationId, selection) {
    device.adapters.pickers.queueSelection(selection);
    return device.messenger.attachments.pickDocuments(conversationId);
}

/** Resolves to the sender's message for the last file. */
export async function sendFiles(device, conversationId, selection) {
    const fileIds = await pickDocuments(device, conversationId, selection);
    await device.messenger.attachments.sendDraft(conversationId, { fileIds });
    return (await listAttachmentMessages(device, conversationId)).at(-1);
}

export function waitForMessage(device, messageKey, isExpected = () => true) {
    return waitUntil(
        async () => {
            const message = await device.messenger.history.getMessage(messageKey);
            return message && isExpected(message) && message;
        },
        { timeoutMs: 50_000 },
    );
}

export const waitUntilStored = (device, messageKey) =>
    waitForMessage(device, messageKey, ({ local }) => local.isStored);

export function waitForDraftItems(device, conversationId) {
    return waitUntil(async () => (await device.messenger.conversations.get(conversationId)).draft?.attachments);
}

/** Resolves to the plaintext of a stored message or draft item. */
export async function readAttachment(device, attachment) {
    const file = device.messenger.attachments.acquireFile(attachment);
    try {
        return await fs.readFile((await file.ready).path);
    } finally {
        await file.release();
    }
}

export async function listFiles(directory) {
    const entries = await fs.readdir(directory, { recursive: true, withFileTypes: true });
    return entries.filter(entry => entry.isFile()).map(entry => path.join(entry.parentPath, entry.name));
}

/** Resolves to the paths of all files on the device, or of those that contain `bytes`. */
export async function listDeviceFiles(device, bytes = '') {
    const filePaths = await listFiles(device.adapters.storage.fileDirectory);
    // A file can be deleted between the listing and the read.
    const contents = await Promise.all(filePaths.map(filePath => fs.readFile(filePath).catch(() => null)));
    return filePaths.filter((_filePath, index) => contents[index]?.includes(bytes));
}

export async function waitUntilNoDeviceFiles(device) {
    await waitUntil(async () => (await listDeviceFiles(device)).length === 0);
}

/** Has the next call of `transfers[method]` wait until it is aborted. Resolves when that call is made. */
export function stallNextTransfer(device, method) {
    const { transfers } = device.adapters;
    const original = transfers[method];
    return new Promise(resolve => {
        transfers[method] = ({ signal }) => {
            transfers[method] = original;
            resolve();
            return new Promise((_resolve, reject) =>
                signal.addEventListener('abort', () => reject(new Error('aborted'))),
            );
        };
    });
}

/** A chat that both accounts have started, so that it is not a message request. */
export async function createAcceptedChat(fixture) {
    const chat = await fixture.createChat();
    await chat.bob.startChat(chat.alice);
    return chat;
}
