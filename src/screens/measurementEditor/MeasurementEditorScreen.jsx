import { useState } from "react";
import { PendingScreen } from "../../components/Screen";
import { getMeasurement } from "../../db/measurements";
import { getQuote } from "../../db/quotes";
import { getSettings } from "../../db/settings";
import { DEFAULT_SHAPE } from "../../domain/shapes";
import { createMeasurementForm, loadMeasurementForm } from "../../forms/measurementForm";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { createEditorStore, EditorStoreContext } from "./editorStore";
import { MeasurementEditor } from "./MeasurementEditor";

async function loadInitialState(db, { measurementId, jobId, quoteId }) {
  if (measurementId) {
    const measurement = await getMeasurement(db, measurementId);
    return measurement && { form: loadMeasurementForm(measurement), measurementId, jobId: measurement.jobId };
  }
  const { lastShape } = await getSettings(db);
  const quote = quoteId ? await getQuote(db, quoteId) : null;
  const form = createMeasurementForm({ shape: lastShape ?? DEFAULT_SHAPE });
  return { form, measurementId: null, jobId: jobId ?? quote?.jobId ?? null };
}

/**
 * Route params: `{ measurementId?, jobId?, quoteId? }`.
 * With `quoteId`, Add to quote returns to that quote's editor.
 */
export function MeasurementEditorScreen({ route }) {
  const { t } = useFormat();
  const params = route.params ?? {};
  const query = useDatabaseQuery(loadInitialState, params);

  // The store is created once: after that the form owns its values, whatever the query reads.
  const [store, setStore] = useState(null);
  if (store === null && query.data) setStore(createEditorStore(query.data));

  if (store === null) return <PendingScreen title={t("measurementEditor.title")} query={query} />;
  return (
    <EditorStoreContext value={store}>
      <MeasurementEditor quoteId={params.quoteId} />
    </EditorStoreContext>
  );
}
