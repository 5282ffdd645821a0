import {
  createFittedViewport,
  getMagnifierCenter,
  getScenePoint,
  getViewPoint,
  panViewport,
  zoomViewport,
} from "../../src/domain/photoViewport";

const FRAME = { scene: { width: 400, height: 500 }, view: { width: 200, height: 300 } };
const FITTED = createFittedViewport(FRAME.scene);

test("a fitted photo is centred in the view", () => {
  expect(getViewPoint({ x: 0, y: 0 }, FITTED, FRAME)).toEqual({ x: 0, y: 25 });
});

test("zooming keeps the same part of the photo under the focal point", () => {
  const viewport = zoomViewport(FITTED, 2, { x: 50, y: 125 }, FRAME);
  expect(getScenePoint({ x: 50, y: 125 }, viewport, FRAME)).toEqual({ x: 100, y: 200 });
});

test("zooming out stops at the fitted photo", () => {
  expect(zoomViewport({ zoom: 2, x: 100, y: 150 }, 0.1, { x: 10, y: 10 }, FRAME)).toEqual(FITTED);
});

test("zooming in stops at 5 times", () => {
  expect(zoomViewport(FITTED, 40, { x: 100, y: 150 }, FRAME).zoom).toBe(5);
});

test("panning stops at the photo's edge", () => {
  expect(panViewport({ ...FITTED, zoom: 2 }, { x: 900, y: 900 }, FRAME)).toEqual({ zoom: 2, x: 100, y: 150 });
});

test("the magnifier sits above the finger", () => {
  expect(getMagnifierCenter({ x: 200, y: 300 }, 50, { width: 400, height: 500 })).toEqual({ x: 200, y: 202 });
});

test("near the top of the view the magnifier sits beside the finger", () => {
  expect(getMagnifierCenter({ x: 380, y: 20 }, 50, { width: 400, height: 500 })).toEqual({ x: 282, y: 58 });
});
