import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import Share from "react-native-share";
import { sharing } from "../../src/services/sharing";
import { testOnAndroid, testOnIos } from "./platformTests";

jest.mock("expo-file-system", () => require("./mocks/expoFileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({
  __esModule: true,
  default: { isPackageInstalled: jest.fn(), shareSingle: jest.fn() },
  Social: { Whatsapp: "whatsapp", Whatsappbusiness: "whatsappbusiness" },
}));

const FILE_URI = "file:///app/Caches/cache/Q-1.pdf";
const QUOTE = { path: "cache/Q-1.pdf", text: "Hello", phone: "905550000000" };

function installApps(...packageNames) {
  Share.isPackageInstalled.mockImplementation(async (name) => ({ isInstalled: packageNames.includes(name) }));
  Linking.canOpenURL.mockResolvedValue(packageNames.length > 0);
}

beforeEach(() => {
  jest.clearAllMocks();
  installApps("com.whatsapp");
});

test("shareFile opens the share sheet with a file URI", async () => {
  await sharing.shareFile({ path: "cache/Q-1.pdf", mimeType: "application/pdf", title: "Quote" });
  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: "application/pdf", dialogTitle: "Quote" });
});

testOnAndroid("Android hands the file, the text and the number to WhatsApp", async () => {
  expect(await sharing.sendToWhatsApp(QUOTE)).toBe("whatsapp");
  expect(Share.shareSingle).toHaveBeenCalledWith({
    social: "whatsapp",
    url: FILE_URI,
    type: "application/pdf",
    message: "Hello",
    whatsAppNumber: "905550000000",
  });
});

testOnAndroid("Android uses WhatsApp Business when it is the only one installed", async () => {
  installApps("com.whatsapp.w4b");
  await sharing.sendToWhatsApp(QUOTE);
  expect(Share.shareSingle.mock.calls[0][0].social).toBe("whatsappbusiness");
});

testOnAndroid("Android omits the number's key when there is no number", async () => {
  await sharing.sendToWhatsApp({ ...QUOTE, phone: null });
  expect(Share.shareSingle.mock.calls[0][0]).not.toHaveProperty("whatsAppNumber");
});

testOnIos("iOS uses the share sheet even with WhatsApp installed", async () => {
  expect(await sharing.sendToWhatsApp(QUOTE)).toBe("shareSheet");
  expect(Share.shareSingle).not.toHaveBeenCalled();
});

test("the share sheet opens when WhatsApp is not installed", async () => {
  installApps();
  expect(await sharing.sendToWhatsApp(QUOTE)).toBe("shareSheet");
  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: "application/pdf" });
});

test("a chat opens with the number and the encoded text", async () => {
  await sharing.openWhatsAppChat({ text: "Ayşe & 1+1", phone: "905550000000" });
  expect(Linking.openURL).toHaveBeenCalledWith("whatsapp://send?phone=905550000000&text=Ay%C5%9Fe%20%26%201%2B1");
});

test("a chat opens without a recipient when there is no number", async () => {
  await sharing.openWhatsAppChat({ text: "Hello", phone: null });
  expect(Linking.openURL).toHaveBeenCalledWith("whatsapp://send?text=Hello");
});

test("no chat opens when WhatsApp is not installed", async () => {
  installApps();
  expect(await sharing.openWhatsAppChat({ text: "Hello" })).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});
