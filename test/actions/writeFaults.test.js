import { isDeepStrictEqual } from "node:util";
import { openDatabase } from "../../src/db/openDatabase";
import { isStorageFullError } from "../../src/domain/appError";
import { createCompleteApp } from "../support/backup/completeData";
import { FAULT_MODES, runWithFault } from "../support/backup/faultInjection";
import { cloneServices, readStateAfterRestart, readStoredState } from "../support/backup/storedState";
import { WRITE_ACTIONS } from "../support/backup/writeActions";
import { fillStorage } from "../support/storageFull";

let initialApp;
let ids;
let oldState;

beforeAll(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  ({ app: initialApp, ids } = await createCompleteApp());
  oldState = await readStoredState(initialApp);
});

describe.each(Object.keys(WRITE_ACTIONS))("%s", (actionName) => {
  const runAction = (app) => WRITE_ACTIONS[actionName](app, ids);

  test("on a full SQLite database reports it, and changes no row or file", async () => {
    const services = cloneServices(initialApp.services);
    const app = { ...initialApp, services, db: await openDatabase(services) };
    await fillStorage(app.db);
    expect(isStorageFullError(await runAction(app).catch((error) => error))).toBe(true);
    expect(await readStoredState(app)).toEqual(oldState);
  });

  test.each(FAULT_MODES)("leaves the old or the new state when $mode at any step", async ({ isFatal }) => {
    const { services, steps, error } = await runWithFault(initialApp, null, runAction);
    expect(error).toBeNull();
    const wholeStates = [oldState, await readStateAfterRestart(services)];
    const partialSteps = [];
    for (const [stepIndex, step] of steps.entries()) {
      const run = await runWithFault(initialApp, { stepIndex, isFatal }, runAction);
      const state = await readStateAfterRestart(run.services);
      if (!wholeStates.some((wholeState) => isDeepStrictEqual(state, wholeState))) partialSteps.push(step);
    }
    expect(partialSteps).toEqual([]);
  });
});
