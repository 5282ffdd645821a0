import { Skia } from "@shopify/react-native-skia";
import { AppError } from "../domain/appError";
import { getStoragePath } from "../domain/storagePaths";

/** Resolves to the Skia image of the stored `filePath`, which the caller must dispose of. */
export async function loadPhotoImage(files, filePath) {
  const path = getStoragePath(filePath);
  if (!(await files.exists(path))) throw new AppError("photoErrors.missing");
  // Skia.Data.fromURI is not used: on a phone its promise never rejects when the file cannot be read.
  const data = Skia.Data.fromBytes(await files.readBytes(path));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new AppError("photoErrors.damaged");
  return image;
}
