import { truncateText } from "../domain/truncateText";
import { createRawMarkup, html, quoteCssString } from "./markup";
import { FONT_STYLE, PAGE_STYLES, PRINT_COLORS } from "./pageStyles";

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";
const MAX_FOOTER_NAME_LENGTH = 50;

// expo-print does not wait for fonts. Without `swap`, text whose font is still loading would print invisible.
function buildFontFaces(fonts) {
  return fonts
    .map(
      ({ weight, base64 }) =>
        `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`,
    )
    .join("\n");
}

function buildPageNumberContent(format) {
  const label = quoteCssString(format.t("documents.pageNumber", { page: "{page}", pageCount: "{pages}" }));
  return label.replace(/\{(pages?)\}/g, '" counter($1) "');
}

/** Margin boxes repeat the footer on every page, so the footer at the end of the content is hidden in print. */
function buildPageRule({ top, right, bottom, left }, footerText, format) {
  // A margin box ignores font-variant-ligatures, but any letter spacing turns the alternate glyphs off too.
  const boxStyle = `${FONT_STYLE} font-size: 9pt; letter-spacing: 0.01em; color: ${PRINT_COLORS.secondaryText};`;
  return `
@page {
  size: A4;
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @bottom-left { content: ${quoteCssString(footerText)}; ${boxStyle} }
  @bottom-right { content: ${buildPageNumberContent(format)}; ${boxStyle} white-space: nowrap; }
}
@media print { .footer { display: none; } }`;
}

/**
 * Returns a complete, self-contained HTML document around the markup `content`.
 *
 * @param page `{ title, footerParts, styles, content }`
 * @param environment `{ format, fonts: [{ weight, base64 }], pageMargins }`; `pageMargins` is in points, or null
 * where the print engine applies the margins itself and has no margin boxes.
 */
export function renderPage({ title, footerParts, styles, content }, { format, fonts, pageMargins }) {
  const footerText = footerParts
    .filter(Boolean)
    .map((part) => truncateText(part, MAX_FOOTER_NAME_LENGTH))
    .join(" · ");
  const pageRule = pageMargins ? buildPageRule(pageMargins, footerText, format) : "";
  return html`<!doctype html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=794" />
        <meta name="color-scheme" content="only light" />
        <meta name="format-detection" content="telephone=no" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${createRawMarkup(`<style>${buildFontFaces(fonts)}${PAGE_STYLES}${styles}${pageRule}</style>`)}
      </head>
      <body>
        <main>${content}</main>
        <footer class="footer secondary">${footerText}</footer>
      </body>
    </html>`.source;
}
