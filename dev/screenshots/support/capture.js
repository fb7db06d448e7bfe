import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../paths';

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const DEFAULT_VARIANT = { name: 'dark-390', colorScheme: 'dark', viewport: LARGE_VIEWPORT };
const VARIANTS = [
    DEFAULT_VARIANT,
    { name: 'light-390', colorScheme: 'light', viewport: LARGE_VIEWPORT },
    { name: 'light-320', colorScheme: 'light', viewport: SMALL_VIEWPORT },
    { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// This rule is about keyboard scrolling in a browser; a phone's scroll views need no tab stop.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** SCREENSHOT_VARIANTS is a comma-separated list of parts of variant names, such as `dark` or `light-320`. */
function getSelectedVariants() {
    const filters = (process.env.SCREENSHOT_VARIANTS ?? '').split(',');
    return VARIANTS.filter(variant => filters.some(filter => variant.name.includes(filter)));
}

/** Resolves when the DOM has stopped changing, or after a limit, since spinners never stop. */
function waitForStableLayout(page) {
    return page.evaluate(async () => {
        const stableFrameTarget = 12;
        const maxFrameCount = 90;
        let stableFrameCount = 0;
        const observer = new MutationObserver(() => (stableFrameCount = 0));
        observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });
        for (let index = 0; index < maxFrameCount && stableFrameCount < stableFrameTarget; index += 1) {
            await new Promise(requestAnimationFrame);
            stableFrameCount += 1;
        }
        observer.disconnect();
    });
}

async function applyVariant(page, { colorScheme, viewport }) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForStableLayout(page);
}

async function checkAccessibility(page, imageName) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .withTags(WCAG_TAGS)
        .disableRules(BROWSER_ONLY_RULES)
        // The stack hides the screens below the top one from screen readers.
        .exclude('[aria-hidden="true"]')
        .analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
    expect.soft(descriptions, `accessibility violations in ${imageName}`).toEqual([]);
}

/** Saves the device's screen as screenshots/AREA/NAME.VARIANT.png, and checks both themes with axe. */
export async function capture({ page }, name) {
    const testInfo = test.info();
    const area = path.basename(testInfo.file, '.shots.js');
    // A pointer left over a control would show its hover state, which a phone does not have.
    await page.mouse.move(0, 0);
    for (const variant of getSelectedVariants()) {
        const imageName = `${area}/${name}.${variant.name}.png`;
        await applyVariant(page, variant);
        await page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'screenshots', imageName), animations: 'disabled' });
        testInfo.annotations.push({ type: 'image', description: imageName });
        if (variant.viewport === LARGE_VIEWPORT) {
            await checkAccessibility(page, imageName);
        }
    }
    await applyVariant(page, DEFAULT_VARIANT);
}
