import { useNavigation } from "@react-navigation/native";
import { duplicateForCustomer } from "../../actions/duplicateForCustomer";
import { useShowModal } from "../../components/modals/ModalProvider";
import { useConfirm, useConfirmDeletion } from "../../components/modals/useConfirm";
import { closeQuote, createRevision, deleteDraft, listPriceDifferences, listRevisions } from "../../db/quoteLifecycle";
import { requireQuote } from "../../db/quotes";
import { formatQuoteNumber } from "../../domain/quoteNumber";
import { useApp } from "../../state/appContext";
import { isJobOpen } from "../../state/recordRoutes";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";
import { CustomerPickerModal } from "../customers/CustomerPickerModal";
import { ListPricesModal } from "./ListPricesModal";
import { RevisionsModal } from "./RevisionsModal";
import { useFollowUp } from "./useFollowUp";

/** Returns the actions of the quote editor's open quote, each with its dialogs and the navigation that follows it. */
export function useQuoteLifecycle(quoteId) {
  const app = useApp();
  const { db } = app;
  const { t } = app.format;
  const navigation = useNavigation();
  const showModal = useShowModal();
  const confirm = useConfirm();
  const confirmDeletion = useConfirmDeletion();

  /** `popTo` returns to that quote's editor if it is in the stack, and otherwise replaces this one. */
  function openQuote(id) {
    navigation.popTo("QuoteEditor", { quoteId: id });
  }

  async function openNewDraft(id) {
    showToast(t("lifecycle.draftCreated", { number: formatQuoteNumber(await requireQuote(db, id)) }));
    openQuote(id);
  }

  /** Resolves to `{ shouldUseListPrices }`, or to undefined if the user cancels. It asks only if a price differs. */
  async function choosePrices() {
    const differences = await listPriceDifferences(db, quoteId);
    return differences.length > 0 ? showModal(ListPricesModal, { differences }) : { shouldUseListPrices: false };
  }

  const [markApproved] = useAction(async () => {
    const isConfirmed = await confirm({
      icon: "checkmark-circle-outline",
      tone: "success",
      title: t("lifecycle.approveTitle"),
      message: t("lifecycle.closeMessage"),
      confirmLabel: t("lifecycle.approve"),
    });
    if (isConfirmed) await closeQuote(db, quoteId, "approved");
  });

  const [markLost] = useAction(async () => {
    const isConfirmed = await confirm({
      icon: "close-circle-outline",
      tone: "danger",
      title: t("lifecycle.markLostTitle"),
      message: t("lifecycle.closeMessage"),
      confirmLabel: t("lifecycle.markLost"),
    });
    if (isConfirmed) await closeQuote(db, quoteId, "lost");
  });

  const [reviseQuote] = useAction(async ({ acceptedLineIds } = {}) => {
    const priceChoice = await choosePrices();
    if (priceChoice) await openNewDraft(await createRevision(db, quoteId, { acceptedLineIds, ...priceChoice }));
  });

  const [duplicateQuote] = useAction(async () => {
    const duplicateId = await showModal(CustomerPickerModal, {
      title: t("lifecycle.duplicateTitle"),
      async onSelect(selection) {
        const priceChoice = await choosePrices();
        return priceChoice ? duplicateForCustomer(app, quoteId, selection, priceChoice) : false;
      },
    });
    if (duplicateId) await openNewDraft(duplicateId);
  });

  const [confirmAndDeleteDraft] = useAction(async () => {
    const draft = await requireQuote(db, quoteId);
    const isConfirmed = await confirmDeletion({
      title: t("lifecycle.deleteTitle", { number: formatQuoteNumber(draft) }),
      message: draft.revision > 1 ? t("lifecycle.deleteRevisionMessage") : t("lifecycle.deleteMessage"),
      confirmLabel: t("lifecycle.delete"),
    });
    if (!isConfirmed) return;
    const previousRevisionId = await deleteDraft(db, quoteId, { shouldKeepJob: isJobOpen(navigation, draft.jobId) });
    showToast(t("lifecycle.deleted"));
    if (previousRevisionId) openQuote(previousRevisionId);
    else navigation.goBack();
  });

  const [showRevisions] = useAction(async () => {
    const revisions = await listRevisions(db, quoteId);
    const choice = await showModal(RevisionsModal, { revisions, openQuoteId: quoteId });
    if (choice?.shouldCompare) navigation.navigate("RevisionComparison", { quoteId });
    else if (choice && choice.quoteId !== quoteId) openQuote(choice.quoteId);
  });

  return {
    markApproved,
    markLost,
    createRevision: reviseQuote,
    duplicateQuote,
    deleteDraft: confirmAndDeleteDraft,
    showRevisions,
    sendFollowUp: useFollowUp(quoteId),
  };
}
