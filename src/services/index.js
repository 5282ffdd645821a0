import { randomUUID } from "expo-crypto";
import { DatePicker, isDatePickerInline } from "./DatePicker";
import { device } from "./device";
import { DocumentView } from "./DocumentView";
import { files } from "./files";
import { haptics } from "./haptics";
import { images } from "./images";
import { notifications } from "./notifications";
import { printing } from "./printing";
import { sharing } from "./sharing";
import { sqlite } from "./sqlite";

/** Everything that the app needs from the phone. A `path` starts with `storage/` (kept) or `cache/` (disposable). */
export const services = {
  clock: { getNow: () => new Date() },
  ids: { createId: () => randomUUID() },
  device,
  files,
  haptics,
  images,
  notifications,
  printing,
  sharing,
  sqlite,
  views: { DocumentView, DatePicker, isDatePickerInline },
};
