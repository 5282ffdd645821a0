import { PRINT_COLORS } from "../pageStyles";

const { text, secondaryText, divider, accent, accentTint } = PRINT_COLORS;

export const WORKSHOP_STYLES = `
.title h1 { font-size: 20pt; }
.card-row { display: flex; justify-content: space-between; margin-top: 10pt; }
.card { width: 49%; padding: 11pt 13pt; border: 0.75pt solid ${divider}; border-radius: 11pt; }
.card-title, .card-size { display: flex; align-items: baseline; justify-content: space-between; }
.card-title h3 { font-size: 11.5pt; }
.card-title + p { min-height: 13pt; }
.card-size .figure { margin-left: 10pt; }
.piece-count { margin-left: 10pt; padding: 2pt 8pt; border-radius: 6pt; background: ${accentTint}; font-weight: 700;
  white-space: nowrap; }
.card-note { margin-top: 6pt; padding-top: 6pt; border-top: 0.75pt solid ${divider}; font-size: 10pt; }

.diagram { display: block; width: 100%; margin: 4pt 0 6pt; }
.diagram path { fill: none; stroke-linejoin: round; stroke-linecap: round; }
.diagram .outline { stroke: ${accent}; stroke-width: 2.5; }
.diagram .filled { fill: ${accentTint}; }
.diagram .guide { stroke: ${accent}; stroke-dasharray: 4 4; }
.diagram .dimension { stroke: ${secondaryText}; }
.diagram rect { fill: #FFFFFF; }
.diagram text { fill: ${text}; font-weight: 600; text-anchor: middle; }

.list .checkbox { width: 11pt; height: 11pt; margin-bottom: -2pt; border: 0.75pt solid ${secondaryText};
  border-radius: 3pt; display: inline-block; }
.materials > p { break-after: avoid; }
`;
