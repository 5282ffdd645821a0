import { Buffer } from "node:buffer";
import { getLogoSourcePath, pickLogo, saveSettingsWithLogo } from "../../src/actions/companyLogo";
import { markQuoteSent } from "../../src/db/quoteLifecycle";
import { getSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";
import { listMediaFiles } from "../support/mediaFiles";
import { createDraftFixture, EMPTY_SNAPSHOT } from "../support/quoteFixtures";
import { fillStorage } from "../support/storageFull";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

const listMediaPaths = async () => (await listMediaFiles(app)).map((name) => `media/${name}`);

async function saveNewLogo() {
  app.services.images.queueImage({ width: 40, height: 40 });
  await saveSettingsWithLogo(app, { logoSourcePath: await pickLogo(app) });
  return (await getSettings(app.db)).logoPath;
}

describe("pickLogo", () => {
  test("converts a large image to a PNG of at most 512 px", async () => {
    app.services.images.queueImage({ width: 1024, height: 400 });
    const bytes = Buffer.from(await app.services.files.readBytes(await pickLogo(app)));
    expect([bytes.toString("ascii", 1, 4), bytes.readUInt32BE(16), bytes.readUInt32BE(20)]).toEqual(["PNG", 512, 200]);
  });

  test("returns null when the picker is cancelled", async () => {
    expect(await pickLogo(app)).toBeNull();
  });

  test("names an unreadable image as the cause", async () => {
    app.services.images.queueImage({ bytes: new Uint8Array([1, 2, 3]) });
    await expect(pickLogo(app)).rejects.toThrow("company.logoUnreadable");
  });
});

describe("saveSettingsWithLogo", () => {
  test("replaces the previous logo's file", async () => {
    await saveNewLogo();
    const logoPath = await saveNewLogo();
    expect(await listMediaPaths()).toEqual([logoPath]);
  });

  test("keeps an unchanged logo", async () => {
    const logoPath = await saveNewLogo();
    await saveSettingsWithLogo(app, { companyName: "Renamed", logoSourcePath: getLogoSourcePath({ logoPath }) });
    expect(await getSettings(app.db)).toMatchObject({ companyName: "Renamed", logoPath });
  });

  test("deletes the file of a removed logo", async () => {
    await saveNewLogo();
    await saveSettingsWithLogo(app, { logoSourcePath: null });
    expect(await listMediaPaths()).toEqual([]);
  });

  test("keeps the file of a logo that a sent quote shows", async () => {
    const logoPath = await saveNewLogo();
    const snapshot = { ...EMPTY_SNAPSHOT, company: { ...EMPTY_SNAPSHOT.company, logoPath } };
    await markQuoteSent(app.db, await createDraftFixture(app), snapshot);
    await saveSettingsWithLogo(app, { logoSourcePath: null });
    expect(await listMediaPaths()).toEqual([logoPath]);
  });

  test("leaves only the previous logo when the database is full", async () => {
    const logoPath = await saveNewLogo();
    await fillStorage(app.db);
    await expect(saveNewLogo()).rejects.toThrow("disk is full");
    expect(await listMediaPaths()).toEqual([logoPath]);
  });
});
