import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { Sheet } from "../../components/modals/Sheet";
import { createShapeTemplate } from "../../db/shapeTemplates";
import { createTemplateSchema } from "../../forms/measurementSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { describeTemplate } from "../../i18n/measurementText";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";

/**
 * Stores `draft`, `{ name, shape, unit, hasHeight }`, under the name that the user types, and closes
 * with the template.
 */
export function NewTemplateModal({ draft, onClose }) {
  const { db, format } = useApp();
  const { t } = format;
  const form = useValidatedForm(createTemplateSchema(format), { name: draft.name });

  async function storeTemplate({ name }) {
    const template = { ...draft, name };
    onClose({ ...template, id: await createShapeTemplate(db, template) });
  }
  const [saveForm, isSaving] = useAction(() => form.handleSubmit(storeTemplate)());

  return (
    <Sheet
      title={t("templates.newTitle")}
      subtitle={describeTemplate(draft, format)}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t("common.save")} isBusy={isSaving} onPress={saveForm} />}
      onClose={onClose}
    >
      <FormField form={form} name="name" label={t("templates.name")} autoFocus onSubmit={saveForm} />
    </Sheet>
  );
}
