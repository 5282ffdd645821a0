import { AppError } from "../../domain/appError";

const MAX_FILE_MEGABYTES = 20;
const MAX_ITEM_ROWS = 50000;

/** The header is looked for in this many non-empty rows. */
export const MAX_LEADING_ROWS = 50;

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new AppError("priceImport.errors.fileTooLarge", { max: MAX_FILE_MEGABYTES });
  }
}

/** `extraRowCount` admits title and header rows while the header's position is not yet known. */
export function assertRowCount(rowCount, extraRowCount = 0) {
  if (rowCount > MAX_ITEM_ROWS + extraRowCount)
    throw new AppError("priceImport.errors.tooManyRows", { max: MAX_ITEM_ROWS });
}
