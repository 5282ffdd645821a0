import { expect } from "@playwright/test";
import { findLayoutProblems } from "./support/findLayoutProblems";
import { findTextProblems } from "./support/findTextProblems";
import { emulatePhone, LARGE_FONT_SCALE, PHONES } from "./support/phones";
import { test } from "./support/sceneTest";
import { listScenes, runScene } from "./support/scenes";

/** Runs `scene` in Turkish, whose words are the longest, and returns its layout problems and unexpected errors. */
async function findSceneProblems(page, scene, { phone, fontScale }) {
  await emulatePhone(page, { ...phone, height: scene.height ?? phone.height });
  const { errors } = await runScene(page, scene, { language: "tr", fontScale });
  return [
    ...(await page.evaluate(findLayoutProblems)),
    ...(await page.evaluate(findTextProblems)),
    ...errors.filter((message) => !message.includes("(simulated)") && !scene.expectedError?.test(message)),
  ];
}

for (const scene of listScenes()) {
  test(`scene ${scene.id} is accessible, fits a 320 pt screen and logs no error`, async ({ page }) => {
    expect(await findSceneProblems(page, scene, { phone: PHONES[1], fontScale: 1 })).toEqual([]);
  });

  if (!scene.hasLargeTextCheck && !process.env.ALL_LARGE_TEXT) continue;

  test(`scene ${scene.id} fits at 200 % text size`, async ({ page }) => {
    expect(await findSceneProblems(page, scene, { phone: PHONES[0], fontScale: LARGE_FONT_SCALE })).toEqual([]);
  });
}
