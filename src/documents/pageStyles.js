/** Paper is always light, and every text colour stays dark enough for a black-and-white printer. */
export const PRINT_COLORS = {
  text: "#1C1C1E",
  secondaryText: "#58585D",
  divider: "#DEDEE4",
  block: "#F6F6F8",
  accent: "#5856D6",
  accentTint: "#ECECFB",
};

const { text, secondaryText, divider, block, accent } = PRINT_COLORS;

// Inter's alternate glyphs, tabular digits included, reach a PDF as private-use characters that cannot be searched.
export const FONT_STYLE = `font-family: Inter, -apple-system, Roboto, sans-serif; font-variant-ligatures: none;`;

// Nothing has a fixed height: content flows, so that no engine can clip it at a page break.
export const PAGE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { ${FONT_STYLE} font-size: 10.5pt; line-height: 1.36; color: ${text}; overflow-wrap: anywhere; }
/* Chromium clips a border that lies on the right edge of the printable area. */
main { padding-right: 0.75pt; }
h1, h2, h3, strong, th { font-size: inherit; font-weight: 600; }
h2, h3 { break-after: avoid; }
.secondary { color: ${secondaryText}; font-size: 9.5pt; }
.figure { text-align: right; white-space: nowrap; }
.unbroken { break-inside: avoid; }
.part { margin-top: 20pt; }
.part > h2 { font-size: 12.5pt; }

.header { display: flex; align-items: center; padding-bottom: 16pt; border-bottom: 1.5pt solid ${divider}; }
.logo { flex: none; max-width: 120pt; max-height: 56pt; margin-right: 12pt; }
.initials { flex: none; width: 52pt; margin-right: 12pt; border-radius: 14pt; background: ${accent}; color: #FFFFFF;
  font-size: 18pt; font-weight: 700; line-height: 52pt; text-align: center; white-space: nowrap; }
.company { flex: 1; min-width: 0; }
.company-name { font-size: 17pt; font-weight: 700; line-height: 1.2; letter-spacing: -0.01em; margin-bottom: 2pt; }
.title { flex: none; margin-left: 20pt; text-align: right; }
.title h1 { color: ${accent}; font-size: 27pt; font-weight: 700; line-height: 1.15; letter-spacing: -0.025em; }
.title strong { font-size: 12.5pt; }

.details { display: flex; margin-top: 16pt; }
.customer { flex: 1; min-width: 0; }
.customer strong { display: block; font-size: 13.5pt; line-height: 1.3; margin-bottom: 1pt; }
.fact { flex: none; max-width: 120pt; margin-left: 26pt; }

table { width: 100%; border-collapse: collapse; }
td, th { text-align: left; vertical-align: baseline; }
.list th { padding: 6pt; border-bottom: 1.5pt solid ${text}; color: ${secondaryText}; font-size: 9.5pt; }
.list td { padding: 7pt 6pt; border-bottom: 0.75pt solid ${divider}; }
.list .figure { padding-left: 20pt; }
.list thead { break-inside: avoid; break-after: avoid; }
.list .index { padding-right: 8pt; font-size: inherit; white-space: nowrap; }
.list .description { width: 100%; }

.block { padding: 12pt 16pt; border: 0.75pt solid ${divider}; border-radius: 11pt; background: ${block}; }
.photo-row { display: flex; align-items: flex-start; margin-top: 10pt; break-inside: avoid; }
.photo-row div + div { margin-left: 10pt; }
.photo-row img { display: block; width: 100%; border-radius: 8pt; }
.footer { margin-top: 26pt; }

@media screen {
  body { display: flex; flex-direction: column; width: 794px; min-height: 100vh; padding: 42pt; background: #FFFFFF; }
  main { flex: 1; }
}
`;
