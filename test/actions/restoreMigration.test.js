import { getSchemaVersion } from "../../src/db/migrateDatabase";
import { MIGRATIONS } from "../../src/db/migrations";
import { createBackupBytes, restoreBackupBytes } from "../support/backup/archives";
import { createCompleteApp } from "../support/backup/completeData";
import { createTestApp } from "../support/createTestApp";

jest.mock("../../src/db/migrations", () => ({
  MIGRATIONS: [...jest.requireActual("../../src/db/migrations").MIGRATIONS],
}));

test("a later version of the app migrates a backup as it restores it", async () => {
  const backupBytes = await createBackupBytes((await createCompleteApp()).app);
  const laterVersion = MIGRATIONS.push("ALTER TABLE customers ADD COLUMN rating INTEGER NOT NULL DEFAULT 3");
  const { db } = await restoreBackupBytes(await createTestApp(), backupBytes);
  expect(await getSchemaVersion(db)).toBe(laterVersion);
  expect(await db.getAll("SELECT rating FROM customers")).toEqual([{ rating: 3 }, { rating: 3 }]);
});
