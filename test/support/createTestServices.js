import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { createFakeClock } from "../../dev/fakes/clock";
import { createFakeDevice } from "../../dev/fakes/device";
import { createFakeFilePicker } from "../../dev/fakes/filePicker";
import { createFakeHaptics } from "../../dev/fakes/haptics";
import { createFakeNotifications } from "../../dev/fakes/notifications";
import { createFakePrinting } from "../../dev/fakes/printing";
import { createFakeSharing } from "../../dev/fakes/sharing";
import { PAGE_MARGINS } from "../../src/domain/pageLayout";
import { createNodeFiles } from "./services/nodeFiles";
import { createNodeImages } from "./services/nodeImages";
import { createNodeSqlite } from "./services/nodeSqlite";
import { createTemporaryDirectory } from "./services/temporaryDirectories";
import { testViews } from "./services/testViews";

/**
 * Every service that the app receives, on real SQLite and real files. `deviceLocale` is a language tag or the object
 * that device.getLocale returns. Pass an earlier instance's `rootDirectory` to simulate a restart.
 */
export function createTestServices({
  now = new Date(2026, 2, 15, 10, 0),
  deviceLocale = "en-GB",
  rootDirectory = createTemporaryDirectory(),
} = {}) {
  const clock = createFakeClock(now);
  const files = createNodeFiles(rootDirectory, clock);
  Object.assign(files, createFakeFilePicker(files));
  return {
    rootDirectory,
    clock,
    files,
    ids: { createId: () => randomUUID() },
    device: createFakeDevice(deviceLocale),
    haptics: createFakeHaptics(),
    sqlite: createNodeSqlite(rootDirectory),
    printing: createFakePrinting({ files, pageMargins: Platform.OS === "ios" ? null : PAGE_MARGINS }),
    sharing: createFakeSharing({ files, canTargetWhatsApp: Platform.OS === "android" }),
    notifications: createFakeNotifications(clock),
    images: createNodeImages(files),
    views: testViews,
  };
}
