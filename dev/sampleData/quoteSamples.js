// The quotes that the document tests and screenshots print. addQuoteSample stores one.

const COMPANY = {
  companyName: "Example Glass",
  companyAddress: "1 Workshop Street, İzmir",
  companyPhone: "+90 555 000 00 00",
  companyEmail: "",
  taxNumber: "",
  bankDetails: "",
};
const RATES = { marginPct: "20", discountValue: "5", deliveryAmount: "500", vatPct: "20" };
const FRONT = { label: "Front", shape: "rectangle", dimensions: { a: "120", b: "250" }, pieceCount: 3 };

const GLASS = { description: "Glass panel", unit: "m2", unitPrice: "1000", wastePct: "10", measurement: FRONT };
const FITTING = { description: "Fitting", quantity: "6", unit: "hour", unitPrice: "350" };
const RAIL = {
  description: "Aluminium rail",
  unit: "m",
  unitPrice: "420",
  wastePct: "5",
  measurement: { label: "Top and side", shape: "length", dimensions: { a: "500" } },
};

const createSection = (description) => ({ kind: "section", description });
const createRange = (length) => Array.from({ length }, (_, index) => index + 1);

const onePage = {
  settings: COMPANY,
  customer: { name: "Park Apartments, flat 4", phone: "0555 000 00 00" },
  job: { title: "Balcony", siteAddress: "12 Park Road" },
  quote: { ...RATES, terms: "Half with the order, the rest on fitting.\nReady in 10 working days." },
  lines: [GLASS, RAIL, FITTING],
};

const allOptions = {
  settings: {
    ...COMPANY,
    companyEmail: "office@example.com",
    taxNumber: "1234567890",
    bankDetails: "Example Bank, İzmir branch\nTR00 0000 0000 0000 0000 0000 00",
  },
  customer: { ...onePage.customer, address: "8 Harbour Street, Karşıyaka" },
  job: { ...onePage.job, title: "Balcony and kitchen", reference: "PO-2291" },
  quote: { ...onePage.quote, depositType: "pct", depositValue: "50", hasSignature: true },
  lines: [
    createSection("Balcony"),
    { ...GLASS, measurement: { ...FRONT, note: "Smoked grey, opens to the left" } },
    RAIL,
    { description: "Insect screen", quantity: "3", unit: "piece", unitPrice: "615", isOptional: true },
    createSection("Kitchen"),
    {
      description: "Granite worktop",
      unit: "m2",
      unitPrice: "1875.5",
      wastePct: "12",
      measurement: { label: "Worktop", shape: "L", dimensions: { a: "300", b: "200", d: "60" }, unit: "m2" },
    },
    {
      description: "Marble sill",
      unit: "m2",
      unitPrice: "910.15",
      minimumQuantity: "0.3",
      measurement: { label: "Sills", shape: "rectangle", dimensions: { a: "150", b: "18" }, pieceCount: 4 },
    },
    FITTING,
  ],
};

const turkish = {
  settings: { ...COMPANY, companyName: "Işık Çelik Doğrama", companyAddress: "Sanayi Sitesi 4. Sokak No: 12, İzmir" },
  customer: { name: "Şükrü Öğütçü", phone: "0555 000 00 00" },
  job: { title: "Merdiven korkuluğu", siteAddress: "Gül Sokak No: 3, Çiğli" },
  quote: {
    ...RATES,
    documentLanguage: "tr",
    depositValue: "30",
    hasSignature: true,
    terms: "Teslim süresi 10 iş günüdür.",
  },
  lines: [
    { ...RAIL, description: "Işıklı küpeşte ĞİŞ ₺", measurement: { ...RAIL.measurement, label: "Üst kat" } },
    { ...GLASS, description: "Temperli cam", measurement: { ...FRONT, label: "Ön cephe", note: "Füme, sola açılır" } },
    { ...FITTING, description: "Montaj işçiliği" },
  ],
};

const numberedLines = createRange(40).map((number) => ({ ...FITTING, description: `Window ${number} fitted` }));
const longDescription = createRange(80).map((number) => `Clause ${number} of the specification`);

export const QUOTE_SAMPLES = {
  onePage,
  allOptions,
  turkish,
  summary: { ...allOptions, quote: { ...allOptions.quote, isSummary: true, hasSignature: false } },
  manyPages: {
    ...onePage,
    lines: [
      ...numberedLines.slice(0, 20),
      { ...FITTING, description: longDescription.join("\n") },
      ...numberedLines.slice(20),
    ],
  },
  longValues: {
    ...allOptions,
    settings: { ...allOptions.settings, companyName: "Karadeniz Ferforje Cam Balkon ve Alüminyum Doğrama Ltd. Şti." },
    customer: { name: "The Management of Harbourside Apartments, Blocks A, B and C" },
    job: { ...allOptions.job, reference: "ORDER-2026-000000000000000000451" },
    lines: [{ ...FITTING, description: "W".repeat(70), quantity: "9999.999", unit: "m2", unitPrice: "98765432.1" }],
  },
};
