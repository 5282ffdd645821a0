import { buf as updateCrc32 } from "crc-32";
import { Zip } from "fflate";

const STORED_METHOD = 0;

/**
 * Streams a ZIP to `writer`. Entries are stored, not deflated: photos do not shrink, and deflating without a JIT is
 * several times slower than everything else in a backup.
 */
export function createZipWriter(writer) {
  const pendingChunks = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pendingChunks.push(bytes);
  });

  async function flushChunks() {
    for (const bytes of pendingChunks.splice(0)) {
      if (bytes.length > 0) await writer.write(bytes);
    }
  }

  return {
    /** `writeContent(writeChunk)` supplies the entry's bytes by awaiting `writeChunk(bytes)` for each part. */
    async addEntry(name, writeContent) {
      // fflate's ZipInputFile interface, in place of ZipPassThrough, whose CRC-32 is slower without a JIT.
      const entry = { filename: name, compression: STORED_METHOD, size: 0, crc: 0 };
      zip.add(entry);
      await writeContent(async (bytes) => {
        entry.size += bytes.length;
        entry.crc = updateCrc32(bytes, entry.crc);
        entry.ondata(null, bytes, false);
        await flushChunks();
      });
      entry.ondata(null, new Uint8Array(0), true);
      await flushChunks();
    },

    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
