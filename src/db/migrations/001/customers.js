export const customersSchema = `
CREATE TABLE customers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  phone TEXT NOT NULL DEFAULT '',
  phoneKey TEXT NOT NULL DEFAULT '',
  address TEXT NOT NULL DEFAULT '',
  note TEXT NOT NULL DEFAULT '',
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  sortKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX customersByName ON customers (archived, sortKey, id);
CREATE INDEX customersByPhone ON customers (phoneKey);

CREATE TABLE jobs (
  id TEXT PRIMARY KEY,
  customerId TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
  title TEXT NOT NULL DEFAULT '',
  siteAddress TEXT NOT NULL DEFAULT '',
  reference TEXT NOT NULL DEFAULT '',
  searchKey TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX jobsByCustomer ON jobs (customerId, createdAt, id);
CREATE INDEX jobsByCreation ON jobs (createdAt, id);
`;
