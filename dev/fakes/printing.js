/** Records `{ html, path }` in `documents`. The file holds the HTML: only a phone's print engine can make the PDF. */
export function createFakePrinting({ files, pageMargins }) {
  const documents = [];
  return {
    documents,
    pageMargins,
    async createPdf(html, path) {
      await files.writeBytes(path, new TextEncoder().encode(html));
      documents.push({ html, path });
    },
  };
}
