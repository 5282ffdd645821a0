import { useState } from "react";
import { Button, BUTTON_GROW, ButtonRow } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { Sheet } from "../../components/modals/Sheet";
import { listPriceItems } from "../../db/priceItemLists";
import { setItemPrice } from "../../db/priceItems";
import { createQuickPriceSchema } from "../../forms/priceItemSchema";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { describePriceItem } from "./PriceItemRow";

/** Asks for the price of `firstItem`, a row of listPriceItems, and then of each unpriced item after it. */
export function QuickPriceModal({ firstItem, currency, searchText, onClose }) {
  const { db, format } = useApp();
  const { t } = format;
  const [item, setItem] = useState(firstItem);
  const form = useValidatedForm(createQuickPriceSchema(format), { unitPrice: "" });

  async function showNextItem() {
    const [nextItem] = await listPriceItems(db, {
      filter: "unpriced",
      currency,
      query: searchText,
      after: item,
      limit: 1,
    });
    if (!nextItem) return onClose();
    form.setFocus("unitPrice");
    form.reset();
    setItem(nextItem);
  }

  function submitPrice(onSaved) {
    return form.handleSubmit(async ({ unitPrice }) => {
      await setItemPrice(db, item.id, unitPrice, currency);
      await onSaved();
    })();
  }

  // One guard serves all three buttons, as the second tap of a double tap would land on the next item.
  const [runStep] = useAction((step) => step());
  const saveAndContinue = () => runStep(() => submitPrice(showNextItem));
  const hasText = form.watch("unitPrice") !== "";

  return (
    <Sheet
      title={item.name}
      subtitle={describePriceItem(item, format)}
      hasUnsavedChanges={hasText}
      footer={
        <ButtonRow>
          <Button
            label={hasText ? t("common.save") : t("priceList.skip")}
            variant="secondary"
            style={BUTTON_GROW}
            onPress={() => runStep(hasText ? () => submitPrice(onClose) : showNextItem)}
          />
          <Button label={t("priceList.saveAndNext")} style={BUTTON_GROW} onPress={saveAndContinue} />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <FormField
        form={form}
        name="unitPrice"
        type="decimal"
        label={t("priceItem.unitPrice")}
        suffix={currency}
        autoFocus
        submitBehavior="submit"
        onSubmit={saveAndContinue}
        // Tapping Skip takes the focus from the empty field, which is no error.
        onBlur={undefined}
      />
    </Sheet>
  );
}
