import { StyleSheet, View } from "react-native";
import { OptionCard } from "../../components/OptionCard";
import { useApp } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

const TRADES = [
  { code: "metalwork", icon: "hammer-outline", tone: "neutral" },
  { code: "glass", icon: "browsers-outline", tone: "teal" },
  { code: "pvc", icon: "grid-outline", tone: "info" },
  { code: "kitchen", icon: "file-tray-stacked-outline", tone: "warning" },
  { code: "auto", icon: "car-sport-outline", tone: "danger" },
  { code: "plumbing", icon: "water-outline", tone: "info" },
  { code: "marble", icon: "layers-outline", tone: "purple" },
  { code: "awning", icon: "storefront-outline", tone: "success" },
];

/** The trades as radio cards: two to a row, or one when the text is large. */
export function TradeOptions({ value, onChange }) {
  const { services, format } = useApp();
  const { t } = format;
  const { isStacked } = useLayout();

  function selectTrade(code) {
    services.haptics.tapLight();
    onChange(code);
  }

  return (
    <View role="radiogroup" aria-label={t("settings.trade")} style={styles.grid}>
      {TRADES.map(({ code, icon, tone }) => (
        <OptionCard
          key={code}
          icon={icon}
          tone={tone}
          title={t(`trades.${code}`)}
          subtitle={t(`tradeExamples.${code}`)}
          isSelected={code === value}
          isVertical={!isStacked}
          onPress={() => selectTrade(code)}
          style={isStacked ? styles.wholeRow : styles.halfRow}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  halfRow: { flexBasis: "40%", flexGrow: 1, paddingHorizontal: spacing.sm },
  wholeRow: { flexBasis: "100%" },
});
