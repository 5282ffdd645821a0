import { act, screen, waitFor, within } from "@testing-library/react-native";
import { markQuoteSent } from "../../src/db/quoteLifecycle";
import { returnToForeground } from "../support/appState";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture, createSentFixture, EMPTY_SNAPSHOT } from "../support/quoteFixtures";
import { getCurrentRoute, renderApp } from "../support/renderApp";
import { tap, waitUntilIdle } from "../support/user";

const YESTERDAY = "2026-03-14";
const TODAY = "2026-03-15";
const FOLLOW_UP_BUTTON = "Follow up with Harbour Café on WhatsApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe("Home", () => {
  test("acceptance check 8: a quote valid until yesterday is listed as expired in the warning colour", async () => {
    await createSentFixture(app, { validUntil: YESTERDAY });

    await renderApp(app);

    const row = screen.getByRole("button", { name: "Q-2026-0001" });
    expect(screen.getByText("Needs a follow-up")).toBeOnTheScreen();
    expect(within(row).getByText("Expired")).toHaveStyle({ color: "#8A4B00" });
    expect(screen.getByLabelText("Expired: 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Sent: 0")).toBeOnTheScreen();
  });

  test("a quote valid until today is not listed", async () => {
    await createSentFixture(app, { validUntil: TODAY });

    await renderApp(app);

    expect(screen.queryByText("Needs a follow-up")).toBeNull();
  });

  test("a quote is listed at midnight while Home is open", async () => {
    await createSentFixture(app, { validUntil: TODAY });
    app.services.clock.setNow(new Date(2026, 2, 15, 23, 59, 59, 900));
    await renderApp(app);
    expect(screen.queryByText("Needs a follow-up")).toBeNull();

    app.services.clock.setNow(new Date(2026, 2, 16, 0, 0));

    expect(await screen.findByText("Needs a follow-up")).toBeOnTheScreen();
  });

  test("a quote is listed on return to the foreground", async () => {
    await createSentFixture(app, { validUntil: TODAY });
    await renderApp(app);
    app.services.clock.setNow(new Date(2026, 2, 16, 8, 0));

    await returnToForeground();

    expect(screen.getByText("Needs a follow-up")).toBeOnTheScreen();
  });

  test("a quote is listed when notifications are denied", async () => {
    app.services.notifications.setPermission("denied");
    await createSentFixture(app, { validUntil: YESTERDAY });

    await renderApp(app);

    expect(screen.getByText("Needs a follow-up")).toBeOnTheScreen();
  });
});

describe("follow-up", () => {
  test("opens the customer's chat with a prepared message", async () => {
    await createSentFixture(app, { validUntil: YESTERDAY, phone: "0555 000 00 00" });
    await renderApp(app);

    await tap(FOLLOW_UP_BUTTON);

    const text = expect.stringMatching(/^Hello Harbour Café, our quote Q-2026-0001 .*9,900\.00 was valid until 14 Mar/);
    expect(app.services.sharing.chats).toEqual([{ phone: "905550000000", text }]);
  });

  test("is written in the language in which the quote was sent", async () => {
    const quoteId = await createDraftFixture(app, { validUntil: YESTERDAY });
    await markQuoteSent(app.db, quoteId, { ...EMPTY_SNAPSHOT, language: "tr", locale: "tr-TR" });
    await renderApp(app);

    await tap(FOLLOW_UP_BUTTON);

    expect(app.services.sharing.chats[0].text).toMatch(/^Merhaba Harbour Café, Q-2026-0001 numaralı ₺9\.900,00/);
  });

  test("offers a call when WhatsApp is not installed", async () => {
    app.services.sharing.setWhatsAppInstalled(false);
    await createSentFixture(app, { validUntil: YESTERDAY, phone: "0555 000 00 00" });
    await renderApp(app);
    await tap(FOLLOW_UP_BUTTON);

    await tap("Call customer");

    expect(app.services.device.calledPhones).toEqual(["0555 000 00 00"]);
  });
});

describe("notifications", () => {
  let notifications;
  let quoteId;

  beforeEach(async () => {
    notifications = app.services.notifications;
    quoteId = await createSentFixture(app);
  });

  test("are scheduled at start", async () => {
    notifications.setPermission("granted");

    await renderApp(app);

    await waitFor(() => expect(notifications.history).toMatchObject([{ quoteId, date: new Date(2026, 2, 31, 9, 0) }]));
  });

  test("are scheduled on return from granting the permission in the system's settings", async () => {
    notifications.setPermission("denied");
    await renderApp(app);
    notifications.setPermission("granted");

    await returnToForeground();

    expect(notifications.history).toHaveLength(1);
  });

  test("a tap opens the quote", async () => {
    await renderApp(app);

    await act(async () => notifications.simulateTap(quoteId));
    await waitUntilIdle();

    expect(getCurrentRoute()).toMatchObject({ name: "QuoteEditor", params: { quoteId } });
  });

  test("a tap that launches the app opens the quote", async () => {
    notifications.simulateTap(quoteId);

    await renderApp(app);

    expect(getCurrentRoute()).toMatchObject({ name: "QuoteEditor", params: { quoteId } });
  });
});
