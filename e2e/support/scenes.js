import { readdirSync } from "node:fs";
import path from "node:path";
import { openApp, waitUntilIdle } from "./openApp";

const SCENES_DIRECTORY = path.join(__dirname, "..", "scenes");

/** Returns the scenes of e2e/scenes, each with an `id`, filtered by SCENE_AREA and SCENE_PATTERN. */
export function listScenes() {
  const allAreas = readdirSync(SCENES_DIRECTORY).map((fileName) => path.parse(fileName).name);
  const namePattern = new RegExp(process.env.SCENE_PATTERN ?? ".");
  return (process.env.SCENE_AREA?.split(",") ?? allAreas).flatMap((area) =>
    require(path.join(SCENES_DIRECTORY, area))
      .scenes.filter((scene) => namePattern.test(scene.name))
      .map((scene) => ({ ...scene, id: `${area}-${scene.name}` })),
  );
}

function collectErrors(page) {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  return errors;
}

/** Brings the app to the state that `scene` describes. Returns the controls of openApp, and the logged `errors`. */
export async function runScene(page, scene, { language, fontScale = 1 }) {
  const errors = collectErrors(page);
  try {
    const controls = await openApp(page, { ...scene, language, options: { ...scene.options, fontScale } });
    await scene.steps?.(controls);
    await waitUntilIdle(page);
    return { ...controls, errors };
  } catch (error) {
    // A crash in the app is the usual reason why a step times out.
    for (const message of errors) console.error(message);
    throw error;
  }
}
