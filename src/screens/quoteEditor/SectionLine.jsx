import { useShowModal } from "../../components/modals/ModalProvider";
import { useFormat } from "../../state/appContext";
import { LineButton } from "./LineButton";
import { useQuoteState, useQuoteStore } from "./quoteContext";
import { SectionEditorModal } from "./SectionEditorModal";

export function SectionLine({ line, isDraft }) {
  const { formatAmount } = useFormat();
  const showModal = useShowModal();
  const store = useQuoteStore();
  const subtotal = useQuoteState((state) => state.sectionSubtotals[line.id]);
  return (
    <LineButton
      title={line.description}
      amount={formatAmount(subtotal)}
      color="accent"
      onPress={isDraft ? () => showModal(SectionEditorModal, { store, section: line }) : undefined}
    />
  );
}
