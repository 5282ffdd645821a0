import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { sharePhoto } from "../../../actions/renderPhoto";
import { useDiscardGuard } from "../../../components/modals/useDiscardGuard";
import { replacePhotoAnnotations } from "../../../db/photoAnnotations";
import { getSceneSize } from "../../../domain/annotationGeometry";
import { createShapeBuilder } from "../../../drawing/annotationShapes";
import { useApp } from "../../../state/appContext";
import { useAction } from "../../../state/useAction";
import { AnnotationSurface } from "../canvas/AnnotationSurface";
import { useCanvasState } from "../canvas/useCanvasState";
import { EditorFrame, HeaderButton } from "./EditorFrame";
import { EditorToolbar } from "./EditorToolbar";
import { useAnnotationEditor } from "./useAnnotationEditor";
import { useDeletePhoto } from "./useDeletePhoto";
import { useEditorMenu } from "./useEditorMenu";

// Below this window height, the full toolbar would leave a portrait photo under three quarters of the width.
const MIN_FULL_TOOLBAR_HEIGHT = 660;

export function PhotoEditor({ title, annotatedPhoto, image, fonts, measurementId }) {
  const app = useApp();
  const { format } = app;
  const navigation = useNavigation();
  const isCompact = useWindowDimensions().height < MIN_FULL_TOOLBAR_HEIGHT;
  const { photo, measurements } = annotatedPhoto;
  const [tool, setTool] = useState("label");
  const [frame, setFrame] = useState(null);
  const editor = useAnnotationEditor(annotatedPhoto, measurementId);
  const { annotations, hasChanges } = editor;
  const allowLeaving = useDiscardGuard(hasChanges);

  const scene = useMemo(() => getSceneSize(photo), [photo]);
  const buildShape = useMemo(
    () => createShapeBuilder({ scene, fonts, measurements, format }),
    [scene, fonts, measurements, format],
  );
  const shapes = useMemo(() => annotations.map(buildShape), [annotations, buildShape]);
  const canvasState = useCanvasState(scene, shapes);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  function updateFrame({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0)
      setFrame({ scene, view: { width: layout.width, height: layout.height } });
  }

  const [saveAnnotations, isSaving] = useAction(async () => {
    if (hasChanges) await replacePhotoAnnotations(app.db, photo.id, annotations);
    closeEditor();
  });
  const [shareImage, isSharing] = useAction(() => sharePhoto(app, { ...annotatedPhoto, annotations }, title));
  const deletePhoto = useDeletePhoto(photo, closeEditor);
  const showMenu = useEditorMenu({ canvasState, frame, addAnnotation: editor.addAnnotation, deletePhoto });

  const actions = (
    <>
      <HeaderButton
        icon="arrow-undo-outline"
        label={format.t("photoEditor.undo")}
        isDisabled={!hasChanges}
        onPress={editor.undoChange}
      />
      <HeaderButton
        icon="share-outline"
        label={format.t("photoEditor.share")}
        isDisabled={isSharing}
        onPress={shareImage}
      />
      {isCompact && <HeaderButton icon="ellipsis-horizontal" label={format.t("common.more")} onPress={showMenu} />}
    </>
  );

  return (
    <EditorFrame title={isCompact ? null : title} actions={actions}>
      <View testID="photoArea" onLayout={updateFrame} style={styles.photoArea}>
        {frame && (
          <AnnotationSurface
            canvasState={canvasState}
            frame={frame}
            image={image}
            shapes={shapes}
            tool={tool}
            editor={editor}
          />
        )}
      </View>
      <EditorToolbar
        tool={tool}
        isCompact={isCompact}
        isSaving={isSaving}
        onToolChange={setTool}
        onMore={showMenu}
        onSave={saveAnnotations}
      />
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  photoArea: { flex: 1, overflow: "hidden" },
});
