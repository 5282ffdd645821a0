import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { listFormFields } from "../../forms/measurementForm";
import { useFormat } from "../../state/appContext";
import { useEditorState } from "./editorStore";
import { describeFieldError, getFieldName } from "./fieldText";
import { MAX_EDITOR_FONT_SCALE } from "./useEditorLayout";

function getMessage({ form, visibleErrors }, format) {
  const invalidFields = listFormFields(form).filter(({ field }) => visibleErrors[field]);
  const entry = invalidFields.find(({ field }) => field === form.activeField) ?? invalidFields[0];
  if (!entry) return null;
  return describeFieldError(visibleErrors[entry.field], getFieldName(entry, form.shape, format), format);
}

/** The error of the active field, or else of the first invalid one. */
export function FieldError({ style }) {
  const format = useFormat();
  const message = useEditorState((state) => getMessage(state, format));

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={[styles.error, style]}>
      <Icon name="alert-circle" size={18} color="danger" style={styles.icon} />
      <Text
        role="alert"
        variant="secondary"
        color="danger"
        maxFontSizeMultiplier={MAX_EDITOR_FONT_SCALE}
        style={styles.text}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: 6 },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
