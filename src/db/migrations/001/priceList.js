export const priceListSchema = `
CREATE TABLE priceItems (
  id TEXT PRIMARY KEY,
  tradeCode TEXT,
  seedKey TEXT UNIQUE,
  name TEXT NOT NULL CHECK (name <> ''),
  kind TEXT NOT NULL CHECK (kind IN ('material', 'labour')),
  unit TEXT NOT NULL,
  unitPrice TEXT,
  currency TEXT,
  wastePct TEXT NOT NULL DEFAULT '0',
  minimumQuantity TEXT,
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
  sortKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  lastUsedAt INTEGER,
  CHECK ((unitPrice IS NULL) = (currency IS NULL))
) STRICT;
CREATE INDEX priceItemsByKind ON priceItems (active, kind, sortKey, id);
CREATE INDEX priceItemsByName ON priceItems (active, sortKey, id);
CREATE INDEX priceItemsByLastUse ON priceItems (active, lastUsedAt) WHERE lastUsedAt IS NOT NULL;

CREATE TABLE kits (
  id TEXT PRIMARY KEY,
  tradeCode TEXT,
  seedKey TEXT UNIQUE,
  name TEXT NOT NULL CHECK (name <> '')
) STRICT;

CREATE TABLE kitItems (
  kitId TEXT NOT NULL REFERENCES kits (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  priceItemId TEXT NOT NULL REFERENCES priceItems (id),
  basis TEXT NOT NULL CHECK (basis IN ('area', 'edge', 'run', 'pieces', 'fixed')),
  factor TEXT NOT NULL,
  PRIMARY KEY (kitId, position)
) STRICT;
CREATE INDEX kitItemsByPriceItem ON kitItems (priceItemId);
`;
