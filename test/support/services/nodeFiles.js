import * as fs from "node:fs";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";

/** The files service on Node's file system. Synchronous calls keep it working under Jest's fake timers. */
export function createNodeFiles(rootDirectory, clock) {
  const resolvePath = (path) => join(rootDirectory, path);
  const excludedPaths = [];

  function prepareTarget(path) {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    excludedPaths,
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    exists: async (path) => fs.existsSync(resolvePath(path)),
    getSize: async (path) => fs.statSync(resolvePath(path)).size,
    getModifiedAt: async (path) => Math.round(fs.statSync(resolvePath(path)).mtimeMs),
    listDirectory: async (path) => (fs.existsSync(resolvePath(path)) ? [...fs.readdirSync(resolvePath(path))] : []),
    createDirectory: async (path) => void fs.mkdirSync(resolvePath(path), { recursive: true }),
    remove: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    readBytes: async (path) => new Uint8Array(fs.readFileSync(resolvePath(path))),
    readBase64: async (path) => fs.readFileSync(resolvePath(path), "base64"),
    readAssetBase64: async (assetPath) => fs.readFileSync(assetPath, "base64"),
    excludeFromCloudBackup: async (path) => void excludedPaths.push(path),

    async writeBytes(path, bytes) {
      fs.writeFileSync(prepareTarget(path), bytes);
      fs.utimesSync(resolvePath(path), clock.getNow(), clock.getNow());
    },

    async move(fromPath, toPath) {
      if (fs.existsSync(resolvePath(toPath))) throw new Error(`toPath already exists: ${toPath}`);
      fs.renameSync(resolvePath(fromPath), prepareTarget(toPath));
    },

    async openReader(path) {
      const descriptor = fs.openSync(resolvePath(path), "r");
      return {
        size: fs.fstatSync(descriptor).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openWriter(path) {
      const descriptor = fs.openSync(prepareTarget(path), "w");
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        async close() {
          fs.futimesSync(descriptor, clock.getNow(), clock.getNow());
          fs.closeSync(descriptor);
        },
      };
    },
  };
}
