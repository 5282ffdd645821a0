export const DATA_DIRECTORY = "storage/data";
export const DATABASE_PATH = `${DATA_DIRECTORY}/tapeline.db`;

/** Returns the `filePath` that a row stores: relative to the data directory, which can move. */
export function createMediaPath(id, extension) {
  return `media/${id}.${extension}`;
}

/** Converts a stored `filePath` to a path of the files service. */
export function getStoragePath(filePath) {
  return `${DATA_DIRECTORY}/${filePath}`;
}
