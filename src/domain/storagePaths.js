export const DATA_DIRECTORY = "storage/data";
export const DATABASE_PATH = `${DATA_DIRECTORY}/tapeline.db`;
export const TEMP_DIRECTORY = "cache/temp";

/** Returns the `filePath` that a row stores: relative to the data directory, which can move. */
export function createMediaPath(id, extension) {
  return `media/${id}.${extension}`;
}

export function isMediaPath(filePath) {
  return /^media\/[\w-]+(\.[\w-]+)*$/.test(filePath);
}

/** Converts a stored `filePath` to a path of the files service, which never leaves the data directory. */
export function getStoragePath(filePath) {
  if (!isMediaPath(filePath)) throw new Error(`filePath must name a file in media/, got ${JSON.stringify(filePath)}`);
  return `${DATA_DIRECTORY}/${filePath}`;
}
