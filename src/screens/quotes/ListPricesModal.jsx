import { View } from "react-native";
import { AlertModal } from "../../components/modals/AlertModal";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";
import { radii, spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { createStyleHook } from "../../theme/useTheme";

/** Offers the list prices in `differences`, from listPriceDifferences. Closes with `{ shouldUseListPrices }`. */
export function ListPricesModal({ differences, onClose }) {
  const styles = useStyles();
  const { t, formatAmount } = useFormat();
  const { isNarrow } = useLayout();
  // On a small phone more lines would push the buttons off the screen.
  const listedCount = isNarrow ? 2 : 4;
  const unlistedCount = differences.length - listedCount;
  const buttons = [
    { label: t("listPrices.use"), value: { shouldUseListPrices: true } },
    { label: t("listPrices.keep"), value: { shouldUseListPrices: false }, variant: "secondary" },
    { label: t("common.cancel"), variant: "plain" },
  ];
  return (
    <AlertModal
      icon="pricetags-outline"
      title={t("listPrices.title")}
      message={t("listPrices.message", { count: differences.length })}
      buttons={buttons}
      onClose={onClose}
    >
      <View style={styles.list}>
        {differences.slice(0, listedCount).map(({ line, listPrice }) => (
          <View key={line.id} style={!isNarrow && styles.line}>
            <Text variant="label" numberOfLines={2} style={styles.description}>
              {line.description}
            </Text>
            <Text variant="secondary" isFigure>
              {t("comparison.change", {
                before: line.unitPrice === null ? t("priceItem.noPrice") : formatAmount(line.unitPrice),
                after: formatAmount(listPrice),
              })}
            </Text>
          </View>
        ))}
        {unlistedCount > 0 && <Text variant="secondary">{t("listPrices.more", { count: unlistedCount })}</Text>}
      </View>
    </AlertModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: {
    gap: spacing.sm,
    padding: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  description: { flexShrink: 1 },
}));
