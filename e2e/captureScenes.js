import path from "node:path";
import { waitUntilIdle } from "./support/openApp";
import { emulatePhone, PHONES } from "./support/phones";
import { test } from "./support/sceneTest";
import { listScenes, runScene } from "./support/scenes";

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? "screenshots";
const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANT_PATTERN ?? ".");

function listVariants(language) {
  return PHONES.flatMap((phone) =>
    ["light", "dark"].map((colorScheme) => ({ phone, colorScheme, name: `${language}-${colorScheme}-${phone.width}` })),
  ).filter(({ name }) => variantPattern.test(name));
}

async function applyVariant(page, scene, { phone, colorScheme }) {
  await page.emulateMedia({ colorScheme });
  await emulatePhone(page, { ...phone, height: scene.height ?? phone.height });
}

for (const scene of listScenes()) {
  for (const language of ["en", "tr"]) {
    const variants = listVariants(language);
    if (variants.length === 0) continue;

    // The app loads once per language. The colour scheme and the screen size change in place.
    test(`${scene.id} ${language}`, async ({ page }) => {
      await applyVariant(page, scene, variants[0]);
      const controls = await runScene(page, scene, language);
      if (scene.capture) return scene.capture(controls, path.join(outputDirectory, `${scene.id}.${language}`));

      await page.mouse.move(0, 0);
      for (const variant of variants) {
        await applyVariant(page, scene, variant);
        await waitUntilIdle(page);
        await page.screenshot({ path: path.join(outputDirectory, `${scene.id}.${variant.name}.png`) });
      }
    });
  }
}
