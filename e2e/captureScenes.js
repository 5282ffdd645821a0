import path from "node:path";
import { waitUntilIdle } from "./support/openApp";
import { emulatePhone, LARGE_FONT_SCALE, PHONES } from "./support/phones";
import { test } from "./support/sceneTest";
import { listScenes, runScene } from "./support/scenes";

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? "screenshots";
const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANT_PATTERN ?? ".");

function listVariants(language) {
  return PHONES.flatMap((phone) =>
    ["light", "dark"].map((colorScheme) => ({ phone, colorScheme, name: `${language}-${colorScheme}-${phone.width}` })),
  );
}

// The app loads once per launch. The colour scheme and the screen size of its variants change in place.
const LAUNCHES = [
  { name: "en", language: "en", fontScale: 1, variants: listVariants("en") },
  { name: "tr", language: "tr", fontScale: 1, variants: listVariants("tr") },
  {
    name: "tr-large",
    language: "tr",
    fontScale: LARGE_FONT_SCALE,
    variants: [{ phone: PHONES[0], colorScheme: "light", name: "tr-large-390" }],
  },
];

async function applyVariant(page, scene, { phone, colorScheme }, fontScale) {
  await page.emulateMedia({ colorScheme });
  await emulatePhone(page, { ...phone, height: scene.height ? scene.height * fontScale : phone.height });
}

for (const scene of listScenes()) {
  for (const launch of LAUNCHES) {
    const { language, fontScale } = launch;
    const variants = launch.variants.filter(({ name }) => variantPattern.test(name));
    // A printed document does not follow the phone's text size.
    if (variants.length === 0 || (scene.capture && fontScale !== 1)) continue;

    test(`${scene.id} ${launch.name}`, async ({ page }) => {
      await applyVariant(page, scene, variants[0], fontScale);
      const controls = await runScene(page, scene, launch);
      if (scene.capture) return scene.capture(controls, path.join(outputDirectory, `${scene.id}.${language}`));

      await page.mouse.move(0, 0);
      for (const variant of variants) {
        await applyVariant(page, scene, variant, fontScale);
        await waitUntilIdle(page);
        await page.screenshot({ path: path.join(outputDirectory, `${scene.id}.${variant.name}.png`) });
      }
    });
  }
}
