// Lays the rendered app out with Yoga, the phone's layout engine. docs/testing.md lists how it differs from a browser.

import { screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";

const { Yoga } = globalThis;

const GLYPH_WIDTH_EM = 0.55;
const SIZE_STYLES = ["width", "height", "minWidth", "minHeight", "maxWidth", "maxHeight", "aspectRatio"];
const FLEX_STYLES = ["flex", "flexGrow", "flexShrink", "flexBasis"];
const EDGE_SUFFIXES = ["", "Top", "Bottom", "Left", "Right", "Horizontal", "Vertical"];
// Each keyword style, with its setter and the prefix of its constants.
const KEYWORD_STYLES = {
  flexDirection: ["setFlexDirection", "FLEX_DIRECTION"],
  flexWrap: ["setFlexWrap", "WRAP"],
  alignItems: ["setAlignItems", "ALIGN"],
  alignSelf: ["setAlignSelf", "ALIGN"],
  alignContent: ["setAlignContent", "ALIGN"],
  justifyContent: ["setJustifyContent", "JUSTIFY"],
  position: ["setPositionType", "POSITION_TYPE"],
  overflow: ["setOverflow", "OVERFLOW"],
};
// The components' own styles, which their Jest mocks leave out.
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1, overflow: "scroll" };
const KEYBOARD_PROVIDER_STYLE = { flex: 1 };

function getConstant(prefix, keyword) {
  return Yoga[`${prefix}_${keyword.replace("-", "_").replace("nowrap", "no_wrap").toUpperCase()}`];
}

function applyStyle(node, style) {
  function applyIfSet(name, setValue) {
    if (style[name] !== undefined) setValue(style[name]);
  }

  for (const name of [...SIZE_STYLES, ...FLEX_STYLES]) {
    applyIfSet(name, (value) => node[`set${name[0].toUpperCase()}${name.slice(1)}`](value));
  }
  for (const [name, [setter, prefix]] of Object.entries(KEYWORD_STYLES)) {
    applyIfSet(name, (keyword) => node[setter](getConstant(prefix, keyword)));
  }
  for (const suffix of EDGE_SUFFIXES) {
    const edge = getConstant("EDGE", suffix || "all");
    applyIfSet(`margin${suffix}`, (value) => node.setMargin(edge, value));
    applyIfSet(`padding${suffix}`, (value) => node.setPadding(edge, value));
    applyIfSet(`border${suffix}Width`, (value) => node.setBorder(edge, value));
    applyIfSet(suffix.toLowerCase(), (value) => node.setPosition(edge, value));
  }
  applyIfSet("gap", (value) => node.setGap(Yoga.GUTTER_ALL, value));
  applyIfSet("rowGap", (value) => node.setGap(Yoga.GUTTER_ROW, value));
  applyIfSet("columnGap", (value) => node.setGap(Yoga.GUTTER_COLUMN, value));
}

function listHostChildren(element) {
  return element.children.flatMap((child) => (typeof child.type === "string" ? [child] : listHostChildren(child)));
}

function getText(element) {
  return typeof element === "string" ? element : element.children.map(getText).join("");
}

/** Takes every glyph to be equally wide, so the size is approximate. `maxWidth` is NaN when there is no limit. */
function measureText(element, { fontSize = 14, lineHeight = fontSize }, maxWidth) {
  const textWidth = getText(element).length * fontSize * GLYPH_WIDTH_EM;
  const width = Number.isNaN(maxWidth) ? textWidth : Math.min(textWidth, maxWidth);
  return { width, height: lineHeight * (width > 0 ? Math.ceil(textWidth / width) : 1) };
}

function getStyle(element, parent) {
  const getDirection = ({ props }) => ({ flexDirection: props.horizontal ? "row" : "column" });
  if (element.type === "RCTScrollView") return [SCROLL_VIEW_STYLE, getDirection(element), element.props.style];
  if (parent?.type === "RCTScrollView") return [getDirection(parent), parent.props.contentContainerStyle];
  return element.type === "KeyboardProvider" ? KEYBOARD_PROVIDER_STYLE : element.props.style;
}

function buildNode(element, parent, { config, nodes }) {
  const node = Yoga.Node.create(config);
  const style = StyleSheet.flatten(getStyle(element, parent)) ?? {};
  applyStyle(node, style);
  if (["Text", "TextInput"].includes(element.type)) {
    node.setMeasureFunc((maxWidth) => measureText(element, style, maxWidth));
  } else {
    for (const [index, child] of listHostChildren(element).entries()) {
      node.insertChild(buildNode(child, element, { config, nodes }), index);
    }
  }
  nodes.set(element, node);
  return node;
}

/** Sets the size of the phone's window. Call it before rendering. */
export function setWindowSize({ width, height }) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

/** Returns the `{ left, top, width, height }` of the host `element` within its parent. */
export function getPhoneLayout(element) {
  const context = { config: Yoga.Config.create(), nodes: new Map() };
  // As React Native configures it.
  context.config.setErrata(Yoga.ERRATA_ALL);
  const root = buildNode(screen.root, null, context);
  const { width, height } = Dimensions.get("window");
  root.calculateLayout(width, height);
  const layout = context.nodes.get(element).getComputedLayout();
  root.freeRecursive();
  context.config.free();
  return layout;
}
