import { useShowMenu } from "../../../components/modals/MenuModal";
import { getRelativePoint } from "../../../domain/annotationGeometry";
import { createFittedViewport, MAX_ZOOM, zoomViewport } from "../../../domain/photoViewport";
import { useFormat } from "../../../state/appContext";

const ZOOM_STEP = 2;

/** Returns a function that shows the editor's menu, which has a button for what is otherwise done by a gesture. */
export function useEditorMenu({ canvasState, frame, addAnnotation, deletePhoto }) {
  const { t } = useFormat();
  const showMenu = useShowMenu();
  const { renderedViewport: viewport, setViewport } = canvasState;

  return function showEditorMenu() {
    const { x, y } = getRelativePoint(viewport, frame.scene);
    const halfLength = 0.3 / viewport.zoom;
    const viewCenter = { x: frame.view.width / 2, y: frame.view.height / 2 };
    return showMenu({
      title: t("photoEditor.title"),
      items: [
        { icon: "pricetag-outline", label: t("photoEditor.addLabel"), onPress: () => addAnnotation({ x, y }) },
        {
          icon: "resize-outline",
          label: t("photoEditor.addDimension"),
          onPress: () => addAnnotation({ x: x - halfLength, y, endX: x + halfLength, endY: y }),
        },
        viewport.zoom < MAX_ZOOM && {
          icon: "add-circle-outline",
          label: t("photoEditor.zoomIn"),
          onPress: () => setViewport(zoomViewport(viewport, ZOOM_STEP, viewCenter, frame)),
        },
        viewport.zoom > 1 && {
          icon: "scan-outline",
          label: t("photoEditor.fit"),
          onPress: () => setViewport(createFittedViewport(frame.scene)),
        },
        { icon: "trash-outline", label: t("photoEditor.deletePhoto"), isDestructive: true, onPress: deletePhoto },
      ],
    });
  };
}
