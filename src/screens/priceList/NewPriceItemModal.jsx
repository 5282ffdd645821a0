import { Button } from "../../components/Button";
import { Sheet } from "../../components/modals/Sheet";
import { getPriceItem } from "../../db/priceItems";
import { useApp } from "../../state/appContext";
import { PriceItemFields } from "./PriceItemFields";
import { usePriceItemForm } from "./usePriceItemForm";

/** Creates a price item from `initialFields` and closes with it. */
export function NewPriceItemModal({ initialFields, currency, onClose }) {
  const { db, format } = useApp();
  const { form, saveForm, isSaving } = usePriceItemForm({
    item: initialFields,
    currency,
    onSaved: async (id) => onClose(await getPriceItem(db, id)),
  });
  return (
    <Sheet
      title={format.t("priceItem.newTitle")}
      subtitle={format.t("itemPicker.newItemHint")}
      isTall
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={format.t("itemPicker.saveAndAdd")} isBusy={isSaving} onPress={saveForm} />}
      onClose={onClose}
    >
      <PriceItemFields form={form} item={initialFields} currency={currency} onSubmit={saveForm} />
    </Sheet>
  );
}
