import { test as baseTest, expect } from '@playwright/test';

import { serveStaticPreview } from '../../dev/preview/staticPreview';
import { startTestServer } from '../../dev/testing/testServer';
import { signUp } from './actions';
import { createDevice } from './device';

export const test = baseTest.extend({
    /** Extra server settings, chosen with `test.use({ serverEnvironment })`. */
    serverEnvironment: [{}, { option: true }],

    previewUrl: [
        // Playwright requires a destructuring pattern as the first parameter.
        async ({ browserName: _browserName }, provide) => {
            const preview = await serveStaticPreview();
            await provide(preview.url);
            preview.stop();
        },
        { scope: 'worker' },
    ],

    /** The real server, with an empty database for each test. */
    server: async ({ previewUrl, serverEnvironment }, provide) => {
        const server = await startTestServer({ environment: { TACET_CORS_ORIGINS: previewUrl, ...serverEnvironment } });
        await provide(server);
        await server.stop();
    },

    /** `openDevice(name, {platform, link})` launches a fresh install. An uncaught error in it fails the test. */
    openDevice: async ({ browser, previewUrl, server }, provide) => {
        const devices = [];
        await provide(async (name, { platform, ...launchOptions } = {}) => {
            const context = await browser.newContext();
            const device = await createDevice({ context, previewUrl, serverUrl: server.url, name, platform });
            devices.push(device);
            await device.launch(launchOptions);
            return device;
        });
        await Promise.all(devices.map(device => device.page.context().close()));
        expect(
            devices.flatMap(device => device.pageErrors),
            'uncaught errors',
        ).toEqual([]);
    },

    /** `openSignedUpDevice(username)` returns a new device that shows Chats. */
    openSignedUpDevice: async ({ openDevice }, provide) => {
        await provide(async (username, options) => {
            const device = await openDevice(username, options);
            await signUp(device, username);
            return device;
        });
    },
});
