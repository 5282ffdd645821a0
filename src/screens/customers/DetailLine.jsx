import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

/** A labelled, read-only value that is shown in full, or nothing if `text` is empty. */
export function DetailLine({ icon, label, text }) {
  const { isTextOnly } = useLayout();
  if (text === "") return null;
  return (
    <View style={styles.line}>
      {!isTextOnly && <Icon name={icon} color="textSecondary" style={styles.icon} />}
      <View style={styles.body}>
        <Text variant="secondary">{label}</Text>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: spacing.md },
  icon: { marginTop: spacing.sm },
  body: { flex: 1 },
});
