import { removeTemporaryDirectories } from "../services/temporaryDirectories";

afterEach(() => {
  globalThis.setTimeZone();
  jest.useRealTimers();
});
afterAll(removeTemporaryDirectories);
