import { memo } from "react";
import { Pressable, View } from "react-native";
import { CardCell } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { isSection, isUnpricedLine } from "../../domain/quoteTotals";
import { useFormat } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { radii, shadows, sizes } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { ItemLine } from "./ItemLine";
import { useIsDraft, useQuoteState, useQuoteStore } from "./quoteContext";
import { SectionLine } from "./SectionLine";

// A drag that began on touch would race with the native scroll. When the scroll wins, the list cancels the drag's
// gesture without ending the drag: the row stays lifted, and the next swipe moves it instead of scrolling.
const DRAG_DELAY_MS = 120;

function DragHandle({ line, onDrag }) {
  const styles = useStyles();
  const { t } = useFormat();
  const store = useQuoteStore();
  const [moveLine] = useAction((offset) => store.moveLine(line.id, offset));
  return (
    <Pressable
      role="button"
      aria-label={t("quoteEditor.moveLine", { description: line.description })}
      accessibilityActions={[
        { name: "moveUp", label: t("quoteEditor.moveUp") },
        { name: "moveDown", label: t("quoteEditor.moveDown") },
      ]}
      onAccessibilityAction={({ nativeEvent }) => moveLine(nativeEvent.actionName === "moveUp" ? -1 : 1)}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={onDrag}
      style={styles.handle}
    >
      <Icon name="reorder-two-outline" color="textSecondary" />
    </Pressable>
  );
}

/** One row of the lines card. It reads its own line from the store, so an edit renders no other row. */
export const LineCell = memo(function LineCell({ lineId, isDragging, onDrag }) {
  const styles = useStyles();
  const isDraft = useIsDraft();
  const line = useQuoteState((state) => state.linesById[lineId]);
  const isFirst = useQuoteState((state) => state.lineIds[0] === lineId);
  const isLast = useQuoteState((state) => state.lineIds.at(-1) === lineId);
  if (!line) return null;

  const LineContent = isSection(line) ? SectionLine : ItemLine;
  return (
    <CardCell isFirst={isFirst || isDragging} isLast={isLast && !isDraft} style={isDragging && styles.dragging}>
      <View
        testID={isUnpricedLine(line) ? "unpricedLine" : "quoteLine"}
        style={[styles.row, isSection(line) && styles.section, isUnpricedLine(line) && styles.unpriced]}
      >
        {isDraft && <DragHandle line={line} onDrag={onDrag} />}
        <View style={[styles.content, !isDraft && styles.lockedContent]}>
          <LineContent line={line} isDraft={isDraft} />
        </View>
      </View>
    </CardCell>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row" },
  section: { backgroundColor: colors.wash },
  unpriced: { backgroundColor: colors.warningCard },
  dragging: { borderRadius: radii.card, boxShadow: shadows.raised },
  handle: { width: sizes.touchTarget, maxHeight: 68, alignItems: "center", justifyContent: "center" },
  content: { flex: 1 },
  lockedContent: { paddingLeft: 16 },
}));
