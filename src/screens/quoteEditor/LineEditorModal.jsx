import { useMemo } from "react";
import { useController, useWatch } from "react-hook-form";
import { Button } from "../../components/Button";
import { CardList } from "../../components/Card";
import { FieldRow } from "../../components/fields/FieldFrame";
import { FormField } from "../../components/fields/FormField";
import { SelectField } from "../../components/fields/SelectField";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { Sheet } from "../../components/modals/Sheet";
import { addEditedLine } from "../../db/quoteEditing";
import { createTypedSource } from "../../domain/measurementLines";
import { calculateLineTotal } from "../../domain/quoteTotals";
import { createLineSchema } from "../../forms/quoteSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { getUnitOptions } from "../../i18n/unitOptions";
import { useApp, useFormat, useSettings } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { LineActions } from "./LineActions";
import { TotalSummary } from "./TotalSummary";

function LiveLineTotal({ form, schema, currency }) {
  const { t, formatMoney } = useFormat();
  const values = useWatch({ control: form.control });
  const { data: line } = schema.omit({ description: true }).safeParse(values);
  const lineTotal = line ? calculateLineTotal(line) : null;
  return (
    <TotalSummary
      label={t("quoteEditor.lineTotal")}
      text={lineTotal ? formatMoney(lineTotal, currency) : t("quoteEditor.incomplete")}
      isWarning={!lineTotal}
    />
  );
}

function FormSwitch({ form, name, ...props }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

/** A quantity in another unit no longer comes from the measurement, so later changes to that must not offer one. */
function getMeasurementSource(line, unit) {
  if (!line.measurementSource || unit === line.unit) return line.measurementSource;
  return createTypedSource(line.measurementSource.measurement);
}

/**
 * Edits `line`, or adds it to the quote if it has no id yet.
 * `isListPriceMissing` presets saving its price to the list.
 */
export function LineEditorModal({ store, line, isListPriceMissing = false, onClose }) {
  const { db, format } = useApp();
  const { t, formatInput } = format;
  const { currency } = store.getState().quote;
  const listCurrency = useSettings((settings) => settings.currency);
  const isNew = line.id === undefined;
  // A free-text line starts with the text that was typed in the item picker.
  const hasTypedDescription = isNew && !line.priceItemId && line.description !== "";
  const schema = useMemo(() => createLineSchema(format), [format]);
  const form = useValidatedForm(schema, {
    description: line.description,
    quantity: formatInput(line.quantity),
    unit: line.unit,
    unitPrice: formatInput(line.unitPrice),
    wastePct: formatInput(line.wastePct),
    isOptional: line.isOptional ?? false,
    shouldUpdateList: isListPriceMissing,
  });
  const { field: unitField } = useController({ control: form.control, name: "unit" });
  const unit = unitField.value;
  const canUpdateList = Boolean(line.priceItemId) && unit === line.unit && currency === listCurrency;

  const [saveForm] = useAction(
    form.handleSubmit(async ({ shouldUpdateList, ...fields }) => {
      const options = { shouldUpdateList: shouldUpdateList && canUpdateList };
      const changes = { ...fields, measurementSource: getMeasurementSource(line, unit) };
      if (isNew) await addEditedLine(db, store.quoteId, { ...line, ...changes }, options);
      else await store.editLine(line.id, changes, options);
      onClose();
    }),
  );

  const footer = (
    <>
      <LiveLineTotal form={form} schema={schema} currency={currency} />
      <Button label={isNew ? t("quoteEditor.addLine") : t("common.save")} onPress={saveForm} />
    </>
  );
  return (
    <Sheet
      title={isNew ? t("quoteEditor.newLine") : t("quoteEditor.editLine")}
      footer={footer}
      isTall
      hasUnsavedChanges={form.formState.isDirty || hasTypedDescription}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="description"
        type="multiline"
        label={t("quoteEditor.description")}
        autoFocus={line.description === ""}
      />
      <FieldRow>
        <FormField
          form={form}
          name="quantity"
          type="decimal"
          label={t("quoteEditor.quantity")}
          nextName="unitPrice"
          autoFocus={isNew && line.description !== ""}
        />
        <SelectField
          label={t("quoteEditor.unit")}
          options={getUnitOptions(format)}
          value={unit}
          onChange={unitField.onChange}
        />
      </FieldRow>
      <FieldRow>
        <FormField
          form={form}
          name="unitPrice"
          type="decimal"
          label={t("quoteEditor.unitPrice")}
          suffix={currency}
          nextName="wastePct"
        />
        <FormField
          form={form}
          name="wastePct"
          type="decimal"
          label={t("quoteEditor.waste")}
          suffix="%"
          onSubmit={saveForm}
        />
      </FieldRow>
      <CardList>
        <FormSwitch
          form={form}
          name="isOptional"
          title={t("quoteEditor.optionalLine")}
          subtitle={t("quoteEditor.optionalLineHint")}
        />
        {canUpdateList && <FormSwitch form={form} name="shouldUpdateList" title={t("quoteEditor.saveToList")} />}
      </CardList>
      {!isNew && <LineActions store={store} line={line} onRemoved={onClose} />}
    </Sheet>
  );
}
