import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

// Each variant differs from the one before in one setting, because each change renders the app again.
const VARIANTS = [
  { viewport: REGULAR_VIEWPORT, colorScheme: 'light' },
  { viewport: REGULAR_VIEWPORT, colorScheme: 'dark' },
  { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
] as const;

// The axe rules that also apply to a native app: accessible names and contrast.
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/**
 * Writes `screenshots/<name>-<light|dark>-<390|320>.png` of the page's current state, and marks
 * the test as failed if a control has no label or a text lacks contrast. `scrollTarget` is
 * scrolled into view at both sizes.
 */
export async function captureScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
    await scrollTarget?.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await page.evaluate(waitForStableDocument);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
    if (viewport === REGULAR_VIEWPORT) {
      expect.soft(await listViolations(page), `accessibility of ${fileName}`).toEqual([]);
    }
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
}

/** Calls `captureScreen` once `expectedText` is visible. */
export async function captureWithText(
  page: Page,
  name: string,
  expectedText: string,
): Promise<void> {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Runs in the page. The wait is bounded, because a spinner never stops changing. */
async function waitForStableDocument(): Promise<void> {
  const minUnchangedFrameCount = 10;
  const maxFrameCount = 120;
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => {
    unchangedFrameCount = 0;
  });
  observer.observe(document, { subtree: true, childList: true, attributes: true });
  for (
    let frameCount = 0;
    frameCount < maxFrameCount && unchangedFrameCount < minUnchangedFrameCount;
    frameCount++
  ) {
    await new Promise(resolve => requestAnimationFrame(resolve));
    unchangedFrameCount++;
  }
  observer.disconnect();
}

async function listViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself, instead of opening a second one.
  const axe = new AxeBuilder({ page }).setLegacyMode().withRules(ACCESSIBILITY_RULES);
  // The status bar belongs to the preview, not to the app.
  const { violations } = await axe.exclude('.status-bar').analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}
