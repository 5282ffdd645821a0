import { Fragment, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { IconButton } from "../../components/IconButton";
import { listFormFields } from "../../forms/measurementForm";
import { useFormat } from "../../state/appContext";
import { sizes, spacing } from "../../theme/tokens";
import { useEditorDispatch, useEditorState } from "./editorStore";
import { getFieldName } from "./fieldText";
import { FieldTile } from "./FieldTile";

/** Returns the scroll view's `ref` and `getLayoutHandler(field)`, which together keep `activeField` centred. */
function useActiveFieldScroll(activeField, viewportWidth) {
  const ref = useRef(null);
  const [centers, setCenters] = useState({});
  const activeCenter = centers[activeField] ?? 0;

  useEffect(() => {
    ref.current.scrollTo({ x: Math.max(activeCenter - viewportWidth / 2, 0) });
  }, [activeCenter, viewportWidth]);

  const getLayoutHandler = (field) => (event) => {
    const { x, width } = event.nativeEvent.layout;
    setCenters((current) => ({ ...current, [field]: x + width / 2 }));
  };
  return [ref, getLayoutHandler];
}

/** The row of fields above the keypad. It scrolls sideways when openings or large text make it too wide. */
export function FieldTiles() {
  const format = useFormat();
  const dispatch = useEditorDispatch();
  const shape = useEditorState(({ form }) => form.shape);
  const hasHeight = useEditorState(({ form }) => form.hasHeight);
  const openingCount = useEditorState(({ form }) => form.openingCount);
  const activeField = useEditorState(({ form }) => form.activeField);
  const viewportWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const [scrollRef, getLayoutHandler] = useActiveFieldScroll(activeField, viewportWidth);

  const fields = listFormFields({ shape, hasHeight, openingCount });

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {fields.map((entry) => (
        <Fragment key={entry.field}>
          <FieldTile
            field={entry.field}
            name={getFieldName(entry, shape, format)}

            onLayout={getLayoutHandler(entry.field)}
          />
          {entry.part === "count" && (
            <IconButton
              icon="trash-outline"
              label={format.t("measurementEditor.removeOpening", { number: entry.openingIndex + 1 })}
              color="danger"
              isPlain
              onPress={() => dispatch({ type: "removeOpening", openingIndex: entry.openingIndex })}
            />
          )}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, alignItems: "center", gap: 6, paddingHorizontal: spacing.lg },
});
