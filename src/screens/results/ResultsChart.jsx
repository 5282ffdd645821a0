import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { Text } from "../../components/Text";
import { OUTCOMES } from "../../domain/quoteResults";
import { useFormat } from "../../state/appContext";
import { chartColors } from "../../theme/chartColors";
import { spacing } from "../../theme/tokens";
import { useColors } from "../../theme/useTheme";

const CHART_HEIGHT = 140;
const GRID_LINE_OFFSETS = [0.5, CHART_HEIGHT / 2, CHART_HEIGHT - 0.5];
const BAR_WIDTH_RATIO = 0.56;
const SEGMENT_GAP = 1.5;
const MAX_LABEL_COUNT = 6;

function layoutSegments(month, maxAmount) {
  let top = CHART_HEIGHT;
  return OUTCOMES.filter((outcome) => month[outcome].amount.gt(0)).map((outcome) => {
    const height = month[outcome].amount.div(maxAmount).toNumber() * CHART_HEIGHT;
    top -= height;
    return { outcome, y: top, height: Math.max(height - SEGMENT_GAP, 1) };
  });
}

/** One bar per month, as tall as the value sent and split by outcome. The list below it has the same figures. */
export function ResultsChart({ months, currency }) {
  const { t, formatMoney, formatMonth } = useFormat();
  const colors = useColors();
  const maxAmount = months.map((month) => month.sent.amount).reduce((max, amount) => (amount.gt(max) ? amount : max));
  const columnPct = 100 / months.length;
  const labelStep = Math.ceil(months.length / MAX_LABEL_COUNT);
  const hasLabel = (index) => (months.length - 1 - index) % labelStep === 0;

  return (
    <View accessible role="img" aria-label={t("results.chartLabel")} style={styles.chart}>
      <Text variant="chip" color="textSecondary" style={styles.scale}>
        {t("results.highestMonth", { amount: formatMoney(maxAmount, currency) })}
      </Text>
      <Svg width="100%" height={CHART_HEIGHT}>
        {GRID_LINE_OFFSETS.map((y) => (
          <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.divider} />
        ))}
        {months.flatMap((month, index) =>
          layoutSegments(month, maxAmount).map(({ outcome, y, height }) => (
            <Rect
              key={month.month + outcome}
              x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPct}%`}
              width={`${BAR_WIDTH_RATIO * columnPct}%`}
              y={y}
              height={height}
              rx={3}
              fill={chartColors[outcome]}
            />
          )),
        )}
      </Svg>
      <View style={styles.labels}>
        {months.map(({ month }, index) => (
          <View key={month} style={styles.column}>
            {hasLabel(index) && (
              <Text variant="chip" color="textSecondary" isCentered maxFontSizeMultiplier={1.2} style={styles.label}>
                {formatMonth(month)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  scale: { textAlign: "right" },
  labels: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center" },
  // Wider than one of twelve columns: a label overflows into its unlabelled neighbours instead of wrapping.
  label: { width: 42 },
});
