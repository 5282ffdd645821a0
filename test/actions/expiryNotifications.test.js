import { reconcileExpiryNotifications, requestExpiryPermission } from "../../src/actions/expiryNotifications";
import { closeQuote, createRevision, deleteDraft } from "../../src/db/quoteLifecycle";
import { updateSettings } from "../../src/db/settings";
import { addCalendarDays } from "../../src/domain/calendarDate";
import { createFormat } from "../../src/i18n/format";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture, createSentFixture } from "../support/quoteFixtures";

let app;
let clock;
let notifications;

beforeEach(async () => {
  app = await createTestApp();
  ({ clock, notifications } = app.services);
  notifications.setPermission("granted");
});

async function reconcileAndListIds() {
  await reconcileExpiryNotifications(app);
  return (await notifications.listScheduled()).map((notification) => notification.id);
}

/** Sends a quote that is valid until 30 March 2026, and schedules its notification. */
async function createNotifiedQuote() {
  const quoteId = await createSentFixture(app);
  await reconcileExpiryNotifications(app);
  return quoteId;
}

describe("scheduling", () => {
  test("a sent quote gets a notification at 09:00 on the day after validUntil", async () => {
    const quoteId = await createNotifiedQuote();

    expect(notifications.history).toEqual([
      {
        id: quoteId,
        quoteId,
        date: new Date(2026, 2, 31, 9, 0),
        title: "Quote Q-2026-0001 has expired",
        body: "Harbour Café has not answered yet. Time to follow up?",
        channelName: "Expired quotes",
      },
    ]);
  });

  test("a draft gets none", async () => {
    await createDraftFixture(app);

    expect(await reconcileAndListIds()).toEqual([]);
  });

  test.each([
    [8, 1],
    [9, 0],
  ])("at %i:00 a quote valid until yesterday gets %i", async (hour, expectedCount) => {
    clock.setNow(new Date(2026, 2, 15, hour, 0));
    await createSentFixture(app, { validUntil: "2026-03-14" });

    expect(await reconcileAndListIds()).toHaveLength(expectedCount);
  });

  test("a language change rewrites the pending text", async () => {
    await createNotifiedQuote();

    await reconcileExpiryNotifications({ ...app, format: createFormat({ language: "tr", locale: "tr-TR" }) });

    expect(await notifications.listScheduled()).toMatchObject([
      { title: "Q-2026-0001 numaralı teklifin süresi doldu" },
    ]);
  });

  test("a time zone change moves it to the new 09:00", async () => {
    await createNotifiedQuote();
    globalThis.setTimeZone("America/Los_Angeles");

    await reconcileExpiryNotifications(app);

    expect(await notifications.listScheduled()).toMatchObject([{ date: new Date("2026-03-31T09:00:00-07:00") }]);
  });

  test("a notification that the system dropped is scheduled again", async () => {
    const quoteId = await createNotifiedQuote();
    await notifications.cancel(quoteId);

    expect(await reconcileAndListIds()).toEqual([quoteId]);
  });
});

describe("never twice", () => {
  test("concurrent reconciliations schedule once", async () => {
    await createSentFixture(app);

    await Promise.all([reconcileExpiryNotifications(app), reconcileExpiryNotifications(app)]);

    expect(notifications.history).toHaveLength(1);
  });

  test("a delivered notification is not scheduled again", async () => {
    await createNotifiedQuote();
    clock.setNow(new Date(2026, 2, 31, 9, 1));

    await reconcileExpiryNotifications(app);

    expect(notifications.history).toHaveLength(1);
  });

  test("a delivered notification is not scheduled again in a time zone where 09:00 is still to come", async () => {
    await createNotifiedQuote();
    clock.setNow(new Date("2026-03-31T12:00:00+03:00"));
    globalThis.setTimeZone("America/Los_Angeles");

    await reconcileExpiryNotifications(app);

    expect(notifications.history).toHaveLength(1);
  });
});

describe("cancellation", () => {
  test.each([
    ["approval", (quoteId) => closeQuote(app.db, quoteId, "approved")],
    ["loss", (quoteId) => closeQuote(app.db, quoteId, "lost")],
    ["a revision", (quoteId) => createRevision(app.db, quoteId)],
    ["turning the toggle off", () => updateSettings(app.db, { notifyExpiry: false })],
    ["revoking the permission", () => notifications.setPermission("denied")],
  ])("%s cancels it", async (_, applyChange) => {
    await applyChange(await createNotifiedQuote());

    expect(await reconcileAndListIds()).toEqual([]);
  });

  test("turning the toggle on again restores it", async () => {
    const quoteId = await createNotifiedQuote();
    await updateSettings(app.db, { notifyExpiry: false });
    await reconcileExpiryNotifications(app);

    await updateSettings(app.db, { notifyExpiry: true });

    expect(await reconcileAndListIds()).toEqual([quoteId]);
  });

  test("deleting the draft revision restores it", async () => {
    const quoteId = await createNotifiedQuote();
    const revisionId = await createRevision(app.db, quoteId);
    await reconcileExpiryNotifications(app);

    await deleteDraft(app.db, revisionId);

    expect(await reconcileAndListIds()).toEqual([quoteId]);
  });

  test("a notification of a quote that is not in the database is cancelled", async () => {
    await notifications.schedule({ id: "replaced by a restore", date: new Date(2026, 5, 1), title: "", body: "" });

    expect(await reconcileAndListIds()).toEqual([]);
  });

  test("a notification that the system is late to deliver is not cancelled", async () => {
    await createNotifiedQuote();
    jest.spyOn(notifications, "listScheduled").mockResolvedValue(await notifications.listScheduled());
    const cancel = jest.spyOn(notifications, "cancel");
    clock.setNow(new Date(2026, 2, 31, 9, 5));

    await reconcileExpiryNotifications(app);

    expect(cancel).not.toHaveBeenCalled();
  });
});

describe("with 100 sent quotes", () => {
  let idsByValidity;

  beforeEach(async () => {
    idsByValidity = [];
    for (let dayCount = 99; dayCount >= 0; dayCount -= 1) {
      idsByValidity.unshift(await createSentFixture(app, { validUntil: addCalendarDays("2026-04-01", dayCount) }));
    }
  });

  test("the nearest 60 are pending", async () => {
    expect(await reconcileAndListIds()).toEqual(idsByValidity.slice(0, 60));
  });

  test("the rest follow once the first 40 have been delivered", async () => {
    await reconcileExpiryNotifications(app);
    clock.setNow(new Date(2026, 4, 11, 10, 0));

    expect(await reconcileAndListIds()).toEqual(idsByValidity.slice(40));
  });
});

describe("requestExpiryPermission", () => {
  beforeEach(() => notifications.setPermission("undetermined"));

  test("schedules as soon as it is granted", async () => {
    await createSentFixture(app);

    await requestExpiryPermission(app);

    expect(await notifications.listScheduled()).toHaveLength(1);
  });

  test("does not ask again after a denial", async () => {
    notifications.setPermissionAnswer("denied");

    await requestExpiryPermission(app);
    await requestExpiryPermission(app);

    expect(notifications.permissionRequestCount).toBe(1);
  });

  test("does not ask while the toggle is off", async () => {
    await updateSettings(app.db, { notifyExpiry: false });

    await requestExpiryPermission(app);

    expect(notifications.permissionRequestCount).toBe(0);
  });
});
