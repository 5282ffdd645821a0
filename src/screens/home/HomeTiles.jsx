import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { OptionCard } from "../../components/OptionCard";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

const COUNT_TONES = { draft: undefined, sent: "info", expired: "warning" };

const HUB_TILES = [
  { routeName: "Customers", icon: "people-outline", tone: "info" },
  { routeName: "PriceList", icon: "pricetags-outline", tone: "purple" },
  { routeName: "Measurements", icon: "resize-outline", tone: "teal" },
];

/** `counts` is the result of countOpenQuotes, or undefined while it loads. Each tile opens the filtered list. */
export function CountTiles({ counts }) {
  const { t, formatDecimal } = useFormat();
  const navigation = useNavigation();
  const { isNarrow, isStacked } = useLayout();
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
            style={[isStacked ? styles.stackedCount : styles.count, isNarrow && styles.narrowCount]}
          >
            <Text variant={count.length > 4 ? "figure" : "title"} tone={counts?.[status] ? tone : undefined} isFigure>
              {count}
            </Text>
            <Text variant="secondary">{label}</Text>
          </Card>
        );
      })}
    </View>
  );
}

export function HubTiles() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { isNarrow, isStacked } = useLayout();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {HUB_TILES.map(({ routeName, icon, tone }) => (
        <OptionCard
          key={routeName}
          icon={icon}
          tone={tone}
          title={t(`home.hub.${routeName}`)}
          isVertical={!isStacked}
          onPress={() => navigation.navigate(routeName)}
          style={!isStacked && (isNarrow ? styles.narrowHubTile : styles.hubTile)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  column: { gap: spacing.sm },
  count: { flex: 1, gap: 0, paddingVertical: spacing.md, paddingRight: spacing.xs },
  narrowCount: { paddingLeft: spacing.md },
  stackedCount: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingVertical: spacing.sm },
  hubTile: { flex: 1, paddingHorizontal: 0 },
  // Equal thirds of a 320 pt screen are narrower than the longest label, so the tiles are sized by their labels.
  narrowHubTile: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
