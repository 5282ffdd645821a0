import { useState } from "react";
import { adjustPrices } from "../../actions/adjustPrices";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { FormField } from "../../components/fields/FormField";
import { SearchField } from "../../components/fields/SearchField";
import { Header } from "../../components/Header";
import { useConfirm } from "../../components/modals/useConfirm";
import { useDiscardGuard } from "../../components/modals/useDiscardGuard";
import { NoResults, PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import { listPriceItemKeys, listPriceItems } from "../../db/priceItemLists";
import { createPriceAdjustmentSchema } from "../../forms/priceAdjustmentSchema";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp, useSettings } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { usePagedQuery } from "../../state/usePagedQuery";
import { PriceAdjustmentRow } from "./PriceAdjustmentRow";
import { useItemSelection } from "./useItemSelection";

const DIRECTIONS = ["raise", "lower"];
const PERCENT_SIGN = "%";

export function PriceAdjustmentScreen({ navigation }) {
  const app = useApp();
  const { t, formatDecimal, formatPercent } = app.format;
  const confirm = useConfirm();
  const currency = useSettings((settings) => settings.currency);
  const [direction, setDirection] = useState("raise");
  const [searchText, setSearchText] = useState("");
  const { selectedIds, areAllSelected, toggleIds } = useItemSelection();
  const criteria = { filter: "priced", currency, query: searchText };
  const itemQuery = usePagedQuery(listPriceItems, criteria);
  const { data: itemKeys = [] } = useDatabaseQuery(listPriceItemKeys, criteria);

  const schema = createPriceAdjustmentSchema(app.format, direction);
  const form = useValidatedForm(schema, { pct: "" });
  const previewPct = schema.safeParse(form.watch()).data?.changePct;
  const allowLeaving = useDiscardGuard(form.formState.isDirty && selectedIds.size > 0);
  const countParams = { count: selectedIds.size, number: formatDecimal(selectedIds.size) };

  async function applyChange({ pct, changePct }) {
    const isConfirmed = await confirm({
      icon: direction === "raise" ? "trending-up-outline" : "trending-down-outline",
      title: t(`priceAdjustment.confirmTitles.${direction}`, { ...countParams, pct: formatPercent(pct) }),
      message: t("priceAdjustment.confirmMessage"),
      confirmLabel: t("priceAdjustment.title"),
    });
    if (!isConfirmed) return;
    await adjustPrices(app, { itemIds: [...selectedIds], changePct });
    showToast(t("priceAdjustment.done", countParams));
    allowLeaving();
    navigation.popTo("PriceList");
  }
  const [submitForm, isSubmitting] = useAction(form.handleSubmit(applyChange));

  function renderGroupHeader({ kind }) {
    const ids = itemKeys.filter((key) => key.kind === kind).map(({ id }) => id);
    const label = areAllSelected(ids) ? t("priceAdjustment.clearAll") : t("priceAdjustment.selectAll");
    return <SectionHeader title={t(`priceList.groups.${kind}`)} action={{ label, onPress: () => toggleIds(ids) }} />;
  }

  const hasNoPrices = itemQuery.filter?.query === "" && itemQuery.rows.length === 0;
  const controls = (
    <>
      <Card>
        <SegmentedControl
          label={t("priceAdjustment.direction")}
          options={DIRECTIONS.map((value) => ({ value, label: t(`priceAdjustment.directions.${value}`) }))}
          value={direction}
          onChange={setDirection}
        />
        <FormField form={form} name="pct" type="decimal" label={t("priceAdjustment.pct")} suffix={PERCENT_SIGN} />
      </Card>
      <SearchField label={t("priceList.search")} onSearch={setSearchText} />
    </>
  );
  const footer = (
    <BottomBar>
      {selectedIds.size > 0 ? (
        <Button label={t("priceAdjustment.apply", countParams)} isBusy={isSubmitting} onPress={submitForm} />
      ) : (
        <Button
          label={t("priceAdjustment.selectEveryItem")}
          variant="secondary"
          isDisabled={itemKeys.length === 0}
          onPress={() => toggleIds(itemKeys.map(({ id }) => id))}
        />
      )}
    </BottomBar>
  );

  if (hasNoPrices) {
    return (
      <Screen header={<Header title={t("priceAdjustment.title")} />}>
        <EmptyState
          icon="trending-up-outline"
          title={t("priceAdjustment.emptyTitle")}
          message={t("priceAdjustment.emptyMessage")}
          action={{ label: t("priceAdjustment.backToList"), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={<Header title={t("priceAdjustment.title")} />} footer={footer}>
      <PagedList
        query={itemQuery}
        header={controls}
        getGroupKey={(item) => item.kind}
        renderGroupHeader={renderGroupHeader}
        renderRow={(item) => (
          <PriceAdjustmentRow
            item={item}
            changePct={previewPct}
            isSelected={selectedIds.has(item.id)}
            onToggle={() => toggleIds([item.id])}
          />
        )}
        emptyState={<NoResults searchText={searchText} />}
      />
    </Screen>
  );
}
