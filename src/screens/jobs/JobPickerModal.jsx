import { useState } from "react";
import { startJob } from "../../actions/jobs";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/fields/SearchField";
import { useShowModal } from "../../components/modals/ModalProvider";
import { Sheet } from "../../components/modals/Sheet";
import { NoResults, PagedList } from "../../components/PagedList";
import { listJobs } from "../../db/jobs";
import { useApp } from "../../state/appContext";
import { usePagedQuery } from "../../state/usePagedQuery";
import { CustomerPickerModal } from "../customers/CustomerPickerModal";
import { JobEditorModal } from "./JobEditorModal";
import { JobRow } from "./JobRow";

/** Closes with the id of a chosen or new job: one of `customerId`, or without it one of any customer. */
export function JobPickerModal({ customerId, onClose }) {
  const app = useApp();
  const { t } = app.format;
  const showModal = useShowModal();
  const [searchText, setSearchText] = useState("");
  const query = usePagedQuery(listJobs, { customerId, query: searchText.trim() });

  async function addJob() {
    const jobId = customerId
      ? await showModal(JobEditorModal, { customerId })
      : await showModal(CustomerPickerModal, {
          title: t("job.pickerCustomerTitle"),
          onSelect: (selection) => startJob(app, selection),
        });
    if (jobId) onClose(jobId);
  }

  const emptyState = query.filter?.query ? (
    <NoResults searchText={query.filter.query} />
  ) : (
    <EmptyState
      icon="construct-outline"
      tone="purple"
      title={t("job.pickerEmptyTitle")}
      message={t("job.pickerEmptyMessage")}
    />
  );

  return (
    <Sheet
      title={t("job.pickerTitle")}
      isTall
      isScrollable={false}
      toolbar={<SearchField label={t("job.pickerSearch")} onSearch={setSearchText} />}
      footer={<Button icon="add" label={t("job.new")} onPress={addJob} />}
      onClose={onClose}
    >
      <PagedList
        query={query}
        emptyState={emptyState}
        renderRow={(job) => <JobRow job={job} shouldShowCustomer={!customerId} onPress={() => onClose(job.id)} />}
      />
    </Sheet>
  );
}
