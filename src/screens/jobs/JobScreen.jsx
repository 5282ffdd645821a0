import { useNavigation } from "@react-navigation/native";
import { BottomBar } from "../../components/BottomBar";
import { Button, BUTTON_GROW, ButtonRow } from "../../components/Button";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { useShowMenu } from "../../components/modals/MenuModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { PendingScreen, Screen } from "../../components/Screen";
import { getJob } from "../../db/jobs";
import { createDraft } from "../../db/quotes";
import { getJobTitle } from "../../i18n/jobText";
import { useApp, useFormat } from "../../state/appContext";
import { openRecord } from "../../state/recordRoutes";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { JobMeasurements } from "../measurements/JobMeasurements";
import { JobPhotos } from "../photos/JobPhotos";
import { RelatedQuotes } from "../quotes/RelatedQuotes";
import { JobDetails } from "./JobDetails";
import { JobEditorModal } from "./JobEditorModal";
import { useJobDeletion } from "./useJobDeletion";

function JobOverview({ job }) {
  const { db, format } = useApp();
  const { t } = format;
  const navigation = useNavigation();
  const showModal = useShowModal();
  const showMenu = useShowMenu();
  const requestDeletion = useJobDeletion(job);
  const { id: jobId, customerId } = job;
  const title = getJobTitle(job, format);

  const openEditor = () => showModal(JobEditorModal, { jobId });
  const openWorkshopSheet = () => navigation.navigate("WorkshopSheet", { jobId });
  const [addQuote] = useAction(async () => {
    openRecord(navigation, "QuoteEditor", { quoteId: await createDraft(db, { customerId, jobId }) });
  });

  function showActions() {
    showMenu({
      title,
      items: [
        { icon: "create-outline", label: t("job.edit"), onPress: openEditor },
        { icon: "trash-outline", label: t("job.delete"), isDestructive: true, onPress: requestDeletion },
      ],
    });
  }

  const header = (
    <Header title={title}>
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={showActions} />
    </Header>
  );
  const footer = (
    <BottomBar>
      <ButtonRow>
        <Button variant="secondary" label={t("workshop.title")} onPress={openWorkshopSheet} style={BUTTON_GROW} />
        <Button label={t("quotes.new")} onPress={addQuote} style={BUTTON_GROW} />
      </ButtonRow>
    </BottomBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <JobDetails job={job} />
      <JobMeasurements jobId={jobId} />
      <JobPhotos jobId={jobId} />
      <RelatedQuotes jobId={jobId} />
    </Screen>
  );
}

export function JobScreen({ route }) {
  const { t } = useFormat();
  const query = useDatabaseQuery(getJob, route.params.jobId);
  return query.data ? <JobOverview job={query.data} /> : <PendingScreen title={t("job.screenTitle")} query={query} />;
}
