import { PAGE_MARGINS } from "../../src/domain/pageLayout";
import { createFakeClock } from "../fakes/clock";
import { createFakeDevice } from "../fakes/device";
import { createFakeFilePicker } from "../fakes/filePicker";
import { createFakeHaptics } from "../fakes/haptics";
import { createFakeNotifications } from "../fakes/notifications";
import { createFakePrinting } from "../fakes/printing";
import { createFakeSharing } from "../fakes/sharing";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { BrowserDocumentView } from "./BrowserDocumentView";
import { createBrowserImages } from "./browserImages";
import { pickBrowserFile } from "./browserPickers";
import { createMemoryFiles } from "./memoryFiles";
import { createMemorySqlite } from "./memorySqlite";

// crypto.randomUUID is missing when the preview is opened over plain HTTP from another machine.
const createId = () => Array.from(crypto.getRandomValues(new Uint32Array(4)), (part) => part.toString(16)).join("-");

/** Every service that the app receives, in browser memory. `options` comes from readPreviewOptions. */
export async function createPreviewServices({ options, faults, onShare }) {
  const clock = createFakeClock(options.now);
  const files = createMemoryFiles({ clock, faults });
  Object.assign(files, createFakeFilePicker(files, pickBrowserFile));

  const services = {
    clock,
    files,
    ids: { createId },
    device: createFakeDevice(options.locale),
    haptics: createFakeHaptics(),
    sqlite: await createMemorySqlite({ files, faults }),
    printing: createFakePrinting({ files, pageMargins: PAGE_MARGINS }),
    sharing: createFakeSharing({ files, canTargetWhatsApp: options.shareLike === "android", onShare }),
    notifications: createFakeNotifications(clock),
    images: createBrowserImages(files),
    views: { DocumentView: BrowserDocumentView, DatePicker: BrowserDatePicker, isDatePickerInline: true },
  };
  services.sharing.setWhatsAppInstalled(options.isWhatsAppInstalled);
  services.images.setCameraDenied(options.isCameraDenied);
  if (options.areNotificationsDenied) services.notifications.setPermission("denied");
  return services;
}
