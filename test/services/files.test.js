import { getDocumentAsync } from "expo-document-picker";
import BlobUtil from "react-native-blob-util";
import { isStorageFullError } from "../../src/domain/appError";
import { files } from "../../src/services/files";
import { addFile, Paths, resetFileSystem } from "./mocks/expoFileSystem";
import { testOnAndroid, testOnIos } from "./platformTests";

jest.mock("expo-file-system", () => require("./mocks/expoFileSystem"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("react-native-blob-util", () => ({
  __esModule: true,
  default: { ios: { excludeFromBackupKey: jest.fn() } },
}));
jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///app/Caches/font.ttf" }) }) },
}));

const readNumbers = async (path) => [...(await files.readBytes(path))];

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

test("a storage path is in the documents directory", () => {
  expect(files.getUri("storage/data/a.jpg")).toBe("file:///app/Documents/storage/data/a.jpg");
});

test("a cache path is in the cache directory", () => {
  expect(files.getUri("cache/share/a.pdf")).toBe("file:///app/Caches/cache/share/a.pdf");
});

test("a path with another root is rejected", () => {
  expect(() => files.getUri("media/a.jpg")).toThrow('path must start with "storage" or "cache"');
});

test("writeBytes replaces the earlier content", async () => {
  await files.writeBytes("storage/a/b.bin", Uint8Array.of(1, 2, 3));
  await files.writeBytes("storage/a/b.bin", Uint8Array.of(4));
  expect(await readNumbers("storage/a/b.bin")).toEqual([4]);
});

test("a write that fails on a full disk is recognised whatever the language of its message", async () => {
  Paths.availableDiskSpace = 1;
  const error = await files.writeBytes("storage/a.bin", Uint8Array.of(1, 2)).catch((reason) => reason);
  expect(isStorageFullError(error)).toBe(true);
});

test("a writer appends its chunks", async () => {
  const writer = await files.openWriter("cache/a.bin");
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();
  expect(await readNumbers("cache/a.bin")).toEqual([1, 2, 3]);
});

test("a reader reads from the offset that it is given", async () => {
  await files.writeBytes("cache/a.bin", Uint8Array.of(1, 2, 3, 4));
  const reader = await files.openReader("cache/a.bin");
  expect([reader.size, ...(await reader.read(1, 2))]).toEqual([4, 2, 3]);
});

test("exists is true for a directory", async () => {
  await files.createDirectory("storage/data/media");
  expect(await files.exists("storage/data")).toBe(true);
});

test("listDirectory returns the names of files and directories", async () => {
  await files.writeBytes("storage/data/Işık 1.jpg", Uint8Array.of(1));
  await files.writeBytes("storage/data/media/b.jpg", Uint8Array.of(1));
  expect(await files.listDirectory("storage/data")).toEqual(["Işık 1.jpg", "media"]);
});

test("listDirectory of a missing directory is empty", async () => {
  expect(await files.listDirectory("storage/missing")).toEqual([]);
});

test("remove accepts a missing path", async () => {
  await expect(files.remove("storage/missing")).resolves.toBeUndefined();
});

test("move renames a directory with its files", async () => {
  await files.writeBytes("storage/staging/media/a.jpg", Uint8Array.of(7));
  await files.move("storage/staging", "storage/data");
  expect([await files.listDirectory("storage"), await readNumbers("storage/data/media/a.jpg")]).toEqual([
    ["data"],
    [7],
  ]);
});

test("move refuses an existing directory instead of moving into it", async () => {
  await files.createDirectory("storage/staging");
  await files.createDirectory("storage/data");
  await expect(files.move("storage/staging", "storage/data")).rejects.toThrow("toPath already exists");
});

test("readAssetBase64 reads the asset's local copy", async () => {
  addFile("file:///app/Caches/font.ttf", [102, 111, 111]);
  expect(await files.readAssetBase64(1)).toBe("Zm9v");
});

test("pickFile returns null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile({ mimeTypes: ["text/csv"] })).toBeNull();
});

test("pickFile reports the size without copying the file", async () => {
  addFile("content://picked/1", [1, 2, 3]);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: "a.csv", uri: "content://picked/1" }] });
  expect(await files.pickFile({ mimeTypes: ["text/csv"] })).toMatchObject({ name: "a.csv", size: 3 });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ["text/csv"], copyToCacheDirectory: false });
});

test("a picked file is copied to a new directory", async () => {
  addFile("content://picked/1", [5]);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "a.csv", size: 1, uri: "content://picked/1" }] });
  await (await files.pickFile({ mimeTypes: ["*/*"] })).copyTo("cache/temp/a.csv");
  expect(await readNumbers("cache/temp/a.csv")).toEqual([5]);
});

testOnIos("excludeFromCloudBackup marks the directory", async () => {
  await files.excludeFromCloudBackup("storage/data");
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith("/app/Documents/storage/data");
});

testOnAndroid("excludeFromCloudBackup does not call the iOS module", async () => {
  await files.excludeFromCloudBackup("storage/data");
  expect(BlobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
});
