/** Returns the first letters of the first two words of `name`, in the upper case of `language`. */
export function getInitials(name, language) {
  const words = name.normalize("NFC").match(/[\p{L}\p{N}]+/gu) ?? [];
  const letters = words.slice(0, 2).map((word) => Array.from(word)[0]);
  return letters.join("").toLocaleUpperCase(language);
}
