import { openDatabaseAsync } from "expo-sqlite";
import { sqlite } from "../../src/services/sqlite";
import { Directory, resetFileSystem } from "./mocks/expoFileSystem";

jest.mock("expo-file-system", () => require("./mocks/expoFileSystem"));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const database = { runAsync: jest.fn(), getAllAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  openDatabaseAsync.mockResolvedValue(database);
});

test("a database opens on a connection of its own, in the directory of its path", async () => {
  await sqlite.openDatabase("storage/data/app.db");
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    "app.db",
    { useNewConnection: true },
    "file:///app/Documents/storage/data",
  );
});

test("run returns the number of changed rows", async () => {
  database.runAsync.mockResolvedValue({ changes: 2, lastInsertRowId: 9 });
  const driver = await sqlite.openDatabase("storage/app.db");
  expect(await driver.run("DELETE FROM jobs")).toEqual({ changes: 2 });
});

test("getAll passes positional parameters", async () => {
  const driver = await sqlite.openDatabase("storage/app.db");
  await driver.getAll("SELECT ?, ?", ["a", null]);
  expect(database.getAllAsync).toHaveBeenCalledWith("SELECT ?, ?", ["a", null]);
});

test("copyTo gives SQLite a decoded system path", async () => {
  const driver = await sqlite.openDatabase("storage/app.db");
  await driver.copyTo("cache/temp/yedek ş.db");
  expect(database.runAsync).toHaveBeenCalledWith("VACUUM INTO ?", ["/app/Caches/cache/temp/yedek ş.db"]);
});

test("copyTo creates the target's directory", async () => {
  const driver = await sqlite.openDatabase("storage/app.db");
  await driver.copyTo("cache/temp/copy.db");
  expect(new Directory("file:///app/Caches/cache/temp").exists).toBe(true);
});
