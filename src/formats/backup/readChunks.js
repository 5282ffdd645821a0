// Small enough that one chunk's checksum fits in a frame without a JIT.
const CHUNK_SIZE = 256 * 1024;

/** Awaits `onChunk(bytes)` for each consecutive part of the byte range `{ offset, size }` of `reader`. */
export async function readChunks(reader, { offset, size }, onChunk) {
  for (let position = 0; position < size; position += CHUNK_SIZE) {
    const length = Math.min(CHUNK_SIZE, size - position);
    const bytes = await reader.read(offset + position, length);
    if (bytes.length !== length) {
      throw new Error(`Read ${bytes.length} of ${length} bytes at offset ${offset + position}`);
    }
    await onChunk(bytes);
  }
}
