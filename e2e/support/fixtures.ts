import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { createTokens } from './users';

interface OpenAppOptions {
  /** The device's time at start. The clock then runs; `page.clock` moves it. */
  now?: Date;
  /** Runs before the app starts, so that `holdRoute` and `failRoute` get its first requests. */
  beforeStart?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** Starts the app on a new device, signed in as `user` or else signed out. */
  openApp: (user?: { email: string }, options?: OpenAppOptions) => Promise<Page>;
  /** Fails the test if a page of the context throws an uncaught error. */
  watchPageErrors: (context: BrowserContext) => void;
}

export const test = baseTest.extend<Fixtures>({
  watchPageErrors: async ({}, provideFixture) => {
    const errorStacks: string[] = [];
    await provideFixture(context => {
      context.on('weberror', event => errorStacks.push(event.error().stack || `${event.error()}`));
    });
    expect(errorStacks, 'uncaught page errors').toEqual([]);
  },

  context: async ({ context, watchPageErrors }, provideFixture) => {
    watchPageErrors(context);
    await provideFixture(context);
  },

  openApp: async ({ browser, baseURL, watchPageErrors }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (user, { now, beforeStart } = {}) => {
      const localStorage = user
        ? [{ name: 'keystore:tokens', value: JSON.stringify(await createTokens(user.email)) }]
        : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
      });
      contexts.push(context);
      watchPageErrors(context);
      if (now) {
        await context.clock.install({ time: now });
      }
      const page = await context.newPage();
      await beforeStart?.(page);
      await page.goto('/app.html');
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
