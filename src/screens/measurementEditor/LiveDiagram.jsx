import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getDimensionKeys } from "../../domain/shapes";
import { formatDimension, getDimensionName, getShapeName } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";
import { ShapeDiagram } from "../measurements/ShapeDiagram";
import { useEditorState } from "./editorStore";
import { MAX_EDITOR_FONT_SCALE, useEditorLayout } from "./useEditorLayout";

/** The diagram of the form, as large as its `style` allows. An empty dimension is labelled with its name. */
export function LiveDiagram({ style }) {
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { isShort } = useEditorLayout();
  const [size, setSize] = useState(null);
  const { shape, hasHeight, activeField } = useEditorState((state) => state.form);
  const { dimensions, openings } = useEditorState((state) => state.measurement);
  const errors = useEditorState((state) => state.visibleErrors);

  function getLabel(key) {
    const value = dimensions[key];
    if (isShort) return value ? format.formatInput(value) : "?";
    return value ? formatDimension(value, format) : getDimensionName(shape, key, format);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={format.t("measurementEditor.diagram", { shape: getShapeName(shape, format) })}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={style}
    >
      {size?.width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <ShapeDiagram
            measurement={{ shape, dimensions, openings, hasHeight }}
            width={size.width}
            height={size.height}
            labels={Object.fromEntries(getDimensionKeys(shape, hasHeight).map((key) => [key, getLabel(key)]))}
            fontSize={isShort ? 12 : 13 * Math.min(fontScale, MAX_EDITOR_FONT_SCALE)}
            activeKey={activeField}
            invalidKeys={Object.keys(errors)}
            strokeWidth={2}
          />
        </View>
      )}
    </View>
  );
}
