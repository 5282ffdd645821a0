import { printToFileAsync } from "expo-print";
import { printing } from "../../src/services/printing";
import { addFile, File, resetFileSystem } from "./mocks/expoFileSystem";
import { testOnAndroid, testOnIos } from "./platformTests";

jest.mock("expo-file-system", () => require("./mocks/expoFileSystem"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const MARGINS = { top: 42, right: 42, bottom: 56, left: 42 };

function mockPrintOutput(bytes) {
  addFile("file:///app/Caches/Print/uuid.pdf", bytes);
  printToFileAsync.mockResolvedValue({ uri: "file:///app/Caches/Print/uuid.pdf" });
}

beforeEach(() => {
  resetFileSystem();
  mockPrintOutput([1]);
});

testOnIos("iOS prints A4 with native margins and none in the HTML", async () => {
  await printing.createPdf("<p>a</p>", "cache/a.pdf");
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: "<p>a</p>", width: 595, height: 842, margins: MARGINS });
  expect(printing.pageMargins).toBeNull();
});

testOnAndroid("Android prints A4 at a fixed text size with the margins in the HTML", async () => {
  await printing.createPdf("<p>a</p>", "cache/a.pdf");
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: "<p>a</p>", width: 595, height: 842, textZoom: 100 });
  expect(printing.pageMargins).toEqual(MARGINS);
});

test("a second PDF replaces the first at the same path", async () => {
  await printing.createPdf("first", "cache/share/Q-1.pdf");
  mockPrintOutput([2]);
  await printing.createPdf("second", "cache/share/Q-1.pdf");
  expect([...(await new File("file:///app/Caches/cache/share/Q-1.pdf").bytes())]).toEqual([2]);
});
