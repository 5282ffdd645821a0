import { cleanUpStorage } from "../../src/actions/cleanUpStorage";
import { createPdfFile } from "../../src/actions/shareDocument";
import { createTestApp } from "../support/createTestApp";

const DOCUMENT = { html: "<p>Quote</p>", fileName: "Quote Q-2026-0001.pdf" };

test("printing a document again replaces its file", async () => {
  const app = await createTestApp();
  await createPdfFile(app, DOCUMENT);
  await createPdfFile(app, DOCUMENT);
  expect(await app.services.files.listDirectory("cache/temp")).toEqual(["Quote Q-2026-0001.pdf"]);
});

test("a PDF is deleted from the cache once it is a day old", async () => {
  const app = await createTestApp();
  const path = await createPdfFile(app, DOCUMENT);
  app.services.clock.setNow(new Date(2026, 2, 16, 10, 1));
  await cleanUpStorage(app);
  expect(await app.services.files.exists(path)).toBe(false);
});
