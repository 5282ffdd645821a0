import { Asset } from "expo-asset";
import initSqlJs from "sql.js";

const DISK_FULL_MESSAGE = "database or disk is full";

// A phone answers each query in a later task, which lets React paint loading and progress states.
function waitForNextTask() {
  return new Promise((resolve) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = resolve;
    channel.port2.postMessage(null);
  });
}

function readRows(database, sql, params) {
  const statement = database.prepare(sql);
  try {
    statement.bind(params.map((value) => value ?? null));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

// sql.js exports by closing and reopening the database, which resets the connection's pragmas.
function exportDatabase(database) {
  const [{ foreign_keys: foreignKeys }] = readRows(database, "PRAGMA foreign_keys", []);
  const bytes = database.export();
  database.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

/** The sqlite service on sql.js. A database is read from `files` when it opens, and written back when it closes. */
export async function createMemorySqlite({ files, faults }) {
  const { Database } = await initSqlJs({
    locateFile: () => Asset.fromModule(require("sql.js/dist/sql-wasm-browser.wasm")).uri,
  });
  const sqlite = { pendingQueryCount: 0, openDatabase };

  async function executeQuery(operation) {
    sqlite.pendingQueryCount += 1;
    await waitForNextTask();
    sqlite.pendingQueryCount -= 1;
    return operation();
  }

  async function openDatabase(path) {
    if (!(await files.exists(path))) files.storeBytes(path, []);
    const database = new Database(await files.readBytes(path));
    return {
      exec: (sql) => executeQuery(() => void database.exec(sql)),

      run: (sql, params = []) =>
        executeQuery(() => {
          faults.checkWrite(DISK_FULL_MESSAGE);
          readRows(database, sql, params);
          return { changes: database.getRowsModified() };
        }),

      async getAll(sql, params = []) {
        await faults.checkRead(sql);
        return executeQuery(() => readRows(database, sql, params));
      },

      copyTo: (copyPath) => files.writeBytes(copyPath, exportDatabase(database)),

      async close() {
        files.storeBytes(path, database.export());
        database.close();
      },
    };
  }

  return sqlite;
}
