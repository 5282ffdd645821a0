import { z } from "zod";
import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { Sheet } from "../../components/modals/Sheet";
import { MAX_TEXT_LENGTH } from "../../domain/limits";
import { createTextRule } from "../../forms/fieldRules";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useFormat } from "../../state/appContext";

/** Closes with the edited `{ label, note }`. */
export function DetailsModal({ label, note, onClose }) {
  const format = useFormat();
  const { t } = format;
  const schema = z.object({
    label: createTextRule(format),
    note: createTextRule(format, { maxLength: MAX_TEXT_LENGTH }),
  });
  const form = useValidatedForm(schema, { label, note });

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
