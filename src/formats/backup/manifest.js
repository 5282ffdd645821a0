import { strFromU8, strToU8 } from "fflate";
import { z } from "zod";
import { AppError } from "../../domain/appError";

export const MANIFEST_NAME = "tapeline-backup.json";
export const DATABASE_NAME = "tapeline.db";

// fflate keeps a record of each entry until the archive ends, so the count bounds the writer's memory.
export const MAX_ENTRY_COUNT = 100_000;

export const FORMAT_VERSION = 1;
const MAX_DATE_MS = 8.64e15;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.number().int().min(0).max(MAX_DATE_MS),
  missingFiles: z.array(z.string()).nullable(),
});

/** True for the database and for the journal files that SQLite may have left beside it. */
export function isDatabaseEntryName(name) {
  return ["", "-journal", "-wal"].some((suffix) => name === DATABASE_NAME + suffix);
}

/** `missingFiles` lists referenced files that the phone no longer had, or is null if the database was unreadable. */
export function encodeManifest({ createdAt, missingFiles }) {
  return strToU8(JSON.stringify({ formatVersion: FORMAT_VERSION, createdAt, missingFiles }, null, 2));
}

function parseJson(bytes) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new AppError("backup.refusals.damaged", {}, { cause: error });
  }
}

export function decodeManifest(bytes) {
  const content = parseJson(bytes);
  if (content?.formatVersion > FORMAT_VERSION) throw new AppError("backup.refusals.newer");
  const { data, error } = manifestSchema.safeParse(content);
  if (error) throw new AppError("backup.refusals.damaged", {}, { cause: error });
  return data;
}
