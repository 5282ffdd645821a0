import { useEffect, useMemo, useRef } from "react";
import { useStore } from "zustand";
import { PendingScreen, Screen } from "../../components/Screen";
import { useApp } from "../../state/appContext";
import { createQuoteStore } from "../../state/quoteStore";
import { QuoteBar } from "./QuoteBar";
import { ListRefContext, QuoteStoreContext } from "./quoteContext";
import { QuoteHeader } from "./QuoteHeader";
import { QuoteLineList } from "./QuoteLineList";
import { TypedPriceGuard } from "./TypedPriceGuard";

export function QuoteEditorScreen({ navigation, route }) {
  const { db, format } = useApp();
  const { quoteId } = route.params;
  const store = useMemo(() => createQuoteStore(db, quoteId), [db, quoteId]);
  const hasQuote = useStore(store, (state) => state.quote !== null);
  const isLoading = useStore(store, (state) => state.isLoading);
  const error = useStore(store, (state) => state.error);
  const listRef = useRef(null);

  useEffect(() => store.connect(navigation), [store, navigation]);

  if (!hasQuote || error) {
    return <PendingScreen title={format.t("quoteEditor.title")} query={{ isLoading, error, reload: store.reload }} />;
  }
  return (
    <QuoteStoreContext value={store}>
      <ListRefContext value={listRef}>
        <Screen header={<QuoteHeader />} footer={<QuoteBar />} isScrollable={false}>
          <QuoteLineList />
        </Screen>
      </ListRefContext>
      <TypedPriceGuard />
    </QuoteStoreContext>
  );
}
