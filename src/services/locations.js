import { Directory, File, Paths } from "expo-file-system";

const MIN_FREE_BYTES = 16 * 1024 * 1024;

function getRoot(path) {
  const [rootName] = path.split("/");
  if (rootName === "storage") return Paths.document;
  if (rootName === "cache") return Paths.cache;
  throw new Error(`path must start with "storage" or "cache", got "${path}"`);
}

// Paths are resolved on every use, because the iOS container moves when the app is updated.
export function getFile(path) {
  return new File(getRoot(path), path);
}

export function getDirectory(path) {
  return new Directory(getRoot(path), path);
}

/** Returns the absolute path, for native code that takes no file:// URI. */
export function getSystemPath(path) {
  return decodeURIComponent(getFile(path).uri.replace("file://", ""));
}

/** Returns the file at `path`, after creating its parent directories. */
export function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function assertFreeSpace(cause) {
  const freeBytes = Paths.availableDiskSpace ?? Infinity;
  if (freeBytes < MIN_FREE_BYTES) throw new Error("ENOSPC: no space left on device", { cause });
}

/** iOS reports a full disk in the phone's language, or not at all, so a failed write checks the free space. */
export async function runWrite(write) {
  try {
    return await write();
  } catch (error) {
    assertFreeSpace(error);
    throw error;
  }
}
