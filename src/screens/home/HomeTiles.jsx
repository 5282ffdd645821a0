import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { OptionCard } from "../../components/OptionCard";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

const COUNT_TONES = { draft: undefined, sent: "info", expired: "warning" };

const SHORTCUTS = [
  { routeName: "Customers", titleKey: "customers.title", icon: "people-outline", tone: "info" },
  { routeName: "PriceList", titleKey: "priceList.title", icon: "pricetags-outline", tone: "purple" },
  { routeName: "Measurements", titleKey: "measurements.title", icon: "resize-outline", tone: "teal" },
];

// A third of a narrower screen cannot hold the longest label, so the tiles are then sized by their labels.
const MIN_WIDTH_FOR_EQUAL_TILES = 375;

/** `counts` is the result of countOpenQuotes, or undefined while it loads. Each tile opens the filtered list. */
export function CountTiles({ counts }) {
  const { t, formatDecimal } = useFormat();
  const navigation = useNavigation();
  const { isNarrow, isStacked } = useLayout();
  const labelVariant = isNarrow && !isStacked ? "chip" : "secondary";
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Object.entries(COUNT_TONES).map(([status, tone]) => {
        const label = t(`quotes.filters.${status}`);
        const count = counts ? formatDecimal(counts[status]) : "–";
        return (
          <Card
            key={status}
            aria-label={`${label}: ${count}`}
            onPress={() => navigation.navigate("Quotes", { status })}
            style={isStacked ? styles.stackedCount : [styles.count, isNarrow && styles.narrowCount]}
          >
            <Text
              variant={count.length > 4 ? "figure" : "title"}
              tone={counts?.[status] ? tone : undefined}
              isFigure
              maxFontSizeMultiplier={1.3}
            >
              {count}
            </Text>
            <Text variant={labelVariant} color="textSecondary">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

export function ShortcutTiles() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { relativeWidth, isStacked } = useLayout();
  const rowTileStyle = relativeWidth < MIN_WIDTH_FOR_EQUAL_TILES ? styles.fittedShortcut : styles.equalShortcut;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {SHORTCUTS.map(({ routeName, titleKey, icon, tone }) => (
        <OptionCard
          key={routeName}
          icon={icon}
          tone={tone}
          title={t(titleKey)}
          isVertical={!isStacked}
          onPress={() => navigation.navigate(routeName)}
          style={!isStacked && rowTileStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  column: { gap: spacing.sm },
  count: { flex: 1, gap: 0, paddingVertical: spacing.md, paddingRight: spacing.xs },
  narrowCount: { paddingLeft: 10, paddingRight: 0 },
  stackedCount: {
    flexDirection: "row-reverse",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: spacing.sm,
  },
  equalShortcut: { flex: 1, paddingHorizontal: 0 },
  fittedShortcut: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
