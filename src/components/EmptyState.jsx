import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** An icon, one sentence and the `action` (Button props) that fills the space. `isCompact` suits a card. */
export function EmptyState({ icon, tone, title, message, action, isCompact, children }) {
  return (
    <View style={[styles.container, !isCompact && styles.spacious]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 76} isRound />
      <View style={styles.text}>
        {Boolean(title) && (
          <Text variant={isCompact ? "row" : "heading"} role="heading" isCentered>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="secondary" isSmall={isCompact} style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.sm },
  spacious: { flexGrow: 1, gap: spacing.lg, paddingVertical: 40 },
  text: { gap: spacing.xs, width: "100%", maxWidth: 300 },
  action: { paddingHorizontal: spacing.xl, maxWidth: "100%" },
});
