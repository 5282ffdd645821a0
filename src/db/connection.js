const MARK_CHANGE_SQL = "UPDATE settings SET firstChangeSinceBackupAt = ? WHERE firstChangeSinceBackupAt IS NULL";

function createQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}

async function rollBackTransaction(driver) {
  try {
    await driver.exec("ROLLBACK");
  } catch {
    // On a full disk SQLite has already rolled back, and "cannot rollback" would hide the original error.
  }
}

/** The handle that a transaction's queries use. It bypasses the queue, which the transaction occupies. */
function createTransaction(driver, { createId, getNow }) {
  const transaction = {
    hasChanges: false,
    createId,
    getNow,
    getAll: (sql, params = []) => driver.getAll(sql, params),
    getFirst: async (sql, params = []) => (await driver.getAll(sql, params))[0] ?? null,
    async run(sql, params = []) {
      const result = await driver.run(sql, params);
      transaction.hasChanges ||= result.changes > 0;
      return result;
    },
    exec: (sql) => driver.exec(sql),
    runInTransaction: (work) => work(transaction),
  };
  return transaction;
}

/**
 * Wraps one SQLite `driver` in a queue, so that no unrelated query joins an open transaction.
 * Every write is a transaction, and subscribers are called after each one that changed a row.
 */
export function createConnection({ driver, createId, getNow }) {
  const enqueueTask = createQueue();
  const listeners = new Set();

  async function executeTransaction(work, isHousekeeping) {
    const transaction = createTransaction(driver, { createId, getNow });
    await driver.exec("BEGIN IMMEDIATE");
    let result;
    try {
      result = await work(transaction);
      if (transaction.hasChanges && !isHousekeeping) await driver.run(MARK_CHANGE_SQL, [getNow().getTime()]);
      await driver.exec("COMMIT");
    } catch (error) {
      await rollBackTransaction(driver);
      throw error;
    }
    if (transaction.hasChanges) listeners.forEach((listener) => listener());
    return result;
  }

  /** A write with `isHousekeeping` is the app's own, and does not count towards the backup reminder. */
  function runInTransaction(work, { isHousekeeping = false } = {}) {
    return enqueueTask(() => executeTransaction(work, isHousekeeping));
  }

  function getAll(sql, params = []) {
    return enqueueTask(() => driver.getAll(sql, params));
  }

  return {
    createId,
    getNow,
    getAll,
    getFirst: async (sql, params) => (await getAll(sql, params))[0] ?? null,
    run: (sql, params) => runInTransaction((tx) => tx.run(sql, params)),
    exec: (sql) => enqueueTask(() => driver.exec(sql)),
    runInTransaction,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    copyTo: (path) => enqueueTask(() => driver.copyTo(path)),
    close: () => enqueueTask(() => driver.close()),
  };
}
