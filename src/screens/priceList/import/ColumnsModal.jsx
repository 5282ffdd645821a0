import { useState } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { SelectField } from "../../../components/fields/SelectField";
import { Sheet } from "../../../components/modals/Sheet";
import { getColumnSample, getColumnTitle, listColumnIndexes, PRICE_FILE_FIELDS } from "../../../domain/priceSheet";
import { useFormat } from "../../../state/appContext";

const NO_COLUMN = "none";

/** A column feeds one field, so assigning it takes it from the field that had it. */
function assignColumn(columns, field, columnIndex) {
  const otherEntries = Object.entries(columns).filter(([name, index]) => name !== field && index !== columnIndex);
  return Object.fromEntries(columnIndex === undefined ? otherEntries : [...otherEntries, [field, columnIndex]]);
}

/** Closes with a new map from fields to the column indexes of `sheet`. */
export function ColumnsModal({ sheet, initialColumns, onClose }) {
  const { t } = useFormat();
  const [columns, setColumns] = useState(initialColumns);
  const options = [
    { value: NO_COLUMN, label: t("priceImport.noColumn") },
    ...listColumnIndexes(sheet).map((index) => ({ value: String(index), label: getColumnTitle(sheet, index) })),
  ];

  function selectColumn(field, value) {
    setColumns(assignColumn(columns, field, value === NO_COLUMN ? undefined : Number(value)));
  }

  return (
    <Sheet
      title={t("priceImport.columns")}
      subtitle={t("priceImport.columnsHint")}
      isTall
      hasUnsavedChanges={columns !== initialColumns}
      footer={<Button label={t("priceImport.useColumns")} onPress={() => onClose(columns)} />}
      onClose={onClose}
    >
      <Card>
        {PRICE_FILE_FIELDS.map((field) => {
          const sample = getColumnSample(sheet, columns[field]);
          return (
            <SelectField
              key={field}
              label={t(`priceFile.columns.${field}`)}
              options={options}
              value={String(columns[field] ?? NO_COLUMN)}
              hint={sample && t("priceImport.columnSample", { text: sample })}
              onChange={(value) => selectColumn(field, value)}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
