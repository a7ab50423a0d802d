import { test as baseTest, type Page } from '@playwright/test';

export const test = baseTest.extend<{ secondPage: Page }>({
  /** A second phone: a page with storage of its own, closed after the test. */
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});
