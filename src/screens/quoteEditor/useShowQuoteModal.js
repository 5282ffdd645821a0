import { useShowModal } from "../../components/modals/ModalProvider";
import { useAction } from "../../state/useAction";
import { useQuoteStore } from "./quoteContext";
import { useSaveTypedPrices } from "./useTypedPrices";

/**
 * Returns `showQuoteModal(Component, getProps)`, where `getProps` maps the quote's state to the modal's props.
 * Prices typed in place are saved first: a form opened with the state before them would overwrite them.
 */
export function useShowQuoteModal() {
  const store = useQuoteStore();
  const showModal = useShowModal();
  const saveTypedPrices = useSaveTypedPrices();

  const [showQuoteModal] = useAction(async (Component, getProps) => {
    await saveTypedPrices();
    showModal(Component, getProps(store.getState()));
  });
  return showQuoteModal;
}
