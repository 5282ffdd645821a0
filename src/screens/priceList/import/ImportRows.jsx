import { Chip } from "../../../components/Chip";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { getItemPrice } from "../../../domain/priceItem";
import { useFormat } from "../../../state/appContext";
import { PriceChange } from "../PriceChange";
import { PriceItemRow } from "../PriceItemRow";

export function ChangedItemRow({ item, changes, currency }) {
  const { t } = useFormat();
  const { unitPrice, ...otherChanges } = changes;
  const fieldNames = Object.keys(otherChanges).map((field) => t(`priceFile.columns.${field}`));
  const priceProps = unitPrice !== undefined && {
    trailing: <PriceChange oldPrice={getItemPrice(item, currency)} newPrice={unitPrice} currency={currency} />,
  };
  return (
    <PriceItemRow item={{ ...item, ...otherChanges }} currency={currency} {...priceProps}>
      {fieldNames.length > 0 && (
        <Text variant="secondary" color="accent">
          {t("priceImport.changedFields", { fields: fieldNames.join(", ") })}
        </Text>
      )}
    </PriceItemRow>
  );
}

export function RejectedRow({ rowError: { rowNumber, name, code, text } }) {
  const { t } = useFormat();
  return (
    <Row
      title={name || t("priceImport.unnamedRow")}
      trailing={<Chip label={t("priceImport.rowNumber", { number: rowNumber })} />}
    >
      <Text variant="secondary" color="danger" numberOfLines={4}>
        {t(`priceImport.rowErrors.${code}`, { text })}
      </Text>
    </Row>
  );
}
