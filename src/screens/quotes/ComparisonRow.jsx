import { StyleSheet, View } from "react-native";
import { AmountRow } from "../../components/AmountRow";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

const GROUP_ICONS = {
  added: { icon: "add", tone: "success" },
  removed: { icon: "remove", tone: "danger" },
  changed: { icon: "swap-horizontal", tone: "info" },
  other: { icon: "options-outline", tone: "neutral" },
};

/** One result of buildComparisonRows. Its details run under the amount, so that a change fits on one line. */
export function ComparisonRow({ row }) {
  const { isTextOnly } = useLayout();
  return (
    <View style={styles.row}>
      {!isTextOnly && <IconTile {...GROUP_ICONS[row.group]} size={28} isRound />}
      <View style={styles.body}>
        <AmountRow label={row.title} amount={row.amount} isStrong />
        {row.details.map((detail) => (
          <Text key={detail} variant="secondary">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { flex: 1, gap: 2, paddingTop: 3 },
});
