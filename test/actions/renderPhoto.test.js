import { renameSync } from "node:fs";
import { renderAnnotatedPhoto, renderThumbnail, sharePhoto } from "../../src/actions/renderPhoto";
import { getAnnotatedPhoto } from "../../src/db/annotatedPhotos";
import { getPhoto } from "../../src/db/photos";
import { getStoragePath } from "../../src/domain/storagePaths";
import { createTestApp } from "../support/createTestApp";
import { createAppWithJob } from "../support/jobFixtures";
import { createTestPhoto, decodeImage } from "../support/photos";
import { createTemporaryDirectory } from "../support/services/temporaryDirectories";

const GREY = [128, 128, 128];
const BLUE = [0x25, 0x63, 0xeb];
const FULL_SIZE = { maxSize: 2048, quality: 95 };
const LINE = { x: 0.1, y: 0.25, endX: 0.9, endY: 0.25, lengthCm: "360" };

function hasColor(pixel, color) {
  return pixel.every((channel, index) => Math.abs(channel - color[index]) < 24);
}

async function createPhoto(annotations, image = { width: 1170, height: 1560 }) {
  const { app, jobId } = await createAppWithJob();
  return { app, photoId: await createTestPhoto(app, jobId, { image, annotations }) };
}

async function renderPixels(annotations, image) {
  const { app, photoId } = await createPhoto(annotations, image);
  return decodeImage((await renderAnnotatedPhoto(app, photoId, FULL_SIZE)).bytes);
}

/** Returns the bounding box of the pixels for which `isMatch` is true. */
function findBounds(image, isMatch) {
  const bounds = { left: Infinity, top: Infinity, right: -1, bottom: -1 };
  for (let y = 0; y < image.height; y += 1) {
    for (let x = 0; x < image.width; x += 1) {
      if (!isMatch(image.getPixel(x, y))) continue;
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return bounds;
}

const isPill = (pixel) => hasColor(pixel, BLUE);
const isText = (pixel) => pixel[0] > 200;

test("a label is drawn centred on its relative position", async () => {
  const image = await renderPixels([{ x: 0.25, y: 0.75, text: "Front" }], { width: 600, height: 800 });
  const pill = findBounds(image, isPill);
  expect((pill.left + pill.right) / 2).toBeCloseTo(150, -0.6);
  expect((pill.top + pill.bottom) / 2).toBeCloseTo(600, -0.6);
});

test("a dimension line is drawn between its end points and no further", async () => {
  const image = await renderPixels([LINE]);
  expect([117, 300, 1053].map((x) => isPill(image.getPixel(x, 390)))).toEqual([true, true, true]);
  expect([60, 1110].map((x) => hasColor(image.getPixel(x, 390), GREY))).toEqual([true, true]);
});

test("a label in a corner is drawn wholly inside the image", async () => {
  const image = await renderPixels([{ x: 1, y: 1, text: "Corner" }], { width: 390, height: 520 });
  const pill = findBounds(image, isPill);
  expect([pill.right, pill.bottom]).toEqual([expect.closeTo(385, -0.6), expect.closeTo(515, -0.6)]);
});

test("the longest label fits a panorama", async () => {
  const image = await renderPixels([{ x: 0.5, y: 0.5, text: "Wide wall ".repeat(12) }], { width: 1200, height: 150 });
  const pill = findBounds(image, isPill);
  expect(pill.top).toBeGreaterThan(5);
  expect(pill.bottom).toBeLessThan(145);
});

describe("Turkish letters", () => {
  async function findTextBounds(text) {
    const image = await renderPixels([{ x: 0.5, y: 0.5, text }], { width: 780, height: 200 });
    return findBounds(image, isText);
  }

  test.each([
    ["İ", "I"],
    ["Ğ", "G"],
    ["ğ", "g"],
    ["i", "ı"],
  ])("%s has a mark above %s", async (letter, baseLetter) => {
    const [marked, base] = [await findTextBounds(letter), await findTextBounds(baseLetter)];
    expect(marked.top).toBeLessThan(base.top - 2);
    expect(marked.bottom).toBe(base.bottom);
  });

  test.each([
    ["Ş", "S"],
    ["ş", "s"],
  ])("%s has a cedilla below %s", async (letter, baseLetter) => {
    const [marked, base] = [await findTextBounds(letter), await findTextBounds(baseLetter)];
    expect(marked.bottom).toBeGreaterThan(base.bottom + 2);
    expect(marked.top).toBe(base.top);
  });
});

test("maxSize limits the longer side and keeps the aspect ratio", async () => {
  const { app, photoId } = await createPhoto([]);
  expect(await renderAnnotatedPhoto(app, photoId, { maxSize: 800, quality: 75 })).toMatchObject({
    width: 600,
    height: 800,
  });
});

test("a thumbnail has the annotations without reading the full-size file", async () => {
  const { app, photoId } = await createPhoto([LINE]);
  const annotatedPhoto = await getAnnotatedPhoto(app.db, photoId);
  await app.services.files.remove(getStoragePath(annotatedPhoto.photo.filePath));

  const uri = await renderThumbnail(app, annotatedPhoto);

  const image = decodeImage(new Uint8Array(Buffer.from(uri.split(",")[1], "base64")));
  expect([image.width, image.height]).toEqual([384, 512]);
  expect(isPill(image.getPixel(38, 128))).toBe(true);
});

test("sharing hands over one JPEG with the annotations", async () => {
  const { app, photoId } = await createPhoto([LINE]);
  await sharePhoto(app, await getAnnotatedPhoto(app.db, photoId), "Balcony");

  const [share] = app.services.sharing.shares;
  expect(share).toMatchObject({ mimeType: "image/jpeg", title: "Balcony" });
  expect(isPill(decodeImage(await app.services.files.readBytes(share.path)).getPixel(117, 390))).toBe(true);
});

test("a photo still opens after the storage directory moves", async () => {
  const { app, photoId } = await createPhoto([LINE]);
  await app.db.close();
  const rootDirectory = `${createTemporaryDirectory()}/moved`;
  renameSync(app.services.rootDirectory, rootDirectory);

  const movedApp = await createTestApp({ rootDirectory });

  const { bytes } = await renderAnnotatedPhoto(movedApp, photoId, FULL_SIZE);
  expect(isPill(decodeImage(bytes).getPixel(117, 390))).toBe(true);
});

test("a missing file is reported as missing", async () => {
  const { app, photoId } = await createPhoto([]);
  await app.services.files.remove(getStoragePath((await getPhoto(app.db, photoId)).filePath));
  await expect(renderAnnotatedPhoto(app, photoId, FULL_SIZE)).rejects.toMatchObject({
    messageKey: "photoErrors.missing",
  });
});

test("a file that is not an image is reported as damaged", async () => {
  const { app, photoId } = await createPhoto([]);
  await app.services.files.writeBytes(getStoragePath((await getPhoto(app.db, photoId)).filePath), new Uint8Array(64));
  await expect(renderAnnotatedPhoto(app, photoId, FULL_SIZE)).rejects.toMatchObject({
    messageKey: "photoErrors.damaged",
  });
});
