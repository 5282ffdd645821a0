import { getDimensionKeys, getRunSegmentKeys, isRunShape } from "./shapes";

// The proportions of a shape whose dimensions have not been typed yet.
const DEFAULT_PROPORTIONS = {
  length: { a: 3, h: 1.5 },
  rectangle: { a: 3, b: 2 },
  perimeter: { a: 3, b: 2, h: 2.5 },
  triangle: { a: 3, h: 2 },
  trapezoid: { a: 3, b: 1.8, h: 1.6 },
  circle: { a: 1 },
  L: { a: 3, b: 2, d: 0.6, h: 1.6 },
  U: { a: 2, b: 3, c: 2, d: 0.6, h: 2 },
};

// A dimension is drawn at least 1/30 as long as the longest, so that 1240 × 5 stays a visible rectangle.
const MAX_ASPECT_RATIO = 30;

function getDrawnSizes(shape, dimensions, hasHeight) {
  const proportions = DEFAULT_PROPORTIONS[shape];
  const keys = getDimensionKeys(shape, hasHeight);
  const typedKeys = keys.filter((key) => Number(dimensions[key]) > 0);
  const scale = typedKeys.length > 0 ? Math.min(...typedKeys.map((key) => dimensions[key] / proportions[key])) : 1;
  const sizes = keys.map((key) => (typedKeys.includes(key) ? Number(dimensions[key]) : proportions[key] * scale));
  const minimumSize = Math.max(...sizes) / MAX_ASPECT_RATIO;
  return Object.fromEntries(keys.map((key, index) => [key, Math.max(sizes[index], minimumSize)]));
}

const createSpan = (key, side, start, end) => ({ key, side, start, end });

// prettier-ignore
const createBox = (width, height) => [[0, 0], [width, 0], [width, height], [0, height]];

function buildBox({ a, b }) {
  return { points: createBox(a, b), spans: [createSpan("a", "top", 0, a), createSpan("b", "left", 0, b)] };
}

// A depth that is not smaller than the legs is drawn smaller, since the outline would otherwise cross itself.
function getDrawnDepth(depth, shortestLeg) {
  return depth < shortestLeg ? depth : shortestLeg * 0.7;
}

// prettier-ignore
const FIGURE_BUILDERS = {
  length: ({ a }) => ({ points: [[0, 0], [a, 0]], isFilled: false, spans: [createSpan("a", "top", 0, a)] }),
  rectangle: buildBox,
  perimeter: (sizes) => ({ ...buildBox(sizes), isFilled: false }),
  circle: ({ a }) => ({ points: createBox(a, a), isCircle: true, spans: [createSpan("a", "top", 0, a)] }),
  triangle: ({ a, h }) => ({
    points: [[a / 2, 0], [a, h], [0, h]],
    guides: [[[a / 2, 0], [a / 2, h]]],
    spans: [createSpan("a", "bottom", 0, a), createSpan("h", "right", 0, h)],
  }),
  trapezoid: ({ a, b, h }) => {
    const bottomX = Math.max(0, b - a) / 2;
    const topX = Math.max(0, a - b) / 2;
    return {
      points: [[topX, 0], [topX + b, 0], [bottomX + a, h], [bottomX, h]],
      spans: [
        createSpan("a", "bottom", bottomX, bottomX + a),
        createSpan("b", "top", topX, topX + b),
        createSpan("h", "right", 0, h),
      ],
    };
  },
  L: ({ a, b, d: depth }) => {
    const d = getDrawnDepth(depth, Math.min(a, b));
    return {
      points: [[0, 0], [a, 0], [a, d], [d, d], [d, b], [0, b]],
      spans: [createSpan("a", "top", 0, a), createSpan("b", "left", 0, b), createSpan("d", "right", 0, d)],
    };
  },
  U: ({ a, b, c, d: depth }) => {
    const d = Math.min(getDrawnDepth(depth, Math.min(a, c)), b / 2);
    return {
      points: [[0, 0], [b, 0], [b, c], [b - d, c], [b - d, d], [d, d], [d, a], [0, a]],
      spans: [
        createSpan("a", "left", 0, a),
        createSpan("b", "top", 0, b),
        createSpan("c", "right", 0, c),
        a >= c ? createSpan("d", "bottom", 0, d) : createSpan("d", "bottom", b - d, b),
      ],
    };
  },
};

// A run with a height is drawn unfolded, as the surface that is billed, with a guide at each corner.
function buildUnfoldedRun(shape, sizes) {
  const spans = [];
  const guides = [];
  let x = 0;
  for (const key of getRunSegmentKeys(shape)) {
    // prettier-ignore
    if (x > 0) guides.push([[x, 0], [x, sizes.h]]);
    if (!spans.some((span) => span.key === key)) spans.push(createSpan(key, "top", x, x + sizes[key]));
    x += sizes[key];
  }
  return { points: createBox(x, sizes.h), guides, spans: [...spans, createSpan("h", "right", 0, sizes.h)] };
}

// Openings have no position, so each kind is drawn once, centred in an equal share of the width and clamped to it.
function buildOpenings(openings, width, height) {
  const shareWidth = width / openings.length;
  return openings.flatMap((opening, index) => {
    if (!(opening.width > 0 && opening.height > 0)) return [];
    const openingWidth = Math.min(opening.width, shareWidth);
    const openingHeight = Math.min(opening.height, height);
    const left = index * shareWidth + (shareWidth - openingWidth) / 2;
    const top = (height - openingHeight) / 2;
    return [createBox(openingWidth, openingHeight).map(([x, y]) => [left + x, top + y])];
  });
}

/**
 * Returns the shape's geometry in cm from its top left corner: `{ width, height, points, guides, openings, spans,
 * isFilled, isCircle }`. A span `{ key, side, start, end }` is one dimension's extent along a side of the bounding box.
 */
export function buildShapeFigure({ shape, dimensions, hasHeight, openings = [] }) {
  const sizes = getDrawnSizes(shape, dimensions, hasHeight);
  const isUnfolded = hasHeight && isRunShape(shape);
  const figure = isUnfolded ? buildUnfoldedRun(shape, sizes) : FIGURE_BUILDERS[shape](sizes);
  const width = Math.max(...figure.points.map(([x]) => x));
  const height = Math.max(...figure.points.map(([, y]) => y));
  return {
    width,
    height,
    guides: [],
    openings: isUnfolded || shape === "rectangle" ? buildOpenings(openings, width, height) : [],
    isFilled: true,
    isCircle: false,
    ...figure,
  };
}
