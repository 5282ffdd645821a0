import { addStyles, createElement } from "./dom";
import { showShareCard } from "./shareCard";

const CONTROLS = [
  { name: "data", label: "Start with", choices: { empty: "A fresh install", sample: "Sample data" } },
  { name: "locale", label: "Phone language", choices: { "": "Browser's", "en-GB": "English", "tr-TR": "Türkçe" } },
  { name: "fontScale", label: "Text size", choices: { "": "100 %", 1.3: "130 %", "2.0": "200 %" } },
  { name: "shareLike", label: "Share like", choices: { android: "Android", ios: "iPhone" } },
  { name: "whatsApp", label: "WhatsApp", choices: { "": "Installed", missing: "Not installed" } },
  { name: "camera", label: "Camera", choices: { "": "Allowed", denied: "Denied" } },
  { name: "notifications", label: "Notifications", choices: { "": "Allowed", denied: "Denied" } },
  { name: "storage", label: "Storage", choices: { "": "Has space", full: "Full" } },
];

const FRAME_STYLES = `
  :root { color-scheme: light dark; }
  #root { justify-content: center; align-items: center; gap: 48px; font: 15px/1.45 system-ui, sans-serif;
    background: light-dark(#e4e4fa, #15151c); }
  iframe { width: 390px; height: min(844px, 100vh - 56px); border: 10px solid #1c1c1e; border-radius: 36px;
    box-shadow: 0 24px 60px #0004; }
  aside { width: 300px; max-height: 100vh; padding: 16px; box-sizing: border-box; overflow: auto; }
  aside h1 { margin: 0; font-size: 26px; }
  aside label { display: flex; justify-content: space-between; align-items: center; margin: 8px 0; }
  aside select { width: 140px; padding: 6px; border-radius: 8px; font: inherit; }
  aside .share-card { margin-top: 12px; }
`;

function createControl({ name, label, choices }) {
  const params = new URLSearchParams(window.location.search);
  const options = Object.entries(choices).map(
    ([value, text]) => new Option(text, value, false, params.get(name) === value),
  );

  function restartPreview(event) {
    if (event.target.value) params.set(name, event.target.value);
    else params.delete(name);
    window.location.search = params;
  }

  return createElement("label", {}, label, createElement("select", { onchange: restartPreview }, ...options));
}

export function showDesktopFrame() {
  addStyles(FRAME_STYLES);
  const shareList = createElement("div");
  const sidebar = createElement(
    "aside",
    {},
    createElement("h1", {}, "Tapeline"),
    createElement("p", {}, "Browser preview. Data stays in memory, and changing an option restarts the app."),
    ...CONTROLS.map(createControl),
    shareList,
  );
  document.getElementById("root").append(createElement("iframe", { title: "Tapeline", src: location.href }), sidebar);
  window.addEventListener("share", (event) => showShareCard(shareList, event.detail));
}
