import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import Share, { Social } from "react-native-share";
import { getFile } from "./locations";

const PDF_MIME_TYPE = "application/pdf";
const WHATSAPP_URL = "whatsapp://send";

// Many tradespeople have only WhatsApp Business.
const ANDROID_APPS = [
  { packageName: "com.whatsapp", social: Social.Whatsapp },
  { packageName: "com.whatsapp.w4b", social: Social.Whatsappbusiness },
];

async function findAndroidApp() {
  for (const app of ANDROID_APPS) {
    const { isInstalled } = await Share.isPackageInstalled(app.packageName);
    if (isInstalled) return app;
  }
  return null;
}

async function isWhatsAppInstalled() {
  return Platform.OS === "android" ? (await findAndroidApp()) !== null : Linking.canOpenURL(WHATSAPP_URL);
}

/** Resolves when the share sheet closes, whether or not anything was sent. */
async function shareFile({ path, mimeType, title }) {
  await shareAsync(getFile(path).uri, { mimeType, dialogTitle: title });
}

/** Hands over a PDF under cache/, and returns where it went: "whatsapp" or "shareSheet". */
async function sendToWhatsApp({ path, text, phone }) {
  // On iOS shareSingle would send the file's path as text.
  const app = Platform.OS === "android" && (await findAndroidApp());
  if (!app) {
    await shareFile({ path, mimeType: PDF_MIME_TYPE });
    return "shareSheet";
  }
  await Share.shareSingle({
    social: app.social,
    url: getFile(path).uri,
    type: PDF_MIME_TYPE,
    message: text,
    // The native side checks for the key, not for its value.
    ...(phone && { whatsAppNumber: phone }),
  });
  return "whatsapp";
}

/** Uses the scheme, since a wa.me link may open a browser when offline. Returns false without WhatsApp. */
async function openWhatsAppChat({ text, phone }) {
  if (!(await isWhatsAppInstalled())) return false;
  const query = [phone && `phone=${phone}`, text && `text=${encodeURIComponent(text)}`].filter(Boolean).join("&");
  await Linking.openURL(`${WHATSAPP_URL}?${query}`);
  return true;
}

export const sharing = { shareFile, sendToWhatsApp, isWhatsAppInstalled, openWhatsAppChat };
