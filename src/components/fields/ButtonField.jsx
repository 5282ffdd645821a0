import { StyleSheet } from "react-native";
import { useFormat } from "../../state/appContext";
import { fonts, radii, spacing } from "../../theme/tokens";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FieldFrame } from "./FieldFrame";

/** A field that shows `valueText` and opens a picker through `onPress`. `children` are drawn over its box. */
export function ButtonField({ label, valueText, icon = "chevron-down", error, hint, onPress, children, ...props }) {
  const { t } = useFormat();
  const text = valueText || t("common.choose");
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        feedback="highlight"
        aria-label={`${label}: ${text}`}
        onPress={() => onPress?.()}
        style={styles.button}
        {...props}
      >
        <Text color={valueText ? "text" : "textSecondary"} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 47,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  value: { flex: 1, fontFamily: fonts.medium, fontSize: 16 },
});
