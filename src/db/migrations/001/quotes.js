export const quotesSchema = `
CREATE TABLE quotes (
  id TEXT PRIMARY KEY,
  number TEXT NOT NULL,
  revision INTEGER NOT NULL CHECK (revision >= 1),
  rootId TEXT NOT NULL,
  superseded INTEGER NOT NULL DEFAULT 0 CHECK (superseded IN (0, 1)),
  customerId TEXT NOT NULL REFERENCES customers (id),
  jobId TEXT REFERENCES jobs (id),
  status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'approved', 'lost')),
  validUntil TEXT NOT NULL,
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  marginPct TEXT NOT NULL,
  discountType TEXT NOT NULL CHECK (discountType IN ('pct', 'amount')),
  discountValue TEXT NOT NULL,
  deliveryAmount TEXT NOT NULL,
  vatPct TEXT NOT NULL,
  terms TEXT NOT NULL DEFAULT '',
  depositType TEXT NOT NULL DEFAULT 'pct' CHECK (depositType IN ('pct', 'amount')),
  depositValue TEXT NOT NULL DEFAULT '0',
  documentLanguage TEXT,
  isSummary INTEGER NOT NULL DEFAULT 0 CHECK (isSummary IN (0, 1)),
  hasSignature INTEGER NOT NULL DEFAULT 0 CHECK (hasSignature IN (0, 1)),
  subtotal TEXT NOT NULL DEFAULT '0',
  pricedLineCount INTEGER NOT NULL DEFAULT 0,
  unpricedLineCount INTEGER NOT NULL DEFAULT 0,
  totalAmount TEXT,
  searchKey TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  sentAt INTEGER,
  closedAt INTEGER,
  UNIQUE (number, revision)
) STRICT;
CREATE UNIQUE INDEX quotesCurrentRevision ON quotes (number) WHERE superseded = 0;
CREATE INDEX quotesByRoot ON quotes (rootId, revision);
CREATE INDEX quotesByCustomer ON quotes (customerId, createdAt);
CREATE INDEX quotesByJob ON quotes (jobId, createdAt);

CREATE TABLE quoteLines (
  id TEXT PRIMARY KEY,
  quoteId TEXT NOT NULL REFERENCES quotes (id) ON DELETE CASCADE,
  lineageId TEXT NOT NULL,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('item', 'section')),
  description TEXT NOT NULL CHECK (description <> ''),
  quantity TEXT,
  unit TEXT,
  unitPrice TEXT,
  wastePct TEXT NOT NULL DEFAULT '0',
  isOptional INTEGER NOT NULL DEFAULT 0 CHECK (isOptional IN (0, 1)),
  priceItemId TEXT REFERENCES priceItems (id),
  measurementId TEXT REFERENCES measurements (id) ON DELETE SET NULL,
  measurementSource TEXT CHECK (measurementSource IS NULL OR json_valid(measurementSource)),
  CHECK ((kind = 'section') = (quantity IS NULL))
) STRICT;
CREATE INDEX quoteLinesByQuote ON quoteLines (quoteId, position);
CREATE INDEX quoteLinesByMeasurement ON quoteLines (measurementId) WHERE measurementId IS NOT NULL;

CREATE TABLE quoteSnapshots (
  quoteId TEXT PRIMARY KEY REFERENCES quotes (id),
  content TEXT NOT NULL CHECK (json_valid(content))
) STRICT;

CREATE TABLE quoteFiles (
  filePath TEXT NOT NULL,
  quoteId TEXT NOT NULL REFERENCES quotes (id),
  PRIMARY KEY (filePath, quoteId)
) STRICT;
`;
