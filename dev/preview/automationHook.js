import { navigationRef } from "../../src/navigation/navigationRef";
import * as samplePhotos from "../samplePhotos";
import { runBeforeMount } from "./prepareData";

const sourceModules = require.context("../../src", true, /^\.\/(actions|db|domain|i18n)\/.*\.js$/);
const sampleModules = require.context("../sampleData", false, /\.js$/);

/** Returns a module by its path without extension: "db/quotes" under src/, or "sampleData/sampleText" under dev/. */
function load(path) {
  if (path === "samplePhotos") return samplePhotos;
  const [directory, name] = path.split("/");
  return directory === "sampleData" ? sampleModules(`./${name}.js`) : sourceModules(`./${path}.js`);
}

/** What Playwright reaches as `window.tapeline`. */
export function createAutomationHook({ services, faults, ids, mountApp }) {
  return {
    services,
    faults,
    ids,
    load,
    mountApp,
    navigationRef,
    prepare: (work) => runBeforeMount(services, (app) => work({ app, ids, load })),
  };
}
