import { PRINT_COLORS } from "../pageStyles";

const { text, secondaryText, divider, block, accentTint } = PRINT_COLORS;

export const QUOTE_STYLES = `
.section-title, .section-total { break-inside: avoid; font-weight: 600; }
.section-title { break-after: avoid; }
.section-title td { padding: 5pt 6pt; background: ${block}; font-size: 11.5pt; font-weight: 700; }
.section-total { break-before: avoid; }
.section-total td { border-bottom: 0; text-align: right; }
.section-total td:first-child { color: ${secondaryText}; font-weight: 400; }
.section-total:last-child td { border-bottom: 0.75pt solid ${divider}; }
.optional > p { break-after: avoid; }
.optional .list th { border-bottom: 0.75pt solid ${text}; }

.totals { display: flex; align-items: flex-start; padding-top: 9pt; }
.footnote { flex: 1; padding: 5pt 28pt 0 6pt; }
.totals-rows { flex: none; min-width: 50%; max-width: 100%; }
.totals-row { display: flex; align-items: baseline; justify-content: space-between; padding: 3.5pt 6pt 3.5pt 12pt; }
.totals-row span:first-child { margin-right: 16pt; color: ${secondaryText}; }
.grand-total { margin: 5pt 0; padding: 8pt 9pt 8pt 12pt; border: 0.75pt solid ${divider}; border-radius: 11pt;
  background: ${accentTint}; font-size: 17pt; font-weight: 700; }
.grand-total span:first-child { color: ${text}; font-size: 13pt; font-weight: 600; white-space: nowrap; }

.adjacent-blocks { display: flex; }
.adjacent-blocks .block { flex: 1; min-width: 0; }
.adjacent-blocks .block + .block { margin-left: 10pt; }
.stacked-blocks .block + .block { margin-top: 10pt; }
.block { font-size: 10pt; }
.signature { display: flex; margin-top: 40pt; }
.signature p { flex: 2; padding-top: 4pt; border-top: 0.75pt solid ${text}; }
.signature p + p { margin-left: 18pt; }
.signature p:last-child { flex: 1; }
`;
