import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { images } from "../../src/services/images";
import { addFile, File, Paths, resetFileSystem } from "./mocks/expoFileSystem";

jest.mock("expo-file-system", () => require("./mocks/expoFileSystem"));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED_URI = "file:///app/Caches/ImagePicker/a.heic";
const IMPORT_OPTIONS = { path: "storage/data/media/a.jpg", maxSize: 2048, format: "jpeg" };

function mockDecodedImage(initialSize) {
  let size = initialSize;
  async function saveAsync({ format }) {
    const uri = `file:///app/Caches/ImageManipulator/output.${format}`;
    addFile(uri);
    return { uri, ...size };
  }
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release() {} })),
    resize(newSize) {
      size = newSize;
      return context;
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test("takePhoto returns the photo's URI", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI }] });
  expect(await images.takePhoto()).toEqual({ status: "picked", uri: PICKED_URI });
});

test("takePhoto reports a denied camera", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await images.takePhoto()).toEqual({ status: "denied" });
});

test("takePhoto reports a permission that the picker itself was refused", async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  expect(await images.takePhoto()).toEqual({ status: "denied" });
});

test("pickImage reports a cancellation", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await images.pickImage()).toEqual({ status: "cancelled" });
});

test.each([
  [{ canceled: false, assets: [{ uri: PICKED_URI }] }, PICKED_URI],
  [{ code: "ERR_FAILED", message: "failed" }, null],
  [null, null],
])("getPendingPhoto maps %j to %s", async (result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await images.getPendingPhoto()).toBe(expected);
});

test.each([
  [
    { width: 6048, height: 8064 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 8000, height: 1 },
    { width: 2048, height: 1 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])("importImage stores %j as %j", async (size, expected) => {
  mockDecodedImage(size);
  expect(await images.importImage(PICKED_URI, IMPORT_OPTIONS)).toEqual(expected);
});

test("importImage moves the encoded image to its path", async () => {
  mockDecodedImage({ width: 640, height: 480 });
  await images.importImage(PICKED_URI, IMPORT_OPTIONS);
  expect(new File("file:///app/Documents/storage/data/media/a.jpg").exists).toBe(true);
});

test("importImage releases its context when decoding fails", async () => {
  const context = mockDecodedImage({ width: 1, height: 1 });
  context.renderAsync.mockRejectedValue(new Error("not an image"));
  await expect(images.importImage(PICKED_URI, IMPORT_OPTIONS)).rejects.toThrow("not an image");
  expect(context.release).toHaveBeenCalled();
});

test("importImage refuses to encode on a full disk", async () => {
  Paths.availableDiskSpace = 1000;
  await expect(images.importImage(PICKED_URI, IMPORT_OPTIONS)).rejects.toThrow("ENOSPC");
});

test.each([
  [PICKED_URI, false],
  ["content://media/1", true],
])("after discardPickedImage(%s) the file exists: %s", async (uri, expected) => {
  addFile(uri);
  await images.discardPickedImage(uri);
  expect(new File(uri).exists).toBe(expected);
});
