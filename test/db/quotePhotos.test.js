import { createJob } from "../../src/db/jobs";
import { createRevision, markQuoteSent } from "../../src/db/quoteLifecycle";
import { listQuotePhotos, setQuotePhotos } from "../../src/db/quotePhotos";
import { createAppWithJob } from "../support/jobFixtures";
import { createTestPhoto } from "../support/photos";
import { createDraftFixture, EMPTY_SNAPSHOT } from "../support/quoteFixtures";

let app;
let customerId;
let quoteId;
let firstId;
let secondId;

beforeEach(async () => {
  let jobId;
  ({ app, customerId, jobId } = await createAppWithJob());
  firstId = await createTestPhoto(app, jobId);
  secondId = await createTestPhoto(app, jobId);
  quoteId = await createDraftFixture(app, { customerId, jobId });
});

async function listPhotoIds(id) {
  return (await listQuotePhotos(app.db, id)).map((photo) => photo.id);
}

test("chosen photos are listed in the order in which they were taken", async () => {
  await setQuotePhotos(app.db, quoteId, [secondId, firstId]);
  expect(await listPhotoIds(quoteId)).toEqual([firstId, secondId]);
});

test("a new choice replaces the previous one", async () => {
  await setQuotePhotos(app.db, quoteId, [firstId]);
  await setQuotePhotos(app.db, quoteId, [secondId]);
  expect(await listPhotoIds(quoteId)).toEqual([secondId]);
});

test("a photo of another job is left out", async () => {
  const otherId = await createTestPhoto(app, await createJob(app.db, { customerId, title: "Kitchen" }));
  await setQuotePhotos(app.db, quoteId, [firstId, otherId]);
  expect(await listPhotoIds(quoteId)).toEqual([firstId]);
});

test("more than 20 photos are refused", async () => {
  const photoIds = Array.from({ length: 21 }, (_, index) => `photo-${index}`);
  await expect(setQuotePhotos(app.db, quoteId, photoIds)).rejects.toMatchObject({
    messageKey: "photoErrors.tooManyInQuote",
  });
});

test("a sent quote's photos cannot be changed", async () => {
  await markQuoteSent(app.db, quoteId, EMPTY_SNAPSHOT);
  await expect(setQuotePhotos(app.db, quoteId, [firstId])).rejects.toMatchObject({ messageKey: "quoteErrors.locked" });
});

test("a revision starts with the same photos", async () => {
  await setQuotePhotos(app.db, quoteId, [secondId]);
  await markQuoteSent(app.db, quoteId, EMPTY_SNAPSHOT);
  expect(await listPhotoIds(await createRevision(app.db, quoteId))).toEqual([secondId]);
});
