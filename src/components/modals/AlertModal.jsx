import { ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, shadows, spacing } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { Button } from "../Button";
import { IconTile } from "../IconTile";
import { Text } from "../Text";
import { Scrim } from "./Scrim";
import { useScreenReaderFocus } from "./useScreenReaderFocus";

const FADE_IN = FadeIn.duration(150);

/** A centred question. Each of `buttons` is `{ label, value, variant, icon }` and closes the modal with its `value`. */
export function AlertModal({ icon, tone = "accent", title, message, buttons = [], children, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleRef = useScreenReaderFocus();
  return (
    <View style={[styles.layer, { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg }]}>
      <Scrim onDismiss={() => onClose()} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        entering={FADE_IN}
        style={styles.card}
      >
        <ScrollView bounces={false} persistentScrollbar contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <IconTile icon={icon} tone={tone} size={60} isRound />
            <Text
              ref={titleRef}
              variant="heading"
              role="heading"
              isCentered
              maxFontSizeMultiplier={1.7}
              style={styles.title}
            >
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="textSecondary" isCentered style={styles.message}>
                {message}
              </Text>
            )}
          </View>
          {children}
          {buttons.map(({ value, ...button }) => (
            <Button key={button.label} {...button} onPress={() => onClose(value)} />
          ))}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  layer: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.lg },
  card: {
    width: "100%",
    maxWidth: 340,
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.sm, padding: 20, paddingTop: spacing.xl },
  summary: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.md },
  title: { alignSelf: "stretch", marginTop: spacing.xs },
  message: { alignSelf: "stretch" },
}));
