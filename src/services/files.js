import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { Platform } from "react-native";
import { getDirectory, getFile, getSystemPath, prepareFile, runWrite } from "./locations";

function findEntry(path) {
  return [getFile(path), getDirectory(path)].find((entry) => entry.exists);
}

function requireEntry(path) {
  const entry = findEntry(path);
  if (!entry) throw new Error(`No file or directory at path ${path}`);
  return entry;
}

async function listDirectory(path) {
  const directory = getDirectory(path);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

/** Renames a file or a directory. `toPath` must not exist: a directory would be moved into it. */
async function move(fromPath, toPath) {
  if (findEntry(toPath)) throw new Error(`toPath already exists: ${toPath}`);
  const source = requireEntry(fromPath);
  const targetFile = prepareFile(toPath);
  await source.move(source instanceof File ? targetFile : getDirectory(toPath));
}

async function openReader(path) {
  const handle = getFile(path).open(FileMode.ReadOnly);
  return {
    size: handle.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(path) {
  const handle = await runWrite(() => {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    return file.open(FileMode.WriteOnly);
  });
  return {
    write: (bytes) => runWrite(() => handle.writeBytes(bytes)),
    close: async () => handle.close(),
  };
}

// Not File.write, which on Android ignores a partial write when the disk fills.
async function writeBytes(path, bytes) {
  const writer = await openWriter(path);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
}

async function readAssetBase64(assetModule) {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri).base64();
}

/** Applies to a directory and everything in it. Android's manifest turns backup off for the whole app. */
async function excludeFromCloudBackup(path) {
  if (Platform.OS !== "ios") return;
  // Required here because its native module is linked on iOS only.
  const { ios } = require("react-native-blob-util").default;
  await ios.excludeFromBackupKey(getSystemPath(path));
}

// The file is not copied until the caller has checked its size.
async function pickFile({ mimeTypes }) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
  if (canceled) return null;
  const [{ name, size, uri }] = assets;
  const source = new File(uri);
  return {
    name,
    size: size ?? source.size,
    copyTo: (path) => runWrite(() => source.copy(prepareFile(path), { overwrite: true })),
  };
}

export const files = {
  getUri: (path) => getFile(path).uri,
  exists: async (path) => Boolean(findEntry(path)),
  getSize: async (path) => requireEntry(path).size,
  getModifiedAt: async (path) => requireEntry(path).info().modificationTime,
  createDirectory: (path) => runWrite(() => getDirectory(path).create({ intermediates: true, idempotent: true })),
  remove: async (path) => findEntry(path)?.delete(),
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  listDirectory,
  move,
  writeBytes,
  openReader,
  openWriter,
  readAssetBase64,
  excludeFromCloudBackup,
  pickFile,
};
