import { Unzip, UnzipInflate } from "fflate";
import { AppError } from "../../domain/appError";
import { yieldToEventLoop } from "../../domain/chunkedWork";

// 50,000 rows of 20 columns take about 40 MB of XML.
const MAX_INFLATED_BYTES = 64 * 1024 * 1024;
// Deflate expands at most about 1,000 times, which bounds what one step can allocate.
const STEP_BYTES = 16 * 1024;
const REQUIRED_PART = /^xl\/(_rels\/workbook\.xml\.rels|(worksheets\/)?[^/]+\.xml)$/;

function joinChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Resolves to the workbook's XML parts by path. The limit counts inflated bytes, as declared sizes can be false. */
export async function inflateWorkbook(bytes, onProgress) {
  const parts = {};
  let inflatedByteCount = 0;
  let inflateError = null;

  const unzip = new Unzip((entry) => {
    if (!REQUIRED_PART.test(entry.name)) return;
    const chunks = [];
    entry.ondata = (error, chunk, isFinal) => {
      inflateError ??= error;
      if (error) return;
      inflatedByteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts[entry.name] = joinChunks(chunks);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
    if (offset > 0) await yieldToEventLoop();
    unzip.push(bytes.subarray(offset, offset + STEP_BYTES), offset + STEP_BYTES >= bytes.length);
    if (inflateError) throw inflateError;
    if (inflatedByteCount > MAX_INFLATED_BYTES) throw new AppError("priceImport.errors.workbookTooLarge");
    onProgress(offset / bytes.length);
  }
  return parts;
}
