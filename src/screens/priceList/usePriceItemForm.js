import { createPriceItem, updatePriceItem } from "../../db/priceItems";
import { getItemPrice } from "../../domain/priceItem";
import { createPriceItemSchema } from "../../forms/priceItemSchema";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";

const NEW_ITEM = { name: "", kind: "material", unit: "piece", wastePct: "0", active: true };

function buildFieldValues(item, currency, { formatInput }) {
  return {
    name: item.name,
    kind: item.kind,
    unit: item.unit,
    unitPrice: formatInput(getItemPrice(item, currency)),
    wastePct: item.wastePct === "0" ? "" : formatInput(item.wastePct),
    minimumQuantity: formatInput(item.minimumQuantity),
    active: item.active,
  };
}

/** Edits `item`, or creates one from its fields if it has no `id`. `saveForm` calls `onSaved(id)` after the write. */
export function usePriceItemForm({ item, currency, onSaved }) {
  const { db, format } = useApp();
  const form = useValidatedForm(
    createPriceItemSchema(format),
    buildFieldValues({ ...NEW_ITEM, ...item }, currency, format),
  );

  async function saveItem({ unitPrice, ...fields }) {
    if (!item.id) return createPriceItem(db, { ...fields, unitPrice, currency });
    // A price in another currency shows as an empty field, and stays until a new price replaces it.
    const isPriceKept = unitPrice === null && getItemPrice(item, currency) === null;
    await updatePriceItem(db, item.id, isPriceKept ? fields : { ...fields, unitPrice, currency });
    return item.id;
  }

  const [saveForm, isSaving] = useAction(form.handleSubmit(async (values) => onSaved(await saveItem(values))));
  return { form, saveForm, isSaving };
}
