import { navigationRef } from "../../src/navigation/navigationRef";
import * as samplePhotos from "../samplePhotos";
import { runBeforeMount } from "./prepareData";

const sourceModules = require.context("../../src", true, /^\.\/(actions|db|domain|i18n)\/.*\.js$/);

/** Returns a module by its path under src/ without extension, such as "db/quotes", or the module "samplePhotos". */
function load(path) {
  return path === "samplePhotos" ? samplePhotos : sourceModules(`./${path}.js`);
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
