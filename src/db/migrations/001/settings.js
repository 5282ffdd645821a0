export const settingsSchema = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  tradeCode TEXT,
  currency TEXT CHECK (length(currency) = 3),
  countryCode TEXT CHECK (length(countryCode) = 2),
  language TEXT,
  companyName TEXT NOT NULL DEFAULT '',
  companyPhone TEXT NOT NULL DEFAULT '',
  companyAddress TEXT NOT NULL DEFAULT '',
  companyEmail TEXT NOT NULL DEFAULT '',
  taxNumber TEXT NOT NULL DEFAULT '',
  bankDetails TEXT NOT NULL DEFAULT '',
  defaultTerms TEXT NOT NULL DEFAULT '',
  logoPath TEXT,
  defaultVatPct TEXT NOT NULL DEFAULT '0',
  defaultValidityDays INTEGER NOT NULL DEFAULT 15 CHECK (defaultValidityDays >= 1),
  notifyExpiry INTEGER NOT NULL DEFAULT 1 CHECK (notifyExpiry IN (0, 1)),
  nextQuoteSeq INTEGER NOT NULL DEFAULT 1 CHECK (nextQuoteSeq >= 1),
  seeded INTEGER NOT NULL DEFAULT 0 CHECK (seeded IN (0, 1)),
  seedLanguage TEXT,
  lastShape TEXT,
  lastMarginPct TEXT NOT NULL DEFAULT '0',
  pendingPhotoJobId TEXT,
  pendingPhotoMeasurementId TEXT,
  lastBackupAt INTEGER,
  firstChangeSinceBackupAt INTEGER,
  backupReminderDismissedAt INTEGER
) STRICT;

INSERT INTO settings (id) VALUES (1);
`;
