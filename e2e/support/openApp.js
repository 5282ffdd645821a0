import { createFormat } from "../../src/i18n/format";

const LOCALE_BY_LANGUAGE = { en: "en-GB", tr: "tr-TR" };
const FIXED_NOW = "2026-03-15T10:00:00";

// Longer than DOUBLE_TAP_MS of src/state/useAction.js, within which the app ignores a second press.
const MIN_PRESS_INTERVAL_MS = 350;

/** Resolves once the page has had no query and no DOM change for a while, or after a limit if it keeps animating. */
export function waitUntilIdle(page) {
  return page.evaluate(async () => {
    const [idleMs, timeoutMs] = [250, 5000];
    const startedAt = performance.now();
    let changedAt = startedAt;
    const markChange = () => (changedAt = performance.now());
    const observer = new MutationObserver(markChange);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    while (performance.now() - changedAt < idleMs && performance.now() - startedAt < timeoutMs) {
      await new Promise(requestAnimationFrame);
      if (window.tapeline.services.sqlite.pendingQueryCount > 0) markChange();
    }
    observer.disconnect();
    await document.fonts.ready;
  });
}

function waitForHook(page) {
  const startFailure = new Promise((resolve, reject) => {
    page.once("pageerror", reject);
    page.on("response", async (response) => {
      if (response.status() >= 500) reject(new Error((await response.text()).slice(0, 1500)));
    });
  });
  return Promise.race([startFailure, page.waitForFunction(() => window.tapeline, null, { timeout: 150_000 })]);
}

function createControls(page, language, ids) {
  const format = createFormat({ language, locale: LOCALE_BY_LANGUAGE[language] });
  // Screens lower in the stack stay in the DOM, hidden, and a modal comes after the screen that it covers.
  const getTopmost = (locator) => locator.filter({ visible: true }).last();
  const findText = (name) => getTopmost(page.getByText(name, { exact: true }));
  const findControl = (name) =>
    getTopmost(page.getByLabel(name, { exact: true }).or(page.getByText(name, { exact: true })));

  return {
    page,
    ids,
    language,
    format,
    t: format.t,
    findText,
    findControl,
    async press(name) {
      await findControl(name).click();
      await Promise.all([waitUntilIdle(page), page.waitForTimeout(MIN_PRESS_INTERVAL_MS)]);
    },
    fill: (name, text) =>
      getTopmost(
        page.getByRole("textbox", { name, exact: true }).or(page.getByRole("searchbox", { name, exact: true })),
      ).fill(text),
    async navigate(routeName, params) {
      await page.evaluate((args) => window.tapeline.navigationRef.navigate(...args), [routeName, params]);
      await waitUntilIdle(page);
    },
    setFaults: (faults) => page.evaluate((changes) => void Object.assign(window.tapeline.faults, changes), faults),
    /** Runs `work({ services, ids, load }, argument)` in the browser. */
    evaluate: (work, argument) => page.evaluate(`(${work})(window.tapeline, ${JSON.stringify(argument)})`),
    waitUntilIdle: () => waitUntilIdle(page),
  };
}

/**
 * Opens the preview and returns the controls that drive it. docs/testing.md describes the options, which are those
 * of a scene. `prepare` is serialised and runs in the browser, so it cannot use variables of its file.
 */
export async function openApp(page, { language = "en", data = "sample", options, prepare, faults, route } = {}) {
  const query = new URLSearchParams({
    automated: "",
    data,
    locale: LOCALE_BY_LANGUAGE[language],
    now: FIXED_NOW,
    ...options,
  });
  // Against a dev server, an edit to a source file would otherwise reload the app in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await Promise.all([waitForHook(page), page.goto(`?${query}`, { waitUntil: "commit" })]);

  const preparedIds = prepare && (await page.evaluate(`window.tapeline.prepare(${prepare})`));
  const ids = { ...(await page.evaluate(() => window.tapeline.ids)), ...preparedIds };
  const controls = createControls(page, language, ids);

  if (faults && !route) await controls.setFaults(faults);
  await page.evaluate(() => window.tapeline.mountApp());
  await page.waitForFunction(() => window.tapeline.services.device.isSplashHidden);
  await waitUntilIdle(page);

  if (route) {
    await page.waitForFunction(() => window.tapeline.navigationRef.isReady());
    if (faults) await controls.setFaults(faults);
    await controls.navigate(...(typeof route === "string" ? [route] : route(ids)));
  }
  return controls;
}
