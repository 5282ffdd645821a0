import { useEffect, useRef, useState } from "react";
import { pickPriceFile, previewPriceImport, readPriceFile } from "../../../actions/importPriceList";
import { scaleProgress } from "../../../domain/chunkedWork";
import { useApp, useSettings } from "../../../state/appContext";
import { useAction } from "../../../state/useAction";

const IDLE_STATE = { source: null, preview: null, progress: null, error: null };

function createSource(file, sheetIndex = file.sheetIndex) {
  const sheet = file.sheets[sheetIndex];
  return { file, sheetIndex, sheet, columns: sheet.columns, answers: {} };
}

/**
 * Holds the `source` of an import (`{ file, sheetIndex, sheet, columns, answers }`) and its `preview`.
 * `progress` is a fraction while either is being computed, and otherwise null.
 */
export function usePriceImport() {
  const app = useApp();
  const currency = useSettings((settings) => settings.currency);
  const [state, setState] = useState(IDLE_STATE);
  const currentTask = useRef(null);
  const { source } = state;

  useEffect(() => () => currentTask.current?.abort(), []);

  /** Runs `work(onProgress)` and merges its result into the state. A newer task stops it at its next progress report. */
  async function runTask(initialChanges, work) {
    currentTask.current?.abort();
    currentTask.current = new AbortController();
    const { signal } = currentTask.current;
    const mergeState = (changes) => signal.aborted || setState((current) => ({ ...current, ...changes }));

    function onProgress(progress) {
      if (signal.aborted) throw new Error("The import task was aborted");
      mergeState({ progress });
    }

    mergeState({ ...initialChanges, progress: 0 });
    try {
      mergeState({ ...(await work(onProgress)), progress: null });
    } catch (error) {
      mergeState({ ...IDLE_STATE, error });
    }
  }

  async function loadPreview(nextSource, onProgress) {
    const { sheet, columns, answers } = nextSource;
    const preview = await previewPriceImport(app, sheet, { columns, answers, currency, onProgress });
    return { source: nextSource, preview };
  }

  function openFile(pickedFile, encoding) {
    return runTask(IDLE_STATE, async (onProgress) => {
      const file = await readPriceFile(pickedFile, { encoding, onProgress: scaleProgress(onProgress, 0, 0.5) });
      return loadPreview(createSource(file), scaleProgress(onProgress, 0.5, 1));
    });
  }

  function changeSource(nextSource) {
    return runTask({ source: nextSource }, (onProgress) => loadPreview(nextSource, onProgress));
  }

  const [chooseFile] = useAction(async () => {
    try {
      const pickedFile = await pickPriceFile(app);
      // Not awaited, so that another file can be chosen right after this one is cancelled.
      if (pickedFile) openFile(pickedFile);
    } catch (error) {
      setState({ ...IDLE_STATE, error });
    }
  });

  function cancelReading() {
    currentTask.current.abort();
    setState(IDLE_STATE);
  }

  return {
    ...state,
    chooseFile,
    cancelReading,
    changeEncoding: (encoding) => openFile(source.file, encoding),
    changeSheet: (sheetIndex) => changeSource(createSource(source.file, sheetIndex)),
    changeColumns: (columns) => changeSource({ ...source, columns, answers: {} }),
    answerQuestion: (id, answer) => changeSource({ ...source, answers: { ...source.answers, [id]: answer } }),
  };
}
