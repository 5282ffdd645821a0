import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { Sheet } from "../../components/modals/Sheet";
import { createMeasurementDetailsSchema } from "../../forms/measurementSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useFormat } from "../../state/appContext";

/** Closes with the edited `{ label, note }`. */
export function DetailsModal({ label, note, onClose }) {
  const format = useFormat();
  const { t } = format;
  const form = useValidatedForm(createMeasurementDetailsSchema(format), { label, note });

  return (
    <Sheet
      title={t("measurementEditor.details")}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t("common.done")} onPress={form.handleSubmit((details) => onClose(details))} />}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="label"
        nextName="note"
        label={t("measurementEditor.label")}
        placeholder={t("measurementEditor.labelExample")}
        autoFocus
      />
      <FormField
        form={form}
        name="note"
        type="multiline"
        label={t("measurementEditor.note")}
        placeholder={t("measurementEditor.noteExample")}
        hint={t("measurementEditor.noteHint")}
      />
    </Sheet>
  );
}
