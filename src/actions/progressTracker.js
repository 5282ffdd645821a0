import { yieldToEventLoop } from "../domain/chunkedWork";

// Awaiting a file does not always return to the event loop, so long work has to yield for taps and frames itself.
const TIME_SLICE_MS = 30;

/**
 * Tracks a long task in bytes. `advance` reports each new whole percentage to `onProgress`, yields to the event loop
 * once per time slice, and throws once `signal` is aborted.
 */
export function createProgressTracker({ signal, onProgress } = {}) {
  let totalBytes = 0;
  let completedBytes = 0;
  let reportedPercent = 0;
  let sliceStart = performance.now();

  return {
    setTotal(byteCount) {
      totalBytes = byteCount;
    },

    async advance(byteCount) {
      completedBytes += byteCount;
      const percent = totalBytes > 0 ? Math.min(100, Math.floor((completedBytes * 100) / totalBytes)) : 0;
      if (percent > reportedPercent) {
        reportedPercent = percent;
        onProgress?.(percent);
      }
      if (performance.now() - sliceStart >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStart = performance.now();
      }
      if (signal?.aborted) throw new Error(`Task aborted after ${completedBytes} of ${totalBytes} bytes`);
    },
  };
}
