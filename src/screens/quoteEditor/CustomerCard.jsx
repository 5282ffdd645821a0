import { useNavigation } from "@react-navigation/native";
import { CardList } from "../../components/Card";
import { Avatar } from "../../components/IconTile";
import { useShowMenu } from "../../components/modals/MenuModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { moveDraftToCustomer, moveDraftToJob } from "../../db/quoteEditing";
import { getJobTitle } from "../../i18n/jobText";
import { useApp } from "../../state/appContext";
import { isJobOpen, openRecord } from "../../state/recordRoutes";
import { useAction } from "../../state/useAction";
import { CustomerPickerModal } from "../customers/CustomerPickerModal";
import { JobEditorModal } from "../jobs/JobEditorModal";
import { JobPickerModal } from "../jobs/JobPickerModal";
import { useIsDraft, useQuoteFields, useQuoteState, useQuoteStore } from "./quoteContext";

function describeJobContent(job, t) {
  const parts = [
    job.measurementCount > 0 && t("job.measurementCount", { count: job.measurementCount }),
    job.photoCount > 0 && t("job.photoCount", { count: job.photoCount }),
  ];
  return parts.filter(Boolean).join(" · ");
}

export function CustomerCard() {
  const { db, format } = useApp();
  const { t } = format;
  const navigation = useNavigation();
  const showMenu = useShowMenu();
  const showModal = useShowModal();
  const { quoteId } = useQuoteStore();
  const isDraft = useIsDraft();
  const { customerId, customerName, jobId } = useQuoteFields("customerId", "customerName", "jobId");
  const job = useQuoteState((state) => state.job);
  const jobContent = job && describeJobContent(job, t);

  const [changeJob] = useAction(async () => {
    const pickedJobId = await showModal(JobPickerModal, { customerId });
    if (pickedJobId) await moveDraftToJob(db, quoteId, pickedJobId, { shouldKeepJob: isJobOpen(navigation, jobId) });
  });

  function changeCustomer() {
    return showModal(CustomerPickerModal, {
      title: t("quoteEditor.changeCustomer"),
      onSelect: (selection) => moveDraftToCustomer(db, quoteId, selection),
    });
  }

  function showCustomerMenu() {
    const items = [
      job && {
        icon: "construct-outline",
        label: t("quoteEditor.openJob"),
        subtitle: t("quoteEditor.openJobHint"),
        onPress: () => openRecord(navigation, "Job", { jobId }),
      },
      {
        icon: "person-outline",
        label: t("quoteEditor.openCustomer"),
        onPress: () => openRecord(navigation, "Customer", { customerId }),
      },
      isDraft &&
        job && {
          icon: "create-outline",
          label: t("job.edit"),
          subtitle: t("quoteEditor.editJobHint"),
          onPress: () => showModal(JobEditorModal, { jobId }),
        },
      isDraft && { icon: "swap-horizontal-outline", label: t("quoteEditor.changeJob"), onPress: changeJob },
      isDraft && { icon: "people-outline", label: t("quoteEditor.changeCustomer"), onPress: changeCustomer },
    ];
    return showMenu({ title: customerName, subtitle: job && getJobTitle(job, format), items });
  }

  return (
    <CardList>
      <Row
        title={customerName}
        subtitle={job && getJobTitle(job, format)}
        leading={<Avatar name={customerName} />}
        hasChevron
        onPress={showCustomerMenu}
      >
        {Boolean(jobContent) && <Text variant="secondary">{jobContent}</Text>}
      </Row>
    </CardList>
  );
}
