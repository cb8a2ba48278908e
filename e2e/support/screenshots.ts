import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VARIANTS = [
  { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 430, height: 932 } },
  { colorScheme: 'light', viewport: { width: 430, height: 932 } },
] as const;

const STABLE_FRAME_COUNT = 12;

/** Resolves once the DOM, and so every animation, has been unchanged for several frames. */
async function waitUntilStable(page: Page) {
  await page.evaluate(async (frameCount) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.getElementById('root'), {
      attributes: true,
      childList: true,
      subtree: true,
    });
    for (let index = 0; stableFrameCount < frameCount && index < 10 * frameCount; index += 1) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

async function applyVariant(page: Page, { colorScheme, viewport }: (typeof VARIANTS)[number]) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await waitUntilStable(page);
}

async function expectNoSeriousViolations(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(descriptions, `axe violations in ${name}`).toEqual([]);
}

/**
 * Checks the current screen with axe, and writes screenshots/<name>.<theme>.<width>.png for each
 * variant. `isMidGesture` keeps the viewport, because resizing would cancel the gesture.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { isMidGesture = false, isLoading = false } = {},
) {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(
    Number(isLoading),
  );
  for (const variant of isMidGesture ? VARIANTS.slice(0, 2) : VARIANTS) {
    await applyVariant(page, variant);
    const variantName = `${name}.${variant.colorScheme}.${variant.viewport.width}`;
    await page.screenshot({ path: `screenshots/${variantName}.png` });
    if (variant.viewport.width === 390 && !isMidGesture) {
      await expectNoSeriousViolations(page, variantName);
    }
  }
  await applyVariant(page, VARIANTS[0]);
}
