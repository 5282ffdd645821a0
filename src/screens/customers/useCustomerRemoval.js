import { useNavigation } from "@react-navigation/native";
import { deleteCustomer } from "../../actions/customers";
import { AlertModal } from "../../components/modals/AlertModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { useConfirm, useConfirmDeletion } from "../../components/modals/useConfirm";
import { countCustomerRecords, setCustomerArchived } from "../../db/customers";
import { describeDeletion } from "../../i18n/jobText";
import { useApp } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";

/** Returns `{ archiveCustomer, restoreCustomer, requestDeletion }` for `customer`, with their dialogs and messages. */
export function useCustomerRemoval(customer) {
  const app = useApp();
  const { db, format } = app;
  const { t } = format;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const showModal = useShowModal();

  async function saveArchived(archived) {
    await setCustomerArchived(db, customer.id, archived);
    showToast(archived ? t("customer.archivedToast") : t("customer.restoredToast"));
  }

  async function offerArchiving(quoteCount) {
    const content = { icon: "archive-outline", tone: "warning", title: t("customer.deleteRefusedTitle") };
    if (customer.archived) {
      const message = t("customer.deleteRefusedArchived", { count: quoteCount });
      await showModal(AlertModal, { ...content, message, buttons: [{ label: t("common.ok") }] });
      return;
    }
    const message = t("customer.deleteRefusedMessage", { count: quoteCount });
    if (await confirm({ ...content, message, confirmLabel: t("customer.archiveInstead") })) await saveArchived(true);
  }

  const [requestDeletion] = useAction(async () => {
    const counts = await countCustomerRecords(db, customer.id);
    if (counts.quoteCount > 0) return offerArchiving(counts.quoteCount);
    const isConfirmed = await confirmDeletion({
      title: t("customer.deleteTitle", { name: customer.name }),
      message: describeDeletion(counts, format),
      confirmLabel: t("customer.delete"),
    });
    if (!isConfirmed) return;
    // Leaving first keeps the closing screen from reloading into its "no longer here" state.
    navigation.goBack();
    await deleteCustomer(app, customer.id);
    showToast(t("customer.deletedToast"));
  });

  const [archiveCustomer] = useAction(() => saveArchived(true));
  const [restoreCustomer] = useAction(() => saveArchived(false));
  return { archiveCustomer, restoreCustomer, requestDeletion };
}
