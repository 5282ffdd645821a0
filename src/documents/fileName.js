// 50 code points of at most 4 bytes leave room for the title within the 255 bytes that file systems allow.
const MAX_SUBJECT_LENGTH = 50;

/** Keeps letters, digits and the punctuation that is safe in both a path and a file URI. */
function sanitizeName(text) {
  return text
    .normalize("NFC")
    .replace(/[^\p{L}\p{M}\p{N},&()-]+/gu, " ")
    .trim();
}

/** Returns a name such as "Quote Q-2027-0014-R2 Park Apartments.pdf". `subject` is any text that a user typed. */
export function buildPdfFileName(title, subject) {
  const shortSubject = Array.from(sanitizeName(subject)).slice(0, MAX_SUBJECT_LENGTH).join("");
  return `${`${sanitizeName(title.replace(/\//g, "-"))} ${shortSubject}`.trim()}.pdf`;
}
