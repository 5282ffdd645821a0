import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A heading with an optional link, `action` (`{ label, onPress }`), at its end. */
export function SectionHeader({ title, action }) {
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({ title, description, action, children }) {
  return (
    <View>
      <SectionHeader title={title} action={action} />
      {Boolean(description) && (
        <Text variant="secondary" style={styles.description}>
          {description}
        </Text>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    alignItems: "flex-end",
  },
  description: { marginTop: -spacing.xs, marginBottom: spacing.md },
  content: { gap: spacing.md },
});
