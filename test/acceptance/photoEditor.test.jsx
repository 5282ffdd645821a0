import { Skia } from "@shopify/react-native-skia";
import { screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { createMeasurement } from "../../src/db/measurements";
import { listPhotoAnnotations } from "../../src/db/photoAnnotations";
import { listJobPhotos } from "../../src/db/photos";
import { createAppWithJob } from "../support/jobFixtures";
import { FRONT } from "../support/measurementFixtures";
import {
  addLabel,
  dragOnPhoto,
  getAnnotationPosition,
  layOutPhoto,
  longPressPhoto,
  performAccessibilityAction,
  pinchPhoto,
  tapPhoto,
} from "../support/photoEditor";
import { createTestPhoto, decodeImage } from "../support/photos";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { chooseMenuItem, fillIn, tap } from "../support/user";

const DOOR_LABEL = { x: 0.5, y: 0.5, text: "Door" };
const WIDTH_LINE = { x: 0.1, y: 0.25, endX: 0.9, endY: 0.25, lengthCm: "360" };

/** Opens a photo whose job has the measurement FRONT. */
async function openEditor(annotations = [], { isFromMeasurement = false } = {}) {
  const { app, jobId } = await createAppWithJob();
  const measurementId = await createMeasurement(app.db, { jobId, ...FRONT });
  const photoId = await createTestPhoto(app, jobId, { annotations });
  const { appDriver } = await renderApp(app);
  await openRoute("PhotoEditor", isFromMeasurement ? { photoId, measurementId } : { photoId });
  await layOutPhoto();
  return { app, appDriver, jobId, photoId, measurementId };
}

const queryAnnotation = (name) => screen.queryByRole("button", { name });

test("acceptance check 9: two labels, one of them dragged, reopen at their saved positions", async () => {
  const { app, jobId } = await createAppWithJob();
  await createTestPhoto(app, jobId);
  await renderApp(app);
  await openRoute("Job", { jobId });
  await tap("Photo 1");
  await layOutPhoto();

  await addLabel("Left frame", 100, 100);
  await addLabel("Işıklı küpeşte", 200, 300);
  await dragOnPhoto([200, 300], [260, 420]);
  await tap("Save");
  await tap("Photo 1, Left frame, Işıklı küpeşte");
  await layOutPhoto();

  expect(getAnnotationPosition("Label: Left frame")).toEqual([100, 100]);
  expect(getAnnotationPosition("Label: Işıklı küpeşte")).toEqual([260, 420]);
});

describe("labels", () => {
  test("a tap edits a label's text", async () => {
    await openEditor([DOOR_LABEL]);
    await tapPhoto(195, 260);
    await fillIn("Text", "Sliding door");
    await tap("Done");
    expect(queryAnnotation("Label: Sliding door")).toBeOnTheScreen();
  });

  test("an empty label is refused", async () => {
    await openEditor();
    await addLabel(" ", 100, 100);
    expect(screen.getByText("Fill this in.")).toBeOnTheScreen();
  });

  test("opened from a measurement, a new label links to it in one tap", async () => {
    await openEditor([], { isFromMeasurement: true });
    await tapPhoto(195, 260);
    await tap(/^Front/);
    expect(queryAnnotation("Label: 120 × 250 cm × 3, Front · 9.000 m²")).toBeOnTheScreen();
  });

  test("a long press deletes a label with a medium haptic tap", async () => {
    const { app } = await openEditor([DOOR_LABEL]);
    await longPressPhoto(195, 260);
    expect(queryAnnotation("Label: Door")).toBeNull();
    expect(app.services.haptics.taps.at(-1)).toBe("medium");
  });

  test("the Delete button deletes a label", async () => {
    await openEditor([DOOR_LABEL]);
    await tapPhoto(195, 260);
    await tap("Delete");
    expect(queryAnnotation("Label: Door")).toBeNull();
  });

  test("the 101st annotation is refused", async () => {
    await openEditor(Array(100).fill(DOOR_LABEL));
    await tapPhoto(50, 50);
    expect(screen.getByText("A photo can hold at most 100 labels and lines.")).toBeOnTheScreen();
  });
});

describe("dimension lines", () => {
  async function drawLine() {
    await tap("Dimension");
    await dragOnPhoto([39, 130], [351, 260]);
  }

  test("a drag draws a line between its two points, with the typed length", async () => {
    await openEditor();
    await drawLine();
    await fillIn("Length", "127,5");
    await tap("Add");
    expect(getAnnotationPosition("Start of line: 127.5 cm")).toEqual([39, 130]);
    expect(getAnnotationPosition("End of line: 127.5 cm")).toEqual([351, 260]);
  });

  test("a line links to one dimension of a measurement", async () => {
    const { app, photoId, measurementId } = await openEditor();
    await drawLine();
    await tap("From a measurement");
    await tap("Height 250 cm");
    await tap("Save");
    expect(await listPhotoAnnotations(app.db, photoId)).toMatchObject([{ measurementId, dimensionKey: "b" }]);
  });

  test("linking a line keeps the note typed for it", async () => {
    await openEditor();
    await drawLine();
    await fillIn("Note below it", "Inside the frame");
    await tap("From a measurement");
    await tap("Width 120 cm");
    expect(queryAnnotation("Dimension line: 120 cm, Inside the frame")).toBeOnTheScreen();
  });

  test("a drag of a few points draws nothing", async () => {
    await openEditor();
    await tap("Dimension");
    await dragOnPhoto([100, 100], [108, 100]);
    expect(screen.queryByLabelText("Length")).toBeNull();
  });

  test("an end point moves by itself", async () => {
    await openEditor([WIDTH_LINE]);
    await dragOnPhoto([351, 130], [300, 200]);
    expect(getAnnotationPosition("Start of line: 360 cm")).toEqual([39, 130]);
    expect(getAnnotationPosition("End of line: 360 cm")).toEqual([300, 200]);
  });

  test("a long press on an end point deletes nothing", async () => {
    await openEditor([WIDTH_LINE]);
    await longPressPhoto(351, 130);
    expect(queryAnnotation("Dimension line: 360 cm")).toBeOnTheScreen();
  });
});

describe("dragging", () => {
  test("at twice the zoom a label moves half as far on the photo", async () => {
    const { app, photoId } = await openEditor([DOOR_LABEL]);
    await pinchPhoto(195, 260, 2);
    await dragOnPhoto([195, 260], [273, 52]);
    await tap("Save");
    expect(await listPhotoAnnotations(app.db, photoId)).toMatchObject([{ x: 0.6, y: 0.3 }]);
  });

  test("a drag causes no React render until it is released", async () => {
    const { app, jobId } = await createAppWithJob();
    const photoId = await createTestPhoto(app, jobId, { annotations: [DOOR_LABEL] });
    const onRender = jest.fn();
    await renderApp(app, { wrapper: (props) => <Profiler id="app" onRender={onRender} {...props} /> });
    await openRoute("PhotoEditor", { photoId });
    await layOutPhoto();
    onRender.mockClear();

    await dragOnPhoto([195, 260], [100, 100], { isCancelled: true });
    expect(onRender).not.toHaveBeenCalled();
    await dragOnPhoto([195, 260], [100, 100]);
    expect(onRender).toHaveBeenCalled();
  });

  test("Undo reverts one change at a time", async () => {
    await openEditor([DOOR_LABEL]);
    await dragOnPhoto([195, 260], [100, 100]);
    await longPressPhoto(100, 100);
    await tap("Undo");
    expect(getAnnotationPosition("Label: Door")).toEqual([100, 100]);
    await tap("Undo");
    expect(getAnnotationPosition("Label: Door")).toEqual([195, 260]);
  });
});

describe("without gestures", () => {
  test("the menu adds a line across the middle", async () => {
    await openEditor();
    await chooseMenuItem("Add a dimension line");
    await fillIn("Length", "90");
    await tap("Add");
    expect(getAnnotationPosition("Dimension line: 90 cm")).toEqual([195, 260]);
  });

  test("a screen reader moves an end point", async () => {
    await openEditor([WIDTH_LINE]);
    await performAccessibilityAction("End of line: 360 cm", "moveDown");
    expect(getAnnotationPosition("End of line: 360 cm")).toEqual([351, 142]);
  });

  test("a label that zooming pushes out of view stays accessible to a screen reader", async () => {
    await openEditor([{ ...DOOR_LABEL, x: 0.2 }]);
    await pinchPhoto(195, 260, 4);
    expect(getAnnotationPosition("Label: Door")).toEqual([22, 260]);
  });

  test("a screen reader deletes a label", async () => {
    await openEditor([DOOR_LABEL]);
    await performAccessibilityAction("Label: Door", "delete");
    expect(queryAnnotation("Label: Door")).toBeNull();
  });
});

describe("leaving", () => {
  test("unsaved changes are discarded only after a question", async () => {
    const { app, photoId } = await openEditor();
    await addLabel("Door", 100, 100);
    await tap("Close");
    expect(getCurrentRoute().name).toBe("PhotoEditor");
    await tap("Discard changes");
    expect(getCurrentRoute().name).toBe("Home");
    expect(await listPhotoAnnotations(app.db, photoId)).toEqual([]);
  });

  test("an unchanged photo closes without a question", async () => {
    await openEditor([DOOR_LABEL]);
    await tap("Close");
    expect(getCurrentRoute().name).toBe("Home");
  });

  test("closing the editor releases the decoded photo", async () => {
    const decode = jest.spyOn(Skia.Image, "MakeImageFromEncoded");
    await openEditor();
    const dispose = jest.spyOn(decode.mock.results[0].value, "dispose");
    decode.mockRestore();
    await tap("Close");
    expect(dispose).toHaveBeenCalledTimes(1);
  });

  test("on a full disk Save shows the error and keeps the annotations", async () => {
    const { appDriver } = await openEditor();
    await addLabel("Door", 100, 100);
    await fillStorage(appDriver);
    await tap("Save");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(queryAnnotation("Label: Door")).toBeOnTheScreen();
  });

  test("deleting the photo asks once, even with unsaved changes", async () => {
    const { app, jobId } = await openEditor();
    await addLabel("Door", 100, 100);
    await chooseMenuItem("Delete photo");
    await tap("Delete photo");
    expect(getCurrentRoute().name).toBe("Home");
    expect(await listJobPhotos(app.db, jobId)).toEqual([]);
  });
});

test("the shared image has an unsaved end point where the screen has it", async () => {
  const { app } = await openEditor([WIDTH_LINE]);
  await dragOnPhoto([351, 130], [195, 390]);
  await tap("Share photo");

  const image = decodeImage(await app.services.files.readBytes(app.services.sharing.shares[0].path));
  const [red, , blue] = image.getPixel(300, 600);
  expect(blue - red).toBeGreaterThan(150);
});
