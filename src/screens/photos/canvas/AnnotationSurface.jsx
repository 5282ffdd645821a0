import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { getNextColorIndex } from "../../../domain/photoAnnotations";
import { getAnnotationColor } from "../../../drawing/annotationShapes";
import { createDragGesture, createLongPressGesture, createTapGesture } from "./annotationGestures";
import { AnnotationTargets } from "./AnnotationTargets";
import { PhotoCanvas } from "./PhotoCanvas";
import { createViewportGestures } from "./viewportGestures";

/** The photo and its annotations with every gesture. `editor` is the result of useAnnotationEditor. */
export function AnnotationSurface({ canvasState, frame, image, shapes, tool, editor }) {
  async function addAnnotation(position) {
    await editor.addAnnotation(position);
    canvasState.drag.set(null);
  }

  const options = {
    tool,
    nextColor: getAnnotationColor(getNextColorIndex(shapes)),
    onAdd: addAnnotation,
    onEdit: editor.editAnnotation,
    onMove: editor.moveAnnotation,
    onDelete: editor.deleteAnnotation,
  };
  // The long press runs alongside the drag, so that a finger can rest on a corner before it draws a line.
  const gesture = Gesture.Race(
    createTapGesture(canvasState, frame, options),
    Gesture.Simultaneous(
      createLongPressGesture(canvasState, frame, options),
      createDragGesture(canvasState, frame, options),
      ...createViewportGestures(canvasState, frame),
    ),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={frame.view}>
        <PhotoCanvas canvasState={canvasState} frame={frame} image={image} />
        <AnnotationTargets shapes={shapes} viewport={canvasState.renderedViewport} frame={frame} editor={editor} />
      </View>
    </GestureDetector>
  );
}
