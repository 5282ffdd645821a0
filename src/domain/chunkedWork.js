const CHUNK_LENGTH = 500;

/** Resolves in a later task, so that touches and rendering are handled in between. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Splits `values` into consecutive arrays of `chunkLength`. The last one may be shorter. */
export function splitIntoChunks(values, chunkLength) {
  const chunkCount = Math.ceil(values.length / chunkLength);
  return Array.from({ length: chunkCount }, (_, index) => values.slice(index * chunkLength, (index + 1) * chunkLength));
}

/** Awaits `processChunk` for each consecutive slice of `values`, and reports the completed fraction between slices. */
export async function forEachChunk(values, processChunk, onProgress) {
  for (let start = 0; start < values.length; start += CHUNK_LENGTH) {
    if (start > 0) {
      onProgress?.(start / values.length);
      await yieldToEventLoop();
    }
    await processChunk(values.slice(start, start + CHUNK_LENGTH));
  }
}

/** Maps the progress of one step, from 0 to 1, onto the range from `start` to `end` of the whole operation. */
export function scaleProgress(onProgress, start, end) {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
