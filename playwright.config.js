import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/preview/chromium';

export default defineConfig({
    testDir: 'e2e',
    globalSetup: require.resolve('./e2e/support/globalSetup'),
    forbidOnly: Boolean(process.env.CI),
    retries: 0,
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        actionTimeout: 30_000,
        colorScheme: 'dark',
        launchOptions: getChromiumLaunchOptions(),
        locale: 'en-US',
        screenshot: 'only-on-failure',
        viewport: { width: 390, height: 844 },
    },
});
