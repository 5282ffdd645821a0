import { StyleSheet } from "react-native";
import { Card, Divider } from "../../components/Card";
import { spacing } from "../../theme/tokens";
import { LiveDiagram } from "./LiveDiagram";
import { QuantitySummary } from "./QuantitySummary";
import { useEditorLayout } from "./useEditorLayout";

/** The diagram and the quantity, in whatever height the keypad leaves. */
export function DiagramCard() {
  const { isShort, isCompact } = useEditorLayout();
  if (isShort) {
    return (
      <Card style={[styles.card, styles.shortCard]}>
        <LiveDiagram style={styles.shortDiagram} />
        <QuantitySummary style={styles.shortSummary} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <LiveDiagram style={[styles.diagram, isCompact && styles.compactDiagram]} />
      <Divider />
      <QuantitySummary style={[styles.summary, isCompact && styles.compactSummary]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0 },
  diagram: { flexGrow: 1, minHeight: 84, marginHorizontal: spacing.md, marginVertical: spacing.sm },
  compactDiagram: { marginVertical: spacing.xs },
  summary: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
  compactSummary: { paddingVertical: spacing.xs },
  shortCard: { flexDirection: "row", gap: spacing.sm, padding: spacing.xs },
  shortDiagram: { flex: 1, minWidth: 80, minHeight: 84 },
  shortSummary: {
    flexShrink: 1,
    flexDirection: "column",
    flexWrap: "nowrap",
    justifyContent: "center",
    paddingRight: spacing.xs,
  },
});
