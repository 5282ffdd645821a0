import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getLinePoints, getPillCenter, moveShape } from "../../../domain/annotationGeometry";
import { createFittedViewport, getViewPoint, getViewScale } from "../../../domain/photoViewport";
import { useFormat } from "../../../state/appContext";
import { sizes } from "../../../theme/tokens";

// In scene units.
const STEP = 12;
const MOVE_OFFSETS = {
  moveLeft: { x: -STEP, y: 0 },
  moveRight: { x: STEP, y: 0 },
  moveUp: { x: 0, y: -STEP },
  moveDown: { x: 0, y: STEP },
};

function getTargetStyle(scenePoint, frame) {
  const { x, y } = getViewPoint(scenePoint, createFittedViewport(frame.scene), frame);
  return [styles.target, { left: x - sizes.touchTarget / 2, top: y - sizes.touchTarget / 2 }];
}

function AnnotationTarget({ shape, part, frame, editor }) {
  const { t } = useFormat();
  const { scene } = frame;
  const text = [shape.value, shape.caption].filter(Boolean).join(", ");
  const actions = ["activate", "delete", ...Object.keys(MOVE_OFFSETS)];

  function performAction({ nativeEvent: { actionName } }) {
    if (actionName === "activate") editor.editAnnotation(shape.id);
    else if (actionName === "delete") editor.deleteAnnotation(shape.id);
    else editor.moveAnnotation(shape.id, moveShape(shape, part, MOVE_OFFSETS[actionName], scene));
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t(`annotationNames.${part === "pill" ? shape.kind : part}`, { text })}
      accessibilityActions={actions.map((name) => ({ name, label: t(`annotationActions.${name}`) }))}
      onAccessibilityAction={performAction}
      onAccessibilityTap={() => editor.editAnnotation(shape.id)}
      style={getTargetStyle(part === "pill" ? getPillCenter(shape, scene) : getLinePoints(shape, scene)[part], frame)}
    />
  );
}

/**
 * Invisible elements over the canvas, through which a screen reader reads, edits, moves and deletes annotations.
 * Touches on them still reach the parent's gestures. `pointerEvents="none"` would hide them from explore by touch.
 */
export function AnnotationTargets({ shapes, viewport, frame, editor }) {
  const zoomStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = viewport.get();
    const scale = getViewScale(viewport.get(), frame);
    const translateX = (frame.scene.width / 2 - x) * scale;
    const translateY = (frame.scene.height / 2 - y) * scale;
    return { transform: [{ translateX }, { translateY }, { scale: zoom }] };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
      {shapes.flatMap((shape) =>
        (shape.kind === "label" ? ["pill"] : ["pill", "start", "end"]).map((part) => (
          <AnnotationTarget key={`${shape.id} ${part}`} shape={shape} part={part} frame={frame} editor={editor} />
        )),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { position: "absolute", width: sizes.touchTarget, height: sizes.touchTarget },
});
