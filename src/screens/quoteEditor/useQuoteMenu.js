import { useNavigation } from "@react-navigation/native";
import { useShowMenu } from "../../components/modals/MenuModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { canCloseQuote, canReviseQuote } from "../../domain/quoteStatus";
import { formatQuoteNumber } from "../../domain/quoteNumber";
import { useFormat } from "../../state/appContext";
import { useQuoteSharing } from "../documents/useQuoteSharing";
import { useQuoteLifecycle } from "../quotes/useQuoteLifecycle";
import { AgreedTotalModal } from "./AgreedTotalModal";
import { useQuoteStore } from "./quoteContext";
import { SectionEditorModal } from "./SectionEditorModal";
import { useCompleteQuoteAction } from "./useCompleteQuoteAction";

/** Returns the function that shows the actions which the quote's status allows. */
export function useQuoteMenu() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const showMenu = useShowMenu();
  const showModal = useShowModal();
  const store = useQuoteStore();
  const { quoteId } = store;
  const lifecycle = useQuoteLifecycle(quoteId);
  const sharing = useQuoteSharing(quoteId);
  const [markSent] = useCompleteQuoteAction(sharing.markSent);
  const [shareElsewhere] = useCompleteQuoteAction(sharing.shareElsewhere);
  const [agreeTotal] = useCompleteQuoteAction(() => showModal(AgreedTotalModal, { quote: store.getState().quote }));

  function listDraftItems() {
    return [
      {
        icon: "albums-outline",
        label: t("quoteEditor.addSection"),
        subtitle: t("quoteEditor.addSectionHint"),
        onPress: () => showModal(SectionEditorModal, { store }),
      },
      {
        icon: "thumbs-up-outline",
        label: t("agreedTotal.title"),
        subtitle: t("agreedTotal.menuHint"),
        onPress: agreeTotal,
      },
      { icon: "paper-plane-outline", label: t("sharing.markSent"), onPress: markSent },
    ];
  }

  function listLockedItems(quote) {
    const canClose = canCloseQuote(quote);
    return [
      canClose && {
        icon: "checkmark-outline",
        tone: "success",
        label: t("lifecycle.approve"),
        onPress: lifecycle.markApproved,
      },
      canClose && {
        icon: "close-outline",
        tone: "danger",
        label: t("lifecycle.markLost"),
        onPress: lifecycle.markLost,
      },
      canReviseQuote(quote) && {
        icon: "create-outline",
        label: t("quoteEditor.newRevision"),
        onPress: lifecycle.createRevision,
      },
      !quote.superseded && {
        icon: "logo-whatsapp",
        label: t("quoteEditor.sendAgain"),
        onPress: sharing.sendToWhatsApp,
      },
    ];
  }

  return function showQuoteMenu() {
    const { quote } = store.getState();
    const isDraft = quote.status === "draft";
    const items = [
      ...(isDraft ? listDraftItems() : listLockedItems(quote)),
      // A superseded quote has outdated prices, so it is shared only from its preview, which warns about that.
      !quote.superseded && { icon: "share-outline", label: t("sharing.elsewhere"), onPress: shareElsewhere },
      (quote.revision > 1 || quote.superseded) && {
        icon: "time-outline",
        label: t("revisions.title"),
        onPress: lifecycle.showRevisions,
      },
      quote.revision > 1 && {
        icon: "git-compare-outline",
        label: t("revisions.compare"),
        onPress: () => navigation.navigate("RevisionComparison", { quoteId }),
      },
      { icon: "copy-outline", label: t("quoteEditor.duplicate"), onPress: lifecycle.duplicateQuote },
      isDraft && {
        icon: "trash-outline",
        label: t("lifecycle.delete"),
        isDestructive: true,
        onPress: lifecycle.deleteDraft,
      },
    ];
    return showMenu({ title: formatQuoteNumber(quote), subtitle: quote.customerName, items });
  };
}
