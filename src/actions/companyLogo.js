import { getSettings, updateSettings } from "../db/settings";
import { AppError, isStorageFullError } from "../domain/appError";
import { createMediaPath, getStoragePath, TEMP_DIRECTORY } from "../domain/storagePaths";
import { deleteUnreferencedFiles } from "./mediaFiles";

const MAX_LOGO_SIZE = 512;

/** Returns the temporary path of the chosen image as a PNG, or null if none was chosen. The settings are unchanged. */
export async function pickLogo({ services }) {
  const { images, ids } = services;
  const { status, uri } = await images.pickImage();
  if (status === "denied") throw new AppError("company.logoDenied");
  if (status !== "picked") return null;

  const path = `${TEMP_DIRECTORY}/logo-${ids.createId()}.png`;
  try {
    await images.importImage(uri, { path, maxSize: MAX_LOGO_SIZE, format: "png" });
    return path;
  } catch (error) {
    throw isStorageFullError(error) ? error : new AppError("company.logoUnreadable", {}, { cause: error });
  } finally {
    await images.discardPickedImage(uri);
  }
}

/** Returns the `logoSourcePath` that stands for the saved logo. */
export function getLogoSourcePath({ logoPath }) {
  return logoPath === null ? null : getStoragePath(logoPath);
}

/** Saves the settings `changes` with the logo at `logoSourcePath`: from pickLogo, from getLogoSourcePath, or null. */
export async function saveSettingsWithLogo(app, { logoSourcePath, ...changes }) {
  const { db, services } = app;
  const settings = await getSettings(db);
  if (logoSourcePath === getLogoSourcePath(settings)) return updateSettings(db, changes);

  const logoPath = logoSourcePath && createMediaPath(db.createId(), "png");
  try {
    if (logoPath)
      await services.files.writeBytes(getStoragePath(logoPath), await services.files.readBytes(logoSourcePath));
    await updateSettings(db, { ...changes, logoPath });
  } finally {
    // Removes the previous logo after success and the new one after failure. A sent quote keeps its own.
    await deleteUnreferencedFiles(app, [settings.logoPath, logoPath]);
  }
}
