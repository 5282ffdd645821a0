import { Button } from "../../components/Button";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";

/** Opens the WhatsApp chat `{ text, phone }`, and leaves the alert that holds the button open for the return. */
export function ChatButton({ chat }) {
  const { services, format } = useApp();
  const [openChat] = useAction(() => services.sharing.openWhatsAppChat(chat));
  return <Button icon="logo-whatsapp" label={format.t("sharing.openChat")} variant="secondary" onPress={openChat} />;
}
