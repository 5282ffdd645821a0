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
CREATE INDEX quotesByUpdate ON quotes (updatedAt, number) WHERE superseded = 0;
CREATE INDEX quotesByStatus ON quotes (status, updatedAt, number) WHERE superseded = 0;
CREATE INDEX quotesByValidity ON quotes (status, validUntil, number) WHERE superseded = 0;
CREATE INDEX quotesBySendTime ON quotes (sentAt) WHERE superseded = 0;
CREATE INDEX quotesByCustomer ON quotes (customerId, updatedAt, number);
CREATE INDEX quotesByJob ON quotes (jobId, updatedAt, number);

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
CREATE INDEX quoteFilesByQuote ON quoteFiles (quoteId);

CREATE TABLE expiryNotifications (
  quoteId TEXT PRIMARY KEY REFERENCES quotes (id),
  scheduledFor INTEGER NOT NULL
) STRICT;

CREATE TRIGGER lockQuoteContent BEFORE UPDATE OF
  id, number, revision, rootId, customerId, jobId, validUntil, currency, marginPct, discountType, discountValue,
  deliveryAmount, vatPct, terms, depositType, depositValue, documentLanguage, isSummary, hasSignature, subtotal,
  pricedLineCount, unpricedLineCount, totalAmount, createdAt, sentAt
ON quotes WHEN OLD.status <> 'draft'
BEGIN SELECT RAISE(ABORT, 'quote is locked: status is not draft'); END;

CREATE TRIGGER lockQuoteDelete BEFORE DELETE ON quotes WHEN OLD.status <> 'draft'
BEGIN SELECT RAISE(ABORT, 'quote is locked: status is not draft'); END;

CREATE TRIGGER checkQuoteStatusTransition BEFORE UPDATE OF status ON quotes
WHEN NOT (
  (OLD.status = 'draft' AND NEW.status = 'sent' AND NEW.totalAmount IS NOT NULL)
  OR (OLD.status = 'sent' AND NEW.status IN ('approved', 'lost') AND OLD.superseded = 0)
)
BEGIN SELECT RAISE(ABORT, 'quote status transition is not allowed'); END;

CREATE TRIGGER lockQuoteLineInsert BEFORE INSERT ON quoteLines
WHEN (SELECT status FROM quotes WHERE id = NEW.quoteId) <> 'draft'
BEGIN SELECT RAISE(ABORT, 'quote is locked: status is not draft'); END;

-- measurementId is omitted: deleting a measurement sets it to null, and measurementSource keeps what was printed.
CREATE TRIGGER lockQuoteLineUpdate BEFORE UPDATE OF
  id, quoteId, lineageId, position, kind, description, quantity, unit, unitPrice, wastePct, isOptional, priceItemId,
  measurementSource
ON quoteLines WHEN EXISTS (SELECT 1 FROM quotes WHERE id IN (OLD.quoteId, NEW.quoteId) AND status <> 'draft')
BEGIN SELECT RAISE(ABORT, 'quote is locked: status is not draft'); END;

CREATE TRIGGER lockQuoteLineDelete BEFORE DELETE ON quoteLines
WHEN (SELECT status FROM quotes WHERE id = OLD.quoteId) <> 'draft'
BEGIN SELECT RAISE(ABORT, 'quote is locked: status is not draft'); END;

CREATE TRIGGER lockQuoteSnapshotUpdate BEFORE UPDATE ON quoteSnapshots
BEGIN SELECT RAISE(ABORT, 'quote is locked: a snapshot is immutable'); END;

CREATE TRIGGER lockQuoteSnapshotDelete BEFORE DELETE ON quoteSnapshots
BEGIN SELECT RAISE(ABORT, 'quote is locked: a snapshot is immutable'); END;
`;
