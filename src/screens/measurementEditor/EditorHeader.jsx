import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { useShowMenu } from "../../components/modals/MenuModal";
import { getJob } from "../../db/jobs";
import { getShapeName } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useEditorState } from "./editorStore";
import { useEditorLayout } from "./useEditorLayout";
import { useEditorOptions } from "./useEditorOptions";

function useJobText(jobId) {
  const { t } = useFormat();
  const { data: job } = useDatabaseQuery(getJob, jobId);
  if (jobId === null) return t("measurements.noJob");
  return job && [job.customerName, job.title || job.reference].filter(Boolean).join(" · ");
}

export function EditorHeader({ actions }) {
  const format = useFormat();
  const { t } = format;
  const showMenu = useShowMenu();
  const { isShort } = useEditorLayout();
  const options = useEditorOptions();
  const jobId = useEditorState((state) => state.jobId);
  const isStored = useEditorState((state) => state.measurementId !== null);
  const title = useEditorState(({ form }) => form.label || getShapeName(form.shape, format));
  const subtitle = useJobText(jobId);

  const items = [
    ...(isShort ? options : []),
    { icon: "play-skip-forward-outline", label: t("measurementEditor.saveAndNext"), onPress: actions.saveAndNext },
    jobId === null && {
      icon: "briefcase-outline",
      label: t("measurementEditor.assignJob"),
      onPress: actions.assignJob,
    },
    isStored && { icon: "copy-outline", label: t("measurements.duplicate"), onPress: actions.duplicate },
    isStored && { icon: "trash-outline", label: t("common.delete"), isDestructive: true, onPress: actions.remove },
  ];

  return (
    <Header title={title} subtitle={subtitle}>
      <IconButton icon="camera-outline" label={t("measurementEditor.annotatePhoto")} onPress={actions.annotatePhoto} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.more")}
        onPress={() => showMenu({ title, subtitle, items })}
      />
    </Header>
  );
}
