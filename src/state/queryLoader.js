/**
 * Runs `load` one call at a time and reports each outcome to `onSettled` as `{ data }` or `{ error }`.
 * Requests made during a call are merged into one further call, so that a burst of writes costs one reload.
 */
export function createQueryLoader(load, onSettled) {
  let isRunning = false;
  let isRequested = false;
  let isCancelled = false;

  async function request() {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested && !isCancelled) {
      isRequested = false;
      const outcome = await load().then(
        (data) => ({ data }),
        (error) => ({ error }),
      );
      if (!isCancelled) onSettled(outcome);
    }
    isRunning = false;
  }

  function cancel() {
    isCancelled = true;
  }

  return { request, cancel, isLoading: () => isRunning };
}
