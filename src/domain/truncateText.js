/** Cuts `text` after `maxLength` code points, so that no surrogate pair is split, and appends an ellipsis. */
export function truncateText(text, maxLength) {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join("")}…` : text;
}
