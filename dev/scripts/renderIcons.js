// Renders the PNG icons in assets/ from assets/mark.svg.
import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../paths';
import { getChromiumLaunchOptions } from '../preview/chromium';

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
const GRADIENT_FILL = 'linear-gradient(200deg, #66EBD5, #3CCFB8 45%, #1FA894)';

// `markScale` is the mark's share of the canvas. Android masks an adaptive icon to a circle of 61%,
// which must hold the bubble's square corner.
const ICONS = [
    { name: 'icon', size: 1024, markScale: 0.68, fill: GRADIENT_FILL, background: 'linear-gradient(#1E252B, #0E1114)' },
    { name: 'adaptive-icon', size: 1024, markScale: 0.45, fill: GRADIENT_FILL },
    { name: 'monochrome-icon', size: 1024, markScale: 0.45, fill: '#FFFFFF' },
    { name: 'notification-icon', size: 96, markScale: 0.92, fill: '#FFFFFF' },
    { name: 'splash-icon', size: 1024, markScale: 0.6, fill: '#3CCFB8' },
];

function createIconHtml({ size, markScale, fill, background = 'none' }) {
    const markData = fs.readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'base64');
    const mask = `url(data:image/svg+xml;base64,${markData})`;
    return `
        <body style="margin: 0; height: ${size}px; display: grid; place-items: center; background: ${background}">
            <div style="width: ${size * markScale}px; aspect-ratio: 1; background: ${fill}; mask: ${mask}"></div>
        </body>`;
}

async function renderIcons() {
    const browser = await chromium.launch(getChromiumLaunchOptions());
    for (const icon of ICONS) {
        const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
        await page.setContent(createIconHtml(icon));
        await page.screenshot({
            path: path.join(ASSET_DIRECTORY, `${icon.name}.png`),
            omitBackground: !icon.background,
        });
    }
    await browser.close();
}

renderIcons();
