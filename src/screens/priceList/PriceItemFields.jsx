import { useState } from "react";
import { useController } from "react-hook-form";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormField } from "../../components/fields/FormField";
import { SelectField } from "../../components/fields/SelectField";
import { SegmentedControl } from "../../components/SegmentedControl";
import { ITEM_KINDS } from "../../domain/priceItem";
import { getUnitOptions } from "../../i18n/unitOptions";
import { useFormat } from "../../state/appContext";

const PERCENT_SIGN = "%";

/** The fields of a usePriceItemForm form for `item`. */
export function PriceItemFields({ form, item, currency, onSubmit }) {
  const format = useFormat();
  const { t } = format;
  const { field: kind } = useController({ control: form.control, name: "kind" });
  const { field: unit } = useController({ control: form.control, name: "unit" });
  const [isMinimumRequested, setIsMinimumRequested] = useState(false);
  const hasMinimum = isMinimumRequested || Boolean(item.minimumQuantity);
  const hasOtherCurrency = Boolean(item.currency) && item.currency !== currency;

  return (
    <>
      <Card>
        <FormField form={form} name="name" label={t("priceItem.name")} nextName="unitPrice" autoFocus={!item.name} />
        <SegmentedControl
          label={t("priceItem.kind")}
          options={ITEM_KINDS.map((value) => ({ value, label: t(`priceItem.kinds.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
        <SelectField
          label={t("priceItem.unit")}
          options={getUnitOptions(format)}
          value={unit.value}
          onChange={unit.onChange}
        />
      </Card>
      <Card>
        <FormField
          form={form}
          name="unitPrice"
          type="decimal"
          label={t("priceItem.unitPrice")}
          hint={
            hasOtherCurrency &&
            t("priceItem.otherCurrency", { price: format.formatMoney(item.unitPrice, item.currency) })
          }
          suffix={currency}
          nextName="wastePct"
        />
        <FormField
          form={form}
          name="wastePct"
          type="decimal"
          label={t("priceItem.waste")}
          hint={t("priceItem.wasteHint")}
          placeholder={format.formatInput(0)}
          suffix={PERCENT_SIGN}
          nextName={hasMinimum ? "minimumQuantity" : undefined}
          onSubmit={onSubmit}
        />
        {hasMinimum ? (
          <FormField
            form={form}
            name="minimumQuantity"
            type="decimal"
            label={t("priceItem.minimum")}
            hint={t("priceItem.minimumHint")}
            suffix={format.formatUnit(unit.value)}
            autoFocus={isMinimumRequested}
            onSubmit={onSubmit}
          />
        ) : (
          <Button
            label={t("priceItem.addMinimum")}
            icon="add"
            variant="secondary"
            isSmall
            onPress={() => setIsMinimumRequested(true)}
          />
        )}
      </Card>
    </>
  );
}
