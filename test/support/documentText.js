/** Returns the text of a document's body, without tags and with every run of white space as one space. */
export function getDocumentText(html) {
  return html
    .slice(html.indexOf("<body>"))
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns `html` without its embedded fonts and images, whose base64 can contain any short string. */
export function removeEmbeddedFiles(html) {
  return html.replace(/;base64,[\w+/=]+/g, ";base64,");
}
