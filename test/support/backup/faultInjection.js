import { openDatabase } from "../../../src/db/openDatabase";
import { cloneServices } from "./storedState";

const UNWRAPPED_METHODS = ["getUri", "queueFile", "pickFile", "close"];
const HANDLE_FACTORIES = ["openDatabase", "openReader", "openWriter"];

/**
 * Wraps `services` so that each file and SQLite operation is a step that can fail.
 *
 * `arm({ stepIndex, isFatal })` fails one step as a full disk would. With `isFatal` every later step fails too, which
 * is what a killed process leaves on disk. `closeHandles()` then drops what that process had open.
 */
export function createFaultInjector(services) {
  const openHandles = new Set();
  const steps = [];
  let fault = null;

  function recordStep(description) {
    const stepIndex = steps.push(description) - 1;
    if (fault && (stepIndex === fault.stepIndex || (fault.isFatal && stepIndex > fault.stepIndex))) {
      throw new Error(`ENOSPC: injected at step ${stepIndex}, ${description}`);
    }
  }

  function wrapHandle(handle) {
    openHandles.add(handle);
    return { ...wrapMethods(handle), close: async () => openHandles.delete(handle) && handle.close() };
  }

  function wrapMethod(name, method) {
    return async (...args) => {
      recordStep(`${name} ${typeof args[0] === "string" ? args[0].trim().slice(0, 60) : ""}`);
      const result = await method(...args);
      return HANDLE_FACTORIES.includes(name) ? wrapHandle(result) : result;
    };
  }

  function wrapMethods(target) {
    const entries = Object.entries(target).map(([name, value]) => {
      const isStep = typeof value === "function" && !UNWRAPPED_METHODS.includes(name);
      return [name, isStep ? wrapMethod(name, value) : value];
    });
    return Object.fromEntries(entries);
  }

  return {
    services: {
      ...services,
      files: wrapMethods(services.files),
      sqlite: wrapMethods(services.sqlite),
      images: { ...services.images, importImage: wrapMethod("importImage", services.images.importImage) },
    },
    steps,
    arm(nextFault) {
      steps.length = 0;
      fault = nextFault;
    },
    async closeHandles() {
      for (const handle of openHandles) await handle.close();
      openHandles.clear();
    },
  };
}

export const FAULT_MODES = [
  { mode: "the disk fills", isFatal: false },
  { mode: "the app is killed", isFatal: true },
];

/**
 * Runs `work(app)` on a copy of the storage of `initialApp`, with `fault` armed, or with none if it is null.
 * Returns the `steps` taken, the `error` that `work` rejected with, and the copy's `services`.
 */
export async function runWithFault(initialApp, fault, work) {
  const services = cloneServices(initialApp.services);
  const injector = createFaultInjector(services);
  const db = initialApp.db && (await openDatabase(injector.services));
  injector.arm(fault);
  const error = await work({ ...initialApp, db, services: injector.services }).then(
    () => null,
    (reason) => reason,
  );
  await injector.closeHandles();
  return { services, steps: injector.steps, error };
}

/** Holds every `files.openReader` call, as a slow disk would, until the returned function is called. */
export function pauseReads(files) {
  const { openReader } = files;
  let resumeReads;
  const resumption = new Promise((resolve) => (resumeReads = resolve));
  files.openReader = (path) => resumption.then(() => openReader(path));
  return resumeReads;
}
