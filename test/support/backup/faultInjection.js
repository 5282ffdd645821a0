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
    services: { ...services, files: wrapMethods(services.files), sqlite: wrapMethods(services.sqlite) },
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
