import { yieldToEventLoop } from "../domain/chunkedWork";

// Awaiting a file does not always return to the event loop, so long work has to yield for taps and frames itself.
const TIME_SLICE_MS = 30;

/**
 * Tracks a long task in units of work, such as bytes or photos.
 * `advance` reports each new whole percentage to `onProgress`, yields to the event loop once per time slice, and
 * throws once `signal` is aborted.
 */
export function createProgressTracker({ signal, onProgress } = {}) {
  let totalUnits = 0;
  let completedUnits = 0;
  let reportedPercent = 0;
  let sliceStart = performance.now();

  return {
    setTotal(unitCount) {
      totalUnits = unitCount;
    },

    async advance(unitCount) {
      completedUnits += unitCount;
      const percent = totalUnits > 0 ? Math.min(100, Math.floor((completedUnits * 100) / totalUnits)) : 0;
      if (percent > reportedPercent) {
        reportedPercent = percent;
        onProgress?.(percent);
      }
      if (performance.now() - sliceStart >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStart = performance.now();
      }
      if (signal?.aborted) throw new Error(`Task aborted after ${completedUnits} of ${totalUnits} units`);
    },
  };
}
