import { expect, test } from "@playwright/test";
import { openApp } from "./support/openApp";

test("a line dragged by its handle keeps its new position after reopening", async ({ page }) => {
  const { ids, navigate, press, waitUntilIdle } = await openApp(page, {
    route: ({ quotes }) => ["QuoteEditor", { quoteId: quotes.draft }],
  });
  const lines = page.getByTestId("quoteLine");
  const handle = await page.getByLabel("Move Toughened glass 8 mm").boundingBox();
  const secondLine = await lines.nth(1).boundingBox();

  await page.mouse.move(handle.x + 20, handle.y + 20);
  await page.mouse.down();
  await waitUntilIdle();
  await page.mouse.move(handle.x + 20, handle.y + 20 + secondLine.height, { steps: 20 });
  await waitUntilIdle();
  await page.mouse.up();
  await expect(lines.first()).toContainText("Aluminium handrail");

  await press("Back");
  await navigate("QuoteEditor", { quoteId: ids.quotes.draft });
  await expect(lines).toContainText(["Aluminium handrail", "Toughened glass 8 mm", "Service and adjustment"]);
});
