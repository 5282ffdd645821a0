import { StyleSheet, View } from "react-native";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Text } from "../../components/Text";
import { UNITS_BY_BASIS } from "../../domain/priceItem";
import { calculateQuantities, getPrimaryBasis } from "../../domain/quantity";
import { getShapeUnits } from "../../domain/shapes";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { useEditorDispatch, useEditorState } from "./editorStore";
import { FieldError } from "./FieldError";
import { MAX_EDITOR_FONT_SCALE, useEditorLayout } from "./useEditorLayout";

/** Returns the measurement's own quantity and, as `caption`, the next one that the shape defines. */
function describeQuantities(measurement, { t, formatQuantity }) {
  const quantities = calculateQuantities(measurement);
  const primaryBasis = getPrimaryBasis(measurement);
  const otherBases = primaryBasis === "run" ? ["area"] : ["run", "edge"];
  const captionBasis = otherBases.find((basis) => quantities[basis] !== null);
  const formatBasis = (basis) => formatQuantity(quantities[basis], UNITS_BY_BASIS[basis]);
  const getName = (basis) => t(`measurementEditor.quantities.${basis}`);
  return {
    quantity: formatBasis(primaryBasis),
    caption: captionBasis ? `${getName(captionBasis)} ${formatBasis(captionBasis)}` : getName(primaryBasis),
  };
}

// A longer quantity is set smaller, since it has no space to wrap at.
const MAX_LARGE_QUANTITY_LENGTH = 13;

function getQuantityVariant(quantity, isShort) {
  if (quantity.length > MAX_LARGE_QUANTITY_LENGTH) return isShort ? "label" : "heading";
  return isShort ? "heading" : "title";
}

function LiveQuantity() {
  const format = useFormat();
  const { isShort } = useEditorLayout();
  const measurement = useEditorState((state) => state.measurement);
  const isValid = useEditorState((state) => Object.keys(state.errors).length === 0);
  const { quantity, caption } = isValid
    ? describeQuantities(measurement, format)
    : { quantity: `– ${format.formatUnit(measurement.unit)}`, caption: format.t("measurementEditor.hint") };

  return (
    <View accessible aria-live="polite" style={styles.quantity}>
      <Text
        variant={getQuantityVariant(quantity, isShort)}
        color={isValid ? "text" : "textSecondary"}
        isFigure
        maxFontSizeMultiplier={MAX_EDITOR_FONT_SCALE}
      >
        {quantity}
      </Text>
      <Text variant="secondary" isFigure maxFontSizeMultiplier={MAX_EDITOR_FONT_SCALE}>
        {caption}
      </Text>
    </View>
  );
}

function UnitSwitch() {
  const { t } = useFormat();
  const dispatch = useEditorDispatch();
  const unit = useEditorState((state) => state.measurement.unit);
  const hasChoice = useEditorState(({ form }) => getShapeUnits(form.shape, form.hasHeight).length > 1);
  if (!hasChoice) return null;
  return (
    <SegmentedControl
      label={t("measurementEditor.measuredBy")}
      options={[
        { value: "m2", label: t("measurementEditor.quantities.area") },
        { value: "m", label: t("measurementEditor.quantities.run") },
      ]}
      value={unit}
      isFitted
      onChange={(selectedUnit) => dispatch({ type: "selectUnit", unit: selectedUnit })}
    />
  );
}

/** A short screen has no room for a line of error, so it shows the error instead of the undefined quantity. */
export function QuantitySummary({ style }) {
  const { isShort } = useEditorLayout();
  const hasError = useEditorState(({ visibleErrors }) => Object.keys(visibleErrors).length > 0);
  return (
    <View style={[styles.summary, style]}>
      {isShort && hasError ? <FieldError style={styles.error} /> : <LiveQuantity />}
      <UnitSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  quantity: { maxWidth: "100%" },
  error: { maxWidth: 160 },
});
