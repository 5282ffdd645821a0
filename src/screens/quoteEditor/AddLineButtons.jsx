import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Button, BUTTON_GROW, ButtonRow } from "../../components/Button";
import { CardCell } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { useShowModal } from "../../components/modals/ModalProvider";
import { buildItemLine } from "../../domain/itemLine";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { MeasurementPickerModal } from "../measurements/MeasurementPickerModal";
import { useAddToQuote } from "../measurements/useAddToQuote";
import { PriceItemPickerModal } from "../priceList/PriceItemPickerModal";
import { LineEditorModal } from "./LineEditorModal";
import { useQuoteFields, useQuoteState, useQuoteStore } from "./quoteContext";

const FREE_TEXT_LINE = { quantity: "1", unit: "piece", unitPrice: null, wastePct: "0" };

/** The end of a draft's lines card, which is the whole card while there are no lines. */
export function AddLineButtons() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const showModal = useShowModal();
  const addToQuote = useAddToQuote();
  const store = useQuoteStore();
  const { quoteId } = store;
  const { jobId, currency } = useQuoteFields("jobId", "currency");
  const isEmpty = useQuoteState((state) => state.lineIds.length === 0);
  const hasSavedMeasurements = useQuoteState((state) => state.job?.measurementCount > 0);

  async function addItem() {
    const choice = await showModal(PriceItemPickerModal, { currency, shouldOfferFreeText: true });
    if (!choice) return;
    const { priceItem, freeText } = choice;
    const line = priceItem
      ? buildItemLine(priceItem, { quantity: "1", currency })
      : { ...FREE_TEXT_LINE, description: freeText };
    await showModal(LineEditorModal, { store, line, isListPriceMissing: priceItem?.unitPrice === null });
  }

  async function addSavedMeasurement() {
    const measurementId = await showModal(MeasurementPickerModal, { jobId });
    if (measurementId) await addToQuote({ measurementId, quoteId });
  }

  const buttonProps = { variant: "secondary", isSmall: true, style: BUTTON_GROW };
  return (
    <CardCell isFirst={isEmpty} isLast>
      <View style={styles.content}>
        {isEmpty && (
          <EmptyState
            icon="receipt-outline"
            title={t("quoteEditor.emptyTitle")}
            message={t("quoteEditor.emptyMessage")}
            isCompact
          />
        )}
        <ButtonRow>
          <Button
            {...buttonProps}
            label={t("quoteEditor.measure")}
            icon="resize-outline"
            onPress={() => navigation.navigate("MeasurementEditor", { quoteId })}
          />
          <Button {...buttonProps} label={t("quoteEditor.addItem")} icon="add" onPress={addItem} />
        </ButtonRow>
        {hasSavedMeasurements && (
          <Button
            label={t("quoteEditor.addSavedMeasurement")}
            variant="plain"
            isSmall
            onPress={addSavedMeasurement}
            style={styles.link}
          />
        )}
      </View>
    </CardCell>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: 10 },
  link: { marginVertical: -6 },
});
