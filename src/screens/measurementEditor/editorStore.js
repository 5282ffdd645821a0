import { createContext, useContext } from "react";
import { createStore, useStore } from "zustand";
import { getVisibleErrors, hasUnsavedChanges, readMeasurementForm } from "../../forms/measurementForm";
import { reduceMeasurementForm } from "../../forms/measurementFormReducer";

function deriveState(form, savedForm) {
  const { measurement, errors } = readMeasurementForm(form);
  return {
    form,
    savedForm,
    measurement,
    errors,
    visibleErrors: getVisibleErrors(form, errors),
    isDirty: hasUnsavedChanges(form, savedForm),
  };
}

/**
 * Returns the store of one editor. Each part of the screen selects what it shows, so that a keystroke renders only
 * the active field, the diagram and the quantity. `measurementId` is null until the measurement is stored.
 */
export function createEditorStore({ form, measurementId, jobId }) {
  return createStore((set) => ({
    measurementId,
    jobId,
    ...deriveState(form, form),
    dispatch: (action) => set((state) => deriveState(reduceMeasurementForm(state.form, action), state.savedForm)),
    /** Shows `savedForm` as the stored state of the measurement `id`. */
    resetForm: (savedForm, id) => set({ ...deriveState(savedForm, savedForm), measurementId: id }),
  }));
}

export const EditorStoreContext = createContext(null);

export function useEditorStore() {
  return useContext(EditorStoreContext);
}

export function useEditorState(selector) {
  return useStore(useEditorStore(), selector);
}

export function useEditorDispatch() {
  return useEditorState((state) => state.dispatch);
}
