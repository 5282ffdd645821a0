import { View } from "react-native";
import { useLayout } from "../../theme/useLayout";
import { radii, spacing } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { Text } from "../Text";

/** The label above a field's box, and its error or hint below. */
export function FieldFrame({ label, error, hint, isFocused, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>{children}</View>
      {Boolean(error) && (
        <Text variant="secondary" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

/** Lays out two fields side by side, or one below the other when the text is large. */
export function FieldRow({ children }) {
  const styles = useStyles();
  const { isStacked } = useLayout();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {children.filter(Boolean).map((child, index) => (
        <View key={index} style={!isStacked && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  row: { flexDirection: "row", gap: spacing.md },
  stack: { gap: spacing.md },
  column: { flex: 1 },
}));
