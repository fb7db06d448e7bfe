import { expect } from '@playwright/test';

import { finishOnboarding, getButton, getField, PASSWORD } from './actions';

/** From Welcome, fills in Sign in and submits it. */
export async function submitSignIn(device, username, password = PASSWORD) {
    await getButton(device, 'Sign in').click();
    await getField(device, 'Username').fill(username);
    await getField(device, 'Password').fill(password);
    await getButton(device, 'Sign in').click();
}

/** From Welcome to Chats, on a device that has no key for the account. */
export async function signInAsNewDevice(device, username) {
    await submitSignIn(device, username);
    await getButton(device, 'Continue').click();
    await finishOnboarding(device);
}

/** Sends the app to the background and reopens it, which locks it. */
export async function leaveAndReturn(device) {
    await device.setAppState('background');
    await device.setAppState('active');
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
