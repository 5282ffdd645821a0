import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { applyPriceImport } from "../../../actions/importPriceList";
import { BottomBar } from "../../../components/BottomBar";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { FilterChips } from "../../../components/FilterChips";
import { Header } from "../../../components/Header";
import { useShowModal } from "../../../components/modals/ModalProvider";
import { useConfirm } from "../../../components/modals/useConfirm";
import { useDiscardGuard } from "../../../components/modals/useDiscardGuard";
import { PagedList } from "../../../components/PagedList";
import { ProgressBar } from "../../../components/ProgressBar";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/Section";
import { Text } from "../../../components/Text";
import { useApp } from "../../../state/appContext";
import { showToast } from "../../../state/toasts";
import { useAction } from "../../../state/useAction";
import { PriceItemRow } from "../PriceItemRow";
import { ColumnsModal } from "./ColumnsModal";
import { ImportQuestions } from "./ImportQuestions";
import { ChangedItemRow, RejectedRow } from "./ImportRows";
import { ImportSource } from "./ImportSource";

const TABS = ["newItems", "changedItems", "rowErrors"];

function renderPreviewRow({ tab, value }, currency) {
  if (tab === "newItems") return <PriceItemRow item={value} currency={currency} />;
  if (tab === "changedItems") return <ChangedItemRow {...value} currency={currency} />;
  return <RejectedRow rowError={value} />;
}

/** `priceImport` is a result of usePriceImport that has a preview. */
export function ImportPreview({ priceImport }) {
  const app = useApp();
  const { t, formatDecimal } = app.format;
  const navigation = useNavigation();
  const showModal = useShowModal();
  const confirm = useConfirm();
  const { source, preview } = priceImport;
  const [chosenTab, setChosenTab] = useState(null);
  const [writeProgress, setWriteProgress] = useState(null);
  const allowLeaving = useDiscardGuard(Object.keys(source.answers).length > 0);

  const getCountParams = (count) => ({ count, number: formatDecimal(count) });
  const filledTabs = TABS.filter((name) => preview[name].length > 0);
  const tab = chosenTab ?? filledTabs[0] ?? TABS[0];
  const rows = useMemo(
    () => preview[tab].map((value, index) => ({ id: `${tab}${index}`, tab, value })),
    [preview, tab],
  );
  const itemCount = preview.newItems.length + preview.changedItems.length;
  const hasColumns = preview.missingFields.length === 0;
  const progress = writeProgress ?? priceImport.progress;

  async function chooseColumns() {
    const columns = await showModal(ColumnsModal, { sheet: source.sheet, initialColumns: source.columns });
    if (columns && columns !== source.columns) priceImport.changeColumns(columns);
  }

  function confirmOpenQuestions() {
    return confirm({
      icon: "help-outline",
      tone: "warning",
      title: t("priceImport.openQuestionsTitle"),
      message: t("priceImport.openQuestionsMessage"),
      confirmLabel: t("priceImport.importOthers"),
    });
  }

  const [importItems] = useAction(async () => {
    const hasOpenQuestions = preview.questions.some(({ id }) => !source.answers[id]);
    if (hasOpenQuestions && !(await confirmOpenQuestions())) return;
    setWriteProgress(0);
    try {
      await applyPriceImport(app, preview, setWriteProgress);
    } finally {
      setWriteProgress(null);
    }
    showToast(t("priceImport.done", getCountParams(itemCount)));
    allowLeaving();
    if (navigation.isFocused()) navigation.popTo("PriceList");
  });

  const header = (
    <>
      <ImportSource priceImport={priceImport} onChooseColumns={chooseColumns} />
      {preview.questions.length > 0 && (
        <ImportQuestions
          questions={preview.questions}
          answers={source.answers}
          currency={preview.currency}
          onAnswer={priceImport.answerQuestion}
        />
      )}
      {hasColumns && (
        <View>
          <SectionHeader title={t("priceImport.preview")} />
          <FilterChips
            label={t("priceImport.preview")}
            options={TABS.map((value) => ({
              value,
              label: t(`priceImport.tabs.${value}`, { number: formatDecimal(preview[value].length) }),
            }))}
            value={tab}
            onChange={setChosenTab}
          />
          {preview.unchangedCount > 0 && (
            <Text variant="secondary">{t("priceImport.unchanged", getCountParams(preview.unchangedCount))}</Text>
          )}
        </View>
      )}
    </>
  );
  const footer = (
    <BottomBar>
      {progress > 0 && <ProgressBar label={t("priceImport.working")} progress={progress} />}
      {hasColumns ? (
        <Button
          label={itemCount > 0 ? t("priceImport.apply", getCountParams(itemCount)) : t("priceImport.nothingToImport")}
          isDisabled={itemCount === 0 || priceImport.progress !== null}
          isBusy={progress !== null}
          onPress={importItems}
        />
      ) : (
        <Button label={t("priceImport.chooseColumns")} onPress={chooseColumns} />
      )}
    </BottomBar>
  );
  const emptyStateProps = hasColumns
    ? { icon: "list-outline", tone: "neutral", message: t(`priceImport.emptyTabs.${tab}`) }
    : { icon: "help-outline", tone: "warning", title: t(`priceImport.missingColumns.${preview.missingFields[0]}`) };

  return (
    <Screen isScrollable={false} header={<Header title={t("priceImport.title")} />} footer={footer}>
      <PagedList
        query={{ rows }}
        header={header}
        renderRow={(row) => renderPreviewRow(row, preview.currency)}
        emptyState={<EmptyState {...emptyStateProps} isCompact />}
      />
    </Screen>
  );
}
