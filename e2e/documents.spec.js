import { expect, test } from "@playwright/test";
import { QUOTE_SAMPLES } from "../dev/sampleData/quoteSamples";
import { createDocumentOptions, shareAndPrint } from "./support/documents";
import { openApp } from "./support/openApp";
import { readPdfPages } from "./support/pdf";

const { onePage, allOptions, summary, turkish, manyPages, longValues } = QUOTE_SAMPLES;

async function printSample(page, sample, options) {
  const bytes = await shareAndPrint(await openApp(page, createDocumentOptions(sample, options)));
  const pages = await readPdfPages(bytes);
  return { bytes, pages, text: pages.map(({ text }) => text).join(" ") };
}

const listNumbers = (text, pattern) => [...text.matchAll(pattern)].map((match) => Number(match[1]));
const createRange = (length) => Array.from({ length }, (_, index) => index + 1);

test("a short quote is one A4 page", async ({ page }) => {
  const { pages } = await printSample(page, onePage);
  expect(pages.map(({ width, height }) => [Math.round(width), Math.round(height)])).toEqual([[595, 842]]);
});

test("the PDF prints prices with waste and margin inside, and neither cost, waste nor margin", async ({ page }) => {
  const { text } = await printSample(page, { ...onePage, quote: { ...onePage.quote, vatPct: "18" } });
  expect(text).toContain("9.000 m² 1,320.00 11,880.00");
  expect(text).not.toMatch(/cost|waste|margin|10%|20%|1,000\.00|9,900\.00|350\.00|14,205\.00|2,841\.00/i);
});

test("Turkish letters and the lira sign are printed", async ({ page }) => {
  expect((await printSample(page, turkish)).text).toContain("Işıklı küpeşte ĞİŞ ₺");
});

test("markup in a name stays text, in the page and in its footer", async ({ page }) => {
  const companyName = 'A "B" \\ </style>';
  const { text } = await printSample(page, { ...onePage, settings: { companyName }, customer: { name: "<b>& Sons" } });
  expect(text).toContain("<b>& Sons");
  expect(text).toContain(`${companyName} · Q-2026-0001`);
});

test("40 lines and an 80-line description lose nothing at page breaks", async ({ page }) => {
  const { text } = await printSample(page, manyPages);
  expect(listNumbers(text, /Window (\d+) fitted 6 hours 420\.00 2,520\.00/g)).toEqual(createRange(40));
  expect(listNumbers(text, /Clause (\d+) of the specification/g)).toEqual(createRange(80));
});

test("a quote of many pages prints its totals once", async ({ page }) => {
  const { text } = await printSample(page, manyPages);
  expect(text.match(/Subtotal|Total|118,384\.80/g)).toEqual(["Subtotal", "Total", "118,384.80"]);
});

test("every page is numbered", async ({ page }) => {
  const { pages, text } = await printSample(page, manyPages);
  expect(pages.length).toBeGreaterThan(2);
  expect(listNumbers(text, new RegExp(`Page (\\d+) of ${pages.length}`, "g"))).toEqual(createRange(pages.length));
});

test("long terms lose nothing at page breaks", async ({ page }) => {
  const terms = createRange(120).map((number) => `Term ${number} applies.`);
  const { text } = await printSample(page, { ...allOptions, quote: { terms: terms.join("\n") } });
  expect(listNumbers(text, /Term (\d+) applies/g)).toEqual(createRange(120));
});

test("a thirteen-digit total is printed whole", async ({ page }) => {
  expect((await printSample(page, longValues)).text).toContain("1,351,110,976,616.89");
});

test("a summary PDF has section totals and no unit price", async ({ page }) => {
  const { text } = await printSample(page, summary);
  expect(text).toMatch(/Balcony total ₺14,526\.00.*Kitchen total ₺10,485\.19/);
  expect(text).not.toMatch(/Unit price|1,320\.00|529\.20|2,520\.67|1,092\.18|420\.00|738\.00/);
});

test("the workshop sheet has material quantities and no price", async ({ page }) => {
  const { text } = await printSample(page, allOptions, { isWorkshopSheet: true, photos: "annotated" });
  expect(text).toContain("Glass panel 9.000 m² 0.900 m² 9.900 m²");
  expect(text).not.toMatch(/\d\.\d\d\b|TRY|₺|price/i);
});

test("a quote with 10 photos is under 5 MB", async ({ page }) => {
  const { bytes } = await printSample(page, onePage, { photos: 10 });
  expect(bytes.toString("latin1").match(/\/DCTDecode/g)).toHaveLength(10);
  // The lower bound shows that the photos are as hard to compress as real ones.
  expect(bytes.length).toBeGreaterThan(1_500_000);
  expect(bytes.length).toBeLessThan(5_000_000);
});
