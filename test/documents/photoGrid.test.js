import { renderPhotoGrid } from "../../src/documents/photoGrid";
import { createFormat } from "../../src/i18n/format";

const english = createFormat({ language: "en", locale: "en-GB" });

test.each([
  ["4:3", 1200, 900, "50.0%"],
  ["3:4", 900, 1200, "50.0%"],
  ["9:16", 675, 1200, "37.5%"],
])("a %s photo of %i × %i px prints at %s of the page width", (name, width, height, expectedWidth) => {
  const markup = renderPhotoGrid([{ uri: "data:,", width, height }], english);
  expect(markup.source).toContain(`width: ${expectedWidth}`);
});
