import fc from "fast-check";
import { getPillCenter, getPillRect, getSceneSize, moveShape } from "../../src/domain/annotationGeometry";

const SCENE = { width: 400, height: 500 };
const BOUNDS = { x: -40, y: -15, width: 80, height: 30 };
const LABEL = { kind: "label", x: 0.5, y: 0.5, bounds: BOUNDS };
const LINE = { kind: "dimension", x: 0.25, y: 0.2, endX: 0.75, endY: 0.2, bounds: BOUNDS };

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const distance = fc.double({ min: -2000, max: 2000, noNaN: true });
const anyShape = fc.record({
  kind: fc.constantFrom("label", "dimension"),
  x: fraction,
  y: fraction,
  endX: fraction,
  endY: fraction,
  bounds: fc.constant(BOUNDS),
});

test.each([
  [1536, 2048, { width: 390, height: 520 }],
  [384, 512, { width: 390, height: 520 }],
  [2048, 1024, { width: 390, height: 195 }],
])("a photo of %i × %i px has a scene that depends on its aspect ratio", (width, height, expected) => {
  expect(getSceneSize({ width, height })).toEqual(expected);
});

test("a line's pill sits on its middle", () => {
  expect(getPillCenter(LINE, SCENE)).toEqual({ x: 200, y: 100 });
});

test("a short horizontal line's pill sits above it", () => {
  expect(getPillCenter({ ...LINE, endX: 0.35 }, SCENE)).toEqual({ x: 120, y: 75 });
});

test("a short line at the top edge has its pill below it", () => {
  expect(getPillCenter({ ...LINE, y: 0.02, endX: 0.35, endY: 0.02 }, SCENE)).toEqual({ x: 120, y: 35 });
});

test("a short vertical line's pill sits on the side with more room", () => {
  expect(getPillCenter({ ...LINE, endX: 0.25, endY: 0.24 }, SCENE)).toEqual({ x: 150, y: 110 });
});

test("every pill is wholly inside the photo", () => {
  fc.assert(
    fc.property(anyShape, (shape) => {
      const { x, y, width, height } = getPillRect(shape, SCENE);
      return x >= 0 && y >= 0 && x + width <= 400 && y + height <= 500;
    }),
    { seed: 4 },
  );
});

test("a label moves by the offset", () => {
  expect(moveShape(LABEL, "pill", { x: 100, y: -125 }, SCENE)).toEqual({ x: 0.75, y: 0.25 });
});

test("a label stops at the edge of the photo", () => {
  expect(moveShape(LABEL, "pill", { x: -900, y: 0 }, SCENE)).toEqual({ x: 0.11, y: 0.5 });
});

test("moving one end point leaves the other in place", () => {
  expect(moveShape(LINE, "end", { x: 20, y: 50 }, SCENE)).toEqual({ x: 0.25, y: 0.2, endX: 0.8, endY: 0.3 });
});

test("a whole line keeps its length at the edge of the photo", () => {
  expect(moveShape(LINE, "line", { x: 900, y: 0 }, SCENE)).toEqual({ x: 0.5, y: 0.2, endX: 1, endY: 0.2 });
});

test("every move gives coordinates from 0 to 1", () => {
  const anyPart = fc.constantFrom("pill", "line", "start", "end");
  fc.assert(
    fc.property(anyShape, anyPart, distance, distance, (shape, part, x, y) =>
      Object.values(moveShape(shape, part, { x, y }, SCENE)).every((value) => value >= 0 && value <= 1),
    ),
    { seed: 4 },
  );
});
