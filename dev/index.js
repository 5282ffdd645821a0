import { showDesktopFrame } from "./preview/desktopFrame";
import { startPreview } from "./preview/startPreview";

const DESKTOP_MIN_WIDTH = 760;

// On a desktop the page draws a phone and loads itself inside it, so that the app sees a phone-sized window.
const isTopWindow = window.parent === window;
if (isTopWindow && window.innerWidth >= DESKTOP_MIN_WIDTH) showDesktopFrame();
else startPreview();
