import Big from "big.js";
import { subDays } from "date-fns/subDays";
import { markSent } from "./markSent";
import { getMeasurement } from "../../src/db/measurements";
import { closeQuote, createRevision } from "../../src/db/quoteLifecycle";
import { addQuoteLines } from "../../src/db/quoteLines";
import { findOrCreateJobDraft, updateDraft } from "../../src/db/quotes";
import { buildItemLine } from "../../src/domain/itemLine";
import { buildMeasurementLines, listLineRules } from "../../src/domain/measurementLines";

// Oldest first. Quantities are by seedKey. A sent quote older than 15 days has expired.
const HISTORY = [
  {
    key: "oldest",
    job: "stairs",
    ageDays: 130,
    status: "approved",
    quantities: { laminatedGlass: "14.2", baseChannel: "13" },
  },
  {
    key: "lost",
    job: "partition",
    ageDays: 96,
    status: "lost",
    quantities: { toughenedGlass10: "11.5", sideProfile: "9" },
  },
  {
    key: "older",
    job: "terrace",
    ageDays: 64,
    status: "approved",
    quantities: { tintedGlass8: "8.4", glazingFitting: "8.4" },
  },
  {
    key: "approved",
    job: "balcony",
    ageDays: 35,
    status: "approved",
    quantities: { laminatedGlass: "6.6", balustradeFitting: "6" },
  },
  {
    key: "expired",
    job: "terrace",
    ageDays: 18,
    status: "sent",
    quantities: { toughenedGlass10: "12.6", baseChannel: "8.4" },
  },
  {
    key: "superseded",
    job: "stairs",
    ageDays: 9,
    status: "sent",
    quantities: { laminatedGlass: "18", aluminiumHandrail: "16.4" },
  },
];

/** Creates quotes in every state, moving the clock back for the earlier ones, and returns their ids by key. */
export async function addSampleQuotes(app, { text, items, jobs, measurements }) {
  const { db } = app;
  const { clock } = app.services;
  const { currency } = text.settings;
  const today = clock.getNow();
  const quotes = {};

  const buildLine = (seedKey, quantity) => buildItemLine(items[seedKey], { quantity, currency });

  async function buildMeasuredLine(measurementKey, seedKey) {
    const measurement = await getMeasurement(db, measurements[measurementKey]);
    return buildMeasurementLines(measurement, listLineRules(measurement, { priceItem: items[seedKey] }), currency)[0];
  }

  async function addDraft({ job, ageDays, lines, options }) {
    clock.setNow(subDays(today, ageDays));
    const quoteId = await findOrCreateJobDraft(db, jobs[job]);
    await addQuoteLines(db, quoteId, lines);
    await updateDraft(db, quoteId, { marginPct: "20", ...options });
    return quoteId;
  }

  for (const { key, job, ageDays, status, quantities } of HISTORY) {
    const lines = Object.entries(quantities).map(([seedKey, quantity]) => buildLine(seedKey, quantity));
    quotes[key] = await addDraft({ job, ageDays, lines });
    await markSent(app, quotes[key]);
    if (status !== "sent") await closeQuote(db, quotes[key], status);
  }

  clock.setNow(subDays(today, 6));
  quotes.revised = await createRevision(db, quotes.superseded);
  await addQuoteLines(db, quotes.revised, [buildLine("balustradeFitting", "16.4")]);
  await updateDraft(db, quotes.revised, { discountValue: "5" });
  await markSent(app, quotes.revised);

  quotes.sent = await addDraft({
    job: "conservatory",
    ageDays: 3,
    options: { depositValue: "30", hasSignature: true },
    lines: [
      { kind: "section", description: text.sections[0] },
      buildLine("doubleGlazedUnit", "14.4"),
      buildLine("aluminiumRail", "12"),
      { ...buildLine("pleatedBlind", "14.4"), isOptional: true },
      { kind: "section", description: text.sections[1] },
      buildLine("toughenedGlass8", "5.2"),
      buildLine("glazingFitting", "19.6"),
    ],
  });
  await markSent(app, quotes.sent);

  quotes.unpriced = await addDraft({
    job: "courtyard",
    ageDays: 1,
    lines: [buildLine("toughenedGlass8", "42"), buildLine("liftHire", "2")],
  });

  quotes.draft = await addDraft({
    job: "balcony",
    ageDays: 0,
    options: { discountValue: "5", deliveryAmount: new Big(500).times(text.priceFactor).toFixed() },
    lines: [
      await buildMeasuredLine("front", "toughenedGlass8"),
      await buildMeasuredLine("rail", "aluminiumHandrail"),
      buildLine("glazingService", "4"),
    ],
  });
  return quotes;
}
