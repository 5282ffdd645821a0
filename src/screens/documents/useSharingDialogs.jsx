import { AlertModal } from "../../components/modals/AlertModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { useConfirm } from "../../components/modals/useConfirm";
import { formatQuoteNumber } from "../../domain/quoteNumber";
import { useFormat } from "../../state/appContext";
import { ChatButton } from "./ChatButton";

export function useSharingDialogs() {
  const { t, formatDate } = useFormat();
  const showModal = useShowModal();
  const confirm = useConfirm();

  /** Resolves to `proposedDate`, to the quote's own date, or to undefined if the user cancels. */
  function askValidityDate(quote, proposedDate) {
    return showModal(AlertModal, {
      icon: "calendar-outline",
      tone: "warning",
      title: t("sharing.pastDateTitle"),
      message: t("sharing.pastDateMessage", { date: formatDate(quote.validUntil) }),
      buttons: [
        { label: t("sharing.extendDate", { date: formatDate(proposedDate) }), value: proposedDate },
        { label: t("sharing.keepDate"), value: quote.validUntil, variant: "secondary" },
        { label: t("common.cancel"), variant: "plain" },
      ],
    });
  }

  function confirmMarkSent(quote, chat) {
    return confirm({
      icon: "paper-plane-outline",
      title: t("sharing.markSentTitle"),
      message: t("sharing.markSentMessage", { number: formatQuoteNumber(quote) }),
      children: chat && <ChatButton chat={chat} />,
      confirmLabel: t("sharing.markSent"),
      cancelLabel: t("sharing.keepDraft"),
    });
  }

  function offerChat(chat) {
    return showModal(AlertModal, {
      icon: "chatbubble-ellipses-outline",
      title: t("sharing.chatTitle"),
      message: t("sharing.chatMessage"),
      children: <ChatButton chat={chat} />,
      buttons: [{ label: t("common.done"), variant: "plain" }],
    });
  }

  return { askValidityDate, confirmMarkSent, offerChat };
}
