/** An expected failure whose cause the user is told, through the translation key `messageKey` and its `params`. */
export class AppError extends Error {
  constructor(messageKey, params = {}, options = undefined) {
    super(`${messageKey} ${JSON.stringify(params)}`, options);
    this.name = "AppError";
    this.messageKey = messageKey;
    this.params = params;
  }
}

// SQLite, POSIX and iOS Foundation each report a full disk by message only.
const STORAGE_FULL_PATTERN = /database or disk is full|ENOSPC|no space left|(isn.t|not) enough space|out of space/i;

export function isStorageFullError(error) {
  if (!error) return false;
  return STORAGE_FULL_PATTERN.test(String(error.message)) || isStorageFullError(error.cause);
}
