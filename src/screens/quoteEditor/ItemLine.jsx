import { StyleSheet, View } from "react-native";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { getLineUpdate } from "../../domain/measurementLines";
import { canReviseQuote } from "../../domain/quoteStatus";
import { calculateLineTotal, isUnpricedLine } from "../../domain/quoteTotals";
import { describeBilledMinimum, describeLineSource } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { spacing } from "../../theme/tokens";
import { useQuoteLifecycle } from "../quotes/useQuoteLifecycle";
import { InlinePrice } from "./InlinePrice";
import { LineButton } from "./LineButton";
import { LineEditorModal } from "./LineEditorModal";
import { useQuoteState, useQuoteStore } from "./quoteContext";
import { useShowQuoteModal } from "./useShowQuoteModal";

function describeCalculation(line, { t, formatQuantity, formatAmount, formatPercent }) {
  const quantity = formatQuantity(line.quantity, line.unit);
  const product = isUnpricedLine(line) ? quantity : `${quantity} × ${formatAmount(line.unitPrice)}`;
  if (line.wastePct === "0") return product;
  return `${product} · ${t("quoteEditor.wasteShare", { percent: formatPercent(line.wastePct) })}`;
}

function MeasurementUpdate({ line, update }) {
  const { t, formatQuantity } = useFormat();
  const store = useQuoteStore();
  const [applyUpdate] = useAction(() => store.editLine(line.id, update));
  const label =
    update.quantity === line.quantity
      ? t("quoteEditor.updateDetails")
      : t("quoteEditor.useQuantity", { quantity: formatQuantity(update.quantity, line.unit) });
  return (
    <Banner
      icon="resize-outline"
      title={t("quoteEditor.measurementChanged")}
      actions={[{ label, onPress: applyUpdate }]}
      style={styles.addition}
    />
  );
}

function AcceptOptionButton({ line }) {
  const { t } = useFormat();
  const { createRevision } = useQuoteLifecycle(line.quoteId);
  return (
    <Button
      label={t("quoteEditor.acceptOption")}
      icon="add"
      variant="secondary"
      isSmall
      onPress={() => createRevision({ acceptedLineIds: [line.id] })}
      style={styles.addition}
    />
  );
}

export function ItemLine({ line, isDraft }) {
  const format = useFormat();
  const { t } = format;
  const showQuoteModal = useShowQuoteModal();
  const store = useQuoteStore();
  const measurement = useQuoteState((state) => state.measurementsById[line.measurementId]);
  const canRevise = useQuoteState(({ quote }) => quote !== null && canReviseQuote(quote));

  const isUnpriced = isUnpricedLine(line);
  const update = isDraft ? getLineUpdate(line, measurement) : null;
  const billedMinimum = describeBilledMinimum(line, format);
  const pricedColor = line.isOptional ? "textSecondary" : "text";
  const openLineEditor = () =>
    showQuoteModal(LineEditorModal, ({ linesById }) => ({ store, line: linesById[line.id] }));

  return (
    <>
      <LineButton
        title={line.description}
        amount={isUnpriced ? t("priceItem.noPrice") : format.formatAmount(calculateLineTotal(line))}
        amountColor={isUnpriced ? "warning" : pricedColor}
        onPress={isDraft ? openLineEditor : undefined}
      >
        <Text variant="secondary">{describeCalculation(line, format)}</Text>
        {line.measurementSource && (
          <Text variant="secondary">{describeLineSource(line.measurementSource, format)}</Text>
        )}
        {billedMinimum && <Text variant="secondary">{billedMinimum}</Text>}
        {line.isOptional && <Chip label={t("quoteEditor.optionalChip")} tone="teal" style={styles.chip} />}
      </LineButton>
      {isDraft && isUnpriced && (
        <View style={styles.addition}>
          <InlinePrice line={line} />
        </View>
      )}
      {update && <MeasurementUpdate line={line} update={update} />}
      {line.isOptional && canRevise && <AcceptOptionButton line={line} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "flex-start", marginTop: spacing.xs },
  addition: { marginRight: spacing.lg, marginBottom: spacing.md },
});
