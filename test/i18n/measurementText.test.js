import { createFormat } from "../../src/i18n/format";
import { describeDimensions, describeLineSource, getMeasurementTitle } from "../../src/i18n/measurementText";

const english = createFormat({ language: "en", locale: "en-GB" });
const turkish = createFormat({ language: "tr", locale: "tr-TR" });

const PANELS = { shape: "rectangle", label: "Front", dimensions: { a: "120", b: "250" }, openings: [], pieceCount: 3 };

test.each([
  ["length", { a: "1240" }, "1240 cm"],
  ["length", { a: "400", h: "160" }, "400 × 160 cm"],
  ["perimeter", { a: "120", b: "140" }, "2 × (120 + 140) cm"],
  ["triangle", { a: "300", h: "125" }, "300 × 125 cm"],
  ["trapezoid", { a: "300", b: "200", h: "150" }, "300 / 200 × 150 cm"],
  ["circle", { a: "80" }, "Ø 80 cm"],
  ["L", { a: "300", b: "200" }, "300 + 200 cm"],
  ["L", { a: "300", b: "200", d: "60" }, "300 + 200 cm, depth 60 cm"],
  ["U", { a: "120", b: "420", c: "120", h: "160" }, "(120 + 420 + 120) × 160 cm"],
])("describes a %s of %j as %j", (shape, dimensions, expected) => {
  expect(describeDimensions({ shape, dimensions, pieceCount: 1 }, english)).toBe(expected);
});

test("appends a piece count above one", () => {
  expect(describeDimensions(PANELS, english)).toBe("120 × 250 cm × 3");
});

test("shows that the piece count covers the openings too", () => {
  const openings = [{ width: "50", height: "40", count: 2 }];
  expect(describeDimensions({ ...PANELS, openings }, english)).toBe("(120 × 250 cm less 50 × 40 cm × 2) × 3");
});

test("uses the locale's decimal separator", () => {
  expect(describeDimensions({ shape: "length", dimensions: { a: "1240.5" }, pieceCount: 1 }, turkish)).toBe(
    "1240,5 cm",
  );
});

test("describes a line's source with its label and pieces", () => {
  expect(describeLineSource({ measurement: PANELS }, english)).toBe("Front: 120 × 250 cm, 3 pieces");
});

test("titles an unlabelled measurement by its shape", () => {
  expect(getMeasurementTitle({ ...PANELS, label: "" }, turkish)).toBe("Dikdörtgen");
});
