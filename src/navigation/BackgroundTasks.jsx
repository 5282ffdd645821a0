import { useExpiryNotifications } from "../state/useExpiryNotifications";
import { usePendingPhoto } from "../state/usePendingPhoto";
import { useSeedLanguage } from "../state/useSeedLanguage";
import { useStorageCleanup } from "../state/useStorageCleanup";

/** Mounts the work that belongs to no screen. */
export function BackgroundTasks() {
  useExpiryNotifications();
  usePendingPhoto();
  useSeedLanguage();
  useStorageCleanup();
  return null;
}
