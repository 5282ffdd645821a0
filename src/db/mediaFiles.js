const REFERENCED_FILES_SQL = `
  SELECT filePath FROM photos
  UNION ALL SELECT thumbnailPath FROM photos
  UNION ALL SELECT filePath FROM quoteFiles
  UNION ALL SELECT logoPath FROM settings WHERE logoPath IS NOT NULL`;

/** Returns the stored path of every media file that a row refers to. */
export async function listReferencedFiles(db) {
  const rows = await db.getAll(`SELECT DISTINCT filePath FROM (${REFERENCED_FILES_SQL}) ORDER BY filePath`);
  return rows.map((row) => row.filePath);
}

export async function isFileReferenced(db, filePath) {
  return (await db.getFirst(`SELECT 1 FROM (${REFERENCED_FILES_SQL}) WHERE filePath = ? LIMIT 1`, [filePath])) !== null;
}
