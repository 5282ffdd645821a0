import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { CardList } from "../../../components/Card";
import { FieldRow } from "../../../components/fields/FieldFrame";
import { FormField } from "../../../components/fields/FormField";
import { SelectField } from "../../../components/fields/SelectField";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { KIT_BASES, UNITS_BY_BASIS } from "../../../domain/priceItem";
import { useFormat } from "../../../state/appContext";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/useLayout";
import { PriceItemRow } from "../PriceItemRow";

/** The basis and factor of the kit item at `index` of the form's `items`. */
export function KitItemCard({ form, index, priceItem, currency, onRemove }) {
  const { t, formatUnit } = useFormat();
  const { isNarrow } = useLayout();
  const { field: basis } = useController({ control: form.control, name: `items.${index}.basis` });
  const basisUnit = UNITS_BY_BASIS[basis.value];
  const factorLabel = basisUnit ? t("kits.quantityPer", { unit: formatUnit(basisUnit) }) : t("kits.quantity");

  return (
    <CardList>
      <PriceItemRow
        item={priceItem}
        currency={currency}
        shouldStack={isNarrow}
        action={
          <IconButton
            icon="close"
            label={t("kits.removeItem", { name: priceItem.name })}
            color="textSecondary"
            isPlain
            onPress={onRemove}
          />
        }
      >
        {!priceItem.active && (
          <Text variant="secondary" color="warning">
            {t("kits.inactiveItem")}
          </Text>
        )}
      </PriceItemRow>
      <View style={styles.fields}>
        <FieldRow>
          <SelectField
            label={t("kits.basisLabel")}
            options={KIT_BASES.map((value) => ({ value, label: t(`kits.basis.${value}`) }))}
            value={basis.value}
            onChange={basis.onChange}
          />
          <FormField
            form={form}
            name={`items.${index}.factor`}
            type="decimal"
            label={factorLabel}
            aria-label={`${priceItem.name}: ${factorLabel}`}
            suffix={formatUnit(priceItem.unit)}
          />
        </FieldRow>
        <Text variant="secondary">{t(`kits.basisHints.${basis.value}`)}</Text>
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
