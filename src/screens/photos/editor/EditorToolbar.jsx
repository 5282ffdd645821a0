import { View } from "react-native";
import { BottomBar } from "../../../components/BottomBar";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Text } from "../../../components/Text";
import { useFormat } from "../../../state/appContext";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { createStyleHook } from "../../../theme/useTheme";

const TOOL_ICONS = { label: "pricetag-outline", dimension: "resize-outline", move: "hand-left-outline" };

export function EditorToolbar({ tool, isSaving, onToolChange, onMore, onSave }) {
  const styles = useStyles();
  const { t } = useFormat();
  const tools = Object.entries(TOOL_ICONS).map(([value, icon]) => ({ value, icon, label: t(`photoTools.${value}`) }));

  return (
    <View style={styles.column}>
      <BottomBar>
        <SegmentedControl label={t("photoEditor.tool")} options={tools} value={tool} onChange={onToolChange} />
        <View style={styles.hint}>
          <Text variant="secondary" tone="info" aria-live="polite" isCentered maxFontSizeMultiplier={1.3}>
            {t(`photoHints.${tool}`)}
          </Text>
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="ellipsis-horizontal"
            label={t("common.more")}
            color="accent"
            isPlain
            style={styles.more}
            onPress={onMore}
          />
          <Button label={t("common.save")} isBusy={isSaving} style={styles.save} onPress={onSave} />
        </View>
      </BottomBar>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  column: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  // Tall enough for two lines, so that changing the tool does not resize the photo.
  hint: {
    minHeight: 40,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.field,
    backgroundColor: colors.tones.info.fill,
  },
  buttons: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  more: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.button,
    backgroundColor: colors.tones.accent.fill,
  },
  save: { flex: 1 },
}));
