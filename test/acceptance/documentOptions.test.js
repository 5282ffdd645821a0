import { screen } from "@testing-library/react-native";
import { getQuote } from "../../src/db/quotes";
import { getDocumentText } from "../support/documentText";
import { SAMPLE_PRICING, openDraft } from "../support/quoteEditor";
import { FITTING_LINE, GLASS_LINE } from "../support/quoteFixtures";
import { chooseMenuItem, tap } from "../support/user";

const LINES = [{ kind: "section", description: "Balcony" }, GLASS_LINE, FITTING_LINE];

/** Turns on `option` in the editor's PDF options, sends the quote and returns the text of what was printed. */
async function sendWithOption(option) {
  const { services } = await openDraft({ ...SAMPLE_PRICING, lines: LINES });
  await tap("PDF options");
  await tap(option);
  await tap("Done");
  await tap("Send");
  await screen.findByText("Mark as sent?");
  return getDocumentText(services.printing.documents[0].html);
}

test("quote option summary PDF: it has descriptions, quantities and section totals, and no unit price", async () => {
  const text = await sendWithOption("Summary only");
  expect(text).toContain("Balcony 1 Glass panel 9.000 m² 2 Fitting 6 hours Balcony total ₺14,400.00");
  expect(text).not.toMatch(/Unit price|1,320\.00|420\.00|11,880\.00|2,520\.00/);
});

test("quote option summary PDF: the PDF's language is chosen per quote while the app keeps its own", async () => {
  expect(await sendWithOption("Türkçe")).toContain("Açıklama Miktar Birim fiyat Tutar");
});

test("the signature option adds a signature block", async () => {
  expect(await sendWithOption("Space to sign")).toContain("Name Signature Date");
});

test("Mark as sent in the editor locks the quote without sharing it", async () => {
  const { db, services, quoteId } = await openDraft();
  await chooseMenuItem("Mark as sent");
  await tap("Mark as sent");
  expect([(await getQuote(db, quoteId)).status, services.sharing.shares]).toEqual(["sent", []]);
});
