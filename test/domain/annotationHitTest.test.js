import { findShapeAtPoint } from "../../src/domain/annotationHitTest";

const SCENE = { width: 400, height: 500 };
const BOUNDS = { x: -40, y: -15, width: 80, height: 30 };
const LABEL = { id: "label", kind: "label", x: 0.5, y: 0.5, bounds: BOUNDS };
const LINE = { id: "line", kind: "dimension", x: 0.1, y: 0.2, endX: 0.9, endY: 0.2, bounds: BOUNDS };

function describeHit(shapes, x, y) {
  const hit = findShapeAtPoint(shapes, { x, y }, SCENE, 44);
  return hit && `${hit.shape.id} ${hit.part}`;
}

test.each([
  ["a pill", 200, 250, "label pill"],
  ["the 44 pt target around a pill", 200, 271, "label pill"],
  ["the target around a start point", 40, 120, "line start"],
  ["an end point", 360, 100, "line end"],
  ["a line between its pill and its end point", 110, 108, "line line"],
  ["the bare photo", 200, 400, null],
])("a touch on %s", (_, x, y, expected) => {
  expect(describeHit([LABEL, LINE], x, y)).toBe(expected);
});

test("the topmost of two overlapping pills is hit", () => {
  expect(describeHit([LABEL, { ...LABEL, id: "top" }], 200, 250)).toBe("top pill");
});

test("the nearer of two close end points is hit", () => {
  expect(describeHit([{ ...LINE, endX: 0.15 }], 53, 100)).toBe("line end");
});
