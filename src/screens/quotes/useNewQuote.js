import { useNavigation } from "@react-navigation/native";
import { startQuote } from "../../actions/startQuote";
import { useShowModal } from "../../components/modals/ModalProvider";
import { useApp } from "../../state/appContext";
import { openRecord } from "../../state/recordRoutes";
import { CustomerPickerModal } from "../customers/CustomerPickerModal";

/** Returns a function that asks for a customer, creates a draft for them and opens it. */
export function useNewQuote() {
  const app = useApp();
  const navigation = useNavigation();
  const showModal = useShowModal();

  return async function openNewQuote() {
    const quoteId = await showModal(CustomerPickerModal, {
      title: app.format.t("quotes.newTitle"),
      onSelect: (selection) => startQuote(app, selection),
    });
    if (quoteId) openRecord(navigation, "QuoteEditor", { quoteId });
  };
}
