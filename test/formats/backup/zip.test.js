import fc from "fast-check";
import { strToU8, unzipSync, Zip, zipSync } from "fflate";
import { findDirectory, readEntry, visitEntries, ZipFormatError } from "../../../src/formats/backup/zipReader";
import { createZipWriter } from "../../../src/formats/backup/zipWriter";

function createReader(bytes) {
  return { size: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length) };
}

async function writeZip(contents) {
  const chunks = [];
  const zip = createZipWriter({ write: async (bytes) => chunks.push(bytes) });
  for (const [name, bytes] of Object.entries(contents)) await zip.addEntry(name, (writeChunk) => writeChunk(bytes));
  await zip.finish();
  return new Uint8Array(Buffer.concat(chunks));
}

async function listEntries(reader) {
  const entries = [];
  await visitEntries(reader, await findDirectory(reader), (entry) => entries.push(entry));
  return entries;
}

async function readZip(bytes) {
  const reader = createReader(bytes);
  const contents = {};
  for (const entry of await listEntries(reader)) {
    const chunks = [];
    await readEntry(reader, entry, (chunk) => chunks.push(chunk));
    contents[entry.name] = new Uint8Array(Buffer.concat(chunks));
  }
  return contents;
}

// Holds only the headers. The entry data, which is never read, takes no memory.
function createSparseReader(entrySizes) {
  const parts = [];
  let size = 0;
  const zip = new Zip((error, bytes) => {
    if (bytes instanceof Uint8Array) parts.push({ offset: size, bytes });
    size += bytes.length;
  });
  entrySizes.forEach((entrySize, index) => {
    const entry = { filename: `file-${index}`, compression: 0, size: entrySize, crc: 0 };
    zip.add(entry);
    entry.ondata(null, { length: entrySize }, true);
  });
  zip.end();
  async function read(offset, length) {
    const bytes = new Uint8Array(length);
    for (const part of parts.filter((candidate) => candidate.offset < offset + length)) {
      const overlap = part.bytes.subarray(Math.max(0, offset - part.offset), offset + length - part.offset);
      if (overlap.length > 0) bytes.set(overlap, Math.max(0, part.offset - offset));
    }
    return bytes;
  }
  return { size, read };
}

test("any entries read back as they were written", async () => {
  const contentsArbitrary = fc.dictionary(fc.uuid(), fc.uint8Array({ maxLength: 300 }), { noNullPrototype: true });
  await fc.assert(
    fc.asyncProperty(contentsArbitrary, async (contents) => {
      expect(await readZip(await writeZip(contents))).toEqual(contents);
    }),
    { seed: 27 },
  );
});

test("an entry that contains ZIP signatures is read whole", async () => {
  const contents = { "photo.jpg": strToU8("a PK\x07\x08 b PK\x03\x04 c PK\x01\x02 d PK\x05\x06 e") };
  expect(await readZip(await writeZip(contents))).toEqual(contents);
});

test("the writer stores the standard CRC-32", async () => {
  const [entry] = await listEntries(createReader(await writeZip({ digits: strToU8("123456789") })));
  expect(entry.crc >>> 0).toBe(0xcbf43926);
});

test("another reader opens the written archive", async () => {
  expect(unzipSync(await writeZip({ "a.txt": strToU8("text") }))).toEqual({ "a.txt": strToU8("text") });
});

test("a changed byte fails the checksum", async () => {
  const bytes = zipSync({ "a.txt": strToU8("text") }, { level: 0 });
  bytes[Buffer.from(bytes).indexOf("text")] ^= 1;
  await expect(readZip(bytes)).rejects.toBeInstanceOf(ZipFormatError);
});

test("entries beyond 4 GB are located through ZIP64", async () => {
  const entries = await listEntries(createSparseReader([3_000_000_000, 5_000_000_000, 10]));
  expect(entries.map(({ size, headerOffset }) => [size, headerOffset])).toEqual([
    [3_000_000_000, 0],
    [5_000_000_000, 3_000_000_052],
    [10, 8_000_000_112],
  ]);
});

test("more than 65 535 entries are counted through ZIP64", async () => {
  const directory = await findDirectory(createSparseReader(new Array(66_000).fill(1)));
  expect(directory.entryCount).toBe(66_000);
});
