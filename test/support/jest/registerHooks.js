import { removeTemporaryDirectories } from "../services/temporaryDirectories";

afterEach(() => globalThis.setTimeZone());
afterAll(removeTemporaryDirectories);
