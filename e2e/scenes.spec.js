import { expect } from "@playwright/test";
import { findLayoutProblems } from "./support/findLayoutProblems";
import { emulatePhone, PHONES } from "./support/phones";
import { test } from "./support/sceneTest";
import { listScenes, runScene } from "./support/scenes";

// Turkish on the narrowest phone is the hardest case: its words are the longest.
for (const scene of listScenes()) {
  test(`scene ${scene.id} is accessible, fits a 320 pt screen and logs no error`, async ({ page }) => {
    await emulatePhone(page, { ...PHONES[1], height: scene.height ?? PHONES[1].height });
    const { errors } = await runScene(page, scene, { language: "tr" });

    expect.soft(await page.evaluate(findLayoutProblems)).toEqual([]);
    expect(errors.filter((message) => !message.includes("(simulated)") && !scene.expectedError?.test(message))).toEqual(
      [],
    );
  });
}
