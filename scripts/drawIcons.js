// Draws the icons and splash images in assets/. Run it after changing the mark: node scripts/drawIcons.js
const path = require("node:path");
const { chromium } = require("@playwright/test");
const { findChromium } = require("../e2e/support/findChromium");

const TICKS = [660, 712, 764, 816].map(
  (x, index) => `<path d="M${x} 600v${index % 2 ? 76 : 50}" stroke="#000" stroke-width="18" stroke-linecap="round"/>`,
);

// A tape measure on a 1024 grid: the case with its hub, and the tape pulled out to a hook. Black is cut out.
const MARK = `
  <path d="M380 260a240 240 0 0 1 240 240v110h240v130H380a240 240 0 0 1 0-480z" fill="#fff"/>
  <rect x="850" y="610" width="40" height="180" rx="14" fill="#fff"/>
  <circle cx="380" cy="500" r="128" fill="#000"/>
  <circle cx="380" cy="500" r="62" fill="#fff"/>
  ${TICKS.join("")}`;

const GRADIENT = `
  <linearGradient id="gradient" x2="1" y2="1"><stop stop-color="#706EEA"/><stop offset="1" stop-color="#4744BF"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#gradient)"/>`;

// Android crops an adaptive icon and a splash image to a circle, so their marks are smaller.
const IMAGES = [
  { name: "icon", size: 1024, color: "#FFFFFF", scale: 0.94, background: GRADIENT },
  { name: "adaptiveIcon", size: 1024, color: "#FFFFFF", scale: 0.62 },
  { name: "notificationIcon", size: 96, color: "#FFFFFF", scale: 1.25 },
  { name: "splash", size: 1024, color: "#5856D6", scale: 1 },
  { name: "splashDark", size: 1024, color: "#B4B3FF", scale: 1 },
];

function buildSvg({ size, color, scale, background = "" }) {
  return `
    <svg width="${size}" height="${size}" viewBox="0 0 1024 1024" style="position: fixed; inset: 0">
      ${background}
      <mask id="mark"><g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${MARK}</g></mask>
      <rect width="1024" height="1024" fill="${color}" mask="url(#mark)"/>
    </svg>`;
}

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(buildSvg(image));
    const outputPath = path.join(__dirname, "..", "assets", `${image.name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: !image.background });
  }
  await browser.close();
}

drawIcons();
