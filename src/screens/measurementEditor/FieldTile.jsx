import { View } from "react-native";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { evaluateSum, hasOperator } from "../../domain/sumInput";
import { useFormat } from "../../state/appContext";
import { radii, spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { createStyleHook } from "../../theme/useTheme";
import { useEditorDispatch, useEditorState } from "./editorStore";
import { formatKeypadText } from "./fieldText";
import { MAX_EDITOR_FONT_SCALE, useEditorLayout } from "./useEditorLayout";

/** One keypad field. A sum shows its result beside the name, and its end stays visible however long it grows. */
export function FieldTile({ field, name, onLayout }) {
  const styles = useStyles();
  const format = useFormat();
  const { isCompact } = useEditorLayout();
  const { isNarrow } = useLayout();
  const dispatch = useEditorDispatch();
  const text = useEditorState(({ form }) => form.texts[field] ?? "");
  const isActive = useEditorState(({ form }) => form.activeField === field);
  const isReplacing = useEditorState(({ form }) => form.activeField === field && form.isReplacing && text !== "");
  const isInvalid = useEditorState(({ visibleErrors }) => field in visibleErrors);
  const shownText = formatKeypadText(text, format.locale);
  const caption = hasOperator(text) ? `${name} = ${formatKeypadText(evaluateSum(text), format.locale)}` : name;

  return (
    <Touchable
      aria-label={`${name}: ${shownText || format.t("measurementEditor.emptyField")}`}
      aria-selected={isActive}
      onPress={() => dispatch({ type: "selectField", field })}
      onLayout={onLayout}
      style={[
        styles.tile,
        isCompact && styles.compact,
        isNarrow && styles.narrow,
        isActive && styles.active,
        isInvalid && styles.invalid,
      ]}
    >
      <Text
        variant={isNarrow ? "chip" : "secondary"}
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_EDITOR_FONT_SCALE}
      >
        {caption}
      </Text>
      <View style={styles.valueRow}>
        <Text
          variant="heading"
          isFigure
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_EDITOR_FONT_SCALE}
          style={[styles.value, isReplacing && styles.selection]}
        >
          {shownText}
        </Text>
        {isActive && !isReplacing && <View style={styles.caret} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexGrow: 1,
    alignSelf: "stretch",
    maxWidth: 260,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.track,
    backgroundColor: colors.field,
  },
  compact: { paddingVertical: 1 },
  narrow: { paddingHorizontal: 5 },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // Wide enough for three digits and the caret, so that the tiles do not move while a usual size is typed.
  valueRow: { minWidth: 38, minHeight: 24, flexDirection: "row", alignItems: "center" },
  value: { flexShrink: 1 },
  selection: { borderRadius: 4, overflow: "hidden", backgroundColor: colors.tones.accent.fill },
  caret: { width: 2, height: 18, marginLeft: 1, borderRadius: 1, backgroundColor: colors.accent },
}));
