import { listAllPriceItems } from "../db/priceItemLists";
import { buildPriceItemRow, updatePriceItems } from "../db/priceItems";
import { insertRows } from "../db/rows";
import { forEachChunk, scaleProgress } from "../domain/chunkedWork";
import { planPriceImport } from "../domain/priceImportPlan";
import { TEMP_DIRECTORY } from "../domain/storagePaths";
import { assertFileSize } from "../formats/priceList/limits";
import { readSheetItems } from "../formats/priceList/sheetItems";
import { readPriceSheets } from "../formats/priceListFile";

// Android file providers label CSV files with many types, so the content decides whether a file is readable.
const MIME_TYPES = ["*/*"];

/** Resolves to the picked file's `{ name, bytes }`, or to null when the user cancels. */
export async function pickPriceFile({ db, services: { files } }) {
  const pickedFile = await files.pickFile({ mimeTypes: MIME_TYPES });
  if (!pickedFile) return null;
  assertFileSize(pickedFile.size);
  const path = `${TEMP_DIRECTORY}/${db.createId()}`;
  try {
    await pickedFile.copyTo(path);
    // A provider may report no size, or a wrong one.
    assertFileSize(await files.getSize(path));
    return { name: pickedFile.name, bytes: await files.readBytes(path) };
  } finally {
    await files.remove(path);
  }
}

/** Adds the result of readPriceSheets to a picked `file`. */
export async function readPriceFile(file, { encoding, onProgress }) {
  const content = await readPriceSheets(file.bytes, { fileName: file.name, encoding, onProgress });
  return { ...file, ...content, isEncodingChosen: encoding !== undefined };
}

/** Resolves to the plan of planPriceImport for `sheet`, with its `questions`, `missingFields` and all `rowErrors`. */
export async function previewPriceImport({ db }, sheet, { columns, answers, currency, onProgress }) {
  const { items, rowErrors, questions, missingFields } = await readSheetItems(sheet, {
    columns,
    answers,
    currency,
    onProgress: scaleProgress(onProgress, 0, 0.7),
  });
  const storedItems = await listAllPriceItems(db);
  const plan = await planPriceImport(items, storedItems, { currency, onProgress: scaleProgress(onProgress, 0.7, 1) });
  const allRowErrors = [...rowErrors, ...plan.rowErrors].sort((a, b) => a.rowNumber - b.rowNumber);
  return { ...plan, rowErrors: allRowErrors, questions, missingFields, currency };
}

/** Writes the new and changed items of a `preview` in one transaction. */
export function applyPriceImport({ db }, { newItems, changedItems, currency }, onProgress) {
  const newFraction = newItems.length / (newItems.length + changedItems.length);
  const applyChanges = ({ item, changes }) => ({ ...item, ...changes, ...("unitPrice" in changes && { currency }) });
  return db.runInTransaction(async (tx) => {
    const buildRow = (item) => buildPriceItemRow({ ...item, id: tx.createId() });
    await forEachChunk(
      newItems,
      (chunk) => insertRows(tx, "priceItems", chunk.map(buildRow)),
      scaleProgress(onProgress, 0, newFraction),
    );
    await forEachChunk(
      changedItems,
      (chunk) => updatePriceItems(tx, chunk.map(applyChanges)),
      scaleProgress(onProgress, newFraction, 1),
    );
  });
}
