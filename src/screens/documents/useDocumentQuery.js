import { useEffect, useRef, useState } from "react";
import { useApp } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

/** useDatabaseQuery for `createDocument(app, id, progressOptions)`, plus its `percent`. Leaving stops the work. */
export function useDocumentQuery(createDocument, id) {
  const app = useApp();
  const [percent, setPercent] = useState(null);
  const controller = useRef(null);

  useEffect(() => () => controller.current?.abort(), []);

  const query = useDatabaseQuery(() => {
    controller.current = new AbortController();
    return createDocument(app, id, { signal: controller.current.signal, onProgress: setPercent });
  }, id);
  return { ...query, percent };
}
