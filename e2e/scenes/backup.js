// Functions passed as `prepare` or to `evaluate` run in the browser, and cannot use other names of this file.

async function queueOwnBackup({ app, load }) {
  const { archivePath } = await load("actions/createBackup").createBackup(app);
  app.services.files.queueFile({ name: "backup.zip", bytes: await app.services.files.readBytes(archivePath) });
}

async function queueTruncatedBackup({ app, load }) {
  const { archivePath } = await load("actions/createBackup").createBackup(app);
  const bytes = (await app.services.files.readBytes(archivePath)).slice(0, 5000);
  app.services.files.queueFile({ name: "backup.zip", bytes });
}

function queueForeignFile({ app }) {
  app.services.files.queueFile({ name: "photo.jpg", bytes: new Uint8Array(100) });
}

function stallAtSecondMediaFile({ services: { files } }) {
  const { openReader, openWriter } = files;
  let mediaFileCount = 0;
  const stallOnMedia = (open) => (path) =>
    path.includes("/media/") && ++mediaFileCount > 1 ? new Promise(() => {}) : open(path);
  Object.assign(files, { openReader: stallOnMedia(openReader), openWriter: stallOnMedia(openWriter) });
}

const recordBackup = ({ app, load }) => load("db/backups").recordBackup(app.db, Date.UTC(2026, 2, 12, 12));

const recordOldBackupAndChange = ({ app, load }) =>
  load("db/settings").updateSettings(app.db, {
    lastBackupAt: Date.UTC(2026, 0, 20, 12),
    firstChangeSinceBackupAt: Date.UTC(2026, 1, 2, 12),
    backupReminderDismissedAt: null,
  });

const addPreservedData = ({ app }) =>
  app.services.files.writeBytes(`storage/preserved/${Date.UTC(2026, 2, 12, 12)}-1/tapeline.db`, new Uint8Array(1));

const clearBackupDate = ({ app, load }) => load("db/settings").updateSettings(app.db, { lastBackupAt: null });

const pressBackUp = ({ press, t }) => press(t("backup.backUpNow"));
const pressRestore = ({ press, t }) => press(t("backup.restore"));

export const scenes = [
  { name: "neverBackedUp", route: "Backup", prepare: clearBackupDate },
  { name: "upToDate", route: "Backup", prepare: recordBackup, height: 1000 },
  { name: "changed", route: "Backup", prepare: recordOldBackupAndChange },
  { name: "loading", route: "Backup", faults: { readFault: "stall", readMatch: "AS priceItems" } },
  { name: "loadError", route: "Backup", faults: { readFault: "fail", readMatch: "AS priceItems" } },
  { name: "reminder", prepare: recordOldBackupAndChange },
  {
    name: "exportProgress",
    route: "Backup",
    async steps(controls) {
      await controls.evaluate(stallAtSecondMediaFile);
      await pressBackUp(controls);
      await controls.page.getByRole("progressbar").waitFor();
    },
  },
  { name: "savedQuestion", route: "Backup", steps: pressBackUp },
  { name: "exportStorageFull", route: "Backup", faults: { isStorageFull: true }, steps: pressBackUp },
  {
    name: "exportDamagedData",
    route: "Backup",
    async steps(controls) {
      await controls.evaluate(({ services }) => {
        services.sqlite.openDatabase = () => Promise.reject(new Error("database disk image is malformed"));
      });
      await pressBackUp(controls);
    },
  },
  {
    name: "restoreProgress",
    route: "Backup",
    prepare: queueOwnBackup,
    async steps(controls) {
      await controls.evaluate(stallAtSecondMediaFile);
      await pressRestore(controls);
      await controls.page.getByRole("progressbar").waitFor();
    },
  },
  { name: "restorePreview", hasLargeTextCheck: true, route: "Backup", prepare: queueOwnBackup, steps: pressRestore },
  {
    name: "restorePreviewOnNewPhone",
    prepare: async ({ app, load }) => {
      const { archivePath } = await load("actions/createBackup").createBackup(app);
      app.services.files.queueFile({ name: "backup.zip", bytes: await app.services.files.readBytes(archivePath) });
      await load("db/settings").updateSettings(app.db, { tradeCode: null, currency: null });
    },
    steps: pressRestore,
  },
  {
    name: "restored",
    route: "Backup",
    prepare: queueOwnBackup,
    async steps(controls) {
      await pressRestore(controls);
      await controls.press(controls.t("backup.replaceConfirm"));
      await controls.findControl(controls.t("quotes.new")).waitFor();
    },
  },
  { name: "refusedTruncated", route: "Backup", prepare: queueTruncatedBackup, steps: pressRestore },
  { name: "refusedForeign", route: "Backup", prepare: queueForeignFile, steps: pressRestore },
  {
    name: "restoreStorageFull",
    route: "Backup",
    prepare: queueOwnBackup,
    faults: { isStorageFull: true },
    steps: pressRestore,
  },
  { name: "preservedData", hasLargeTextCheck: true, route: "Backup", prepare: addPreservedData, height: 1150 },
  {
    name: "deletePreservedData",
    route: "Backup",
    prepare: addPreservedData,
    async steps({ press, t }) {
      await press(t("backup.preservedRow"));
      await press(t("common.delete"));
    },
  },
  { name: "databaseNewer", data: "setup", prepare: ({ app }) => app.db.exec("PRAGMA user_version = 999") },
  {
    name: "databaseUnreadable",
    hasLargeTextCheck: true,
    data: "setup",
    prepare: ({ app }) => app.db.exec("DELETE FROM settings"),
  },
  {
    name: "databaseStorageFull",
    data: "empty",
    prepare: ({ app }) => {
      app.services.sqlite.openDatabase = () => Promise.reject(new Error("database or disk is full"));
    },
  },
  {
    name: "restoreOverUnreadableDatabase",
    prepare: async ({ app, load }) => {
      const { archivePath } = await load("actions/createBackup").createBackup(app);
      app.services.files.queueFile({ name: "backup.zip", bytes: await app.services.files.readBytes(archivePath) });
      await app.db.exec("DELETE FROM settings");
    },
    steps: pressRestore,
  },
];
