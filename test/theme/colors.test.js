import { darkColors, lightColors } from "../../src/theme/colors";

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ROLES = ["text", "textSecondary", "accent", "danger", "warning", "success"];
const SURFACE_ROLES = ["background", "wash", "card", "raised", "sheet", "field", "key", "warningCard"];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((text) => SURFACE_ROLES.map((surface) => [text, surface])),
  ["textSecondary", "track"],
  ["accent", "selectedSegment"],
  ["onFill", "accentFill"],
  ["onFill", "dangerFill"],
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (scheme, colors) => {
  test.each(ROLE_PAIRS)("%s on %s has a contrast of at least 4.5", (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(colors.tones))("the %s tone has a contrast of at least 4.5", (tone, { text, fill }) => {
    expect(getContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
