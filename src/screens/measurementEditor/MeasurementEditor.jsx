import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { DiagramCard } from "./DiagramCard";
import { EditorHeader } from "./EditorHeader";
import { FieldError } from "./FieldError";
import { FieldTiles } from "./FieldTiles";
import { Keypad } from "./Keypad";
import { OptionChips } from "./OptionChips";
import { ShapeSelector } from "./ShapeSelector";
import { useEditorActions } from "./useEditorActions";
import { MAX_EDITOR_FONT_SCALE, useEditorLayout } from "./useEditorLayout";

/** The fields and the keypad are docked at the bottom. The rest fills the height above them, and scrolls if it must. */
export function MeasurementEditor({ quoteId }) {
  const { t } = useFormat();
  const insets = useSafeAreaInsets();
  const { isCompact, isShort } = useEditorLayout();
  const actions = useEditorActions(quoteId);
  const buttonProps = { isSmall: isCompact, maxFontSizeMultiplier: MAX_EDITOR_FONT_SCALE };

  return (
    <Screen isScrollable={false} header={<EditorHeader actions={actions} />}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ShapeSelector />
        <DiagramCard />
        {!isShort && <OptionChips />}
      </ScrollView>
      <View style={[styles.dock, insets.bottom < spacing.sm && styles.dockAboveEdge]}>
        {!isShort && <FieldError style={styles.error} />}
        <FieldTiles />
        <BottomBar style={isCompact && styles.compactBar}>
          <Keypad onSaveAndNext={actions.saveAndNext} />
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t("common.save")}
              {...buttonProps}
              onPress={actions.save}
              style={styles.save}
            />
            <Button label={t("addToQuote.action")} {...buttonProps} onPress={actions.addToQuote} style={styles.add} />
          </View>
        </BottomBar>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  dock: { gap: spacing.sm },
  dockAboveEdge: { paddingBottom: spacing.sm },
  error: { paddingHorizontal: spacing.lg },
  compactBar: { gap: 6, padding: spacing.sm },
  buttons: { flexDirection: "row", gap: spacing.sm },
  save: { flexGrow: 1 },
  add: { flexGrow: 2, flexShrink: 1 },
});
