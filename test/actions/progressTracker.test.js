import { createProgressTracker } from "../../src/actions/progressTracker";

afterEach(() => jest.useRealTimers());

test("a tap that arrives during a long task is handled at the end of the time slice", async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const progress = createProgressTracker({ signal: controller.signal });
  jest.advanceTimersByTime(30);
  setTimeout(() => controller.abort(), 0);
  const expectation = expect(progress.advance(1)).rejects.toThrow("aborted");
  await jest.runAllTimersAsync();
  await expectation;
});

test("work within a time slice sets no timer", async () => {
  jest.useFakeTimers();
  await createProgressTracker().advance(1);
  expect(jest.getTimerCount()).toBe(0);
});
