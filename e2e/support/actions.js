// What a user does through the screens. Each function takes a device from the `openDevice` fixture.
import { expect } from '@playwright/test';

export const PASSWORD = 'quiet harbor lantern 47';

export function getButton({ page }, name) {
    return page.getByRole('button', { name, exact: true });
}

export function getField({ page }, name) {
    return page.getByRole('textbox', { name, exact: true });
}

/** The stack keeps the screens below the top one mounted. */
export function filterToTopScreen(locator) {
    return locator.and(locator.page().locator(':not([aria-hidden="true"] *)'));
}

export function getText({ page }, text) {
    return filterToTopScreen(page.getByText(text)).filter({ visible: true });
}

export async function waitForChats(device) {
    await expect(getButton(device, 'Settings')).toBeVisible();
}

/** From Welcome, fills in Sign up and submits it. */
export async function submitSignUp(device, username, password = PASSWORD) {
    await getButton(device, 'Sign up').click();
    await getField(device, 'Username').fill(username);
    await getField(device, 'Password').fill(password);
    await getField(device, 'Repeat password').fill(password);
    await getButton(device, 'Create account').click();
}

/** From Welcome to Chats, declining what onboarding offers. */
export async function signUp(device, username, password = PASSWORD) {
    await submitSignUp(device, username, password);
    await finishOnboarding(device);
}

export async function finishOnboarding(device) {
    await expect(async () => {
        if (await getButton(device, 'Not now').isVisible()) {
            await getButton(device, 'Not now').click({ timeout: 2_000 });
        }
        await expect(getButton(device, 'Settings')).toBeVisible({ timeout: 250 });
    }).toPass({ intervals: [50], timeout: 45_000 });
}

export async function unlock(device, password = PASSWORD) {
    await getField(device, 'Password').fill(password);
    await getButton(device, 'Unlock').click();
    await expect(getButton(device, 'Unlock')).toBeHidden();
}

/** From Chats to an open chat with `username`. */
export async function startChat(device, username) {
    await getButton(device, 'Connect').click();
    await device.page.getByRole('tab', { name: 'Search' }).click();
    await getField(device, 'Username').fill(username);
    await getField(device, 'Username').press('Enter');
    await getButton(device, 'Start chat').click();
    await expect(getField(device, 'Message')).toBeVisible();
}

/** From Chats to the listed conversation whose row contains `name`. */
export async function openChat(device, name) {
    await device.page.getByRole('button', { name }).first().click();
}

export async function sendMessage(device, text) {
    await getField(device, 'Message').fill(text);
    await getButton(device, 'Send').click();
    await expect(getField(device, 'Message')).toHaveValue('');
}

/** Points the open scanner of `device` at the screen of `otherDevice` until it decodes the QR code there. */
export async function scanScreen(device, otherDevice) {
    await expect(async () => device.showToScanner(await otherDevice.page.screenshot())).toPass({ timeout: 30_000 });
}

export async function goBack(device) {
    await getButton(device, 'Back').last().click();
}

export async function longPress(locator, clickOptions) {
    await locator.click({ delay: 800, ...clickOptions });
}
