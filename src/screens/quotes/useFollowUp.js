import { openFollowUpChat } from "../../actions/followUp";
import { AlertModal } from "../../components/modals/AlertModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";

/** Returns a function that opens the prepared WhatsApp follow-up, or offers a call when WhatsApp is not installed. */
export function useFollowUp(quoteId) {
  const app = useApp();
  const { t } = app.format;
  const showModal = useShowModal();

  const [sendFollowUp] = useAction(async () => {
    const { isOpened, customerPhone } = await openFollowUpChat(app, quoteId);
    if (isOpened) return;
    const callButtons = [
      { label: t("followUp.call"), icon: "call-outline", value: true },
      { label: t("common.notNow"), variant: "plain" },
    ];
    const shouldCall = await showModal(AlertModal, {
      icon: "logo-whatsapp",
      tone: "neutral",
      title: t("followUp.noWhatsAppTitle"),
      message: customerPhone ? t("followUp.callInstead") : t("followUp.addPhone"),
      buttons: customerPhone ? callButtons : [{ label: t("common.ok") }],
    });
    if (shouldCall) await app.services.device.callPhone(customerPhone);
  });

  return sendFollowUp;
}
