import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { CONTENT_PADDING } from "../../components/KeyboardLayout";
import { KeyboardSpacer } from "../../components/KeyboardSpacer";
import { calculateTotalsFromSubtotal, isQuoteComplete } from "../../domain/quoteTotals";
import { useApp } from "../../state/appContext";
import { showErrorToast } from "../../state/toasts";
import { spacing } from "../../theme/tokens";
import { AddLineButtons } from "./AddLineButtons";
import { BelowPricesBanner } from "./BelowPricesBanner";
import { CustomerCard } from "./CustomerCard";
import { DetailsCard } from "./DetailsCard";
import { LineCell } from "./LineCell";
import { LockBanner } from "./LockBanner";
import { ListRefContext, useIsDraft, useQuoteState, useQuoteStore } from "./quoteContext";
import { TotalsCard } from "./TotalsCard";

// Without it the list's pan gesture takes every vertical movement, and Android cannot scroll.
const DRAG_ACTIVATION_DISTANCE = 12;

function ListHeader() {
  const isDraft = useIsDraft();
  return (
    <View style={styles.header}>
      {!isDraft && <LockBanner />}
      <CustomerCard />
    </View>
  );
}

/** An amount discount, which an agreed total sets, stays the same when later edits shrink the margin. */
function DiscountWarning() {
  const quote = useQuoteState((state) => state.quote);
  if (quote?.discountType !== "amount" || !isQuoteComplete(quote)) return null;
  return <BelowPricesBanner totals={calculateTotalsFromSubtotal(quote.subtotal, quote)} currency={quote.currency} />;
}

function ListFooter() {
  const isDraft = useIsDraft();
  return (
    <View>
      {isDraft && <AddLineButtons />}
      <View style={styles.footer}>
        <TotalsCard />
        {isDraft && <DiscountWarning />}
        <DetailsCard />
      </View>
      <KeyboardSpacer />
    </View>
  );
}

function renderLine({ item, drag, isActive }) {
  return <LineCell lineId={item} isDragging={isActive} onDrag={drag} />;
}

const getLineKey = (lineId) => lineId;

/** The editor's scrolling content. Its data is line ids only, so editing a line does not render the list. */
export function QuoteLineList() {
  const { services, format } = useApp();
  const store = useQuoteStore();
  const listRef = useContext(ListRefContext);
  const lineIds = useQuoteState((state) => state.lineIds);

  function saveOrder({ from, to, data }) {
    if (from !== to) store.reorderLines(data).catch((error) => showErrorToast(error, format.t));
  }

  // A row that has never been rendered has no measured offset.
  function scrollNearIndex({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength });
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={lineIds}
      keyExtractor={getLineKey}
      renderItem={renderLine}
      ListHeaderComponent={ListHeader}
      ListFooterComponent={ListFooter}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => services.haptics.tapLight()}
      onDragEnd={saveOrder}
      onScrollToIndexFailed={scrollNearIndex}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={CONTENT_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
