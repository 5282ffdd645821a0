import { Buffer } from "buffer";
import { Asset } from "expo-asset";

const NO_SPACE_MESSAGE = "ENOSPC: No space left on device";

/** The files service in memory. A directory is an entry without bytes, or is implied by the paths inside it. */
export function createMemoryFiles({ clock, faults }) {
  const entries = new Map();

  const listPaths = (path) => [...entries.keys()].filter((key) => key === path || key.startsWith(`${path}/`));

  function getEntry(path) {
    if (!entries.has(path)) throw new Error(`No file at path ${path}`);
    return entries.get(path);
  }

  function storeBytes(path, bytes) {
    entries.set(path, { bytes: new Uint8Array(bytes), modifiedAt: clock.getNow().getTime() });
  }

  return {
    /** Writes even when storage is set to be full, for a database that is being closed. */
    storeBytes,

    getUri(path) {
      const entry = entries.get(path);
      if (!entry) return "data:,";
      entry.uri ??= URL.createObjectURL(new Blob([entry.bytes]));
      return entry.uri;
    },

    exists: async (path) => listPaths(path).length > 0,
    getSize: async (path) => getEntry(path).bytes.length,
    getModifiedAt: async (path) => getEntry(path).modifiedAt,
    createDirectory: async (path) => void entries.set(path, { modifiedAt: clock.getNow().getTime() }),
    excludeFromCloudBackup: async () => {},
    remove: async (path) => listPaths(path).forEach((key) => entries.delete(key)),
    readBytes: async (path) => getEntry(path).bytes.slice(),
    readBase64: async (path) => Buffer.from(getEntry(path).bytes).toString("base64"),

    async listDirectory(path) {
      const names = listPaths(path).map((key) => key.slice(path.length + 1).split("/")[0]);
      return [...new Set(names)].filter(Boolean);
    },

    async readAssetBase64(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return Buffer.from(await response.arrayBuffer()).toString("base64");
    },

    async writeBytes(path, bytes) {
      faults.checkWrite(NO_SPACE_MESSAGE);
      storeBytes(path, bytes);
    },

    async move(fromPath, toPath) {
      if (listPaths(toPath).length > 0) throw new Error(`toPath already exists: ${toPath}`);
      for (const key of listPaths(fromPath)) {
        entries.set(toPath + key.slice(fromPath.length), entries.get(key));
        entries.delete(key);
      }
    },

    async openReader(path) {
      const { bytes } = getEntry(path);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },

    async openWriter(path) {
      const chunks = [];
      storeBytes(path, []);
      return {
        async write(bytes) {
          faults.checkWrite(NO_SPACE_MESSAGE);
          chunks.push(Buffer.from(bytes));
        },
        close: async () => storeBytes(path, Buffer.concat(chunks)),
      };
    },
  };
}
