import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { applyFontScale } from './fontScale';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MAX_HEIGHT = 8000;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const STANDARD_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const DEFAULT_VARIANT = { name: 'light-390', colorScheme: 'light', viewport: STANDARD_PHONE };
const VARIANTS = [
  { ...DEFAULT_VARIANT, isAudited: true },
  { name: 'dark-390', colorScheme: 'dark', viewport: STANDARD_PHONE },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE, isAudited: true },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE },
  { ...DEFAULT_VARIANT, name: 'large-text', fontScale: 2 },
];
const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');

/** Saves the page's current state in every variant. A WCAG violation fails the test at its end. */
export async function captureState(page, stateName) {
  for (const variant of VARIANTS.filter(({ name }) => selectedNames?.includes(name) ?? true)) {
    await applyVariant(page, variant);
    await fitViewportToContent(page);
    // A list mounts more rows in the taller viewport, and their height was only estimated.
    await fitViewportToContent(page);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant.name}/${stateName}.png`,
      animations: 'disabled',
    });
    if (variant.isAudited) {
      expect.soft(await listViolations(page), `${variant.name}/${stateName}`).toEqual([]);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

async function applyVariant(page, { colorScheme, viewport, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setFontScale(page, fontScale);
}

async function setFontScale(page, fontScale) {
  await page.evaluate(applyFontScale, fontScale);
  await waitForLayout(page);
}

async function fitViewportToContent(page) {
  const overflowHeight = await page.evaluate(() => {
    const frontLayer = document.querySelector('[aria-modal="true"]') ?? document;
    const overflowHeights = [...frontLayer.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
    return overflowHeights.reduce((total, height) => total + height, 0);
  });
  if (overflowHeight === 0) return;
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + overflowHeight, MAX_HEIGHT) });
  await waitForLayout(page);
}

/** onLayout handlers run a frame after a resize, and their state is drawn in the next. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
      // The test's clock replaces requestAnimationFrame, but an animation follows real frames.
      await document.body.animate([], 1).finished;
    }
  });
}

async function listViolations(page) {
  // Legacy mode saves opening a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}
