/** A clock that is fixed at `initialNow`, or follows the system clock until it is set. */
export function createFakeClock(initialNow) {
  let now = initialNow;
  return {
    getNow: () => new Date(now ?? Date.now()),
    setNow(date) {
      now = date;
    },
  };
}
