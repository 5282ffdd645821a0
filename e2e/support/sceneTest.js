import { test as baseTest } from "@playwright/test";

/**
 * Playwright's `test`, with one browser context per worker instead of one per test. The preview keeps everything in
 * the page's memory, so scenes stay isolated, and hundreds of them share the cache of the bundle and its WebAssembly.
 */
export const test = baseTest.extend({
  workerContext: [
    async ({ browser }, provide, { project }) => {
      const { baseURL, viewport, timezoneId, deviceScaleFactor, contextOptions, actionTimeout } = project.use;
      const context = await browser.newContext({ baseURL, viewport, timezoneId, deviceScaleFactor, ...contextOptions });
      context.setDefaultTimeout(actionTimeout);
      context.setDefaultNavigationTimeout(project.timeout);
      // Keeps the window open between tests: opening one costs almost a second.
      await context.newPage();
      await provide(context);
      await context.close();
    },
    { scope: "worker" },
  ],

  page: async ({ workerContext }, provide) => {
    const page = await workerContext.newPage();
    await provide(page);
    await page.close();
  },
});
