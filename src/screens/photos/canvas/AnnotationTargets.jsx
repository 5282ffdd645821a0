import { StyleSheet, View } from "react-native";
import { clamp, getLinePoints, getPillCenter, moveShape } from "../../../domain/annotationGeometry";
import { getViewPoint } from "../../../domain/photoViewport";
import { useFormat } from "../../../state/appContext";
import { sizes } from "../../../theme/tokens";

// In scene units.
const MOVE_STEP = 12;
const MOVE_OFFSETS = {
  moveLeft: { x: -MOVE_STEP, y: 0 },
  moveRight: { x: MOVE_STEP, y: 0 },
  moveUp: { x: 0, y: -MOVE_STEP },
  moveDown: { x: 0, y: MOVE_STEP },
};

// A target stays inside the view, because a screen reader skips an element that is clipped away.
function getTargetStyle(scenePoint, viewport, frame) {
  const size = sizes.touchTarget;
  const { x, y } = getViewPoint(scenePoint, viewport, frame);
  const left = clamp(x - size / 2, 0, frame.view.width - size);
  const top = clamp(y - size / 2, 0, frame.view.height - size);
  return [styles.target, { left, top }];
}

function AnnotationTarget({ shape, part, viewport, frame, editor }) {
  const { t } = useFormat();
  const { scene } = frame;
  const text = [shape.value, shape.caption].filter(Boolean).join(", ");
  const point = part === "pill" ? getPillCenter(shape, scene) : getLinePoints(shape, scene)[part];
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
      style={getTargetStyle(point, viewport, frame)}
    />
  );
}

/**
 * Invisible elements over the canvas, through which a screen reader reads, edits, moves and deletes annotations.
 * Touches on them still reach the parent's gestures. `pointerEvents="none"` would hide them from explore by touch.
 */
export function AnnotationTargets({ shapes, ...props }) {
  return shapes.flatMap((shape) =>
    (shape.kind === "label" ? ["pill"] : ["pill", "start", "end"]).map((part) => (
      <AnnotationTarget key={`${shape.id} ${part}`} shape={shape} part={part} {...props} />
    )),
  );
}

const styles = StyleSheet.create({
  target: { position: "absolute", width: sizes.touchTarget, height: sizes.touchTarget },
});
