import { View } from "react-native";
import { shadows, spacing } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { createStyleHook } from "../theme/useTheme";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** An icon, one sentence and the `action` (Button props) that fills the space. `isCompact` suits a card. */
export function EmptyState({ icon, tone, title, message, action, isCompact, children }) {
  const styles = useStyles();
  const { isStacked } = useLayout();
  return (
    <View style={[styles.container, !isCompact && styles.spacious, isStacked && styles.fullWidth]}>
      <View style={!isCompact && styles.ring}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 68} isRound />
      </View>
      <View style={[styles.text, !isStacked && styles.shortLines]}>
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

const useStyles = createStyleHook((colors) => ({
  container: { alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.sm },
  spacious: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.xl },
  fullWidth: { paddingHorizontal: 0 },
  // A tint alone barely shows on the screen's background.
  ring: { padding: spacing.sm, borderRadius: 42, backgroundColor: colors.card, boxShadow: shadows.card },
  text: { gap: spacing.xs, width: "100%" },
  shortLines: { maxWidth: 300 },
  action: { paddingHorizontal: spacing.xl, maxWidth: "100%" },
}));
