// Zero-width spaces, direction marks and soft hyphens come with text that was pasted from web pages.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export function cleanCellText(text) {
  return text.replace(INVISIBLE_CHARACTERS, "").trim();
}

export function hasContent(cells) {
  return cells.some((cell) => cell !== "");
}
