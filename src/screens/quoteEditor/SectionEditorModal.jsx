import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { Sheet } from "../../components/modals/Sheet";
import { addQuoteLines } from "../../db/quoteLines";
import { createSectionSchema } from "../../forms/quoteSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { LineActions } from "./LineActions";

/** Renames `section`, or without it adds a section at the end of the quote. */
export function SectionEditorModal({ store, section, onClose }) {
  const { db, format } = useApp();
  const { t } = format;
  const form = useValidatedForm(createSectionSchema(format), { description: section?.description ?? "" });

  const [saveForm] = useAction(
    form.handleSubmit(async ({ description }) => {
      if (section) await store.editLine(section.id, { description });
      else await addQuoteLines(db, store.quoteId, [{ kind: "section", description }]);
      onClose();
    }),
  );

  return (
    <Sheet
      title={section ? t("quoteEditor.section") : t("quoteEditor.addSection")}
      footer={<Button label={t("common.save")} onPress={saveForm} />}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="description"
        label={t("quoteEditor.sectionName")}
        hint={t("quoteEditor.sectionHint")}
        autoFocus={!section}
        onSubmit={saveForm}
      />
      {section && <LineActions store={store} line={section} onRemoved={onClose} />}
    </Sheet>
  );
}
