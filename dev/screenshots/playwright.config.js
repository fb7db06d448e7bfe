import { defineConfig } from '@playwright/test';

import endToEndConfig from '../../playwright.config';

export default defineConfig({
    ...endToEndConfig,
    testDir: '.',
    testMatch: '*.shots.js',
    timeout: 600_000,
    reporter: [['list'], ['./support/imageCountReporter.js']],
    use: { ...endToEndConfig.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
});
