import { useStore } from "zustand";
import { Button, BUTTON_GROW, ButtonRow } from "../../components/Button";
import { useConfirmDeletion } from "../../components/modals/useConfirm";
import { Text } from "../../components/Text";
import { deleteQuoteLine } from "../../db/quoteLines";
import { isSection } from "../../domain/quoteTotals";
import { useApp } from "../../state/appContext";
import { showErrorToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";

/** Moves or removes a stored line. The move buttons do what dragging does. */
export function LineActions({ store, line, onRemoved }) {
  const { db, format } = useApp();
  const { t } = format;
  const confirmDeletion = useConfirmDeletion();
  const index = useStore(store, (state) => state.lineIds.indexOf(line.id));
  const lineCount = useStore(store, (state) => state.lineIds.length);
  // Not useAction: each of several quick taps must move the line, and its double tap guard would ignore them.
  const moveLine = (offset) => store.moveLine(line.id, offset).catch((error) => showErrorToast(error, t));
  const removeLabel = isSection(line) ? t("quoteEditor.removeSection") : t("quoteEditor.removeLine");

  const [removeLine] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: isSection(line) ? t("quoteEditor.removeSectionTitle") : t("quoteEditor.removeLineTitle"),
      message: isSection(line) ? t("quoteEditor.removeSectionMessage") : t("quoteEditor.removeLineMessage"),
      confirmLabel: removeLabel,
    });
    if (!isConfirmed) return;
    await deleteQuoteLine(db, line.id);
    onRemoved();
  });

  const moveButtonProps = { variant: "secondary", isSmall: true, style: BUTTON_GROW };
  return (
    <>
      {lineCount > 1 && (
        <>
          <Text variant="secondary" aria-live="polite">
            {t("quoteEditor.position", { position: index + 1, lineCount })}
          </Text>
          <ButtonRow>
            <Button
              {...moveButtonProps}
              label={t("quoteEditor.moveUp")}
              icon="arrow-up"
              isDisabled={index === 0}
              onPress={() => moveLine(-1)}
            />
            <Button
              {...moveButtonProps}
              label={t("quoteEditor.moveDown")}
              icon="arrow-down"
              isDisabled={index === lineCount - 1}
              onPress={() => moveLine(1)}
            />
          </ButtonRow>
        </>
      )}
      <Button label={removeLabel} icon="trash-outline" variant="dangerPlain" isSmall onPress={removeLine} />
    </>
  );
}
