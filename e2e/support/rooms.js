// What a user does with rooms through the screens.
import { expect } from '@playwright/test';

import { getButton, getField, getText } from './actions';

export function getRow({ page }, name) {
    return page.getByRole('button', { name });
}

export function getDialogButton({ page }, name) {
    return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** From Chats to Rooms. */
export async function openRooms(device) {
    await getButton(device, 'Connect').click();
    await getRow(device, /^Rooms/).click();
}

/** From Chats to the screen with the new room's QR code. Resolves to the room's ID. */
export async function createRoom(device, { name, codePhrase = '' }) {
    await openRooms(device);
    await getRow(device, /^Create room/).click();
    await getField(device, 'Room name').fill(name);
    await getField(device, 'Code phrase (optional)').fill(codePhrase);
    await getButton(device, 'Create room').click();
    await getButton(device, 'Copy ID').click();
    await expect(getText(device, 'Room ID copied')).toBeVisible();
    return device.getClipboardText();
}

/** From Chats to the join form. */
export async function openJoinRoom(device) {
    await openRooms(device);
    await getRow(device, /^Join room/).click();
}

/** From Chats, fills in the join form and submits it. */
export async function askToJoin(device, { roomId, codePhrase }) {
    await openJoinRoom(device);
    await getField(device, 'Room ID').fill(roomId);
    if (codePhrase) {
        await getField(device, 'Code phrase').fill(codePhrase);
    }
    await getButton(device, 'Ask to join').click();
}

/** From a room's chat to its settings. */
export async function openRoomSettings(device) {
    await getRow(device, /room settings/i).click();
    await expect(device.page.getByRole('heading', { name: 'Room settings' })).toBeVisible();
}

/** In Room settings, runs and confirms the action "Make admin" or "Remove" for a member. */
export async function applyMemberAction(device, username, actionLabel) {
    await getRow(device, new RegExp(`^${username}`)).click();
    await getDialogButton(device, actionLabel).click();
    await expect(getDialogButton(device, 'Cancel')).toBeVisible();
    await getDialogButton(device, actionLabel).click();
    await expect(device.page.getByRole('dialog')).toBeHidden();
}
