import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** The duration in `ToastProvider`, which this process cannot import. */
const TOAST_DURATION_MS = 3000;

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
 * scrolled into view at both sizes. A toast expires first, so that the pictures agree.
 */
export async function captureScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  await page.getByTestId('toast').waitFor({ state: 'detached' });
  await captureVariants(page, name, () =>
    scrollTarget?.evaluate(element => element.scrollIntoView({ block: 'center' })),
  );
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

/** Like `captureScreen`, but keeps the toast that `triggerToast` causes in every picture. */
export async function captureToast(
  page: Page,
  name: string,
  triggerToast: () => Promise<unknown>,
): Promise<void> {
  await page.getByTestId('toast').waitFor({ state: 'detached' });
  const heldTimers = await page.evaluateHandle(holdTimers, TOAST_DURATION_MS);
  await triggerToast();
  await page.getByTestId('toast').waitFor();
  await captureVariants(page, name);
  await heldTimers.evaluate(timers => timers.release());
}

/** Captures an open sheet. It is opened again for each picture: a tall one misses a resize. */
export async function captureTallSheet(
  page: Page,
  name: string,
  openSheet: () => Promise<unknown>,
): Promise<void> {
  async function reopenSheet(): Promise<void> {
    const backdrop = page.getByRole('button', { name: 'Dismiss' });
    await page.evaluate(waitForStableDocument);
    await backdrop.click({ position: { x: 1, y: 1 } });
    await backdrop.waitFor({ state: 'detached' });
    await openSheet();
  }
  await captureVariants(page, name, reopenSheet);
  await reopenSheet();
}

async function captureVariants(
  page: Page,
  name: string,
  prepareVariant?: () => unknown,
): Promise<void> {
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
    await prepareVariant?.();
    await page.evaluate(waitForStableDocument);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
    if (viewport === REGULAR_VIEWPORT) {
      expect.soft(await listViolations(page), `accessibility of ${fileName}`).toEqual([]);
    }
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
}

/** Runs in the page. New timers of `heldDelayMs` wait for `release`; `page.clock` would stop all. */
function holdTimers(heldDelayMs: number): { release(): void } {
  const startTimer = window.setTimeout.bind(window);
  const callbacks: (() => void)[] = [];
  function startOrHoldTimer(callback: () => void, delayMs?: number, ...args: unknown[]): number {
    return delayMs === heldDelayMs
      ? startTimer(() => callbacks.push(callback))
      : startTimer(callback, delayMs, ...args);
  }
  Object.assign(window, { setTimeout: startOrHoldTimer });
  return {
    release() {
      Object.assign(window, { setTimeout: startTimer });
      callbacks.forEach(callback => callback());
    },
  };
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
  // By default, each analysis evaluates axe's megabyte of source twice.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axe = new AxeBuilder({ page, axeSource: isAxeLoaded ? 'undefined' : undefined })
    // Legacy mode runs in the page itself, instead of opening a second one.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ACCESSIBILITY_RULES });
  // The status bar belongs to the preview, not to the app.
  const { violations } = await axe.exclude('.status-bar').analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}
