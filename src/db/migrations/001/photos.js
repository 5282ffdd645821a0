export const photosSchema = `
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  filePath TEXT NOT NULL UNIQUE,
  thumbnailPath TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX photosByJob ON photos (jobId, createdAt);

CREATE TABLE photoAnnotations (
  id TEXT PRIMARY KEY,
  photoId TEXT NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('label', 'dimension')),
  text TEXT NOT NULL DEFAULT '',
  lengthCm TEXT,
  caption TEXT NOT NULL DEFAULT '',
  measurementId TEXT REFERENCES measurements (id) ON DELETE SET NULL,
  dimensionKey TEXT,
  colorIndex INTEGER NOT NULL,
  x REAL NOT NULL CHECK (x BETWEEN 0 AND 1),
  y REAL NOT NULL CHECK (y BETWEEN 0 AND 1),
  endX REAL CHECK (endX BETWEEN 0 AND 1),
  endY REAL CHECK (endY BETWEEN 0 AND 1),
  CHECK ((kind = 'dimension') = (endX IS NOT NULL AND endY IS NOT NULL))
) STRICT;
CREATE INDEX photoAnnotationsByPhoto ON photoAnnotations (photoId, position);
CREATE INDEX photoAnnotationsByMeasurement ON photoAnnotations (measurementId);

CREATE TABLE quotePhotos (
  quoteId TEXT NOT NULL REFERENCES quotes (id) ON DELETE CASCADE,
  photoId TEXT NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
  PRIMARY KEY (quoteId, photoId)
) STRICT;
CREATE INDEX quotePhotosByPhoto ON quotePhotos (photoId);
`;
