import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CardList } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";
import { MAX_FONT_SCALE, spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

const RECORD_ICONS = {
  customers: "people-outline",
  jobs: "briefcase-outline",
  quotes: "document-text-outline",
  priceItems: "pricetags-outline",
  photos: "image-outline",
};

const COLUMN_WIDTH = 54;

/** A cell of a right-aligned column, which widens with the text so that its heading stays above it. */
function Cell(props) {
  const { fontScale } = useWindowDimensions();
  const minWidth = COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return <Text isFigure style={[styles.cell, { minWidth }]} {...props} />;
}

function CountRow({ recordType, count, currentCount }) {
  const { t, formatDecimal } = useFormat();
  const { isNarrow, isStacked } = useLayout();
  const name = t(`backup.records.${recordType}`);
  const backup = formatDecimal(count);
  const current = currentCount === undefined ? null : formatDecimal(currentCount);
  return (
    <View
      accessible
      aria-label={current === null ? `${name}: ${backup}` : t("backup.comparison", { name, backup, current })}
      style={styles.row}
    >
      {!isNarrow && <Icon name={RECORD_ICONS[recordType]} color="textSecondary" />}
      <Text style={isStacked && current !== null ? styles.stackedName : styles.name}>{name}</Text>
      {current === null ? (
        <Text variant="row" isFigure>
          {backup}
        </Text>
      ) : (
        <>
          <Cell color="textSecondary">{current}</Cell>
          <Cell variant="row">{backup}</Cell>
        </>
      )}
    </View>
  );
}

/** Lists a backup's record `counts`, beside the `currentCounts` that they would replace if those are given. */
export function RecordCounts({ counts, currentCounts }) {
  const { t } = useFormat();
  return (
    <CardList>
      {currentCounts && (
        <View aria-hidden style={styles.row}>
          <Cell variant="secondary">{t("backup.onPhone")}</Cell>
          <Cell variant="secondary" color="accent">
            {t("backup.inBackup")}
          </Cell>
        </View>
      )}
      {Object.keys(RECORD_ICONS).map((recordType) => (
        <CountRow
          key={recordType}
          recordType={recordType}
          count={counts[recordType]}
          currentCount={currentCounts?.[recordType]}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  name: { flex: 1 },
  stackedName: { width: "100%" },
  cell: { textAlign: "right" },
});
