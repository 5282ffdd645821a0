import { screen } from "@testing-library/react-native";
import { markSent } from "../../dev/sampleData/markSent";
import { getPhoto } from "../../src/db/photos";
import { listQuotePhotos, setQuotePhotos } from "../../src/db/quotePhotos";
import { getQuoteSnapshot } from "../../src/db/quoteSnapshots";
import { getStoragePath } from "../../src/domain/storagePaths";
import { createAppWithJob } from "../support/jobFixtures";
import { layOutPhoto } from "../support/photoEditor";
import { createTestPhoto, decodeImage } from "../support/photos";
import { openQuote } from "../support/quoteEditor";
import { createDraftFixture } from "../support/quoteFixtures";
import { openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { chooseMenuItem, tap } from "../support/user";

let app;
let jobId;
let quoteId;

beforeEach(async () => {
  let customerId;
  ({ app, customerId, jobId } = await createAppWithJob());
  quoteId = await createDraftFixture(app, { customerId, jobId });
});

test("tapping a photo puts it into the draft", async () => {
  await createTestPhoto(app, jobId);
  const photoId = await createTestPhoto(app, jobId);
  await openQuote(app, quoteId);
  await tap(/Photos in the PDF/);
  await tap("Photo 2");
  expect(await listQuotePhotos(app.db, quoteId)).toMatchObject([{ id: photoId }]);
});

test("a photo added from the draft is chosen at once", async () => {
  app.services.images.queueImage();
  await openQuote(app, quoteId);
  await tap(/Photos in the PDF/);
  await tap("Add photo");
  await tap("Take a photo");
  expect(await screen.findByRole("checkbox", { name: "Photo 1" })).toBeChecked();
});

test("on a full disk the photo stays unchosen and the error is shown", async () => {
  await createTestPhoto(app, jobId);
  const { appDriver } = await openQuote(app, quoteId);
  await tap(/Photos in the PDF/);
  await fillStorage(appDriver);
  await tap("Photo 1");
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Photo 1" })).not.toBeChecked();
});

test("a sent quote keeps an annotated photo that is later deleted", async () => {
  const annotations = [{ x: 0.1, y: 0.25, endX: 0.9, endY: 0.25, lengthCm: "360" }];
  const photoId = await createTestPhoto(app, jobId, { annotations });
  await setQuotePhotos(app.db, quoteId, [photoId]);
  await markSent(app, quoteId);
  await renderApp(app);
  await openRoute("PhotoEditor", { photoId });
  await layOutPhoto();

  await chooseMenuItem("Delete photo");
  await tap("Delete photo");

  expect(await getPhoto(app.db, photoId)).toBeNull();
  const [{ filePath }] = (await getQuoteSnapshot(app.db, quoteId)).photos;
  const [red, , blue] = decodeImage(await app.services.files.readBytes(getStoragePath(filePath))).getPixel(60, 200);
  expect(blue - red).toBeGreaterThan(150);
});
