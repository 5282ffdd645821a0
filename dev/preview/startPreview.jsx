import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";
import { Asset } from "expo-asset";
import { createPreviewServices } from "../services/createPreviewServices";
import { createFaults } from "../services/faults";
import { addStyles } from "./dom";
import { emulateFontScale } from "./fontScale";
import { readPreviewOptions } from "./previewOptions";
import { showShareCard } from "./shareCard";

// A phone draws neither scroll bars nor focus rings, and does not select text on a drag. Its multiline
// fields grow with their text, and Yoga lets a Text shrink below the width of its longest word.
const PHONE_STYLES = `
  * { scrollbar-width: none; }
  input:focus, textarea:focus { outline: none; }
  textarea { field-sizing: content; }
  [dir=auto] { min-width: 0; }
  #root { user-select: none; }
`;

async function showShare(files, share) {
  const detail = { ...share, bytes: share.path && (await files.readBytes(share.path)) };
  if (window.parent === window) showShareCard(document.body, detail);
  else window.parent.dispatchEvent(new CustomEvent("share", { detail }));
}

export async function startPreview() {
  addStyles(PHONE_STYLES);
  const options = readPreviewOptions();
  if (options.fontScale !== 1) emulateFontScale(options.fontScale);
  const faults = createFaults();
  const onShare = (share) => options.isAutomated || showShare(services.files, share);
  const [services] = await Promise.all([
    createPreviewServices({ options, faults, onShare }),
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(require("canvaskit-wasm/bin/full/canvaskit.wasm")).uri }),
  ]);

  // Skia binds to CanvasKit when it is evaluated, so the app's modules are required only now.
  const { App } = require("../../App");
  const { prepareData } = require("./prepareData");
  const { createAutomationHook } = require("./automationHook");

  const ids = await prepareData(services, options);

  const { isStorageFull, readFault, readMatch } = options;
  Object.assign(faults, { isStorageFull, readFault, readMatch });

  const mountApp = () => registerRootComponent(() => <App services={services} />);
  window.tapeline = createAutomationHook({ services, faults, ids, mountApp });
  if (!options.isAutomated) mountApp();
}
