import { useState } from "react";
import { Button, BUTTON_GROW, ButtonRow } from "../../../components/Button";
import { FormField } from "../../../components/fields/FormField";
import { Sheet } from "../../../components/modals/Sheet";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Text } from "../../../components/Text";
import { EMPTY_CONTENT } from "../../../domain/photoAnnotations";
import { createAnnotationSchema } from "../../../forms/annotationSchema";
import { useValidatedForm } from "../../../forms/useValidatedForm";
import { resolveAnnotationContent } from "../../../i18n/annotationText";
import { useFormat } from "../../../state/appContext";
import { DimensionLinks, LabelLinks } from "./MeasurementLinks";

function getFormValues(annotation, measurements, format) {
  const measurement = measurements.find(({ id }) => id === annotation.measurementId);
  const { text, lengthCm, caption } = resolveAnnotationContent(annotation, measurement, format);
  if (annotation.kind === "label") return { text, caption };
  return { lengthCm: lengthCm === null ? "" : format.formatInput(lengthCm), caption };
}

function TypedFields({ form, isLabel, shouldFocus, onSubmit }) {
  const { t } = useFormat();
  const valueProps = isLabel
    ? { name: "text", label: t("annotation.text") }
    : { name: "lengthCm", label: t("annotation.length"), type: "decimal", suffix: t("annotation.lengthUnit") };
  return (
    <>
      <FormField form={form} autoFocus={shouldFocus} onSubmit={onSubmit} {...valueProps} />
      <FormField
        form={form}
        name="caption"
        label={t("annotation.caption")}
        placeholder={t("common.optional")}
        onSubmit={onSubmit}
      />
    </>
  );
}

/** Asks what `annotation` shows: typed, or linked to a measurement. Closes with `{ content }` or `{ isDeleted }`. */
export function AnnotationModal({ annotation, measurements, isNew, shouldStartLinked, onClose }) {
  const format = useFormat();
  const { t } = format;
  const isLabel = annotation.kind === "label";
  const [source, setSource] = useState(shouldStartLinked ? "linked" : "typed");
  const form = useValidatedForm(
    createAnnotationSchema(annotation.kind, format),
    getFormValues(annotation, measurements, format),
  );
  const Links = isLabel ? LabelLinks : DimensionLinks;

  function closeWithContent(content) {
    onClose({ content: { ...EMPTY_CONTENT, ...content } });
  }

  // A linked label's caption comes from its measurement, while a line keeps its own.
  async function closeWithLink(link) {
    if (isLabel) closeWithContent(link);
    else if (await form.trigger("caption")) closeWithContent({ ...link, caption: form.getValues("caption").trim() });
    else setSource("typed");
  }

  const submitForm = form.handleSubmit(closeWithContent);
  const sources = [
    { value: "typed", label: t("annotation.typed") },
    { value: "linked", label: t("annotation.linked") },
  ];
  const footer = (!isNew || source === "typed") && (
    <ButtonRow>
      {!isNew && (
        <Button
          label={t("common.delete")}
          icon="trash-outline"
          variant="dangerPlain"
          style={BUTTON_GROW}
          onPress={() => onClose({ isDeleted: true })}
        />
      )}
      {source === "typed" && (
        <Button label={isNew ? t("common.add") : t("common.done")} style={BUTTON_GROW} onPress={submitForm} />
      )}
    </ButtonRow>
  );

  return (
    <Sheet
      title={isLabel ? t("annotation.label") : t("annotation.dimension")}
      toolbar={
        measurements.length > 0 && (
          <SegmentedControl label={t("annotation.source")} options={sources} value={source} onChange={setSource} />
        )
      }
      footer={footer}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      {source === "typed" ? (
        <TypedFields form={form} isLabel={isLabel} shouldFocus={isNew} onSubmit={submitForm} />
      ) : (
        <>
          <Links annotation={annotation} measurements={measurements} onLink={closeWithLink} />
          <Text variant="secondary" isCentered>
            {t("annotation.linkHint")}
          </Text>
        </>
      )}
    </Sheet>
  );
}
