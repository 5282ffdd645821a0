import { openDatabaseAsync } from "expo-sqlite";
import { getFile, getSystemPath, prepareFile } from "./locations";

async function openDatabase(path) {
  const { name, parentDirectory } = getFile(path);
  // A cached connection would keep reading the old file after a restore has replaced it.
  const database = await openDatabaseAsync(name, { useNewConnection: true }, parentDirectory.uri);
  return {
    exec: (sql) => database.execAsync(sql),
    getAll: (sql, params = []) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),

    async run(sql, params = []) {
      const { changes } = await database.runAsync(sql, params);
      return { changes };
    },

    async copyTo(copyPath) {
      prepareFile(copyPath);
      await database.runAsync("VACUUM INTO ?", [getSystemPath(copyPath)]);
    },
  };
}

export const sqlite = { openDatabase };
