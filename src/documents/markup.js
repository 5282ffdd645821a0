const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };
const LONG_TEXT_LINE_COUNT = 10;
const LONG_TEXT_LENGTH = 500;

/** Text that is already HTML, and so is inserted without escaping. */
class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

/** A template tag that escapes every value except other templates. Arrays are joined; null and false are omitted. */
export function html(strings, ...values) {
  return new Markup(strings.reduce((source, string, index) => source + serializeValue(values[index - 1]) + string));
}

/** Inserts `source` unescaped. It is for style sheets and data URIs, never for text that a user typed. */
export function createRawMarkup(source) {
  return new Markup(source);
}

export function splitLines(text) {
  return text.trim().split(/\r\n|\r|\n/);
}

export function renderMultilineText(text) {
  return new Markup(splitLines(text).map(serializeValue).join("<br>"));
}

/** A block with long text has to be allowed to break across pages, or it leaves most of a page empty. */
export function isLongText(text) {
  return text.length > LONG_TEXT_LENGTH || splitLines(text).length > LONG_TEXT_LINE_COUNT;
}

/** Returns `text` as a CSS string literal that can end neither itself nor the enclosing style element. */
export function quoteCssString(text) {
  const escapedText = text
    .replace(/\s+/g, " ")
    .replace(/["\\<>&]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);
  return `"${escapedText}"`;
}
