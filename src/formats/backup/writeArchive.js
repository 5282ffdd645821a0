import { AppError } from "../../domain/appError";
import { encodeManifest, MANIFEST_NAME, MAX_ENTRY_COUNT } from "./manifest";
import { readChunks } from "./readChunks";
import { createZipWriter } from "./zipWriter";

async function addFileEntry(zip, files, { name, path }, progress) {
  const reader = await files.openReader(path);
  try {
    await zip.addEntry(name, (writeChunk) =>
      readChunks(reader, { offset: 0, size: reader.size }, async (bytes) => {
        await writeChunk(bytes);
        await progress.advance(bytes.length);
      }),
    );
  } finally {
    await reader.close();
  }
}

async function sumFileSizes(files, sources, progress) {
  let byteCount = 0;
  for (const { path } of sources) {
    byteCount += await files.getSize(path);
    await progress.advance(0);
  }
  return byteCount;
}

/** Streams `manifest` and each of `sources`, `{ name, path }`, into a backup archive at `archivePath`. */
export async function writeArchive(files, { archivePath, manifest, sources }, progress) {
  if (sources.length >= MAX_ENTRY_COUNT) throw new AppError("backup.tooManyFiles");
  progress.setTotal(await sumFileSizes(files, sources, progress));
  const writer = await files.openWriter(archivePath);
  try {
    const zip = createZipWriter(writer);
    // The manifest comes first, so that even a truncated file can be recognised as a backup.
    await zip.addEntry(MANIFEST_NAME, (writeChunk) => writeChunk(encodeManifest(manifest)));
    for (const source of sources) await addFileEntry(zip, files, source, progress);
    await zip.finish();
  } finally {
    await writer.close();
  }
}
