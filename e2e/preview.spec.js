import { expect, test } from "@playwright/test";
import en from "../src/i18n/en.json";

async function sendSampleQuote(frame) {
  await frame.waitForFunction(() => window.tapeline?.navigationRef.isReady());
  await frame.evaluate(async () => {
    const { services } = window.tapeline;
    await services.printing.createPdf("<p>Quote</p>", "cache/Q-2026-0001.pdf");
    await services.sharing.sendToWhatsApp({ path: "cache/Q-2026-0001.pdf", text: "Hello", phone: "905550000000" });
  });
}

test("the preview starts as a fresh install", async ({ page }) => {
  await page.goto("?locale=en-GB");
  await expect(page.getByText(en.trades.glass).first()).toBeVisible();
});

test("the preview starts with sample data in the phone's language", async ({ page }) => {
  await page.goto("?data=sample&locale=tr-TR");
  await expect(page.getByText("Ayşe Yılmaz").first()).toBeVisible();
});

test("the share fake shows the file, the phone and the text", async ({ page }) => {
  await page.goto("?data=setup");
  await sendSampleQuote(page);
  await expect(page.locator(".share-card p")).toHaveText([
    "File: Q-2026-0001.pdf",
    "Phone: 905550000000",
    "Text: Hello",
  ]);
});

test("a shared document opens in a new tab", async ({ page }) => {
  await page.goto("?data=setup");
  await sendSampleQuote(page);
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    page.getByRole("link", { name: "Q-2026-0001.pdf" }).click(),
  ]);
  await expect(popup.locator("body")).toHaveText("Quote");
});

test("on a desktop the app runs in a phone-sized frame, with shares beside it", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto("?data=setup");
  const frame = await (await page.waitForSelector("iframe")).contentFrame();
  await sendSampleQuote(frame);
  expect(await frame.evaluate(() => window.innerWidth)).toBe(390);
  await expect(page.locator("aside .share-card")).toContainText("Q-2026-0001.pdf");
});

test.describe("at 200 % text size", () => {
  test.beforeEach(({ page }) => page.goto("?locale=en-GB&fontScale=2"));

  test("body text is twice its size", async ({ page }) => {
    await expect(page.getByText(en.setup.tagline)).toHaveCSS("font-size", "30px");
  });

  test("a text stops growing at its maxFontSizeMultiplier", async ({ page }) => {
    await expect(page.getByText(en.setup.welcome)).toHaveCSS("font-size", "36.4px");
  });

  test("a text field is twice its size", async ({ page }) => {
    await expect(page.getByRole("textbox", { name: en.company.name })).toHaveCSS("font-size", "32px");
  });

  test("the layout still follows the text size after a resize", async ({ page }) => {
    const trade = page.getByRole("radio", { name: en.trades.glass });
    await trade.waitFor();
    await page.setViewportSize({ width: 400, height: 844 });
    // One card a row, where the normal text size has two.
    await expect(trade).toHaveCSS("width", "368px");
  });
});
