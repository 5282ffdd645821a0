import { useNavigation } from "@react-navigation/native";
import { startQuote } from "../../actions/startQuote";
import { Banner } from "../../components/Banner";
import { BottomBar } from "../../components/BottomBar";
import { Button, BUTTON_GROW, ButtonRow } from "../../components/Button";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { useShowMenu } from "../../components/modals/MenuModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { PendingScreen, Screen } from "../../components/Screen";
import { getCustomer } from "../../db/customers";
import { useApp, useFormat } from "../../state/appContext";
import { openRecord } from "../../state/recordRoutes";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { JobEditorModal } from "../jobs/JobEditorModal";
import { RelatedQuotes } from "../quotes/RelatedQuotes";
import { CustomerDetails } from "./CustomerDetails";
import { CustomerJobs } from "./CustomerJobs";
import { useCustomerRemoval } from "./useCustomerRemoval";

function CustomerOverview({ customer }) {
  const app = useApp();
  const { t } = app.format;
  const navigation = useNavigation();
  const showModal = useShowModal();
  const showMenu = useShowMenu();
  const { archiveCustomer, restoreCustomer, requestDeletion } = useCustomerRemoval(customer);
  const customerId = customer.id;

  const openEditor = () => navigation.navigate("CustomerEditor", { customerId });
  const [addQuote] = useAction(async () => {
    openRecord(navigation, "QuoteEditor", { quoteId: await startQuote(app, { customerId }) });
  });

  async function addJob() {
    const jobId = await showModal(JobEditorModal, { customerId });
    if (jobId) openRecord(navigation, "Job", { jobId });
  }

  function showActions() {
    showMenu({
      title: customer.name,
      items: [
        customer.archived
          ? { icon: "arrow-undo-outline", label: t("customer.restore"), onPress: restoreCustomer }
          : {
              icon: "archive-outline",
              label: t("customer.archive"),
              subtitle: t("customer.archiveHint"),
              onPress: archiveCustomer,
            },
        { icon: "trash-outline", label: t("customer.delete"), isDestructive: true, onPress: requestDeletion },
      ],
    });
  }

  const header = (
    <Header title={t("customer.title")}>
      <IconButton icon="create-outline" label={t("customer.edit")} onPress={openEditor} />
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={showActions} />
    </Header>
  );
  const footer = !customer.archived && (
    <BottomBar>
      <ButtonRow>
        <Button variant="secondary" label={t("job.new")} onPress={addJob} style={BUTTON_GROW} />
        <Button icon="add" label={t("quotes.new")} onPress={addQuote} style={BUTTON_GROW} />
      </ButtonRow>
    </BottomBar>
  );

  return (
    <Screen header={header} footer={footer}>
      {customer.archived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title={t("customers.archived")}
          message={t("customer.archivedMessage")}
          actions={[{ label: t("customer.restore"), onPress: restoreCustomer }]}
        />
      )}
      <CustomerDetails customer={customer} onEdit={openEditor} />
      <CustomerJobs customerId={customerId} />
      <RelatedQuotes customerId={customerId} />
    </Screen>
  );
}

export function CustomerScreen({ route }) {
  const { t } = useFormat();
  const query = useDatabaseQuery(getCustomer, route.params.customerId);
  return query.data ? (
    <CustomerOverview customer={query.data} />
  ) : (
    <PendingScreen title={t("customer.title")} query={query} />
  );
}
