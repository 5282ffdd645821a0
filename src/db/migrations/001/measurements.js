export const measurementsSchema = `
CREATE TABLE shapeTemplates (
  id TEXT PRIMARY KEY,
  tradeCode TEXT,
  seedKey TEXT UNIQUE,
  name TEXT NOT NULL CHECK (name <> ''),
  shape TEXT NOT NULL,
  unit TEXT NOT NULL CHECK (unit IN ('m', 'm2')),
  hasHeight INTEGER NOT NULL DEFAULT 0 CHECK (hasHeight IN (0, 1)),
  builtIn INTEGER NOT NULL DEFAULT 0 CHECK (builtIn IN (0, 1))
) STRICT;

CREATE TABLE measurements (
  id TEXT PRIMARY KEY,
  jobId TEXT REFERENCES jobs (id) ON DELETE CASCADE,
  templateId TEXT REFERENCES shapeTemplates (id) ON DELETE SET NULL,
  shape TEXT NOT NULL,
  label TEXT NOT NULL DEFAULT '',
  note TEXT NOT NULL DEFAULT '',
  dimensions TEXT NOT NULL CHECK (json_valid(dimensions)),
  openings TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(openings)),
  pieceCount INTEGER NOT NULL CHECK (pieceCount BETWEEN 1 AND 9999),
  quantity TEXT NOT NULL,
  unit TEXT NOT NULL CHECK (unit IN ('m', 'm2')),
  position INTEGER NOT NULL,
  jobSortKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX measurementsByJob ON measurements (jobId, position);
CREATE UNIQUE INDEX measurementsByListOrder ON measurements (jobSortKey, position);
CREATE INDEX measurementsByTemplate ON measurements (templateId);
`;
