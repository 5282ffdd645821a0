import { addStyles, createElement } from "./dom";

const TITLE_BY_TARGET = {
  whatsapp: "Sent to WhatsApp",
  whatsappChat: "WhatsApp chat opened",
  shareSheet: "Share sheet",
};

addStyles(`
  .share-card { background: #fff; color: #1c1c1e; border-radius: 16px; padding: 14px 16px; overflow-wrap: anywhere;
    font: 14px/1.45 system-ui, sans-serif; box-shadow: 0 6px 24px #0003; white-space: pre-line; }
  .share-card p { margin: 6px 0 0; }
  .share-card a { color: #5856d6; font-weight: 600; }
  .share-card button { float: right; width: 44px; height: 44px; margin: -12px -12px 0 0; border: 0; background: none;
    color: inherit; font-size: 22px; cursor: pointer; }
  body > .share-card { position: fixed; z-index: 10000; top: 8px; left: 8px; right: 8px; }
`);

function createFileLink({ fileName, mimeType, bytes }) {
  // The fake printer stores a document's HTML, which the browser can show and print.
  const isDocument = mimeType === "application/pdf";
  const href = URL.createObjectURL(new Blob([bytes], { type: isDocument ? "text/html;charset=utf-8" : mimeType }));
  return createElement("a", isDocument ? { href, target: "_blank" } : { href, download: fileName }, fileName);
}

/** Shows what the share fake received: `{ target, fileName, mimeType, bytes, text, phone }`. */
export function showShareCard(container, share) {
  const card = createElement(
    "section",
    { className: "share-card" },
    createElement("button", { ariaLabel: "Close", onclick: () => card.remove() }, "×"),
    createElement("strong", {}, TITLE_BY_TARGET[share.target]),
    share.fileName && createElement("p", {}, "File: ", createFileLink(share)),
    share.phone && createElement("p", {}, `Phone: ${share.phone}`),
    share.text && createElement("p", {}, `Text: ${share.text}`),
  );
  container.prepend(card);
}
