import { buildShapeFigure } from "./shapeFigure";
import { hasRunHeight } from "./shapes";

const PADDING = 3;
const LABEL_SPACING = 3;
const TICK_LENGTH = 4;
const MIN_FIGURE_WIDTH = 24;
const MIN_FONT_SIZE = 4;

// Label metrics in multiples of the font size. The character width is that of a bold tabular digit, the widest case.
const CHARACTER_WIDTH = 0.62;
const LABEL_INSET = 0.4;
const LABEL_HEIGHT = 1.75;
const LABEL_GAP = 0.9;

const isHorizontal = ({ side }) => side === "top" || side === "bottom";
const formatNumber = (value) => Number(value.toFixed(2));
const formatPoint = ([x, y]) => `${formatNumber(x)} ${formatNumber(y)}`;
const formatPolyline = (points) => `M${points.map(formatPoint).join("L")}`;

/** Sizes the labels and the margin that each side needs for them. Labels of different sides then cannot overlap. */
function measureLabels(spans, labels, fontSize) {
  const gap = fontSize * LABEL_GAP;
  const labelHeight = fontSize * LABEL_HEIGHT;
  const margins = { top: PADDING, bottom: PADDING, left: PADDING, right: PADDING };
  const rowWidths = { top: 0, bottom: 0 };
  const labelledSpans = spans
    .filter(({ key }) => labels[key])
    .map((span) => {
      const text = labels[span.key];
      const labelWidth = fontSize * (text.length * CHARACTER_WIDTH + 2 * LABEL_INSET);
      margins[span.side] = PADDING + gap + (isHorizontal(span) ? labelHeight : labelWidth);
      if (isHorizontal(span)) rowWidths[span.side] += labelWidth + LABEL_SPACING;
      return { ...span, text, labelWidth };
    });
  const minimumWidth = Math.max(
    margins.left + margins.right + MIN_FIGURE_WIDTH,
    Math.max(rowWidths.top, rowWidths.bottom) + 2 * PADDING,
  );
  const minimumHeight = margins.top + margins.bottom + labelHeight;
  return { spans: labelledSpans, fontSize, gap, labelHeight, margins, minimumWidth, minimumHeight };
}

function fitLabels(spans, labels, { width, height, fontSize }) {
  let metrics = measureLabels(spans, labels, fontSize);
  while ((metrics.minimumWidth > width || metrics.minimumHeight > height) && metrics.fontSize > MIN_FONT_SIZE) {
    metrics = measureLabels(spans, labels, metrics.fontSize - 0.5);
  }
  return metrics;
}

/** Returns the centre of each label of one row, as near to its span's centre as its neighbours and the edges allow. */
function layoutLabelRow(row, width) {
  let left = PADDING;
  const centers = row.map(({ start, end, labelWidth }) => {
    const center = Math.max((start + end) / 2, left + labelWidth / 2);
    left = center + labelWidth / 2 + LABEL_SPACING;
    return center;
  });
  let right = width - PADDING;
  for (let index = row.length - 1; index >= 0; index -= 1) {
    centers[index] = Math.min(centers[index], right - row[index].labelWidth / 2);
    right = centers[index] - row[index].labelWidth / 2 - LABEL_SPACING;
  }
  return centers;
}

function layoutDimension(span, { spans, box, gap, labelHeight, width }) {
  const { key, side, start, end, text, labelWidth } = span;
  const direction = side === "top" || side === "left" ? -1 : 1;
  const [alongSize, acrossSize] = isHorizontal(span) ? [labelWidth, labelHeight] : [labelHeight, labelWidth];
  const toPoint = (along, across) => (isHorizontal(span) ? [along, across] : [across, along]);

  const row = spans.filter((other) => other.side === side);
  const labelAlong = isHorizontal(span)
    ? layoutLabelRow(row, width)[row.indexOf(span)]
    : Math.min(Math.max((start + end) / 2, box.top + labelHeight / 2), box.bottom - labelHeight / 2);
  const labelAcross = box[side] + direction * (gap + acrossSize / 2);

  // A label that would hide its own line, or the ticks of a neighbour, leaves the line between it and the figure.
  const isLabelOnLine = row.length === 1 && end - start > alongSize + 2 * gap;
  const lineAcross = isLabelOnLine ? labelAcross : box[side] + (direction * gap) / 2;
  const createTick = (along) => [toPoint(along, lineAcross - TICK_LENGTH), toPoint(along, lineAcross + TICK_LENGTH)];
  const lines = [[toPoint(start, lineAcross), toPoint(end, lineAcross)], createTick(start), createTick(end)];

  const [x, y] = toPoint(labelAlong, labelAcross).map(formatNumber);
  const label = { text, x, y, width: formatNumber(labelWidth), height: formatNumber(labelHeight) };
  return { key, linePath: lines.map(formatPolyline).join(""), label };
}

function formatOutline(points, isCircle) {
  if (!isCircle) return `${formatPolyline(points)}Z`;
  const [[left, top], [right]] = points;
  const radius = (right - left) / 2;
  const arc = `A${formatPoint([radius, radius])} 0 1 0 `;
  const [start, end] = [left, right].map((x) => formatPoint([x, top + radius]));
  return `M${start}${arc}${end}${arc}${start}Z`;
}

/**
 * Lays a shape out to proportion in a `width` × `height` box. Dimensions may be missing or invalid.
 * `labels` maps a dimension key to its text; a key without a label gets no dimension line.
 * Returns `{ outlinePath, guidePath, openingPath, isFilled, fontSize, dimensions: [{ key, linePath, label }] }`.
 * A label is `{ text, x, y, width, height }` around its centre. `fontSize` shrinks if the labels would not fit.
 */
export function layoutShapeDiagram(measurement, { width, height, labels = {}, fontSize = 13 }) {
  const figure = buildShapeFigure({ hasHeight: hasRunHeight(measurement), ...measurement });
  const metrics = fitLabels(figure.spans, labels, { width, height, fontSize });
  const { margins, labelHeight } = metrics;

  const innerWidth = width - margins.left - margins.right;
  const innerHeight = height - margins.top - margins.bottom;
  const scale = Math.min(innerWidth / figure.width, innerHeight / figure.height);
  const left = margins.left + (innerWidth - figure.width * scale) / 2;
  const top = margins.top + (innerHeight - figure.height * scale) / 2;
  const scalePoint = ([x, y]) => [left + x * scale, top + y * scale];

  // The box is at least one label high where a side has a label, so that label stays between the top and bottom rows.
  const minimumBoxHeight = metrics.spans.every(isHorizontal) ? 0 : labelHeight;
  const boxHeight = Math.max(figure.height * scale, minimumBoxHeight);
  const boxTop = margins.top + (innerHeight - boxHeight) / 2;
  const box = { left, right: left + figure.width * scale, top: boxTop, bottom: boxTop + boxHeight };

  const spans = metrics.spans.map((span) => {
    const origin = isHorizontal(span) ? left : top;
    return { ...span, start: origin + span.start * scale, end: origin + span.end * scale };
  });
  return {
    outlinePath: formatOutline(figure.points.map(scalePoint), figure.isCircle),
    guidePath: figure.guides.map((guide) => formatPolyline(guide.map(scalePoint))).join(""),
    openingPath: figure.openings.map((opening) => formatOutline(opening.map(scalePoint))).join(""),
    isFilled: figure.isFilled,
    fontSize: metrics.fontSize,
    dimensions: spans.map((span) => layoutDimension(span, { ...metrics, spans, box, width })),
  };
}
