import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { Sheet } from "../../components/modals/Sheet";
import { calculateQuantity } from "../../domain/quantity";
import { createTypedQuantitiesSchema } from "../../forms/measurementSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { describeDimensions } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";
import { useAction } from "../../state/useAction";

function describeMismatch({ measurement, rules, isKit }, format) {
  if (isKit) return format.t("addToQuote.kitMismatch");
  return format.t("addToQuote.unitMismatch", {
    unit: format.formatUnit(rules[0].priceItem.unit),
    quantity: format.formatQuantity(calculateQuantity(measurement), measurement.unit),
  });
}

// A set usually goes with each piece, as hinges go with a door. No other unit has a likely quantity.
function getDefaultText({ priceItem }, measurement, isKit) {
  return !isKit && priceItem.unit === "set" ? String(measurement.pieceCount) : "";
}

/**
 * Asks for the quantity of each of `rules`, which `measurement` cannot supply. An item of a kit may be left empty.
 * Closes with the result of `onSubmit(quantities)`, where an empty one is null, and stays open if that throws.
 */
export function TypedQuantityModal({ measurement, rules, isKit, onSubmit, onClose }) {
  const format = useFormat();
  const { t } = format;
  const form = useValidatedForm(createTypedQuantitiesSchema(format, isKit), {
    quantities: rules.map((rule) => getDefaultText(rule, measurement, isKit)),
  });
  const [submitForm, isSubmitting] = useAction(() =>
    form.handleSubmit(async ({ quantities }) => onClose(await onSubmit(quantities)))(),
  );

  return (
    <Sheet
      title={t("addToQuote.typeQuantity")}
      subtitle={describeDimensions(measurement, format)}
      isTall={rules.length > 2}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t("addToQuote.action")} isBusy={isSubmitting} onPress={submitForm} />}
      onClose={onClose}
    >
      <Banner tone="warning" message={describeMismatch({ measurement, rules, isKit }, format)} />
      {rules.map(({ priceItem, basis }, index) => (
        <FormField
          key={index}
          form={form}
          name={`quantities.${index}`}
          nextName={index + 1 < rules.length ? `quantities.${index + 1}` : undefined}
          type="decimal"
          label={priceItem.name}
          suffix={format.formatUnit(priceItem.unit)}
          hint={isKit && t(`addToQuote.missingBasis.${basis}`)}
          autoFocus={index === 0}
          onSubmit={submitForm}
        />
      ))}
    </Sheet>
  );
}
