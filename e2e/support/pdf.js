import { readFileSync } from "node:fs";
import { extractText, getDocumentProxy } from "unpdf";

const PAGE_IMAGE_SCALE = 1.5;

async function runInBlankPage(context, work) {
  const page = await context.newPage();
  try {
    return await work(page);
  } finally {
    await page.close();
  }
}

/** Prints `html` with Chromium, the engine that Android uses, and returns the PDF's bytes. */
export function printPdf(context, html) {
  return runInBlankPage(context, async (page) => {
    await page.setContent(html);
    return page.pdf({ preferCSSPageSize: true });
  });
}

/** Returns `{ text, width, height }` for each page, in points and with every run of white space as one space. */
export async function readPdfPages(bytes) {
  // pdf.js takes ownership of the array that it is given, so it gets a copy.
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(pdf);
  return Promise.all(
    pageTexts.map(async (text, index) => {
      const { width, height } = (await pdf.getPage(index + 1)).getViewport({ scale: 1 });
      return { text: text.replace(/\s+/g, " "), width, height };
    }),
  );
}

/** Runs in the browser, which has the canvas that Node lacks. */
async function drawPages({ librarySource, pdfBase64, scale }) {
  const pdfjs = await import(URL.createObjectURL(new Blob([librarySource], { type: "text/javascript" })));
  const pdf = await pdfjs.getDocument({ data: atob(pdfBase64) }).promise;
  const images = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const pdfPage = await pdf.getPage(pageNumber);
    const viewport = pdfPage.getViewport({ scale });
    const canvas = Object.assign(document.createElement("canvas"), { width: viewport.width, height: viewport.height });
    await pdfPage.render({ canvas, viewport }).promise;
    images.push(canvas.toDataURL().split(",")[1]);
  }
  return images;
}

/** Returns the PNG bytes of each page. */
export function renderPdfPages(context, bytes) {
  const librarySource = readFileSync(require.resolve("unpdf/pdfjs"), "utf8");
  const options = { librarySource, pdfBase64: bytes.toString("base64"), scale: PAGE_IMAGE_SCALE };
  return runInBlankPage(context, async (page) =>
    (await page.evaluate(drawPages, options)).map((base64) => Buffer.from(base64, "base64")),
  );
}
