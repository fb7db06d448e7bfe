// What a user does in an open conversation.
import { expect } from '@playwright/test';

import { filterToTopScreen, getButton, getText, longPress, openChat, sendMessage, startChat } from './actions';
import { getDialogButton } from './rooms';

/** The last timeline row that contains `text`. Rows are recycled, so DOM order is not always display order. */
export function getMessage({ page }, text) {
    return filterToTopScreen(page.getByTestId('message')).filter({ hasText: text }).last();
}

/** `status` is "Sending", "Sent", "Delivered" or "Failed". */
export function getStatus(device, text, status) {
    return getMessage(device, text).getByRole('img', { name: status, exact: true });
}

export async function openMessageMenu(device, text) {
    // In the bubble's padding: the browser preview has no long press on a link.
    await longPress(getMessage(device, text).getByTestId('bubble'), { position: { x: 6, y: 18 } });
    await expect(getButton(device, 'Delete for me')).toBeVisible();
}

export async function chooseMessageAction(device, text, actionName) {
    await openMessageMenu(device, text);
    await getButton(device, actionName).click();
}

export async function confirmDialog(device, label) {
    await getDialogButton(device, label).click();
}

export async function swipeMessage(device, text) {
    const { x, y, height } = await getMessage(device, text).boundingBox();
    const { mouse } = device.page;
    await mouse.move(x + 40, y + height - 12);
    await mouse.down();
    await mouse.move(x + 180, y + height - 12, { steps: 10 });
    await mouse.up();
}

export async function openContactInfo(device) {
    await device.page.getByRole('button', { name: /Contact info$/ }).click();
    await expect(device.page.getByRole('heading', { name: 'Contact info' })).toBeVisible();
}

export async function chooseTimer(device, label) {
    await device.page.getByRole('button', { name: 'Disappearing messages' }).click();
    await device.page.getByRole('radio', { name: label }).click();
}

/** From Chats on both devices to their accepted chat, open on both, in which `sender` has sent `text`. */
export async function connectDevices(sender, recipient, text = 'Hi there') {
    await startChat(sender, recipient.name);
    await sendMessage(sender, text);
    await openChat(recipient, sender.name);
    await getButton(recipient, 'Accept').click();
    await expect(getText(recipient, 'wants to chat')).toBeHidden();
}

/** Signs up river_owl and marsh_fox, and returns their devices with their chat open. */
export async function openConnectedDevices(openSignedUpDevice, text) {
    const devices = await Promise.all(['river_owl', 'marsh_fox'].map(name => openSignedUpDevice(name)));
    await connectDevices(...devices, text);
    return devices;
}
