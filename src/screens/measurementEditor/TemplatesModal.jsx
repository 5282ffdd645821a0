import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { useShowModal } from "../../components/modals/ModalProvider";
import { Sheet } from "../../components/modals/Sheet";
import { useConfirmDeletion } from "../../components/modals/useConfirm";
import { PagedList } from "../../components/PagedList";
import { Row } from "../../components/Row";
import { SectionHeader } from "../../components/Section";
import { deleteShapeTemplate, listShapeTemplates } from "../../db/shapeTemplates";
import { describeTemplate } from "../../i18n/measurementText";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { NewTemplateModal } from "./NewTemplateModal";
import { ShapeIcon } from "./ShapeIcon";

/** Closes with a template, picked or newly made from `draft`. `onDelete(id)` reports the removal of an own one. */
export function TemplatesModal({ draft, onDelete, onClose }) {
  const { db, format } = useApp();
  const { t } = format;
  const showModal = useShowModal();
  const confirmDeletion = useConfirmDeletion();
  const { data: rows = [], ...query } = useDatabaseQuery(listShapeTemplates);

  async function addTemplate() {
    const template = await showModal(NewTemplateModal, { draft });
    if (template) onClose(template);
  }

  const [removeTemplate] = useAction(async ({ id, name }) => {
    const isConfirmed = await confirmDeletion({
      title: t("templates.removeTitle", { name }),
      message: t("templates.removeMessage"),
      confirmLabel: t("common.remove"),
    });
    if (!isConfirmed) return;
    await deleteShapeTemplate(db, id);
    onDelete(id);
  });

  const renderTemplate = (template) => (
    <Row
      aria-label={template.name}
      title={template.name}
      subtitle={describeTemplate(template, format)}
      leading={
        <IconTile>
          <ShapeIcon shape={template.shape} />
        </IconTile>
      }
      action={
        !template.builtIn && (
          <IconButton
            icon="trash-outline"
            label={t("templates.remove", { name: template.name })}
            color="danger"
            isPlain
            onPress={() => removeTemplate(template)}
          />
        )
      }
      onPress={() => onClose(template)}
    />
  );

  return (
    <Sheet
      title={t("templates.title")}
      isTall
      isScrollable={false}
      footer={<Button variant="secondary" icon="add" label={t("templates.add")} onPress={addTemplate} />}
      onClose={onClose}
    >
      <PagedList
        query={{ ...query, rows }}
        getGroupKey={(template) => template.tradeCode}
        renderGroupHeader={({ tradeCode }) => (
          <SectionHeader title={tradeCode ? t(`trades.${tradeCode}`) : t("templates.own")} />
        )}
        renderRow={renderTemplate}
        emptyState={
          <EmptyState icon="shapes-outline" title={t("templates.emptyTitle")} message={t("templates.emptyMessage")} />
        }
      />
    </Sheet>
  );
}
