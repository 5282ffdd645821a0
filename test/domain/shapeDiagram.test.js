import fc from "fast-check";

import { layoutShapeDiagram } from "../../src/domain/shapeDiagram";
import { getDimensionKeys, SHAPES } from "../../src/domain/shapes";

const BOX = { width: 300, height: 150 };
const TOLERANCE = 0.02;

function listPoints(path) {
  return [...path.matchAll(/[ML](-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)]);
}

function getBounds(path) {
  const [xs, ys] = [0, 1].map((axis) => listPoints(path).map((point) => point[axis]));
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

function getLabelBounds({ label: { x, y, width, height } }) {
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

function getOutlineSize(measurement) {
  const { left, right, top, bottom } = getBounds(layoutShapeDiagram(measurement, BOX).outlinePath);
  return { width: right - left, height: bottom - top };
}

function isOverlapping(a, b) {
  const overlapX = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const overlapY = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return overlapX > TOLERANCE && overlapY > TOLERANCE;
}

const dimension = fc.constantFrom(undefined, "0", "-15", "0.001", "5", "60", "120", "1240", "99999.999", "9999999");

const diagramCase = fc
  .record({
    shape: fc.constantFrom(...SHAPES),
    hasHeight: fc.boolean(),
    dimensions: fc.record({ a: dimension, b: dimension, c: dimension, d: dimension, h: dimension }),
    width: fc.integer({ min: 200, max: 600 }),
    height: fc.integer({ min: 70, max: 300 }),
    fontSize: fc.integer({ min: 10, max: 26 }),
  })
  .map(({ width, height, fontSize, ...measurement }) => {
    const keys = getDimensionKeys(measurement.shape, measurement.hasHeight);
    const labels = Object.fromEntries(keys.map((key) => [key, `${measurement.dimensions[key] ?? "Width"} cm`]));
    return { width, height, keys, layout: layoutShapeDiagram(measurement, { width, height, fontSize, labels }) };
  });

function assertForAllDiagrams(check) {
  fc.assert(fc.property(diagramCase, check), { seed: 1, numRuns: 1000 });
}

test("draws a rectangle to proportion", () => {
  const { width, height } = getOutlineSize({ shape: "rectangle", dimensions: { a: "120", b: "250" } });
  expect(width / height).toBeCloseTo(0.48, 2);
});

test("draws a run with a height unfolded", () => {
  const { width, height } = getOutlineSize({ shape: "U", dimensions: { a: "120", b: "420", c: "120", h: "165" } });
  expect(width / height).toBeCloseTo(4, 2);
});

test("keeps a 1240 × 5 rectangle thick enough to see", () => {
  expect(getOutlineSize({ shape: "rectangle", dimensions: { a: "1240", b: "5" } }).height).toBeCloseTo(9.8, 1);
});

test("draws an empty rectangle in default proportions", () => {
  const { width, height } = getOutlineSize({ shape: "rectangle", dimensions: {} });
  expect(width / height).toBeCloseTo(1.5, 2);
});

test("draws an opening to the same scale as its wall", () => {
  const wall = { shape: "rectangle", dimensions: { a: "300", b: "144" }, openings: [{ width: "90", height: "100" }] };
  const { left, right, top, bottom } = getBounds(layoutShapeDiagram(wall, { width: 306, height: 150 }).openingPath);
  expect([right - left, bottom - top]).toEqual([90, 100]);
});

test("labels every dimension once", () => {
  assertForAllDiagrams(({ layout, keys }) => {
    expect(layout.dimensions.map(({ key }) => key).sort()).toEqual([...keys].sort());
  });
});

test("no label overlaps another label or the figure", () => {
  assertForAllDiagrams(({ layout }) => {
    const boxes = [getBounds(layout.outlinePath), ...layout.dimensions.map(getLabelBounds)];
    expect(boxes.some((a, index) => boxes.slice(index + 1).some((b) => isOverlapping(a, b)))).toBe(false);
  });
});

test("no label, line or outline leaves the box", () => {
  assertForAllDiagrams(({ layout, width, height }) => {
    const paths = [layout.outlinePath, ...layout.dimensions.map(({ linePath }) => linePath)];
    const boxes = [...paths.map(getBounds), ...layout.dimensions.map(getLabelBounds)];
    expect(boxes.every((box) => box.left >= 0 && box.top >= 0 && box.right <= width && box.bottom <= height)).toBe(
      true,
    );
  });
});
