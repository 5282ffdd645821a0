import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const directories = [];

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), "tapeline-"));
  directories.push(directory);
  return directory;
}

export function removeTemporaryDirectories() {
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true, force: true });
}
