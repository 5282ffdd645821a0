import { Buffer } from "node:buffer";
import { buildPdfFileName } from "../../src/documents/fileName";

test("a revision's slash becomes a hyphen", () => {
  expect(buildPdfFileName("Quote Q-2027-0014/R2", "Hill School")).toBe("Quote Q-2027-0014-R2 Hill School.pdf");
});

test("Turkish letters are kept", () => {
  expect(buildPdfFileName("Atölye föyü", "Işık Çağrı")).toBe("Atölye föyü Işık Çağrı.pdf");
});

test("path, URI and control characters in the subject become spaces", () => {
  expect(buildPdfFileName("Quote", '../A\\B: 50% #1?\n<c>|"*\u202e')).toBe("Quote A B 50 1 c.pdf");
});

test("a subject without letters leaves only the title", () => {
  expect(buildPdfFileName("Quote", "🙂/..")).toBe("Quote.pdf");
});

test("the longest name fits a file system's 255 bytes", () => {
  expect(Buffer.byteLength(buildPdfFileName("Teklif Q-2027-123456789/R100", "𠀀".repeat(200)))).toBeLessThan(255);
});
