import { StyleSheet, View } from "react-native";
import { CardList } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

const RECORD_ICONS = {
  customers: "people-outline",
  jobs: "briefcase-outline",
  quotes: "document-text-outline",
  priceItems: "pricetags-outline",
  photos: "image-outline",
};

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
      <Text style={isStacked ? styles.stackedName : styles.name}>{name}</Text>
      {current !== null && (
        <Text color="textSecondary" isFigure style={styles.count}>
          {current}
        </Text>
      )}
      <Text variant="row" isFigure style={styles.count}>
        {backup}
      </Text>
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
          <Text variant="secondary" style={styles.count}>
            {t("backup.onPhone")}
          </Text>
          <Text variant="secondary" color="accent" style={styles.count}>
            {t("backup.inBackup")}
          </Text>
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
  count: { minWidth: 54, textAlign: "right" },
});
