/** Failures that the preview's SQLite and file system can be told to produce. */
export function createFaults() {
  const faults = {
    isStorageFull: false,
    /** null, "stall" or "fail". It applies to reads whose SQL contains `readMatch`. */
    readFault: null,
    readMatch: "",

    async checkRead(sql) {
      if (!faults.readFault || !sql.includes(faults.readMatch)) return;
      if (faults.readFault === "stall") await new Promise(() => {});
      throw new Error("disk I/O error (simulated)");
    },

    checkWrite(message) {
      if (faults.isStorageFull) throw new Error(`${message} (simulated)`);
    },
  };
  return faults;
}
