export const backupRoutes = {
  Backup: () => require("./BackupScreen").BackupScreen,
};
