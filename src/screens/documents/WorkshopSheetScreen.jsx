import { createPdfFile, openShareSheet, sendPdfToWhatsApp } from "../../actions/shareDocument";
import { createWorkshopDocument } from "../../actions/workshopDocument";
import { Banner } from "../../components/Banner";
import { EmptyState } from "../../components/EmptyState";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { DocumentScreen } from "./DocumentScreen";
import { useDocumentQuery } from "./useDocumentQuery";
import { useRunWithProgress } from "./useRunWithProgress";

export function WorkshopSheetScreen({ navigation, route }) {
  const { jobId } = route.params;
  const app = useApp();
  const { t } = app.format;
  const query = useDocumentQuery(createWorkshopDocument, jobId);
  const runWithProgress = useRunWithProgress();

  // The sheet shows waste and is for the workshop, so the customer is never its recipient.
  const [shareDocument] = useAction(async (sharePdf) => {
    const path = await runWithProgress(() => createPdfFile(app, query.data));
    if (path) await sharePdf(app, { ...query.data, path, phone: null });
  });

  const header = <Header title={t("workshop.title")} subtitle={t("workshop.subtitle")} />;
  if (query.data === null) {
    const addMeasurement = () => navigation.navigate("MeasurementEditor", { jobId });
    return (
      <Screen header={header}>
        <EmptyState
          icon="construct-outline"
          title={t("workshop.emptyTitle")}
          message={t("workshop.emptyMessage")}
          action={{ icon: "add", label: t("measurements.new"), onPress: addMeasurement }}
        />
      </Screen>
    );
  }
  return (
    <DocumentScreen
      header={header}
      query={query}
      onSendToWhatsApp={() => shareDocument(sendPdfToWhatsApp)}
      onShareElsewhere={() => shareDocument(openShareSheet)}
    >
      {query.data?.omittedPhotoCount > 0 && (
        <Banner tone="warning" message={t("workshop.omittedPhotos", { count: query.data.omittedPhotoCount })} />
      )}
    </DocumentScreen>
  );
}
