import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFormat } from "../../state/appContext";
import { radii, shadows, sizes, spacing } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { IconButton } from "../IconButton";
import { KeyboardLayout } from "../KeyboardLayout";
import { Text } from "../Text";
import { Scrim } from "./Scrim";
import { useConfirmDiscard } from "./useConfirm";
import { useScreenReaderFocus } from "./useScreenReaderFocus";

const SLIDE_IN = FadeInDown.duration(200);

function FittedBody({ footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomSpace = { paddingBottom: Math.max(insets.bottom, spacing.md) };
  return (
    <View style={styles.fittedBody}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fittedContent, !footer && bottomSpace]}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && <View style={bottomSpace}>{footer}</View>}
    </View>
  );
}

/**
 * A modal at the bottom of the screen, as tall as its content and lifted by the keyboard. `isTall` fills the screen
 * instead, for a list (with `isScrollable={false}`) or more than two text fields. `toolbar` stays above the content.
 * With `hasUnsavedChanges`, dismissing asks first.
 */
export function Sheet({
  title,
  subtitle,
  toolbar,
  footer,
  isTall = false,
  isScrollable = true,
  hasUnsavedChanges,
  onClose,
  children,
}) {
  const styles = useStyles();
  const { t } = useFormat();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const titleRef = useScreenReaderFocus();
  const paddedFooter = footer && <View style={[styles.footer, isTall && styles.dividedFooter]}>{footer}</View>;

  async function dismissSheet() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isTall}
      keyboardVerticalOffset={Math.min(spacing.md - insets.bottom, 0)}
      style={[styles.layer, { paddingTop: insets.top + spacing.md }]}
    >
      <Scrim onDismiss={dismissSheet} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        entering={SLIDE_IN}
        style={[styles.sheet, isTall && styles.tall]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text ref={titleRef} variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="secondary" numberOfLines={3} maxFontSizeMultiplier={1.3}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" label={t("common.close")} onPress={dismissSheet} />
        </View>
        {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
        {isTall ? (
          <KeyboardLayout isScrollable={isScrollable} footer={paddedFooter}>
            {children}
          </KeyboardLayout>
        ) : (
          <FittedBody footer={paddedFooter}>{children}</FittedBody>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  layer: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  sheet: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadows.raised,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  fittedBody: { flexShrink: 1 },
  fittedContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  dividedFooter: { borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, backgroundColor: colors.sheet },
}));
