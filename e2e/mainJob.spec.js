import { expect, test } from "@playwright/test";
import { openApp } from "./support/openApp";
import { printPdf, readPdfPages } from "./support/pdf";

test("a new user sets up, measures 120 × 250 cm × 3 and shares a PDF whose total is 14,143.20", async ({ page }) => {
  const { press, fill, findControl, evaluate } = await openApp(page, { data: "empty" });

  async function typeOnKeypad(digits) {
    for (const digit of digits) await page.getByRole("button", { name: digit, exact: true }).click();
  }

  await press("Glass balconies");
  await press("Currency: Choose");
  await page.getByRole("radio", { name: /^TRY/ }).click();
  await fill("Default VAT", "20");
  await fill("Company name", "Example Glass");
  await press("Save");

  await press("New quote");
  await fill("Customer name", "Park Apartments");
  await fill("Phone (optional)", "+90 555 000 00 00");
  await press("Add customer");

  await press("Measure");
  await typeOnKeypad("120");
  await press("Next");
  await typeOnKeypad("250");
  await press("Next");
  await typeOnKeypad("3");
  await press("Add to quote");
  await press("Toughened glass 8 mm");

  await press("Toughened glass 8 mm");
  await fill("Unit price", "1000");
  await fill("Waste", "10");
  await press("Save");
  await press("Margin");
  await fill("Margin", "20");
  await fill("Discount", "5");
  await fill("Delivery", "500");
  await press("Save");

  await press("Send");
  await findControl("Mark as sent").waitFor();
  const { share, html } = await evaluate(({ services }) => ({
    share: services.sharing.shares[0],
    html: services.printing.documents[0].html,
  }));
  const [{ text }] = await readPdfPages(await printPdf(page.context(), html));

  expect(share).toMatchObject({ target: "whatsapp", phone: "905550000000" });
  expect(text).toContain("9.000 m² 1,320.00 11,880.00");
  expect(text).toContain("₺14,143.20");
});
