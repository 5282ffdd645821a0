import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { AppError, isStorageFullError } from "../domain/appError";

const VISIBLE_MS = { success: 2500, info: 5000, error: 6000 };

/** `type` is "success", "info" or "error". */
export function showToast(title, { type = "success", message } = {}) {
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBLE_MS[type] });
  AccessibilityInfo.announceForAccessibility(title);
}

/** Returns the `{ title, message }` that tells the user about `error`, never its raw text. */
export function describeError(error, t) {
  if (isStorageFullError(error)) return { title: t("errors.storageFull"), message: t("errors.storageFullHint") };
  if (error instanceof AppError) return { title: t(error.messageKey, error.params) };
  return { title: t("errors.unexpected"), message: t("errors.unexpectedHint") };
}

export function showErrorToast(error, t) {
  if (!(error instanceof AppError) && !isStorageFullError(error)) console.warn(error);
  const { title, message } = describeError(error, t);
  showToast(title, { type: "error", message });
}
