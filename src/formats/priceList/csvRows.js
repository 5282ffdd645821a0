import { Buffer } from "buffer";
import { detect } from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { AppError } from "../../domain/appError";
import { yieldToEventLoop } from "../../domain/chunkedWork";
import { cleanCellText, hasContent } from "./cells";
import { findHeader } from "./header";
import { assertRowCount, MAX_LEADING_ROWS } from "./limits";

const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_LENGTH = 8 * 1024;
const CHUNK_LENGTH = 64 * 1024;
// chardet often takes Turkish text for Western European. Windows-1254 decodes both: it differs from these only in
// having Ğ, İ and Ş where they have the Icelandic Ð, Ý and Þ, and in lacking Ž.
const ENCODING_ALIASES = { "ISO-8859-1": "windows-1254", "ISO-8859-9": "windows-1254", "windows-1252": "windows-1254" };

// chardet reads its input about 25 times, so it gets only the block in which ASCII ends and the one after it.
function getEncodingSample(bytes) {
  const firstNonAsciiIndex = Math.max(
    bytes.findIndex((byte) => byte > 0x7f),
    0,
  );
  const start = firstNonAsciiIndex - (firstNonAsciiIndex % SAMPLE_LENGTH);
  return bytes.subarray(start, start + 2 * SAMPLE_LENGTH);
}

function detectEncoding(bytes) {
  const encoding = detect(getEncodingSample(bytes));
  return ENCODING_ALIASES[encoding] ?? encoding;
}

function decodeText(bytes, encoding) {
  const text = iconv.encodingExists(encoding) ? iconv.decode(Buffer.from(bytes), encoding) : null;
  if (text === null || text.includes("\0")) throw new AppError("priceImport.errors.unreadable");
  return text.replace(/\r\n?/g, "\n");
}

// Papa Parse's delimiter detection counts fields per line, which fails on title rows and decimal commas.
function chooseDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(sample, { delimiter, newline: "\n", skipEmptyLines: "greedy" });
    const rows = data.slice(0, MAX_LEADING_ROWS).map((cells) => ({ cells }));
    return {
      delimiter,
      fieldCount: findHeader(rows).fieldCount,
      splitRowCount: rows.filter(({ cells }) => cells.length > 1).length,
    };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.fieldCount - best.fieldCount || candidate.splitRowCount - best.splitRowCount) > 0 ? candidate : best,
  ).delimiter;
}

function parseRows(text, onProgress) {
  const rows = [];
  let rowNumber = 0;

  function addChunk({ data, errors, meta }) {
    // An unterminated quoted field consumes the rows after it. Errors past `data` belong to the
    // chunk's incomplete last row, which is parsed again with the next chunk.
    const quoteError = errors.find(
      ({ code, row }) =>
        row < data.length && (code === "MissingQuotes" || data[row].some((cell) => cell.includes("\n"))),
    );
    if (quoteError) throw new AppError("priceImport.errors.unclosedQuote", { row: rowNumber + quoteError.row + 1 });
    for (const rawCells of data) {
      rowNumber += 1;
      const cells = rawCells.map(cleanCellText);
      if (hasContent(cells)) rows.push({ rowNumber, cells });
    }
    assertRowCount(rows.length, MAX_LEADING_ROWS);
    onProgress?.(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter: chooseDelimiter(text),
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      chunk(results, parser) {
        try {
          addChunk(results);
        } catch (error) {
          reject(error);
          parser.abort();
          return;
        }
        if (results.meta.cursor >= text.length) return;
        parser.pause();
        yieldToEventLoop().then(parser.resume);
      },
      complete: () => resolve(rows),
    });
  });
}

/** Resolves to the non-empty `rows` (`[{ rowNumber, cells }]`) of delimited text, and the `encoding` it was read in. */
export async function readCsvRows(bytes, { encoding = detectEncoding(bytes), onProgress }) {
  return { encoding, rows: await parseRows(decodeText(bytes, encoding), onProgress) };
}
