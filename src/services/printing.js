import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { PAGE_MARGINS, PAGE_SIZE } from "../domain/pageLayout";
import { prepareFile, runWrite } from "./locations";

// iOS takes margins as an option and ignores @page. Android does the opposite, and scales text unless told not to.
const hasNativeMargins = Platform.OS === "ios";
const platformOptions = hasNativeMargins ? { margins: PAGE_MARGINS } : { textZoom: 100 };

function createPdf(html, path) {
  return runWrite(async () => {
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZE, ...platformOptions });
    await new File(uri).move(prepareFile(path), { overwrite: true });
  });
}

export const printing = {
  createPdf,
  /** The margins that the HTML must declare with @page, or null where createPdf applies them. */
  pageMargins: hasNativeMargins ? null : PAGE_MARGINS,
};
