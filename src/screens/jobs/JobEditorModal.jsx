import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { Sheet } from "../../components/modals/Sheet";
import { QueryState } from "../../components/QueryState";
import { createJob, getJob, updateJob } from "../../db/jobs";
import { createJobSchema } from "../../forms/jobSchema";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp, useFormat } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

function JobFormSheet({ job: { id, customerId, title = "", reference = "", siteAddress = "" }, onClose }) {
  const { db, format } = useApp();
  const { t } = format;
  const form = useValidatedForm(createJobSchema(format), { title, reference, siteAddress });

  const [saveForm, isSaving] = useAction(
    form.handleSubmit(async (values) => {
      if (id) await updateJob(db, id, values);
      onClose(id ?? (await createJob(db, { customerId, ...values })));
    }),
  );

  return (
    <Sheet
      title={id ? t("job.edit") : t("job.new")}
      isTall
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t("common.save")} isBusy={isSaving} onPress={saveForm} />}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="title"
        nextName="reference"
        label={t("job.title")}
        hint={t("job.titleExample")}
        autoFocus={!id}
      />
      <FormField
        form={form}
        name="reference"
        nextName="siteAddress"
        label={t("job.reference")}
        type="code"
        hint={t("job.referenceHint")}
      />
      <FormField
        form={form}
        name="siteAddress"
        label={t("job.siteAddress")}
        type="multiline"
        hint={t("job.siteAddressHint")}
      />
    </Sheet>
  );
}

function ExistingJobSheet({ jobId, onClose }) {
  const { t } = useFormat();
  const query = useDatabaseQuery(getJob, jobId);
  if (query.data) return <JobFormSheet job={query.data} onClose={onClose} />;
  // A sheet shown while loading would animate in a second time with the form.
  if (query.isLoading) return null;
  return (
    <Sheet title={t("job.edit")} onClose={onClose}>
      <QueryState query={query} isCompact />
    </Sheet>
  );
}

/** Edits the job `jobId`, or creates one for `customerId`. Closes with the job's id once it is saved. */
export function JobEditorModal({ jobId, customerId, onClose }) {
  return jobId ? (
    <ExistingJobSheet jobId={jobId} onClose={onClose} />
  ) : (
    <JobFormSheet job={{ customerId }} onClose={onClose} />
  );
}
