// fflate's streaming Unzip ends a streamed entry at the first bytes that look like a ZIP signature, which photos can
// contain, and it verifies no checksum. This reader takes sizes and checksums from the central directory instead.
// Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
import { buf as updateCrc32 } from "crc-32";
import { strFromU8 } from "fflate";
import { readChunks } from "./readChunks";

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_EXTRA_ID = 1;
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;

export class ZipFormatError extends Error {}

const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const getUint16 = (view, offset) => view.getUint16(offset, true);
const getUint32 = (view, offset) => view.getUint32(offset, true);
const getUint64 = (view, offset) => getUint32(view, offset) + getUint32(view, offset + 4) * 2 ** 32;

function assertRange(reader, offset, size) {
  if (offset < 0 || offset + size > reader.size) {
    throw new ZipFormatError(`Range of ${size} bytes at offset ${offset} exceeds the file size ${reader.size}`);
  }
}

async function readRange(reader, offset, size) {
  assertRange(reader, offset, size);
  return size === 0 ? new Uint8Array(0) : reader.read(offset, size);
}

async function readRecord(reader, offset, { signature, size }) {
  const view = createView(await readRange(reader, offset, size));
  if (getUint32(view, 0) !== signature) {
    throw new ZipFormatError(`Expected signature 0x${signature.toString(16)} at offset ${offset}`);
  }
  return view;
}

/** Resolves to the central directory's `{ entryCount, offset }`, or to null when the file has no end record. */
export async function findDirectory(reader) {
  // A comment of up to MAX_UINT16 bytes may follow the end record.
  const tailOffset = Math.max(0, reader.size - END_RECORD.size - MAX_UINT16);
  const tail = createView(await readRange(reader, tailOffset, reader.size - tailOffset));
  const isEndRecord = (index) =>
    getUint32(tail, index) === END_RECORD.signature &&
    index + END_RECORD.size + getUint16(tail, index + 20) === tail.byteLength;

  let index = tail.byteLength - END_RECORD.size;
  while (index >= 0 && !isEndRecord(index)) index -= 1;
  if (index < 0) return null;

  const locatorIndex = index - ZIP64_LOCATOR.size;
  if (locatorIndex < 0 || getUint32(tail, locatorIndex) !== ZIP64_LOCATOR.signature) {
    return { entryCount: getUint16(tail, index + 10), offset: getUint32(tail, index + 16) };
  }
  const record = await readRecord(reader, getUint64(tail, locatorIndex + 8), ZIP64_END_RECORD);
  return { entryCount: getUint64(record, 32), offset: getUint64(record, 48) };
}

// The ZIP64 extra field holds, in order, the 64-bit value of each field that the header sets to MAX_UINT32.
function resolveZip64Values(headerValues, extra) {
  if (!headerValues.includes(MAX_UINT32)) return headerValues;
  const overflowCount = headerValues.filter((value) => value === MAX_UINT32).length;
  for (let offset = 0; offset + 4 + overflowCount * 8 <= extra.byteLength; offset += 4 + getUint16(extra, offset + 2)) {
    if (getUint16(extra, offset) !== ZIP64_EXTRA_ID) continue;
    let overflowIndex = 0;
    return headerValues.map((value) =>
      value === MAX_UINT32 ? getUint64(extra, offset + 4 + 8 * overflowIndex++) : value,
    );
  }
  throw new ZipFormatError(`No ZIP64 extra field holds the ${overflowCount} overflowed header values`);
}

/** Awaits `onEntry({ name, isStored, crc, size, headerOffset })` for each entry, reading one header at a time. */
export async function visitEntries(reader, directory, onEntry) {
  let offset = directory.offset;
  for (let index = 0; index < directory.entryCount; index += 1) {
    const header = await readRecord(reader, offset, DIRECTORY_HEADER);
    const nameLength = getUint16(header, 28);
    const nameAndExtra = await readRange(reader, offset + DIRECTORY_HEADER.size, nameLength + getUint16(header, 30));
    const [size, , headerOffset] = resolveZip64Values(
      [getUint32(header, 24), getUint32(header, 20), getUint32(header, 42)],
      createView(nameAndExtra.subarray(nameLength)),
    );
    await onEntry({
      name: strFromU8(nameAndExtra.subarray(0, nameLength), true),
      isStored: getUint16(header, 10) === 0,
      crc: header.getInt32(16, true),
      size,
      headerOffset,
    });
    offset += DIRECTORY_HEADER.size + nameAndExtra.length + getUint16(header, 32);
  }
}

async function readLocalHeader(reader, offset) {
  const header = await readRecord(reader, offset, LOCAL_HEADER);
  const nameOffset = offset + LOCAL_HEADER.size;
  const nameLength = getUint16(header, 26);
  return {
    name: strFromU8(await readRange(reader, nameOffset, nameLength), true),
    dataOffset: nameOffset + nameLength + getUint16(header, 28),
  };
}

/** Resolves to the name of the entry that starts the file, or to null when the file does not start like a ZIP. */
export async function readFirstEntryName(reader) {
  try {
    return (await readLocalHeader(reader, 0)).name;
  } catch (error) {
    if (error instanceof ZipFormatError) return null;
    throw error;
  }
}

/** Awaits `onChunk(bytes)` for each part of a stored entry, then rejects if the entry's CRC-32 does not match. */
export async function readEntry(reader, entry, onChunk) {
  const { name, dataOffset } = await readLocalHeader(reader, entry.headerOffset);
  if (name !== entry.name) throw new ZipFormatError(`Entry ${entry.name} has the local name ${name}`);
  assertRange(reader, dataOffset, entry.size);
  let crc = 0;
  await readChunks(reader, { offset: dataOffset, size: entry.size }, (bytes) => {
    crc = updateCrc32(bytes, crc);
    return onChunk(bytes);
  });
  if (crc !== entry.crc) throw new ZipFormatError(`Entry ${entry.name} has CRC-32 ${crc}, expected ${entry.crc}`);
}
