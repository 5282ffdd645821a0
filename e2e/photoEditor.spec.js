import { expect, test } from "@playwright/test";
import { openApp } from "./support/openApp";
import { emulatePhone, PHONES } from "./support/phones";
import {
  beginDrag,
  clickPhoto,
  dragPointer,
  getPhotoBox,
  getPhotoPoint,
  preparePlainPhoto,
} from "./support/photoEditor";

// The colours of the first and the second annotation. The sample photo has neither.
const BLUE = [0x25, 0x63, 0xeb];
const PURPLE = [0x7c, 0x3a, 0xed];

function openEditor(page) {
  return openApp(page, {
    data: "setup",
    prepare: preparePlainPhoto,
    route: (ids) => ["PhotoEditor", { photoId: ids.photoId }],
  });
}

/** Returns the bounding box of the pixels of `color` in the encoded image, relative to its size, or null. */
function findColorBounds(page, base64, color) {
  return page.evaluate(
    async ([data, targetColor]) => {
      const bitmap = await createImageBitmap(new Blob([Uint8Array.from(atob(data), (char) => char.charCodeAt(0))]));
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext("2d");
      context.drawImage(bitmap, 0, 0);
      const pixels = context.getImageData(0, 0, width, height).data;
      const bounds = { left: 1, top: 1, right: 0, bottom: 0 };
      for (let index = 0; index < width * height; index += 1) {
        if (targetColor.some((channel, offset) => Math.abs(pixels[index * 4 + offset] - channel) > 40)) continue;
        const [x, y] = [index % width, Math.floor(index / width)];
        bounds.left = Math.min(bounds.left, x / width);
        bounds.top = Math.min(bounds.top, y / height);
        bounds.right = Math.max(bounds.right, (x + 1) / width);
        bounds.bottom = Math.max(bounds.bottom, (y + 1) / height);
      }
      return bounds.right === 0 ? null : bounds;
    },
    [base64, color],
  );
}

async function findBoundsOnScreen(page, color) {
  const screenshot = await page.screenshot({ clip: await getPhotoBox(page) });
  return findColorBounds(page, screenshot.toString("base64"), color);
}

/** Checks, on the screen's pixels, that the pill of `color` is centred within 1 % of `x` and `y`. */
async function expectPillAt(page, color, x, y) {
  await expect
    .poll(async () => {
      const bounds = await findBoundsOnScreen(page, color);
      return bounds && [(bounds.left + bounds.right) / 2, (bounds.top + bounds.bottom) / 2];
    })
    .toEqual([expect.closeTo(x, 1.7), expect.closeTo(y, 1.7)]);
}

async function addLabel({ page, fill, press }, text, x, y) {
  await clickPhoto(page, x, y);
  await fill("Text", text);
  await press("Add");
}

async function addLine({ page, fill, press }, start, end) {
  await press("Dimension");
  await dragPointer(page, await getPhotoPoint(page, ...start), await getPhotoPoint(page, ...end));
  await fill("Length", "360");
  await press("Add");
}

async function saveAndReopen({ page, press, navigate, ids }, phone = PHONES[0]) {
  await press("Save");
  await emulatePhone(page, phone);
  await navigate("PhotoEditor", { photoId: ids.photoId });
}

/** Moves fingers in ten steps. Each of `paths` is `[startPoint, endPoint]`. */
async function dispatchTouchPaths(page, paths) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction) =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= 10; step += 1) {
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: getTouchPoints(step / 10) });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

test("acceptance check 9: two labels, one of them dragged, reopen in place on a smaller screen", async ({ page }) => {
  const app = await openEditor(page);
  await addLabel(app, "Left frame", 0.3, 0.2);
  await addLabel(app, "Sill", 0.5, 0.5);
  await dragPointer(page, await getPhotoPoint(page, 0.5, 0.5), await getPhotoPoint(page, 0.7, 0.8));

  await saveAndReopen(app, PHONES[1]);

  await expectPillAt(page, BLUE, 0.3, 0.2);
  await expectPillAt(page, PURPLE, 0.7, 0.8);
});

test("a label dragged after a pinch keeps its position on the photo", async ({ page }) => {
  const app = await openEditor(page);
  await addLabel(app, "Sill", 0.5, 0.5);
  const fittedBounds = await findBoundsOnScreen(page, BLUE);
  const { x, y } = await getPhotoPoint(page, 0.5, 0.4);
  await dispatchTouchPaths(page, [
    [
      { x: x - 30, y },
      { x: x - 120, y },
    ],
    [
      { x: x + 30, y },
      { x: x + 120, y },
    ],
  ]);
  await app.waitUntilIdle();
  const { left, top, right, bottom } = await findBoundsOnScreen(page, BLUE);
  const zoom = (right - left) / (fittedBounds.right - fittedBounds.left);
  expect(zoom).toBeGreaterThan(1.5);

  const photoBox = await getPhotoBox(page);
  const start = await getPhotoPoint(page, (left + right) / 2, (top + bottom) / 2);
  const end = { x: start.x + 0.08 * photoBox.width * zoom, y: start.y - 0.06 * photoBox.height * zoom };
  await dispatchTouchPaths(page, [[start, end]]);
  await saveAndReopen(app);

  await expectPillAt(page, BLUE, 0.58, 0.44);
});

test("one finger pans a zoomed photo", async ({ page }) => {
  const app = await openEditor(page);
  await addLabel(app, "Sill", 0.5, 0.5);
  await app.press("More actions");
  await app.press("Zoom in");
  await dragPointer(page, await getPhotoPoint(page, 0.2, 0.2), await getPhotoPoint(page, 0.45, 0.2));
  await expect.poll(async () => (await findBoundsOnScreen(page, BLUE)).left).toBeGreaterThan(0.55);
});

test("holding a label deletes it", async ({ page }) => {
  const app = await openEditor(page);
  await addLabel(app, "Sill", 0.5, 0.5);
  const { x, y } = await getPhotoPoint(page, 0.5, 0.5);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect.poll(() => findBoundsOnScreen(page, BLUE)).toBeNull();
});

test("the magnifier shows above an end point only while it is dragged", async ({ page }) => {
  const app = await openEditor(page);
  await addLine(app, [0.2, 0.8], [0.6, 0.8]);
  const getTop = async () => (await findBoundsOnScreen(page, BLUE)).top;

  await beginDrag(page, await getPhotoPoint(page, 0.6, 0.8), await getPhotoPoint(page, 0.8, 0.8));
  await expect.poll(getTop).toBeLessThan(0.55);
  await page.mouse.up();
  await expect.poll(getTop).toBeGreaterThan(0.75);
});

test("the shared image has its annotations where the screen has them", async ({ page }) => {
  const app = await openEditor(page);
  await addLabel(app, "Işıklı küpeşte ĞİŞ", 0.4, 0.3);
  await addLine(app, [0.15, 0.6], [0.85, 0.9]);
  const screenBounds = [await findBoundsOnScreen(page, BLUE), await findBoundsOnScreen(page, PURPLE)];

  await app.press("Share photo");

  await expect.poll(() => app.evaluate(({ services }) => services.sharing.shares.length)).toBe(1);
  const base64 = await app.evaluate(({ services }) => services.files.readBase64(services.sharing.shares[0].path));
  for (const [index, color] of [BLUE, PURPLE].entries()) {
    const imageBounds = await findColorBounds(page, base64, color);
    for (const [side, value] of Object.entries(screenBounds[index])) expect(imageBounds[side]).toBeCloseTo(value, 2);
  }
});
