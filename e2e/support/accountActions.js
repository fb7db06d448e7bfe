import { expect } from '@playwright/test';

import { getButton, getField, PASSWORD } from './actions';

/** From Welcome, fills in Sign in and submits it. */
export async function submitSignIn(device, username, password = PASSWORD) {
    await getButton(device, 'Sign in').click();
    await getField(device, 'Username').fill(username);
    await getField(device, 'Password').fill(password);
    await getButton(device, 'Sign in').click();
}

/** From Chats to the screen behind the Settings row whose name contains `name`. */
export async function openSetting(device, name) {
    await getButton(device, 'Settings').click();
    await device.page.getByRole('button', { name: new RegExp(name) }).click();
}

/** On Lock, which clears its field after each check. */
export async function enterWrongPasswords(device, count) {
    for (let index = 0; index < count; index += 1) {
        await getField(device, 'Password').fill('not the password');
        await getButton(device, 'Unlock').click();
        await expect(getField(device, 'Password')).toHaveValue('');
    }
}
