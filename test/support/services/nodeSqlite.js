import { mkdirSync } from "node:fs";
import { dirname, join } from "node:path";
import Database from "better-sqlite3";

// better-sqlite3 keeps the Error class of the first test file that loads it, which breaks `toThrow` in later files.
function callSqlite(operation) {
  try {
    return operation();
  } catch (error) {
    throw new Error(error.message);
  }
}

// expo-sqlite binds booleans as integers; better-sqlite3 rejects them.
const encodeParams = (params) => params.map((value) => (typeof value === "boolean" ? Number(value) : value));

/** The sqlite service on better-sqlite3, with expo-sqlite's defaults. */
export function createNodeSqlite(rootDirectory) {
  let recordedQueries = null;

  function prepareTarget(path) {
    const filePath = join(rootDirectory, path);
    mkdirSync(dirname(filePath), { recursive: true });
    return filePath;
  }

  async function openDatabase(path) {
    const database = callSqlite(() => new Database(prepareTarget(path), { timeout: 0 }));
    database.pragma("foreign_keys = OFF");

    function executeStatement(sql, params, execute) {
      recordedQueries?.push({ sql, params });
      return callSqlite(() => execute(database.prepare(sql).bind(encodeParams(params))));
    }

    function readRows(statement) {
      if (statement.reader) return statement.all();
      statement.run();
      return [];
    }

    return {
      exec: async (sql) => void callSqlite(() => database.exec(sql)),
      run: async (sql, params = []) => ({ changes: executeStatement(sql, params, (bound) => bound.run()).changes }),
      getAll: async (sql, params = []) => executeStatement(sql, params, readRows),
      copyTo: async (copyPath) => void callSqlite(() => database.prepare("VACUUM INTO ?").run(prepareTarget(copyPath))),
      close: async () => void database.close(),
    };
  }

  return {
    openDatabase,
    /** Returns an array that receives `{ sql, params }` for every later `run` and `getAll`. */
    recordQueries() {
      recordedQueries = [];
      return recordedQueries;
    },
  };
}
