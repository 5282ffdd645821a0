import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { markSent } from "../../dev/sampleData/markSent";
import { updateCustomer } from "../../src/db/customers";
import { createRevision } from "../../src/db/quoteLifecycle";
import { getQuote } from "../../src/db/quotes";
import { updateSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";
import { getDocumentText } from "../support/documentText";
import { SAMPLE_PRICING } from "../support/quoteEditor";
import { createDraftFixture, GLASS_LINE } from "../support/quoteFixtures";
import { openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { doubleTap, fillIn, tap, waitUntilIdle } from "../support/user";

const isAndroid = Platform.OS === "android";
const EXPECTED_MESSAGE =
  "Hello Harbour Café, here is our quote Q-2026-0001. The total is ₺14,143.20, valid until 30 Mar 2026.\nExample Glass";

async function openPreview({ arrange, ...quoteFields } = {}) {
  const app = await createTestApp();
  const quoteId = await createDraftFixture(app, { ...SAMPLE_PRICING, phone: "0555 000 00 00", ...quoteFields });
  await arrange?.(app, quoteId);
  const { appDriver } = await renderApp(app);
  await openRoute("QuotePreview", { quoteId });
  return { ...app.services, appDriver, getStoredQuote: () => getQuote(app.db, quoteId) };
}

const getPreviewHtml = () => screen.getByTestId("documentView").props.html;

describe("the preview", () => {
  test("shows the document that is then printed", async () => {
    const { printing } = await openPreview();
    const html = getPreviewHtml();
    await tap("Share elsewhere");
    // A failed toBe on the HTML itself would print megabytes of base64.
    expect(printing.documents[0].html === html).toBe(true);
  });

  test("says why a quote with a missing price has no PDF", async () => {
    await openPreview({ lines: [{ ...GLASS_LINE, unitPrice: null }] });
    expect(screen.getByText("Give every line a price first.")).toBeOnTheScreen();
    expect(screen.queryByText("Share to WhatsApp")).toBeNull();
  });

  test("of a draft without a company name leads to the company header", async () => {
    await openPreview({ arrange: ({ db }) => updateSettings(db, { companyName: "" }) });
    await tap("Add your company");
    await fillIn("Company name", "Hill Glass");
    await tap("Save");
    expect(getPreviewHtml().includes("Hill Glass")).toBe(true);
  });

  test("warns about a superseded revision", async () => {
    await openPreview({ arrange: (app, id) => markSent(app, id).then(() => createRevision(app.db, id)) });
    expect(screen.getByText("A newer revision has replaced this quote.")).toBeOnTheScreen();
  });
});

describe("the hand-off", () => {
  test("gives the PDF to WhatsApp on Android and to the share sheet on iOS", async () => {
    const { sharing } = await openPreview();
    await tap("Share to WhatsApp");
    expect(sharing.shares).toMatchObject([
      {
        target: isAndroid ? "whatsapp" : "shareSheet",
        fileName: "Quote Q-2026-0001 Harbour Café.pdf",
        text: EXPECTED_MESSAGE,
        phone: "905550000000",
      },
    ]);
  });

  test("opens the share sheet and offers no chat without WhatsApp", async () => {
    const { sharing } = await openPreview({ arrange: (app) => app.services.sharing.setWhatsAppInstalled(false) });
    await tap("Share to WhatsApp");
    expect(sharing.shares).toMatchObject([{ target: "shareSheet" }]);
    expect(screen.queryByText("Open chat with message")).toBeNull();
  });

  test("always uses the share sheet for Share elsewhere", async () => {
    const { sharing } = await openPreview();
    await tap("Share elsewhere");
    expect(sharing.shares).toMatchObject([{ target: "shareSheet", mimeType: "application/pdf" }]);
  });

  test.each([
    ["missing", ""],
    ["unreadable", "ask reception"],
  ])("has no recipient when the phone is %s", async (_, phone) => {
    const { sharing } = await openPreview({ phone });
    await tap("Share to WhatsApp");
    expect(sharing.shares).toMatchObject([{ phone: null }]);
  });

  test("of a sent quote goes to the customer's current number", async () => {
    async function arrange(app, quoteId) {
      await markSent(app, quoteId);
      const { customerId } = await getQuote(app.db, quoteId);
      await updateCustomer(app.db, customerId, { name: "Harbour Café", phone: "0532 111 11 11" });
    }
    const { sharing } = await openPreview({ arrange });
    await tap("Share to WhatsApp");
    expect(sharing.shares).toMatchObject([{ phone: "905321111111" }]);
  });

  test("happens once for a double tap", async () => {
    const { sharing } = await openPreview();
    await doubleTap("Share to WhatsApp");
    expect(sharing.shares).toHaveLength(1);
  });

  test("does not happen when the PDF cannot be written", async () => {
    const { sharing, printing } = await openPreview();
    jest.spyOn(printing, "createPdf").mockRejectedValue(new Error("ENOSPC"));
    await tap("Share to WhatsApp");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(sharing.shares).toEqual([]);
  });

  test("does not happen after a slow PDF is cancelled", async () => {
    const { sharing, printing } = await openPreview();
    let finishPrinting;
    jest.spyOn(printing, "createPdf").mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
    await tap("Share to WhatsApp");
    await screen.findByText("Preparing the PDF");
    await tap("Cancel");
    finishPrinting();
    await waitUntilIdle();
    expect([sharing.shares, screen.queryByText("Preparing the PDF")]).toEqual([[], null]);
  });
});

if (isAndroid) {
  test("no chat is offered, since WhatsApp got the message with the PDF", async () => {
    await openPreview();
    await tap("Share to WhatsApp");
    expect(screen.queryByText("Open chat with message")).toBeNull();
  });
} else {
  test.each([
    ["a draft", undefined],
    ["a sent quote", markSent],
  ])("a second button opens the customer's chat with the message for %s", async (_, arrange) => {
    const { sharing } = await openPreview({ arrange });
    await tap("Share to WhatsApp");
    await tap("Open chat with message");
    expect(sharing.chats).toEqual([{ text: EXPECTED_MESSAGE, phone: "905550000000" }]);
  });
}

describe("after sharing", () => {
  test.each([
    ["Mark as sent", "sent"],
    ["Keep as draft", "draft"],
  ])("answering %s leaves the status %s", async (answer, expectedStatus) => {
    const { getStoredQuote } = await openPreview();
    await tap("Share to WhatsApp");
    await tap(answer);
    expect((await getStoredQuote()).status).toBe(expectedStatus);
  });

  test("the first sent quote asks for notification permission", async () => {
    const { notifications } = await openPreview();
    await tap("Share elsewhere");
    await tap("Mark as sent");
    expect(notifications.permissionRequestCount).toBe(1);
  });

  test("a sent quote is not asked about again", async () => {
    await openPreview({ arrange: markSent });
    await tap("Share elsewhere");
    expect(screen.queryByText("Mark as sent?")).toBeNull();
  });

  test("a full disk is reported and leaves the draft", async () => {
    const { appDriver, getStoredQuote } = await openPreview();
    await tap("Share elsewhere");
    await fillStorage(appDriver);
    await tap("Mark as sent");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect((await getStoredQuote()).status).toBe("draft");
  });
});

describe("a draft whose validity date has passed", () => {
  test.each([
    ["Extend to 30 Mar 2026", "Valid until 30 Mar 2026"],
    ["Keep the old date", "Valid until 14 Mar 2026"],
  ])("is shared after %s with %s", async (answer, expectedText) => {
    const { printing } = await openPreview({ validUntil: "2026-03-14" });
    await tap("Share to WhatsApp");
    await tap(answer);
    expect(getDocumentText(printing.documents[0].html)).toContain(expectedText);
  });

  test("is not shared after Cancel", async () => {
    const { sharing } = await openPreview({ validUntil: "2026-03-14" });
    await tap("Share to WhatsApp");
    await tap("Cancel");
    expect(sharing.shares).toEqual([]);
  });
});

test("a draft that is valid until today is shared without a question", async () => {
  const { sharing } = await openPreview({ validUntil: "2026-03-15" });
  await tap("Share to WhatsApp");
  expect(sharing.shares).toHaveLength(1);
});
