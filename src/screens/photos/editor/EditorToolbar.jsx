import { View } from "react-native";
import { BottomBar } from "../../../components/BottomBar";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Text } from "../../../components/Text";
import { useFormat } from "../../../state/appContext";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/useLayout";
import { createStyleHook } from "../../../theme/useTheme";

const TOOL_ICONS = { label: "pricetag-outline", dimension: "resize-outline", move: "hand-left-outline" };

function ToolHint({ tool, variant, style }) {
  const { t } = useFormat();
  return (
    <View style={[useStyles().hint, style]}>
      <Text variant={variant} tone="info" aria-live="polite" isCentered maxFontSizeMultiplier={1.3}>
        {t(`photoHints.${tool}`)}
      </Text>
    </View>
  );
}

/** `isCompact` puts Save beside the tools and leaves out the menu button, to give the photo more of a short screen. */
export function EditorToolbar({ tool, isCompact, isSaving, onToolChange, onMore, onSave }) {
  const styles = useStyles();
  const { t } = useFormat();
  const { isStacked } = useLayout();
  const tools = Object.entries(TOOL_ICONS).map(([value, icon]) => ({ value, icon, label: t(`photoTools.${value}`) }));
  const toolProps = { label: t("photoEditor.tool"), options: tools, value: tool, onChange: onToolChange };
  const saveProps = { label: t("common.save"), isBusy: isSaving, onPress: onSave };

  if (isCompact) {
    return (
      <View style={styles.column}>
        <BottomBar style={styles.compactBar}>
          <ToolHint tool={tool} variant="chip" />
          <View style={styles.compactRow}>
            <SegmentedControl {...toolProps} style={styles.compactTools} />
            <Button {...saveProps} isSmall style={styles.compactSave} />
          </View>
        </BottomBar>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <BottomBar>
        <SegmentedControl {...toolProps} />
        <ToolHint tool={tool} variant="secondary" style={isStacked ? styles.twoLineHint : styles.oneLineHint} />
        <View style={styles.buttons}>
          <IconButton
            icon="ellipsis-horizontal"
            label={t("common.more")}
            color="accent"
            isPlain
            style={styles.more}
            onPress={onMore}
          />
          <Button {...saveProps} style={styles.save} />
        </View>
      </BottomBar>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  column: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  hint: {
    minHeight: 26,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.field,
    backgroundColor: colors.tones.info.fill,
  },
  // Tall enough for the longest hint, so that changing the tool does not resize the photo.
  oneLineHint: { minHeight: 32 },
  twoLineHint: { minHeight: 52 },
  compactBar: { gap: 6, padding: spacing.sm },
  compactRow: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  // Without a basis, Yoga gives the growing segments the whole row, and Save wraps below them.
  compactTools: { flexGrow: 1, flexBasis: 190 },
  compactSave: { flexGrow: 1 },
  buttons: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  more: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.button,
    backgroundColor: colors.tones.accent.fill,
  },
  save: { flex: 1 },
}));
