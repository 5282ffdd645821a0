const PAGE_IMAGE_SCALE = 1.5;

/** Prints `html` with Chromium, the engine that Android uses, and returns the PDF's bytes. */
export async function printPdf(context, html) {
  const page = await context.newPage();
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

/** Returns the results of `readPage(page, pdf)` for each page of the PDF in `bytes`. */
async function mapPages(bytes, readPage) {
  // The legacy build is the one for Node. It takes ownership of the array that it is given, so it gets a copy.
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const results = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    results.push(await readPage(await pdf.getPage(pageNumber), pdf));
  }
  await pdf.destroy();
  return results;
}

/** Returns `{ text, width, height }` for each page, in points and with every run of white space as one space. */
export function readPdfPages(bytes) {
  return mapPages(bytes, async (page) => {
    const { items } = await page.getTextContent();
    const { width, height } = page.getViewport({ scale: 1 });
    const text = items.map((item) => item.str + (item.hasEOL ? " " : "")).join("");
    return { text: text.replace(/\s+/g, " "), width, height };
  });
}

/** Returns the PNG bytes of each page. */
export function renderPdfPages(bytes) {
  return mapPages(bytes, async (page, pdf) => {
    const viewport = page.getViewport({ scale: PAGE_IMAGE_SCALE });
    const { canvas, context } = pdf.canvasFactory.create(viewport.width, viewport.height);
    await page.render({ canvasContext: context, viewport }).promise;
    return canvas.toBuffer("image/png");
  });
}
