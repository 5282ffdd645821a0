import { addQuoteSample } from "../../dev/sampleData/addQuoteSample";
import { QUOTE_SAMPLES } from "../../dev/sampleData/quoteSamples";
import { createQuoteDocument } from "../../src/actions/quoteDocument";
import { PAGE_MARGINS } from "../../src/domain/pageLayout";
import { createTestApp } from "../support/createTestApp";
import { getDocumentText, removeEmbeddedFiles } from "../support/documentText";

const { onePage, allOptions, summary, turkish } = QUOTE_SAMPLES;

const createLine = (quantity, unitPrice, wastePct) => ({
  description: "Sill",
  unit: "m",
  quantity,
  unitPrice,
  wastePct,
});

async function createDocument(sample, { pageMargins = PAGE_MARGINS, ...appOptions } = {}) {
  const app = await createTestApp(appOptions);
  app.services.printing.pageMargins = pageMargins;
  const { quoteId } = await addQuoteSample(app, sample);
  const document = await createQuoteDocument(app, quoteId);
  return { ...document, html: removeEmbeddedFiles(document.html), text: getDocumentText(document.html) };
}

test.each([
  [
    "the initials and company header",
    "EG Example Glass 1 Workshop Street, İzmir +90 555 000 00 00 · office@example.com",
  ],
  ["the tax number", "Tax number 1234567890"],
  ["the customer and job", "Prepared for Park Apartments, flat 4 Balcony and kitchen, 12 Park Road 8 Harbour Street"],
  ["the reference and dates", "Reference PO-2291 Date 15 Mar 2026 Valid until 30 Mar 2026"],
  ["a measurement and its note", "Glass panel Front: 120 × 250 cm, 3 pieces Smoked grey, opens to the left"],
  ["a unit price with waste and margin inside", "9.000 m² 1,320.00 11,880.00"],
  ["measured and billed quantities", "Measured 1.080 m², billed 1.200 m²"],
  ["the optional line's price", "Insect screen Balcony 3 pieces 738.00 2,214.00"],
  ["the adjustments", "Subtotal 25,011.19 Discount 5% −1,250.56 Delivery 500.00 VAT 20% on 24,260.63 4,852.13"],
  ["the terms", "Terms Half with the order, the rest on fitting. Ready in 10 working days."],
  ["the bank details", "Bank details Example Bank, İzmir branch TR00 0000"],
  ["the place to sign", "I accept quote Q-2026-0001 as written. Name Signature Date"],
])("a quote with every option prints %s", async (_, expectedText) => {
  expect((await createDocument(allOptions)).text).toContain(expectedText);
});

test("a section prints its total", async () => {
  expect((await createDocument(allOptions)).text).toMatch(/Balcony total ₺14,526\.00/);
});

test("the deposit and the balance follow the total", async () => {
  const { text } = await createDocument(allOptions);
  expect(text).toMatch(/Total ₺29,112\.76 Deposit 50% ₺14,556\.38 Balance ₺14,556\.38/);
});

test("a quote without options or adjustments prints none of their labels", async () => {
  const { text } = await createDocument({ ...onePage, quote: {}, lines: [createLine("2", "50")] });
  expect(text).not.toMatch(
    /Subtotal|Discount|Delivery|VAT|Round|Deposit|Optional|Terms|Bank|Signature|Photos|Reference/i,
  );
});

test("a rounding row carries the difference between the rows and the total", async () => {
  const lines = [createLine("1.5", "33.33"), createLine("1.5", "33.33")];
  const { text } = await createDocument({ ...onePage, quote: {}, lines });
  expect(text).toMatch(/Subtotal 100\.00 Rounding −0\.01 Total ₺99\.99/);
});

test("a rounded unit price gets the footnote", async () => {
  const { text } = await createDocument({ ...onePage, quote: {}, lines: [createLine("100", "10.01", "7.5")] });
  expect(text).toContain("Unit prices are shown rounded.");
});

test("lines before the first section get a total of their own", async () => {
  const lines = [createLine("1", "7"), { kind: "section", description: "Kitchen" }, createLine("1", "5")];
  expect((await createDocument({ ...onePage, quote: {}, lines })).text).toMatch(/Items above ₺7\.00 Kitchen/);
});

test("a summary has no unit price or amount on a counted line", async () => {
  expect((await createDocument(summary)).html).not.toMatch(/Unit price|1,320\.00|11,880\.00|529\.20|738\.00/);
});

test("the quote's own language overrides the app's", async () => {
  const { text, fileName, message } = await createDocument(turkish, { deviceLocale: "en-TR" });
  expect([text, fileName, message]).toEqual([
    expect.stringContaining("Genel toplam ₺20.032,44"),
    "Teklif Q-2026-0001 Şükrü Öğütçü.pdf",
    expect.stringContaining("Merhaba Şükrü Öğütçü"),
  ]);
});

test("cost, waste and margin are not in the markup, the file name or the message", async () => {
  const { html, fileName, message } = await createDocument({ ...onePage, quote: { marginPct: "37" } });
  const content = [html.replace(/<style>.*<\/style>/s, ""), fileName, message].join(" ");
  expect(content).not.toMatch(/cost|waste|margin|\b37\b|10 ?%|1,?000|9,?900|14,?205|5,?255/i);
});

test("the HTML refers to nothing on the network", async () => {
  const { html } = await createDocument(allOptions);
  expect(html).not.toMatch(/https?:|<script|<link|@import|url\((?!data:)|src="(?!data:)/);
});

test("markup in any text field stays text", async () => {
  const text = '</style><x-tag a="b">&';
  const measurement = { label: text, note: text, shape: "length", dimensions: { a: "100" } };
  const companyFields = ["companyName", "companyPhone", "companyAddress", "companyEmail", "taxNumber", "bankDetails"];
  const { html } = await createDocument({
    settings: Object.fromEntries(companyFields.map((field) => [field, text])),
    customer: { name: text, phone: text, address: `${text} ` + text },
    job: { title: text, siteAddress: text, reference: text },
    quote: { terms: text },
    lines: [
      { kind: "section", description: text },
      { description: `${text}\n${text}`, unit: "m", unitPrice: "1", measurement },
    ],
  });
  expect([html.includes("<x-tag"), html.match(/<\/style>/g).length]).toEqual([false, 1]);
});

test("translation syntax in a name stays text", async () => {
  const { message } = await createDocument({ ...onePage, customer: { name: "$& {{date}} $t(common.save)" } });
  expect(message).toContain("Hello $& {{date}} $t(common.save), here is our quote Q-2026-0001.");
});

test("no page rule is emitted where the print engine applies the margins", async () => {
  expect((await createDocument(onePage, { pageMargins: null })).html).not.toContain("@page");
});
